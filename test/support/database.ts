import { migrateDatabase } from '@/database/migrate';
import type { Database } from '@/types/database';
import { openSqlJsDatabase, type SqlJsDatabase } from '../fakes/sqlJsDatabase';

export function createTestDatabase(): SqlJsDatabase {
    const database = openSqlJsDatabase();
    migrateDatabase(database);
    return database;
}

export function countRows(database: Database, table: string): number {
    return database.getAllSync(`SELECT 1 FROM ${table}`, []).length;
}

/** Makes each row write fail as on a full disk. Returns the spy, whose mockRestore ends the failure. */
export function simulateFullDisk(database: Database) {
    return jest.spyOn(database, 'runSync').mockImplementation(() => {
        throw new Error('database or disk is full');
    });
}

/** Makes each read fail. Returns a function that ends the failure. */
export function simulateReadFailure(database: Database) {
    const spies = (['getAllSync', 'getFirstSync'] as const).map((method) =>
        jest.spyOn(database, method).mockImplementation(() => {
            throw new Error('disk I/O error');
        }),
    );
    return () => spies.forEach((spy) => spy.mockRestore());
}
