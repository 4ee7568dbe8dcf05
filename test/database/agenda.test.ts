import { setStepDone } from '@/database/actionSteps';
import { getAgenda, getAgendaSummary } from '@/database/agenda';
import { extendSection, findNextAppointment, INITIAL_AGENDA_OPTIONS, retainStep } from '@/domain/agenda';
import { toInstant } from '@/domain/dates';
import {
    insertTestActionStep,
    insertTestAppointment,
    insertTestClient,
    insertTestGoal,
    insertTestNote,
    insertTestResource,
} from '../fixtures/records';
import { TEST_NOW, TEST_TODAY, TEST_TOMORROW, TEST_YESTERDAY } from '../fixtures/time';
import { createTestDatabase } from '../support/database';
import { setTimeZone } from '../support/timeZone';

let database;

beforeEach(() => {
    database = createTestDatabase();
    insertTestClient(database);
    insertTestGoal(database);
});

function readAgenda(options = INITIAL_AGENDA_OPTIONS, today = TEST_TODAY) {
    return getAgenda(database, today, options);
}

function listIds(page) {
    return page.items.map((item) => item.id);
}

function insertAppointmentAt(id, date, time) {
    insertTestAppointment(database, { id, startsAt: toInstant(date, time) });
}

function insertOverdueSteps(stepCount) {
    for (let index = 0; index < stepCount; index++) {
        insertTestActionStep(database, { dueDate: TEST_YESTERDAY });
    }
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'in %s appointments are split at local midnight and end after seven days',
    (timeZone) => {
        setTimeZone(timeZone);
        insertAppointmentAt('yesterday', TEST_YESTERDAY, '23:59');
        insertAppointmentAt('late', TEST_TODAY, '23:59');
        insertAppointmentAt('early', TEST_TODAY, '00:00');
        insertAppointmentAt('tomorrow', TEST_TOMORROW, '00:00');
        insertAppointmentAt('seventhDay', '2027-01-19', '23:59');
        insertAppointmentAt('eighthDay', '2027-01-20', '00:00');

        const { today, upcoming } = readAgenda();

        expect([listIds(today), listIds(upcoming)]).toEqual([
            ['early', 'late'],
            ['tomorrow', 'seventhDay'],
        ]);
    },
);

test('the day on which daylight saving starts ends after 23 hours', () => {
    insertAppointmentAt('late', '2027-03-14', '23:30');
    insertAppointmentAt('nextDay', '2027-03-15', '00:30');

    expect(listIds(readAgenda(INITIAL_AGENDA_OPTIONS, '2027-03-14').today)).toEqual(['late']);
});

test('overdue steps and follow-ups are merged, earliest first', () => {
    insertTestActionStep(database, { id: 'newerStep', dueDate: TEST_YESTERDAY });
    insertTestActionStep(database, { id: 'olderStep', dueDate: '2027-01-02' });
    insertTestResource(database, { id: 'resource', followUpDate: '2027-01-05' });

    expect(listIds(readAgenda().overdue)).toEqual(['olderStep', 'resource', 'newerStep']);
});

test('due soon runs from today through the seventh day', () => {
    insertTestActionStep(database, { dueDate: TEST_YESTERDAY });
    insertTestActionStep(database, { id: 'step', dueDate: TEST_TODAY });
    insertTestResource(database, { id: 'resource', followUpDate: '2027-01-19' });
    insertTestActionStep(database, { dueDate: '2027-01-20' });

    expect(listIds(readAgenda().dueSoon)).toEqual(['step', 'resource']);
});

describe.each([
    ['overdue', TEST_YESTERDAY],
    ['dueSoon', TEST_TOMORROW],
])('section %s', (section, date) => {
    const EMPTY_PAGE = { items: [], totalCount: 0, remainingCount: 0 };

    test('omits done steps and closed resources', () => {
        insertTestActionStep(database, { dueDate: date, done: true, doneAt: TEST_NOW });
        insertTestResource(database, { followUpDate: date, status: 'closed' });

        expect(readAgenda()[section]).toEqual(EMPTY_PAGE);
    });

    test.each(['paused', 'closed'])('omits a %s client', (status) => {
        insertTestClient(database, { status });
        insertTestActionStep(database, { dueDate: date });
        insertTestResource(database, { followUpDate: date });

        expect(readAgenda()[section]).toEqual(EMPTY_PAGE);
    });

    test('lists a retained step at its index while it is done, without counting it', () => {
        insertTestActionStep(database, { id: 'first', dueDate: date });
        insertTestActionStep(database, { id: 'second', dueDate: date });
        const options = retainStep(INITIAL_AGENDA_OPTIONS, readAgenda()[section].items[0]);

        setStepDone(database, 'first', true, TEST_NOW);

        expect(readAgenda(options)[section]).toMatchObject({
            items: [{ id: 'first', done: true, isOverdue: false }, { id: 'second' }],
            totalCount: 1,
            remainingCount: 0,
        });
    });
});

test('a step that is retained before and after it becomes overdue is listed once', () => {
    insertTestActionStep(database, { id: 'step', dueDate: TEST_TODAY });
    const todayOptions = retainStep(INITIAL_AGENDA_OPTIONS, readAgenda().dueSoon.items[0]);
    const options = retainStep(todayOptions, readAgenda(todayOptions, TEST_TOMORROW).overdue.items[0]);
    setStepDone(database, 'step', true, TEST_NOW);

    const { overdue, dueSoon } = readAgenda(options, TEST_TOMORROW);

    expect([listIds(overdue), listIds(dueSoon)]).toEqual([['step'], []]);
});

test('rows past the limit are counted', () => {
    insertOverdueSteps(75);

    expect(readAgenda().overdue).toMatchObject({ items: { length: 10 }, totalCount: 75, remainingCount: 65 });
});

test('extending a section adds one page', () => {
    insertOverdueSteps(75);

    const { overdue } = readAgenda(extendSection(INITIAL_AGENDA_OPTIONS, 'overdue'));

    expect(overdue).toMatchObject({ items: { length: 60 }, remainingCount: 15 });
});

test('drafts are listed oldest first, without final notes', () => {
    insertTestNote(database, { id: 'newer' });
    insertTestNote(database, { id: 'older', sessionDate: '2026-11-02' });
    insertTestNote(database, { state: 'final', finalizedAt: TEST_NOW });

    expect(listIds(readAgenda().drafts)).toEqual(['older', 'newer']);
});

test('the drafts of a closed client are listed', () => {
    insertTestClient(database, { status: 'closed' });
    insertTestNote(database, { id: 'draft' });

    expect(listIds(readAgenda().drafts)).toEqual(['draft']);
});

test('the next appointment is not taken from a later day while today has unread rows', () => {
    insertAppointmentAt('past', TEST_TODAY, '08:00');
    insertAppointmentAt('next', TEST_TODAY, '10:00');
    insertAppointmentAt('tomorrow', TEST_TOMORROW, '10:00');
    const rowLimits = { ...INITIAL_AGENDA_OPTIONS.rowLimits, today: 1 };

    const agenda = readAgenda({ ...INITIAL_AGENDA_OPTIONS, rowLimits });

    expect(findNextAppointment(agenda, TEST_NOW)).toBeUndefined();
});

test('the summary has the next appointment and the counts of today and overdue', () => {
    insertAppointmentAt('past', TEST_TODAY, '08:00');
    insertAppointmentAt('next', TEST_TODAY, '10:30');
    insertAppointmentAt('tomorrow', TEST_TOMORROW, '10:00');
    insertOverdueSteps(2);
    insertTestResource(database, { followUpDate: TEST_YESTERDAY });

    expect(getAgendaSummary(database, TEST_NOW)).toEqual({
        nextAppointment: { displayName: 'Marcus T.', startsAt: '2027-01-12T18:30:00.000Z' },
        todayAppointmentCount: 2,
        overdueCount: 3,
    });
});
