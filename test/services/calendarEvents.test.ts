import { deleteAppointmentRecord, getAppointment } from '@/database/appointments';
import { updateSettings } from '@/database/settings';
import { rewriteCalendarEvents, rewriteUpcomingEvents } from '@/services/appointmentDeviceItems';
import { deleteAppointment } from '@/services/deleteAppointment';
import { scheduleAppointment } from '@/services/scheduleAppointment';
import {
    createAppointmentInput,
    createDependenciesWithClient,
    getInstantInHours,
    insertAppointmentWithEvent,
    listTitles,
} from '../fixtures/appointments';
import { HOUR_MS, TEST_NOW } from '../fixtures/time';
import { countRows } from '../support/database';

const CALENDAR_INPUT = createAppointmentInput({
    isInCalendar: true,
    location: 'Harbor House',
    notes: 'Bring ID',
});

function createStoredEvent() {
    const dependencies = createDependenciesWithClient();
    return {
        ...dependencies,
        appointment: insertAppointmentWithEvent(dependencies, { id: CALENDAR_INPUT.id }),
    };
}

test('an event lasts an hour and says only "Appointment"', async () => {
    const dependencies = createDependenciesWithClient();

    await scheduleAppointment(dependencies, CALENDAR_INPUT);

    expect([...dependencies.calendar.events.values()]).toEqual([
        { title: 'Appointment', startsAt: getInstantInHours(2), endsAt: getInstantInHours(3) },
    ]);
});

test('an edit replaces the event and stores the new id', async () => {
    const dependencies = createStoredEvent();

    await scheduleAppointment(dependencies, CALENDAR_INPUT);

    const { calendarEventId } = getAppointment(dependencies.database, CALENDAR_INPUT.id);
    expect([...dependencies.calendar.events]).toMatchObject([
        [calendarEventId, { startsAt: getInstantInHours(2) }],
    ]);
});

test('turning the toggle off removes the event', async () => {
    const dependencies = createStoredEvent();

    await scheduleAppointment(dependencies, { ...CALENDAR_INPUT, isInCalendar: false });

    expect(dependencies.calendar.events.size).toBe(0);
    expect(getAppointment(dependencies.database, CALENDAR_INPUT.id).calendarEventId).toBeNull();
});

test.each([
    [
        'calendarDenied',
        (calendar) =>
            Object.assign(calendar.permission, { status: 'undetermined', promptResponse: 'denied' }),
    ],
    ['noWritableCalendar', (calendar) => (calendar.hasWritableCalendar = false)],
    [
        'calendarFailed',
        (calendar) => jest.spyOn(calendar, 'createEvent').mockRejectedValue(new Error('refused')),
    ],
])('the outcome %s keeps the appointment', async (expectedNotice, configureCalendar) => {
    const dependencies = createDependenciesWithClient();
    configureCalendar(dependencies.calendar);

    const { notices } = await scheduleAppointment(dependencies, CALENDAR_INPUT);

    expect(notices).toEqual([expectedNotice]);
    expect(countRows(dependencies.database, 'appointments')).toBe(1);
});

test('an old event that cannot be removed is reported with its old time', async () => {
    const dependencies = createStoredEvent();
    dependencies.calendar.permission.status = 'denied';

    const { unremovedAppointments } = await scheduleAppointment(dependencies, CALENDAR_INPUT);

    expect(unremovedAppointments).toEqual([dependencies.appointment]);
});

test('an appointment that is deleted during its save leaves no event', async () => {
    const dependencies = createDependenciesWithClient();

    const save = scheduleAppointment(dependencies, CALENDAR_INPUT);
    deleteAppointmentRecord(dependencies.database, CALENDAR_INPUT.id);
    await save;

    expect(dependencies.calendar.events.size).toBe(0);
});

test('deleting an appointment whose event the user already removed reports nothing', async () => {
    const dependencies = createStoredEvent();
    dependencies.calendar.events.clear();

    expect(await deleteAppointment(dependencies, CALENDAR_INPUT.id)).toEqual([]);
});

test('two overlapping rewrites leave one event', async () => {
    const dependencies = createStoredEvent();

    await Promise.all([
        rewriteCalendarEvents(dependencies, [dependencies.appointment]),
        rewriteCalendarEvents(dependencies, [dependencies.appointment]),
    ]);

    expect(dependencies.calendar.events.size).toBe(1);
});

test('hiding titles while an event is being rewritten with its title leaves no title', async () => {
    const dependencies = createStoredEvent();
    const { calendar, database } = dependencies;
    const { createEvent } = calendar;
    let secondRewrite;
    jest.spyOn(calendar, 'createEvent').mockImplementationOnce((event) => {
        updateSettings(database, { showAppointmentDetails: false });
        secondRewrite = rewriteUpcomingEvents(dependencies);
        return createEvent(event);
    });
    updateSettings(database, { showAppointmentDetails: true });

    await rewriteUpcomingEvents(dependencies);
    await secondRewrite;

    expect(listTitles(calendar.events.values())).toEqual(['Appointment']);
});

test('a rewrite leaves updatedAt as it is', async () => {
    const dependencies = createStoredEvent();
    dependencies.clock.advance(HOUR_MS);

    await rewriteCalendarEvents(dependencies, [dependencies.appointment]);

    expect(getAppointment(dependencies.database, CALENDAR_INPUT.id).updatedAt).toBe(TEST_NOW);
});

test('a rewrite without permission reports the event and does not prompt', async () => {
    const dependencies = createStoredEvent();
    dependencies.calendar.permission.status = 'undetermined';

    expect(await rewriteCalendarEvents(dependencies, [dependencies.appointment])).toEqual([
        dependencies.appointment,
    ]);
    expect(dependencies.calendar.permission.promptCount).toBe(0);
});
