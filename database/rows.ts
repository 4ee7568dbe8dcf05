import type { RecordSet } from '@/domain/recordSet';
import type { Database, SqlValue } from '@/types/database';

type FieldValue = SqlValue | boolean | string[];

/** A record as SQLite returns it: booleans as 0 or 1, arrays as JSON text. */
export type Row<Fields> = {
    [Key in keyof Fields]: Fields[Key] extends boolean
        ? number
        : Fields[Key] extends string[]
          ? string
          : Fields[Key];
};

export function toSqlValue(value: FieldValue): SqlValue {
    if (typeof value === 'boolean') {
        return Number(value);
    }
    return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** INSERT OR REPLACE is avoided because it cascades and deletes child rows. */
export function createUpsertSql(table: keyof RecordSet, columns: string[], rowCount: number): string {
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    const assignments = columns
        .filter((column) => column !== 'id')
        .map((column) => `${column} = excluded.${column}`);
    return `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${Array(rowCount).fill(placeholders).join(', ')}
        ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

/** Inserts record or updates the row with its id. Its keys become column names, so parse it with its schema first. */
export function upsertRow(
    database: Database,
    table: keyof RecordSet,
    record: Record<string, FieldValue>,
): void {
    database.runSync(createUpsertSql(table, Object.keys(record), 1), Object.values(record).map(toSqlValue));
}
