import type { Appointment } from '@/domain/appointment';
import {
    appointmentFormSchema,
    createAppointmentFormValues,
    createRepeatedFormValues,
    resolveStartsAt,
} from '@/domain/appointmentForm';
import { formatEventList } from '@/domain/appointmentText';
import { formatReminderTitle, getReminderState } from '@/domain/reminder';
import { getInstantInHours } from '../fixtures/appointments';
import { TEST_NOW } from '../fixtures/time';

function createAppointment(startsAt) {
    return { title: 'Weekly visit', startsAt, reminderLead: '1h', calendarEventId: null } as Appointment;
}

test.each([
    ['1h', false, false, 'Appointment at 2:00 PM'],
    ['1h', false, true, 'Appointment at 14:00'],
    ['1d', false, false, 'Appointment Tuesday at 2:00 PM'],
    ['1h', true, false, 'Appointment at 2:00 PM: Weekly visit'],
] as const)(
    'a reminder with lead %s, isTitleShown %s and is24Hour %s reads "%s"',
    (reminderLead, isTitleShown, is24Hour, expectedTitle) => {
        const appointment = { ...createAppointment(getInstantInHours(5)), reminderLead };

        expect(formatReminderTitle(appointment, { isTitleShown, is24Hour })).toBe(expectedTitle);
    },
);

test('a reminder that is two seconds away counts as passed', () => {
    expect(getReminderState(createAppointment('2027-01-12T18:00:02.000Z'), TEST_NOW)).toBe('passed');
});

test('the default start leaves time for the default reminder', () => {
    expect(createAppointmentFormValues('2027-01-12T17:59:00.000Z')).toMatchObject({
        time: '11:00',
        reminderLead: '1h',
    });
});

test('a time that the spring clock change skips is refused', () => {
    const values = {
        ...createAppointmentFormValues(TEST_NOW),
        title: 'Visit',
        date: '2027-03-14',
        time: '02:30',
    };

    expect(appointmentFormSchema.safeParse(values).error.issues).toMatchObject([{ path: ['time'] }]);
});

test('an unchanged time in the repeated autumn hour keeps its instant', () => {
    const secondOccurrence = '2027-11-07T09:30:00.000Z';

    expect(resolveStartsAt({ date: '2027-11-07', time: '01:30' }, secondOccurrence)).toBe(secondOccurrence);
});

test.each([
    ['across a clock change', '2027-03-10T17:00:00.000Z', '2027-03-17', '09:00'],
    ['from earlier today', '2027-01-12T16:00:00.000Z', '2027-01-19', '08:00'],
    ['from three weeks ago, later in the day', '2026-12-22T22:00:00.000Z', '2027-01-12', '14:00'],
    ['from three weeks ago, earlier in the day', '2026-12-22T16:00:00.000Z', '2027-01-19', '08:00'],
])('a repeat %s keeps the weekday and time and is not in the past', (_name, startsAt, date, time) => {
    expect(createRepeatedFormValues(createAppointment(startsAt), TEST_NOW)).toMatchObject({ date, time });
});

test('a list of 12 events names the first 10 and counts the rest', () => {
    const appointments = Array.from({ length: 12 }, (_, index) =>
        createAppointment(getInstantInHours(12 - index)),
    );

    const lines = formatEventList(appointments, false).split('\n');

    expect(lines[0]).toBe('Tuesday, Jan 12, 2027 at 10:00 AM');
    expect(lines.slice(10)).toEqual([expect.stringMatching(/^and 2 later/)]);
});
