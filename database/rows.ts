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

/**
 * Inserts record or updates the row with its id. Its keys become column names, so pass a record parsed by
 * its schema. INSERT OR REPLACE is avoided because it cascades and deletes child rows.
 */
export function upsertRow(
    database: Database,
    table: keyof RecordSet,
    record: Record<string, FieldValue>,
): void {
    const columns = Object.keys(record);
    const assignments = columns
        .filter((column) => column !== 'id')
        .map((column) => `${column} = excluded.${column}`);
    database.runSync(
        `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
         ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
        Object.values(record).map(toSqlValue),
    );
}
