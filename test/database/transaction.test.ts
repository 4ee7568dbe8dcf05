import { runInTransaction } from '@/database/transaction';
import { insertTestClient, insertTestNote } from '../fixtures/records';
import { countRows, createTestDatabase } from '../support/database';

test('an error undoes the writes of a nested transaction too', () => {
    const database = createTestDatabase();

    expect(() =>
        runInTransaction(database, () => {
            runInTransaction(database, () => insertTestClient(database));
            throw new Error('operation failed');
        }),
    ).toThrow('operation failed');

    expect(countRows(database, 'clients')).toBe(0);
});

test('a full database reports its own error and stores nothing', () => {
    const database = createTestDatabase();
    database.execSync('PRAGMA max_page_count = 1');

    expect(() =>
        runInTransaction(database, () => {
            insertTestClient(database);
            insertTestNote(database, { body: 'a'.repeat(10_000) });
        }),
    ).toThrow('database or disk is full');

    expect(countRows(database, 'clients')).toBe(0);
});
