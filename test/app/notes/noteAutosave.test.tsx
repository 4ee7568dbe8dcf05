import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { deleteNote, saveNote } from '@/database/notes';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateFullDisk } from '../../support/database';
import {
    applyExternalChange,
    getNavigation,
    goBack,
    pressButton,
    pressControl,
} from '../../support/interactions';
import {
    getBodyInput,
    listStoredNotes,
    openNewNote,
    openStoredNote,
    sendToBackground,
    typeBody,
} from './support';

/** Opens a screen above the editor, as a tapped reminder does, runs change and returns. */
async function changeFromAnotherScreen(change: () => void) {
    await applyExternalChange(() => getNavigation().dispatch(StackActions.push('NoteLog')));
    change();
    await goBack();
}

async function openNoteWithFailedSave() {
    const context = await openStoredNote();
    const diskSpy = simulateFullDisk(context.database);
    typeBody('Unsaved text');
    await sendToBackground(context.appLifecycle);
    return { ...context, diskSpy };
}

afterEach(() => jest.useRealTimers());

test('a draft is saved within a second, even while typing continues', async () => {
    const { database } = await openNewNote();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    for (const text of ['W', 'We']) {
        typeBody(text);
        act(() => jest.advanceTimersByTime(500));
    }

    expect(listStoredNotes(database)).toMatchObject([{ body: 'We' }]);
    expect(screen.getByText('Draft · saved')).toBeOnTheScreen();
});

test('backgrounding saves before the event handler returns', async () => {
    const { database, appLifecycle } = await openNewNote();
    typeBody('We met.');

    act(() => appLifecycle.emit('background'));

    expect(listStoredNotes(database)).toMatchObject([{ body: 'We met.' }]);
});

test.each([
    ['a byte order mark', '\uFEFFPasted'],
    ['half of an emoji', 'Pasted \uD83D text'],
])('text with %s, which the database stores differently, stays one note', async (_name, pastedText) => {
    const { database, appLifecycle } = await openNewNote();
    typeBody(pastedText);
    await sendToBackground(appLifecycle);

    typeBody(`${pastedText} and more`);
    await sendToBackground(appLifecycle);

    expect(listStoredNotes(database)).toMatchObject([{ body: expect.stringMatching(/Pasted.* and more/) }]);
});

test('typing, going Back at once and reopening shows the latest text', async () => {
    await openStoredNote();
    typeBody('Latest text');

    await goBack();
    await pressButton(/Latest text/);

    expect(getBodyInput()).toHaveDisplayValue('Latest text');
});

test('a new note is not saved when only its format was changed', async () => {
    const { database } = await openNewNote();
    await pressControl('radio', 'SOAP');

    await goBack();

    expect(listStoredNotes(database)).toEqual([]);
});

test('opening and leaving a stored note writes nothing', async () => {
    const { database, note } = await openStoredNote({ updatedAt: '2027-01-05T17:00:00.000Z' });

    await goBack();

    expect(listStoredNotes(database)).toEqual([note]);
});

test('a note that was deleted elsewhere shows as gone on return', async () => {
    const { database, note } = await openStoredNote();

    await changeFromAnotherScreen(() => deleteNote(database, note.id));

    expect(screen.getByText('This note is gone')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('a note that was finalized elsewhere is read-only on return', async () => {
    const { database, note } = await openStoredNote();

    await changeFromAnotherScreen(() => saveNote(database, { ...note, state: 'final', body: 'Signed' }));

    expect(screen.getByText('Signed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note text')).toBeNull();
});

describe('on a full disk', () => {
    test('the editor names the cause and keeps the text', async () => {
        await openNoteWithFailedSave();

        expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
        expect(screen.getByText('Draft · not saved')).toBeOnTheScreen();
        expect(getBodyInput()).toHaveDisplayValue('Unsaved text');
        expect(findInaccessibleControls()).toEqual([]);
    });

    test('repeated autosave failures are announced once', async () => {
        const { accessibility, appLifecycle } = await openNoteWithFailedSave();
        typeBody('More unsaved text');

        await sendToBackground(appLifecycle);

        expect(accessibility.announcements).toEqual([expect.stringContaining('out of storage')]);
    });

    test('Back with a save pending stays in the editor and offers to copy the text', async () => {
        const { database, clipboard } = await openStoredNote();
        simulateFullDisk(database);
        typeBody('Unsaved text');

        await goBack();
        await pressButton('Copy the text');

        expect(clipboard.setText).toHaveBeenCalledWith('Unsaved text');
        expect(getBodyInput()).toHaveDisplayValue('Unsaved text');
    });

    test('discarded changes are not saved once there is space', async () => {
        const { database, note, diskSpy } = await openNoteWithFailedSave();
        await goBack();
        diskSpy.mockRestore();

        await pressButton('Discard changes');

        expect(screen.queryByLabelText('Note text')).toBeNull();
        expect(listStoredNotes(database)).toEqual([note]);
    });

    test('returning to the app after freeing space saves the text', async () => {
        const { database, appLifecycle, diskSpy } = await openNoteWithFailedSave();
        diskSpy.mockRestore();

        await applyExternalChange(() => appLifecycle.emit('active'));

        expect(listStoredNotes(database)).toMatchObject([{ body: 'Unsaved text' }]);
        expect(screen.getByText('Draft · saved')).toBeOnTheScreen();
    });

    test('unsaved text outlives the deletion of its note elsewhere', async () => {
        const { database, note, diskSpy } = await openNoteWithFailedSave();
        await changeFromAnotherScreen(() => {
            diskSpy.mockRestore();
            deleteNote(database, note.id);
        });

        await pressButton('Try saving again');

        expect(listStoredNotes(database)).toMatchObject([{ body: 'Unsaved text' }]);
        expect(screen.getByText(/Saved as a separate note/)).toBeOnTheScreen();
    });
});
