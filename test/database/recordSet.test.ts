import { countStoredRecords, getRecordSet, saveRecordSet } from '@/database/recordSet';
import { countRecords, createEmptyRecordSet } from '@/domain/recordSet';
import { createBackupRecords } from '../fixtures/backup';
import { createTestDatabase } from '../support/database';

test('records that span several statements are read back in their order', () => {
    const database = createTestDatabase();
    const records = createBackupRecords();
    records.notes = Array.from({ length: 201 }, (_, index) => ({
        ...records.notes[0],
        id: `note-${201 - index}`,
    }));

    saveRecordSet(database, records);

    expect(getRecordSet(database)).toEqual(records);
});

test('overwriting a parent keeps its children', () => {
    const database = createTestDatabase();
    const records = createBackupRecords();
    saveRecordSet(database, records);

    saveRecordSet(database, { ...createEmptyRecordSet(), clients: records.clients, goals: records.goals });

    expect(countStoredRecords(database)).toEqual(countRecords(records));
});

test('a record without its parent is refused', () => {
    const database = createTestDatabase();
    const records = createBackupRecords();
    records.notes[1].clientId = 'absent';

    expect(() => saveRecordSet(database, records)).toThrow('FOREIGN KEY');
});
