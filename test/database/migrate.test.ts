import { getSchemaVersion, migrateDatabase } from '@/database/migrate';
import { MIGRATIONS } from '@/database/migrations';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase';
import { insertTestClient, insertTestGoal } from '../fixtures/records';
import { countRows, createTestDatabase } from '../support/database';

function createDatabaseWithGoal() {
    const database = createTestDatabase();
    insertTestClient(database);
    insertTestGoal(database);
    return database;
}

test('a new database reaches the latest schema version', () => {
    expect(getSchemaVersion(createTestDatabase())).toBe(MIGRATIONS.length);
});

test('a reopened database keeps its records', () => {
    const database = openSqlJsDatabase(createDatabaseWithGoal().exportBytes());

    migrateDatabase(database);

    expect(countRows(database, 'goals')).toBe(1);
});

test('a migration that rebuilds a table keeps its child rows', () => {
    const database = createDatabaseWithGoal();
    const rebuildClients = `
        CREATE TABLE rebuilt (id TEXT PRIMARY KEY);
        INSERT INTO rebuilt SELECT id FROM clients;
        DROP TABLE clients;
        ALTER TABLE rebuilt RENAME TO clients;`;

    migrateDatabase(database, [...MIGRATIONS, rebuildClients]);

    expect(countRows(database, 'goals')).toBe(1);
});

test('a migration that orphans rows is rolled back', () => {
    const database = createDatabaseWithGoal();

    expect(() => migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM clients'])).toThrow('foreign key');

    expect(countRows(database, 'clients')).toBe(1);
    expect(getSchemaVersion(database)).toBe(MIGRATIONS.length);
});
