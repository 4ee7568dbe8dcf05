import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../fakes/dependencies';
import { insertTestClient, insertTestNote } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateReadFailure } from '../../support/database';
import { goBack, pressButton } from '../../support/interactions';
import { openClient } from '../../support/renderApp';
import { typeBody } from './support';

async function openNoteList(notes = []) {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    notes.forEach((overrides) => insertTestNote(dependencies.database, overrides));
    await openClient(dependencies, 'Notes');
    return dependencies;
}

test('the empty list explains itself', async () => {
    await openNoteList();

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('a row reads as its date, details, excerpt without headings and state', async () => {
    await openNoteList([
        { format: 'dap', startTime: '10:30', body: 'Data:\nWe met.\n\nPlan:\n', state: 'final' },
    ]);

    expect(
        screen.getByRole('button', { name: 'Today, 10:30 AM, 30 min, In person, DAP, We met., Final' }),
    ).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('the list shows a new note after Back', async () => {
    await openNoteList();
    await pressButton('New Note');
    typeBody('First note');

    await goBack();

    expect(screen.getByRole('button', { name: /First note, Draft$/ })).toBeOnTheScreen();
});

test('a note that could not be read opens after Retry', async () => {
    const { database } = await openNoteList([{ body: 'We met.' }]);
    const endReadFailure = simulateReadFailure(database);
    await pressButton(/We met/);
    expect(findInaccessibleControls()).toEqual([]);
    endReadFailure();

    await pressButton('Retry');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('We met.');
});
