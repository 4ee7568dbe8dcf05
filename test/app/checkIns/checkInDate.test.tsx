import { screen } from '@testing-library/react-native';
import { insertTestCheckIn } from '../../fixtures/records';
import { MINUTE_MS, TEST_TODAY, TEST_TOMORROW, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import {
    createDependenciesWithClient,
    listCheckedRadioNames,
    listStoredCheckIns,
    selectScores,
} from '../../support/checkIns';
import { simulateReadFailure } from '../../support/database';
import { applyExternalChange, pickDateTime, pressButton, pressControl } from '../../support/interactions';
import { openClient } from '../../support/renderApp';
import { setTimeZone } from '../../support/timeZone';

const DATE_LABEL = 'Check-in date';

async function openForm(...savedDates: string[]) {
    const dependencies = createDependenciesWithClient();
    savedDates.forEach((date) => insertTestCheckIn(dependencies.database, { date, mood: 4 }));
    await openClient(dependencies, 'New Check-in');
    return dependencies;
}

test.each([
    ['America/Los_Angeles', '2027-01-12T23:58:00-08:00'],
    ['Australia/Sydney', '2027-01-12T23:58:00+11:00'],
])('in %s, a form opened at 23:58 and saved at 00:02 keeps its date', async (timeZone, now) => {
    setTimeZone(timeZone);
    const dependencies = createDependenciesWithClient(now);
    await openClient(dependencies, 'New Check-in');
    await selectScores();
    await applyExternalChange(() => dependencies.clock.advance(4 * MINUTE_MS));

    await pressButton('Save check-in');

    expect(listStoredCheckIns(dependencies.database)).toMatchObject([{ date: '2027-01-12', mood: 5 }]);
});

test('entered scores move to a past date that has no check-in', async () => {
    const { database } = await openForm();
    await selectScores();
    await pickDateTime(DATE_LABEL, '2027-01-09');

    await pressButton('Save check-in');

    expect(listStoredCheckIns(database)).toMatchObject([{ date: '2027-01-09', mood: 5 }]);
});

test('a future date is refused with a message', async () => {
    await openForm();

    await pickDateTime(DATE_LABEL, TEST_TOMORROW);

    expect(screen.getByText('A check-in can be for today or an earlier day.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'How is today, Marc?' })).toBeOnTheScreen();
});

test('an untouched form opens the check-in of the chosen date without asking', async () => {
    await openForm(TEST_YESTERDAY);

    await pickDateTime(DATE_LABEL, TEST_YESTERDAY);

    expect(screen.getByRole('heading', { name: 'How was yesterday, Marc?' })).toBeOnTheScreen();
    expect(listCheckedRadioNames()).toContain('4 – good, Mood');
});

describe('choosing a date that has a check-in after entering a score', () => {
    beforeEach(async () => {
        await openForm(TEST_YESTERDAY);
        await pressControl('radio', '1 – very low, Mood');
        await pickDateTime(DATE_LABEL, TEST_YESTERDAY);
    });

    test('opens that check-in when confirmed', async () => {
        await pressButton('Discard and open');

        expect(listCheckedRadioNames()).toContain('4 – good, Mood');
    });

    test('keeps the score and the date when declined', async () => {
        await pressButton('Keep editing');

        expect(listCheckedRadioNames()).toEqual(['1 – very low, Mood']);
        expect(screen.getByRole('heading', { name: 'How is today, Marc?' })).toBeOnTheScreen();
    });

    test('asks in a dialog whose controls have a role and a name', () => {
        expect(findInaccessibleControls()).toEqual([]);
    });
});

test('choosing another day on a saved check-in starts a second one and leaves the first on its date', async () => {
    const { database } = await openForm(TEST_TODAY);
    await pickDateTime(DATE_LABEL, TEST_YESTERDAY);
    await selectScores();

    await pressButton('Save check-in');

    expect(listStoredCheckIns(database)).toMatchObject([
        { date: TEST_YESTERDAY, mood: 5 },
        { date: TEST_TODAY, mood: 4 },
    ]);
});

test('a failed read of the chosen date shows a message and keeps the form', async () => {
    const { database } = await openForm();
    await pressControl('radio', '1 – very low, Mood');
    simulateReadFailure(database);

    await pickDateTime(DATE_LABEL, TEST_YESTERDAY);

    expect(screen.getByText(/Could not load that day/)).toBeOnTheScreen();
    expect(listCheckedRadioNames()).toEqual(['1 – very low, Mood']);
});
