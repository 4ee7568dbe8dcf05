import { listCaseload } from '@/database/caseload';
import {
    insertTestActionStep,
    insertTestAppointment,
    insertTestClient,
    insertTestGoal,
    insertTestResource,
} from '../fixtures/records';
import { TEST_NOW, TEST_TODAY, TEST_YESTERDAY } from '../fixtures/time';
import { createTestDatabase } from '../support/database';
import { setTimeZone } from '../support/timeZone';

let database;

beforeEach(() => {
    database = createTestDatabase();
    insertTestClient(database);
    insertTestGoal(database);
});

test.each([
    [{ dueDate: TEST_YESTERDAY }, 1],
    [{ dueDate: TEST_YESTERDAY, done: true }, 0],
    [{ dueDate: TEST_TODAY }, 0],
    [{ dueDate: null }, 0],
])('a step with %j counts as %i overdue', (step, expectedCount) => {
    insertTestActionStep(database, step);

    expect(listCaseload(database, TEST_NOW)[0].overdueCount).toBe(expectedCount);
});

test.each([
    [{ followUpDate: TEST_YESTERDAY, status: 'connected' }, 1],
    [{ followUpDate: TEST_YESTERDAY, status: 'closed' }, 0],
    [{ followUpDate: TEST_TODAY }, 0],
    [{ followUpDate: null }, 0],
])('a resource with %j counts as %i overdue', (resource, expectedCount) => {
    insertTestResource(database, resource);

    expect(listCaseload(database, TEST_NOW)[0].overdueCount).toBe(expectedCount);
});

test.each([
    ['2027-01-12T14:59:00.000Z', 0],
    ['2027-01-12T15:00:00.000Z', 1],
])('in Tokyo at %s, a step due on 12 January counts as %i overdue', (now, expectedCount) => {
    setTimeZone('Asia/Tokyo');
    insertTestActionStep(database, { dueDate: '2027-01-12' });

    expect(listCaseload(database, now)[0].overdueCount).toBe(expectedCount);
});

test('the next appointment is the soonest one that has not started', () => {
    for (const startsAt of [
        '2027-01-20T17:00:00.000Z',
        '2027-01-12T16:00:00.000Z',
        '2027-01-14T17:00:00.000Z',
    ]) {
        insertTestAppointment(database, { startsAt });
    }

    expect(listCaseload(database, TEST_NOW)[0].nextAppointmentAt).toBe('2027-01-14T17:00:00.000Z');
});

test('clients are sorted by name, ignoring case and accents', () => {
    ['Zoe', 'émile', 'adam'].forEach((displayName) =>
        insertTestClient(database, { id: displayName, displayName }),
    );

    expect(listCaseload(database, TEST_NOW).map((entry) => entry.displayName)).toEqual([
        'adam',
        'émile',
        'Marcus T.',
        'Zoe',
    ]);
});
