import { fireEvent, screen } from '@testing-library/react-native';
import { updateDeviceState } from '@/database/settings';
import { DEFAULT_CLIENT_ID, insertTestCheckIn } from '../../fixtures/records';
import { TEST_TODAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import {
    createDependenciesWithClient,
    listCheckedRadioNames,
    listStoredCheckIns,
    selectScores,
} from '../../support/checkIns';
import { countRows, simulateFullDisk } from '../../support/database';
import { enterText, flushUpdates, goBack, pressButton, pressControl } from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';

async function openNewForm() {
    const dependencies = createDependenciesWithClient();
    await openClient(dependencies, 'New Check-in');
    return dependencies;
}

async function openSavedForm(overrides = {}) {
    const dependencies = createDependenciesWithClient();
    const checkIn = insertTestCheckIn(dependencies.database, overrides);
    await openClient(dependencies, 'New Check-in');
    return { ...dependencies, checkIn };
}

async function openClientViewForm() {
    const dependencies = createDependenciesWithClient();
    insertTestCheckIn(dependencies.database);
    updateDeviceState(dependencies.database, { clientViewClientId: DEFAULT_CLIENT_ID });
    await renderApp(dependencies);
    await pressButton(/^Today’s check-in/);
}

test('acceptance check 6, one check-in per day: a second one edits the first, and the count stays at 1', async () => {
    const { database, checkIn } = await openSavedForm({ mood: 4, energy: 3 });
    await pressControl('radio', '2 – low, Mood');

    await pressButton('Save check-in');

    expect(listStoredCheckIns(database)).toMatchObject([{ id: checkIn.id, mood: 2, energy: 3 }]);
    expect(screen.getByRole('button', { name: /^Check-ins, .*, 1 check-in$/ })).toBeOnTheScreen();
});

test('a new check-in has no score selected', async () => {
    await openNewForm();

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(20);
});

test('seven taps from the caseload store a check-in for today, with null hours and note', async () => {
    const { database } = await openNewForm();
    await selectScores();

    await pressButton('Save check-in');

    expect(listStoredCheckIns(database)).toMatchObject([
        { date: TEST_TODAY, mood: 5, energy: 2, sleepQuality: 1, stress: 3, sleepHours: null, note: null },
    ]);
});

test('missing scores are announced by name and nothing is saved', async () => {
    const { database, accessibility } = await openNewForm();
    await pressControl('radio', '3 – okay, Mood');
    await pressControl('radio', '3 – okay, Sleep');

    await pressButton('Save check-in');

    expect(accessibility.announcements).toEqual([
        'Choose a score for energy. Choose a score for cravings/stress',
    ]);
    expect(countRows(database, 'checkIns')).toBe(0);
});

test('typed hours and the trimmed note are stored', async () => {
    const { database } = await openSavedForm();
    await enterText('Hours slept', '7.5');
    await enterText('Anything else?', ' Called Andre.\nIt helped. ');

    await pressButton('Save check-in');

    expect(listStoredCheckIns(database)).toMatchObject([
        { sleepHours: 7.5, note: 'Called Andre.\nIt helped.' },
    ]);
});

test('0 hours slept stays 0 when the check-in is saved again', async () => {
    const { database } = await openSavedForm({ sleepHours: 0 });

    await pressButton('Save check-in');

    expect(listStoredCheckIns(database)).toMatchObject([{ sleepHours: 0 }]);
});

test('hours that are not a half-hour step are refused and kept in the field', async () => {
    await openSavedForm();
    await enterText('Hours slept', '7.2');

    await pressButton('Save check-in');

    expect(screen.getByText(/Hours slept can be 0 to 24/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours slept')).toHaveDisplayValue('7.2');
});

test('the plus button adds half an hour and announces the result', async () => {
    const { accessibility } = await openSavedForm({ sleepHours: 6 });

    await pressButton('Half an hour more');

    expect(screen.getByLabelText('Hours slept')).toHaveDisplayValue('6.5');
    expect(accessibility.announcements).toEqual(['6.5 hours']);
});

test('a double tap on Save stores one check-in and goes back one screen', async () => {
    const { database } = await openNewForm();
    await selectScores();
    const saveButton = screen.getByRole('button', { name: 'Save check-in' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(countRows(database, 'checkIns')).toBe(1);
    expect(screen.getByRole('heading', { name: 'Marcus T.' })).toBeOnTheScreen();
});

test('on a full disk the form names the cause and keeps the scores', async () => {
    const { database } = await openNewForm();
    await selectScores();
    simulateFullDisk(database);

    await pressButton('Save check-in');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(listCheckedRadioNames()).toHaveLength(4);
});

test('Back asks before discarding a score', async () => {
    await openNewForm();
    await pressControl('radio', '3 – okay, Mood');

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a confirmed delete removes the check-in', async () => {
    const { database } = await openSavedForm();
    await pressButton('Delete check-in');

    await pressButton('Delete check-in');

    expect(countRows(database, 'checkIns')).toBe(0);
});

test('a cancelled delete keeps the check-in', async () => {
    const { database } = await openSavedForm();
    await pressButton('Delete check-in');

    await pressButton('Cancel');

    expect(countRows(database, 'checkIns')).toBe(1);
});

test('the note field tells the worker that the client can read it', async () => {
    await openNewForm();

    expect(screen.getByText(/The client can read today’s check-in/)).toBeOnTheScreen();
});

test('in client view, the note field says that the worker can read it', async () => {
    await openClientViewForm();

    expect(screen.getByText(/Your worker can read this/)).toBeOnTheScreen();
});

test('client view offers no date control and no delete', async () => {
    await openClientViewForm();

    expect(screen.getByRole('heading', { name: 'How is today, Marc?' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Check-in date|Delete/ })).toBeNull();
});

describe('every control has a role and a name', () => {
    test('on a new form with errors', async () => {
        await openNewForm();
        await pressButton('Save check-in');

        expect(findInaccessibleControls()).toEqual([]);
    });

    test('on a saved check-in', async () => {
        await openSavedForm();

        expect(findInaccessibleControls()).toEqual([]);
    });

    test('in the delete dialog', async () => {
        await openSavedForm();
        await pressButton('Delete check-in');

        expect(findInaccessibleControls()).toEqual([]);
    });
});
