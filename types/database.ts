export type SqlValue = string | number | null;
/** Positional values for `?`, or named values keyed like `$today`. */
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface Database {
    execSync(sql: string): void;
    runSync(sql: string, parameters: SqlParameters): { changes: number };
    getAllSync<Row>(sql: string, parameters: SqlParameters): Row[];
    getFirstSync<Row>(sql: string, parameters: SqlParameters): Row | null;
}
