import { screen } from '@testing-library/react-native';
import { updateSettings } from '@/database/settings';
import { createFakeDependencies } from '../../fakes/dependencies';
import { TEST_NOW, TEST_TODAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateFullDisk } from '../../support/database';
import { pressButton } from '../../support/interactions';
import {
    chooseMenuAction,
    getBodyInput,
    listStoredNotes,
    openNewNote,
    openStoredNote,
    sendToBackground,
    typeBody,
} from './support';

test('acceptance check 9, note copy: the clipboard holds the body and "Copied" is announced', async () => {
    const { clipboard, accessibility } = await openStoredNote({ body: ' We met.\n', location: 'Library' });

    await pressButton('Copy');

    expect(clipboard.setText.mock.calls).toEqual([[' We met.\n']]);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    expect(accessibility.announcements).toEqual(['Copied']);
});

test('Copy includes text whose save is pending', async () => {
    const { clipboard } = await openStoredNote();
    typeBody('Pending');

    await pressButton('Copy');

    expect(clipboard.setText).toHaveBeenCalledWith('Pending');
});

test('Share includes text whose save is pending', async () => {
    const { shareSheet } = await openStoredNote();
    typeBody('Pending');

    await pressButton('Share');

    expect(shareSheet.shareText).toHaveBeenCalledWith('Pending');
});

test('Copy with details puts the session and the worker above the body', async () => {
    const dependencies = createFakeDependencies();
    updateSettings(dependencies.database, { workerName: 'Dana L.', workerCredential: 'CPSS' });
    await openStoredNote(
        { startTime: '10:30', durationMin: 45, location: 'Library', body: 'We met.' },
        dependencies,
    );

    await chooseMenuAction('Copy with details');

    expect(dependencies.clipboard.setText.mock.calls[0][0].split('\n')).toEqual([
        'Date: Jan 12, 2027',
        'Time: 10:30 AM to 11:15 AM',
        'Duration: 45 minutes',
        'Contact: In person',
        'Location: Library',
        'Written by: Dana L., CPSS',
        '',
        'We met.',
    ]);
});

test.each(['Copy', 'Share', 'Mark final'])('%s refuses a note that holds only headings', async (label) => {
    await openNewNote();

    await pressButton(label);

    expect(screen.getByText('This note is empty. Write something first.')).toBeOnTheScreen();
});

test('Mark final stores pending text as final and makes it read-only', async () => {
    const { database } = await openNewNote();
    typeBody('Pending');

    await pressButton('Mark final');
    await pressButton('Mark final');

    expect(listStoredNotes(database)).toMatchObject([
        { body: 'Pending', state: 'final', finalizedAt: TEST_NOW },
    ]);
    expect(screen.queryByLabelText('Note text')).toBeNull();
});

test('declining Mark final keeps the draft', async () => {
    const { database } = await openStoredNote();

    await pressButton('Mark final');
    await pressButton('Keep as draft');

    expect(listStoredNotes(database)).toMatchObject([{ state: 'draft' }]);
});

test('Mark final on a full disk leaves an editable draft', async () => {
    const { database, note } = await openStoredNote();
    simulateFullDisk(database);

    await pressButton('Mark final');
    await pressButton('Mark final');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(getBodyInput()).toHaveDisplayValue(note.body);
});

test('a final note can be copied', async () => {
    const { clipboard, note } = await openStoredNote({ state: 'final' });

    await pressButton('Copy');

    expect(clipboard.setText).toHaveBeenCalledWith(note.body);
});

test('duplicating a final note opens a new draft dated today', async () => {
    const { database, note } = await openStoredNote({
        state: 'final',
        finalizedAt: TEST_NOW,
        sessionDate: '2027-01-05',
        startTime: '10:30',
    });

    await pressButton('Duplicate');

    expect(listStoredNotes(database)).toMatchObject([
        note,
        { body: note.body, state: 'draft', finalizedAt: null, sessionDate: TEST_TODAY, startTime: null },
    ]);
    expect(getBodyInput()).toHaveDisplayValue(note.body);
});

test('duplicating a draft puts pending text in both notes', async () => {
    const { database } = await openStoredNote();
    typeBody('Pending');

    await chooseMenuAction('Duplicate');

    expect(listStoredNotes(database)).toMatchObject([{ body: 'Pending' }, { body: 'Pending' }]);
});

test('Delete cancels an unsaved edit and returns to the list', async () => {
    const { database, appLifecycle } = await openStoredNote();
    const diskSpy = simulateFullDisk(database);
    typeBody('Unsaved');
    await sendToBackground(appLifecycle);
    await chooseMenuAction('Delete note');
    diskSpy.mockRestore();

    await pressButton('Delete note');

    expect(listStoredNotes(database)).toEqual([]);
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('declining Delete keeps the note', async () => {
    const { database, note } = await openStoredNote();
    await chooseMenuAction('Delete note');

    await pressButton('Cancel');

    expect(listStoredNotes(database)).toEqual([note]);
});

test('every control of a final note has a role and a name', async () => {
    await openStoredNote({ state: 'final' });

    expect(findInaccessibleControls()).toEqual([]);
});
