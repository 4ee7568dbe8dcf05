/** Reads and writes the records of every type at once, for export, import and erase. */
import type { ActionStep } from '@/domain/actionStep';
import type { CheckIn } from '@/domain/checkIn';
import type { CopingTool } from '@/domain/copingTool';
import {
    mapRecordTypes,
    RECORD_SCHEMAS,
    RECORD_TYPES,
    type AnyRecord,
    type RecordCounts,
    type RecordSet,
    type RecordType,
} from '@/domain/recordSet';
import type { Database, SqlValue } from '@/types/database';
import { createUpsertSql, toSqlValue, type Row } from './rows';

const ROWS_PER_STATEMENT = 100;

function listColumns(table: RecordType): string[] {
    return Object.keys(RECORD_SCHEMAS[table].shape);
}

function listRows<Fields>(database: Database, table: RecordType): Fields[] {
    return database.getAllSync(`SELECT ${listColumns(table).join(', ')} FROM ${table} ORDER BY rowid`, []);
}

/** Each type's records are in insertion order, which saveRecordSet preserves. */
export function getRecordSet(database: Database): RecordSet {
    return {
        clients: listRows(database, 'clients'),
        goals: listRows(database, 'goals'),
        actionSteps: listRows<Row<ActionStep>>(database, 'actionSteps').map((row) => ({
            ...row,
            done: row.done === 1,
        })),
        wrapPlans: listRows(database, 'wrapPlans'),
        wrapEntries: listRows(database, 'wrapEntries'),
        checkIns: listRows<Row<CheckIn>>(database, 'checkIns').map((row) => ({
            ...row,
            copingToolIds: JSON.parse(row.copingToolIds) as string[],
        })),
        copingTools: listRows<Row<CopingTool>>(database, 'copingTools').map((row) => ({
            ...row,
            favorite: row.favorite === 1,
        })),
        resources: listRows(database, 'resources'),
        appointments: listRows(database, 'appointments'),
        notes: listRows(database, 'notes'),
    };
}

export function countStoredRecords(database: Database): RecordCounts {
    return mapRecordTypes(
        (table) =>
            database.getFirstSync<{ rowCount: number }>(`SELECT COUNT(*) AS rowCount FROM ${table}`, [])
                ?.rowCount ?? 0,
    );
}

function upsertRecords(database: Database, table: RecordType, records: AnyRecord[]): void {
    const columns = listColumns(table) as (keyof AnyRecord)[];
    for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_STATEMENT) {
        const batch = records.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
        const values: SqlValue[] = [];
        for (const record of batch) {
            columns.forEach((column) => values.push(toSqlValue(record[column])));
        }
        database.runSync(createUpsertSql(table, columns, batch.length), values);
    }
}

/**
 * Inserts or overwrites each record by id, final notes included. The caller validates records and opens the
 * transaction: a nested savepoint journals each rewritten page again, which triples the time of a large replace.
 */
export function saveRecordSet(database: Database, records: RecordSet): void {
    RECORD_TYPES.forEach((table) => upsertRecords(database, table, records[table]));
}

/** Call it inside a transaction. Children go first, so that no cascade has rows to look for. */
export function deleteAllRecords(database: Database): void {
    [...RECORD_TYPES].reverse().forEach((table) => database.runSync(`DELETE FROM ${table}`, []));
}
