import { fireEvent, screen } from '@testing-library/react-native';
import { insertTestActionStep, insertTestCheckIn, insertTestGoal } from '../../fixtures/records';
import { TEST_NOW, TEST_YESTERDAY } from '../../fixtures/time';
import { simulateReadFailure } from '../../support/database';
import { pickDateTime, pressButton } from '../../support/interactions';
import { getBodyInput, openNewNote, typeBody } from './support';

const GOAL_LINE = 'Open goal: Get my state ID (no steps yet).';
// 11 January, 20:25 in Los Angeles, which is 12 January in UTC.
const YESTERDAY_EVENING = '2027-01-12T04:25:00.000Z';

function insertTwoDaysOfRecords(database) {
    insertTestCheckIn(database, { sleepHours: 7.5, note: 'Private remark' });
    insertTestCheckIn(database, { date: TEST_YESTERDAY, mood: 1, sleepHours: 0 });
    insertTestGoal(database);
    insertTestGoal(database, { id: 'draft', title: 'Draft goal', status: 'draft' });
    insertTestActionStep(database, { done: true, doneAt: TEST_NOW });
    insertTestActionStep(database, { text: 'Call the DMV.', done: true, doneAt: YESTERDAY_EVENING });
    insertTestActionStep(database, { text: 'Open step' });
}

test('today’s check-in, completed steps and active goals go under the first heading', async () => {
    await openNewNote(insertTwoDaysOfRecords);

    await pressButton('Insert from today');

    expect(getBodyInput().props.value).toBe(
        [
            'Data:',
            'Marcus T. checked in: mood 4 – good, energy 3 – okay, sleep 4 – good (7.5 hours), cravings/stress 2 – mild.',
            'Step completed: Order my birth certificate.',
            'Open goal: Get my state ID (2 of 3 steps done).',
            '\nAssessment:\n\n\nPlan:\n',
        ].join('\n'),
    );
});

test('another session date is named and its records are inserted', async () => {
    await openNewNote(insertTwoDaysOfRecords);
    typeBody('');
    await pickDateTime('Session date', TEST_YESTERDAY);

    await pressButton('Insert from yesterday');

    expect(getBodyInput().props.value.split('\n')).toEqual([
        'Marcus T. checked in: mood 1 – very low, energy 3 – okay, sleep 4 – good (0 hours), cravings/stress 2 – mild.',
        'Step completed: Call the DMV.',
        'Open goal: Get my state ID (2 of 3 steps done).',
    ]);
});

test('lines go at the cursor, also after the body loses focus', async () => {
    await openNewNote(insertTestGoal);
    fireEvent(getBodyInput(), 'focus');
    typeBody('Data:\nOne\nTwo');
    fireEvent(getBodyInput(), 'selectionChange', { nativeEvent: { selection: { start: 9, end: 9 } } });
    fireEvent(getBodyInput(), 'blur');

    await pressButton('Insert from today');

    expect(getBodyInput().props.value).toBe(`Data:\nOne\n${GOAL_LINE}\nTwo`);
});

test('lines that are already present are skipped', async () => {
    await openNewNote(insertTestGoal);
    typeBody(GOAL_LINE);

    await pressButton('Insert from today');

    expect(getBodyInput().props.value).toBe(GOAL_LINE);
    expect(screen.getByText('Everything from today is already in the note.')).toBeOnTheScreen();
});

test('without records it says that there is nothing to insert', async () => {
    await openNewNote();

    await pressButton('Insert from today');

    expect(screen.getByText(/^Nothing to insert from today/)).toBeOnTheScreen();
});

test('an insertion that would pass the limit is refused whole', async () => {
    await openNewNote(insertTestGoal);
    typeBody('a'.repeat(9_990));

    await pressButton('Insert from today');

    expect(screen.getByText(/a note can be up to 10,000 characters/)).toBeOnTheScreen();
    expect(getBodyInput().props.value).toHaveLength(9_990);
});

test('a failed read is reported', async () => {
    const { database } = await openNewNote();
    simulateReadFailure(database);

    await pressButton('Insert from today');

    expect(screen.getByText(/Could not read the check-in and goals/)).toBeOnTheScreen();
});
