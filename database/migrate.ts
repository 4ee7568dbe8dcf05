import type { Database } from '@/types/database';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

export class NewerSchemaError extends Error {}

export function getSchemaVersion(database: Database): number {
    return database.getFirstSync<{ user_version: number }>('PRAGMA user_version', [])?.user_version ?? 0;
}

/** Both pragmas default to off and last for one connection. */
export function configureConnection(database: Database): void {
    database.execSync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
}

function applyMigration(database: Database, sql: string, targetVersion: number): void {
    runInTransaction(database, () => {
        database.execSync(sql);
        const violationCount = database.getAllSync('PRAGMA foreign_key_check', []).length;
        if (violationCount > 0) {
            throw new Error(
                `Migration to version ${targetVersion} left ${violationCount} foreign key violations`,
            );
        }
        database.execSync(`PRAGMA user_version = ${targetVersion}`);
    });
}

/** Upgrades the schema and configures the connection. Throws NewerSchemaError before any write. */
export function migrateDatabase(database: Database, migrations: string[] = MIGRATIONS): void {
    const schemaVersion = getSchemaVersion(database);
    if (schemaVersion > migrations.length) {
        throw new NewerSchemaError(
            `user_version ${schemaVersion} exceeds supported version ${migrations.length}`,
        );
    }
    // With foreign keys on, a migration that rebuilds a table would cascade and delete its child rows.
    database.execSync('PRAGMA foreign_keys = OFF');
    migrations
        .slice(schemaVersion)
        .forEach((sql, index) => applyMigration(database, sql, schemaVersion + index + 1));
    configureConnection(database);
}
