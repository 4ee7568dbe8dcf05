import { getAppointment } from '@/database/appointments';
import { toClockTime } from '@/domain/dates';
import { scheduleAppointment } from '@/services/scheduleAppointment';
import {
    createAppointmentInput,
    createDependenciesWithClient,
    getInstantInHours,
} from '../fixtures/appointments';
import { HOUR_MS, MINUTE_MS } from '../fixtures/time';
import { countRows, simulateFullDisk } from '../support/database';

test('a 09:00 appointment booked across the spring clock change reads 09:00 and reminds at 08:00', async () => {
    const dependencies = createDependenciesWithClient('2027-03-10T18:00:00.000Z');

    await scheduleAppointment(dependencies, createAppointmentInput({ date: '2027-03-14', time: '09:00' }));

    expect(toClockTime(getAppointment(dependencies.database, 'appointment').startsAt)).toBe('09:00');
    expect(dependencies.reminders.pending).toMatchObject([
        { fireAt: '2027-03-14T15:00:00.000Z', title: 'Appointment at 9:00 AM' },
    ]);
});

test('an edit leaves one reminder, at the new time', async () => {
    const dependencies = createDependenciesWithClient();
    await scheduleAppointment(dependencies, createAppointmentInput());

    await scheduleAppointment(dependencies, createAppointmentInput({ time: '15:00' }));

    expect(dependencies.reminders.pending).toMatchObject([{ fireAt: getInstantInHours(5) }]);
});

test('an edit to no reminder cancels it', async () => {
    const dependencies = createDependenciesWithClient();
    await scheduleAppointment(dependencies, createAppointmentInput());

    await scheduleAppointment(dependencies, createAppointmentInput({ reminderLead: 'none' }));

    expect(dependencies.reminders.pending).toEqual([]);
});

test('an edit that moves the reminder into the past cancels it and says so', async () => {
    const dependencies = createDependenciesWithClient();
    await scheduleAppointment(dependencies, createAppointmentInput());

    const { notices } = await scheduleAppointment(dependencies, createAppointmentInput({ time: '09:30' }));

    expect(notices).toEqual(['reminderPassed']);
    expect(dependencies.reminders.pending).toEqual([]);
});

test('editing the notes after the reminder has arrived gives no notice', async () => {
    const dependencies = createDependenciesWithClient();
    await scheduleAppointment(dependencies, createAppointmentInput());
    dependencies.clock.advance(90 * MINUTE_MS);

    const { notices } = await scheduleAppointment(
        dependencies,
        createAppointmentInput({ notes: 'Side door' }),
    );

    expect(notices).toEqual([]);
});

test.each([
    ['no reminder', { reminderLead: 'none' }],
    ['a passed reminder', { time: '09:30' }],
] as const)('an appointment with %s and no event asks for no permission', async (_name, overrides) => {
    const dependencies = createDependenciesWithClient();
    const permissions = [dependencies.reminders.permission, dependencies.calendar.permission];
    permissions.forEach((permission) => (permission.status = 'undetermined'));

    await scheduleAppointment(dependencies, createAppointmentInput(overrides));

    expect(permissions.map(({ promptCount }) => promptCount)).toEqual([0, 0]);
});

test('the first reminder asks for permission and is then scheduled', async () => {
    const dependencies = createDependenciesWithClient();
    dependencies.reminders.permission.status = 'undetermined';

    await scheduleAppointment(dependencies, createAppointmentInput());

    expect(dependencies.reminders.permission.promptCount).toBe(1);
    expect(dependencies.reminders.pending).toHaveLength(1);
});

test('a reminder time that passes while the prompt is open is reported', async () => {
    const dependencies = createDependenciesWithClient();
    const { reminders, clock } = dependencies;
    reminders.permission.status = 'undetermined';
    reminders.requestPermission = () => {
        clock.advance(HOUR_MS);
        return reminders.permission.request();
    };

    const { notices } = await scheduleAppointment(dependencies, createAppointmentInput());

    expect(notices).toEqual(['reminderPassed']);
});

test('the exact-alarm setting is suggested only with the first grant', async () => {
    const dependencies = createDependenciesWithClient();
    dependencies.reminders.permission.status = 'undetermined';
    dependencies.reminders.openExactAlarmSettings = async () => {};

    const first = await scheduleAppointment(dependencies, createAppointmentInput());
    const second = await scheduleAppointment(dependencies, createAppointmentInput({ id: 'second' }));

    expect([first.notices, second.notices]).toEqual([['exactAlarmsSuggested'], []]);
});

test.each(['schedule', 'getPermission', 'listPending'] as const)(
    'a failure of %s keeps the appointment and is reported',
    async (method) => {
        const dependencies = createDependenciesWithClient();
        jest.spyOn(dependencies.reminders, method).mockRejectedValue(new Error('refused'));

        const { notices } = await scheduleAppointment(dependencies, createAppointmentInput());

        expect(notices).toEqual(['reminderFailed']);
        expect(countRows(dependencies.database, 'appointments')).toBe(1);
    },
);

test('a failed write creates no reminder and no event', async () => {
    const dependencies = createDependenciesWithClient();
    simulateFullDisk(dependencies.database);

    await expect(
        scheduleAppointment(dependencies, createAppointmentInput({ isInCalendar: true })),
    ).rejects.toThrow('full');

    expect(dependencies.reminders.pending).toEqual([]);
    expect(dependencies.calendar.events.size).toBe(0);
});
