/** Real SQLite, compiled to WebAssembly, behind the app's Database interface. */
import type { Database as SqlJsConnection, SqlJsStatic, Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database, SqlParameters } from '@/types/database';

export interface SqlJsDatabase extends Database {
    /** Returns the database file. sql.js reopens the connection to do so, which resets its pragmas. */
    exportBytes(): Uint8Array;
    close(): void;
}

let sqlJs: SqlJsStatic | undefined;

export async function loadSqlJs(): Promise<void> {
    sqlJs ??= await initSqlJs();
}

function runStatement<Result>(
    connection: SqlJsConnection,
    sql: string,
    parameters: SqlParameters,
    read: (statement: Statement) => Result,
): Result {
    const statement = connection.prepare(sql);
    try {
        statement.bind(parameters);
        return read(statement);
    } finally {
        statement.free();
    }
}

function readRows<Row>(statement: Statement, maxRowCount: number): Row[] {
    const columns = statement.getColumnNames();
    const rows: Row[] = [];
    while (rows.length < maxRowCount && statement.step()) {
        const row: Record<string, unknown> = {};
        statement.get().forEach((value, index) => (row[columns[index] as string] = value));
        rows.push(row as Row);
    }
    return rows;
}

export function openSqlJsDatabase(fileBytes?: Uint8Array): SqlJsDatabase {
    if (!sqlJs) {
        throw new Error('Await loadSqlJs() before calling openSqlJsDatabase()');
    }
    const connection = new sqlJs.Database(fileBytes);
    return {
        execSync: (sql) => void connection.run(sql),
        runSync(sql, parameters) {
            runStatement(connection, sql, parameters, (statement) => statement.step());
            return { changes: connection.getRowsModified() };
        },
        getAllSync: <Row>(sql: string, parameters: SqlParameters) =>
            runStatement(connection, sql, parameters, (statement) => readRows<Row>(statement, Infinity)),
        getFirstSync: <Row>(sql: string, parameters: SqlParameters) =>
            runStatement(connection, sql, parameters, (statement) => readRows<Row>(statement, 1)[0] ?? null),
        exportBytes: () => connection.export(),
        close: () => connection.close(),
    };
}
