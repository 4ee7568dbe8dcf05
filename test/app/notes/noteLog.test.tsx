import { screen } from '@testing-library/react-native';
import { NOTE_LOG_PAGE_SIZE } from '@/database/noteLists';
import { createFakeDependencies } from '../../fakes/dependencies';
import { insertTestClient, insertTestNote } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateReadFailure } from '../../support/database';
import {
    applyExternalChange,
    enterText,
    goBack,
    pickDateTime,
    pressButton,
    pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { typeBody } from './support';

const NOTES = [
    { body: 'Bus passes', durationMin: 45 },
    { body: 'Housing voucher', clientId: 'alicia', sessionDate: '2027-01-10', state: 'final' },
    { body: 'Earlier this month', sessionDate: '2027-01-09', state: 'final' },
    { body: 'Last year', sessionDate: '2026-12-20', durationMin: 1, state: 'final' },
];

async function openNoteLog(notes: object[] = NOTES) {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    insertTestClient(dependencies.database, { id: 'alicia', displayName: 'Alicia R.' });
    notes.forEach((overrides) => insertTestNote(dependencies.database, overrides));
    await renderApp(dependencies);
    await pressButton('Agenda');
    await pressButton('Note log');
    return dependencies;
}

test('the log opens on all clients’ notes of this week, with their count and minutes', async () => {
    await openNoteLog();

    expect(screen.getByText('2 notes · 75 minutes')).toBeOnTheScreen();
    expect(screen.getByText('Jan 10 to Jan 16 · 1 hour 15 minutes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Alicia R\.,.*Housing voucher/ })).toBeOnTheScreen();
});

test('This month includes earlier weeks', async () => {
    await openNoteLog();

    await pressControl('radio', 'This month');

    expect(screen.getByText('3 notes · 105 minutes')).toBeOnTheScreen();
});

test('a chosen range limits the log', async () => {
    await openNoteLog();
    await pressControl('radio', 'Custom');

    await pickDateTime('From', '2026-12-01');
    await pickDateTime('To', '2026-12-31');

    expect(screen.getByText('1 note · 1 minute')).toBeOnTheScreen();
});

test('Drafts only leaves out final notes', async () => {
    await openNoteLog();

    await pressControl('switch', 'Drafts only');

    expect(screen.getByText('1 note · 45 minutes')).toBeOnTheScreen();
});

test('a search leaves only matching notes', async () => {
    await openNoteLog();

    await enterText('Search note text', ' VOUCHER ');

    expect(await screen.findByText('1 note · 30 minutes')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Bus passes/ })).toBeNull();
});

test('a search without matches is named and can be cleared', async () => {
    await openNoteLog();
    await enterText('Search note text', 'rent');
    await screen.findByText('No note on these dates includes “rent”.');

    await pressButton('Show all notes');

    expect(await screen.findByText('2 notes · 75 minutes')).toBeOnTheScreen();
});

test('the log shows an edit after Back', async () => {
    await openNoteLog();
    await pressButton(/Bus passes/);
    typeBody('Train tickets');

    await goBack();

    expect(screen.getByRole('button', { name: /Train tickets/ })).toBeOnTheScreen();
});

test('reaching the end of the list reads the next page', async () => {
    const noteCount = NOTE_LOG_PAGE_SIZE + 5;
    await openNoteLog(Array.from({ length: noteCount }, () => ({ state: 'final' })));
    const getListProps = () =>
        screen.UNSAFE_root.findAll((node) => node.props.onEndReached && node.props.data).at(-1).props;

    await applyExternalChange(() => getListProps().onEndReached());

    expect(getListProps().data.filter((entry) => entry.type === 'item')).toHaveLength(noteCount);
});

test('a failed read offers Retry', async () => {
    const { database } = await openNoteLog();
    const endReadFailure = simulateReadFailure(database);
    await pressControl('radio', 'This month');
    expect(findInaccessibleControls()).toEqual([]);
    endReadFailure();

    await pressButton('Retry');

    expect(screen.getByText('3 notes · 105 minutes')).toBeOnTheScreen();
});

test.each([
    ['empty', []],
    ['full', NOTES],
])('every control of the %s log has a role and a name', async (_name, notes) => {
    await openNoteLog(notes);

    await pressControl('radio', 'Custom');

    expect(findInaccessibleControls()).toEqual([]);
});
