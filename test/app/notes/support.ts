import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../fakes/dependencies';
import { insertTestClient, insertTestNote } from '../../fixtures/records';
import { applyExternalChange, pressButton } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

export async function openNewNote(insertRecords = (_database) => {}) {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database, { preferredName: 'Marc' });
    insertRecords(dependencies.database);
    await openClient(dependencies, 'New Note');
    return dependencies;
}

/** Opens the note from the client's note list. */
export async function openStoredNote(overrides = {}, dependencies = createFakeDependencies()) {
    insertTestClient(dependencies.database);
    const note = insertTestNote(dependencies.database, overrides);
    await openClient(dependencies, 'Notes');
    await pressButton(/, Narrative,/);
    return { ...dependencies, note };
}

export function getBodyInput() {
    return screen.getByLabelText('Note text');
}

/** Returns at once, so that the save is still pending. */
export function typeBody(text: string) {
    fireEvent.changeText(getBodyInput(), text);
}

export async function chooseMenuAction(label: string) {
    await pressButton('More actions');
    await pressButton(label);
}

export function listStoredNotes(database) {
    return database.getAllSync('SELECT * FROM notes ORDER BY rowid', []);
}

export function sendToBackground(appLifecycle) {
    return applyExternalChange(() => appLifecycle.emit('background'));
}
