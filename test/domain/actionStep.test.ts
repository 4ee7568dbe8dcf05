import { formatDueState, isDoneOnDate } from '@/domain/actionStep';
import { formatGoalProgress } from '@/domain/goalProgress';
import { TEST_NOW, TEST_TODAY } from '../fixtures/time';
import { setTimeZone } from '../support/timeZone';

const OPEN_STEP = { dueDate: null, done: false, doneAt: null, isOverdue: false };

test.each([
    [{}, null],
    [{ dueDate: TEST_TODAY }, 'Due today'],
    [{ dueDate: '2027-01-20' }, 'Due Jan 20'],
    [{ dueDate: '2027-01-03', isOverdue: true }, 'Overdue since Jan 3'],
    [{ dueDate: '2027-01-03', done: true, doneAt: TEST_NOW }, 'Done today'],
    [{ done: true }, 'Done'],
])('a step with %j reads %j', (fields, expectedText) => {
    expect(formatDueState({ ...OPEN_STEP, ...fields }, TEST_TODAY)).toBe(expectedText);
});

test.each([
    ['America/Los_Angeles', '2027-01-13T04:25:00.000Z'],
    ['Pacific/Auckland', '2027-01-11T12:05:00.000Z'],
])('in %s a step done at %s was done on 12 January', (timeZone, doneAt) => {
    setTimeZone(timeZone);

    expect(isDoneOnDate({ done: true, doneAt }, '2027-01-12')).toBe(true);
});

test.each([
    [[], 'No steps yet'],
    [[false], '0 of 1 step done'],
    [[true, true, false, true, false], '3 of 5 steps done'],
])('the progress of steps with done flags %j reads %j', (doneFlags, expectedText) => {
    expect(formatGoalProgress(doneFlags.map((done) => ({ done })))).toBe(expectedText);
});
