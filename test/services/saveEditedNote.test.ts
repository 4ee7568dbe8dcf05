import { deleteNote, getNote, saveNote } from '@/database/notes';
import { commitRecordChange } from '@/services/commitRecordChange';
import { saveEditedNote } from '@/services/saveEditedNote';
import { createFakeDependencies } from '../fakes/dependencies';
import { insertTestClient, insertTestNote } from '../fixtures/records';

function createStoredNote() {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    const note = insertTestNote(dependencies.database);
    const saveEdit = () =>
        commitRecordChange(dependencies, (context) =>
            saveEditedNote(context, {
                note: { ...note, body: 'Edited' },
                expectedNote: note,
                state: 'draft',
            }),
        );
    return { database: dependencies.database, note, saveEdit };
}

test('an unchanged row is updated', () => {
    const { database, note, saveEdit } = createStoredNote();

    saveEdit();

    expect(getNote(database, note.id).body).toBe('Edited');
});

test.each([
    ['edited', (database, note) => saveNote(database, { ...note, body: 'Other' })],
    ['finalized', (database, note) => saveNote(database, { ...note, state: 'final' })],
    ['deleted', (database, note) => deleteNote(database, note.id)],
])('a row that was %s elsewhere stays so, and the edit becomes a new draft', (_name, changeRow) => {
    const { database, note, saveEdit } = createStoredNote();
    changeRow(database, note);
    const expectedRow = getNote(database, note.id);

    const savedNote = saveEdit();

    expect(getNote(database, note.id)).toEqual(expectedRow);
    expect(getNote(database, savedNote.id)).toMatchObject({ body: 'Edited', state: 'draft' });
});
