import { getAppointment } from '@/database/appointments';
import { getDeviceState } from '@/database/settings';
import { removeAllReminders } from '@/services/appointmentDeviceItems';
import { syncReminders } from '@/services/syncReminders';
import { createDependenciesWithClient, getInstantInHours } from '../fixtures/appointments';
import { insertTestAppointment } from '../fixtures/records';
import { HOUR_MS, TEST_NOW } from '../fixtures/time';
import { simulateFullDisk, simulateReadFailure } from '../support/database';

/** Appointment N has id "N", and its reminder fires N hours from now. */
function createHourlyAppointments(appointmentCount) {
    const dependencies = createDependenciesWithClient();
    for (let hour = 1; hour <= appointmentCount; hour++) {
        insertTestAppointment(dependencies.database, {
            id: `${hour}`,
            startsAt: getInstantInHours(hour + 1),
            reminderLead: '1h',
        });
    }
    return dependencies;
}

function listPendingIds({ reminders }) {
    return reminders.pending.map(({ appointmentId }) => appointmentId);
}

function createIdRange(first, last) {
    return Array.from({ length: last - first + 1 }, (_, index) => `${first + index}`);
}

test('of 90 future reminders, the soonest 60 are pending', async () => {
    const dependencies = createHourlyAppointments(90);

    await syncReminders(dependencies);

    expect(listPendingIds(dependencies)).toEqual(createIdRange(1, 60));
});

test('the other 30 follow as time passes', async () => {
    const dependencies = createHourlyAppointments(90);
    await syncReminders(dependencies);
    dependencies.clock.advance(30 * HOUR_MS);

    await syncReminders(dependencies);

    expect(listPendingIds(dependencies)).toEqual(createIdRange(31, 90));
});

test('the soonest 60 are chosen by fireAt, not by startsAt', async () => {
    const dependencies = createHourlyAppointments(60);
    await syncReminders(dependencies);
    insertTestAppointment(dependencies.database, {
        id: 'dayAhead',
        startsAt: getInstantInHours(83.5),
        reminderLead: '1d',
    });

    await syncReminders(dependencies);

    expect(listPendingIds(dependencies)).toEqual([...createIdRange(1, 59), 'dayAhead']);
});

test.each([
    ['15m', 47.75],
    ['1h', 47],
    ['1d', 24],
] as const)('a %s lead fires that long before the start', async (reminderLead, expectedHour) => {
    const dependencies = createDependenciesWithClient();
    insertTestAppointment(dependencies.database, { startsAt: getInstantInHours(48), reminderLead });

    await syncReminders(dependencies);

    expect(dependencies.reminders.pending).toMatchObject([{ fireAt: getInstantInHours(expectedHour) }]);
});

test('a delayed reminder counts toward the 60', async () => {
    const dependencies = createHourlyAppointments(90);
    await syncReminders(dependencies);
    dependencies.reminders.isDeliveryDelayed = true;
    dependencies.clock.advance(1.5 * HOUR_MS);

    await syncReminders(dependencies);

    expect(listPendingIds(dependencies)).toEqual(createIdRange(1, 60));
});

test('a sync schedules a listed reminder again, in case its alarm was cleared', async () => {
    const dependencies = createHourlyAppointments(1);
    await syncReminders(dependencies);
    const schedule = jest.spyOn(dependencies.reminders, 'schedule');

    await syncReminders(dependencies);

    expect(schedule).toHaveBeenCalledTimes(1);
    expect(listPendingIds(dependencies)).toEqual(['1']);
});

test('a removal that is requested during a sync runs after it', async () => {
    const dependencies = createHourlyAppointments(3);

    await Promise.all([syncReminders(dependencies), removeAllReminders(dependencies)]);

    expect(listPendingIds(dependencies)).toEqual([]);
});

test('without permission a sync schedules nothing and does not prompt', async () => {
    const dependencies = createHourlyAppointments(1);
    dependencies.reminders.permission.status = 'undetermined';

    await syncReminders(dependencies);

    expect(dependencies.reminders).toMatchObject({ pending: [], permission: { promptCount: 0 } });
});

test('a sync stores reminderId without marking the record as changed', async () => {
    const dependencies = createHourlyAppointments(1);
    dependencies.clock.advance(1000);

    await syncReminders(dependencies);

    expect(getAppointment(dependencies.database, '1')).toMatchObject({
        reminderId: 'reminder-1',
        updatedAt: TEST_NOW,
    });
    expect(getDeviceState(dependencies.database).lastChangedAt).toBeNull();
});

test('reminderId is cleared after delivery', async () => {
    const dependencies = createHourlyAppointments(1);
    await syncReminders(dependencies);
    dependencies.clock.advance(HOUR_MS);

    await syncReminders(dependencies);

    expect(getAppointment(dependencies.database, '1').reminderId).toBeNull();
});

test('one refused reminder does not stop the others', async () => {
    const dependencies = createHourlyAppointments(3);
    jest.spyOn(dependencies.reminders, 'schedule').mockRejectedValueOnce(new Error('refused'));

    await syncReminders(dependencies);

    expect(listPendingIds(dependencies)).toEqual(['2', '3']);
});

test('reminders are scheduled on a full disk', async () => {
    const dependencies = createHourlyAppointments(1);
    simulateFullDisk(dependencies.database);

    await syncReminders(dependencies);

    expect(listPendingIds(dependencies)).toEqual(['1']);
});

test('a failed read leaves the pending reminders as they are', async () => {
    const dependencies = createHourlyAppointments(1);
    await syncReminders(dependencies);
    simulateReadFailure(dependencies.database);

    await syncReminders(dependencies);

    expect(listPendingIds(dependencies)).toEqual(['1']);
});

test('a sync reads appointments only through indexes', async () => {
    const dependencies = createHourlyAppointments(1);
    const getAllSync = jest.spyOn(dependencies.database, 'getAllSync');
    await syncReminders(dependencies);

    const planSteps = [...getAllSync.mock.calls]
        .flatMap(([sql, parameters]) =>
            dependencies.database.getAllSync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
        )
        .map(({ detail }) => detail)
        .filter((detail) => detail.includes('appointments'));

    expect(planSteps).not.toEqual([]);
    expect(planSteps.filter((detail) => !/INDEX appointmentsBy(Lead|Reminder)/.test(detail))).toEqual([]);
});
