import type { Database } from '@/types/database';

/** Commits the writes of the synchronous operation, or none of them. Calls may nest. */
export function runInTransaction<Result>(database: Database, operation: () => Result): Result {
    database.execSync('SAVEPOINT operation');
    try {
        const result = operation();
        database.execSync('RELEASE operation');
        return result;
    } catch (error) {
        try {
            database.execSync('ROLLBACK TO operation; RELEASE operation');
        } catch {
            // After errors such as SQLITE_FULL, SQLite has already rolled back and the savepoint is gone.
        }
        throw error;
    }
}
