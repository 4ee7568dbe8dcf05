import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { appointmentSchema, type Appointment } from './appointment';
import { addCalendarDays, countDaysBetween, toCalendarDate, toClockTime, toInstant } from './dates';
import { calendarDateSchema, clockTimeSchema } from './fieldSchemas';
import { createOptionalFormText, createRequiredFormText } from './formSchemas';

const DAYS_PER_WEEK = 7;
/** Far enough ahead that the default 1-hour reminder has not passed. */
const DEFAULT_START_OFFSET_HOURS = 2;

export const appointmentFormSchema = appointmentSchema
    .pick({ reminderLead: true })
    .extend({
        title: createRequiredFormText('Title', MAX_SINGLE_LINE_LENGTH),
        date: calendarDateSchema,
        time: clockTimeSchema,
        location: createOptionalFormText('Location', MAX_SINGLE_LINE_LENGTH),
        notes: createOptionalFormText('Notes', MAX_MULTILINE_LENGTH),
        isInCalendar: z.boolean(),
    })
    .refine(({ date, time }) => toClockTime(toInstant(date, time)) === time, {
        path: ['time'],
        message: 'The clocks skip this time on that date. Choose another time.',
    });
export type AppointmentFormValues = z.infer<typeof appointmentFormSchema>;

export function createAppointmentFormValues(now: string): AppointmentFormValues {
    const start = startOfHour(addHours(now, DEFAULT_START_OFFSET_HOURS));
    return {
        title: '',
        date: toCalendarDate(start),
        time: toClockTime(start),
        location: null,
        notes: null,
        reminderLead: '1h',
        isInCalendar: false,
    };
}

export function toAppointmentFormValues(appointment: Appointment): AppointmentFormValues {
    const { title, startsAt, location, notes, reminderLead, calendarEventId } = appointment;
    return {
        title,
        date: toCalendarDate(startsAt),
        time: toClockTime(startsAt),
        location,
        notes,
        reminderLead,
        isInCalendar: calendarEventId !== null,
    };
}

/** The same weekday and wall-clock time one week later or, when that has passed, in the first week that has not. */
export function createRepeatedFormValues(appointment: Appointment, now: string): AppointmentFormValues {
    const values = toAppointmentFormValues(appointment);
    const elapsedWeekCount = Math.floor(countDaysBetween(values.date, toCalendarDate(now)) / DAYS_PER_WEEK);
    const date = addCalendarDays(values.date, Math.max(1, elapsedWeekCount) * DAYS_PER_WEEK);
    const hasPassed = toInstant(date, values.time) < now;
    return { ...values, date: hasPassed ? addCalendarDays(date, DAYS_PER_WEEK) : date };
}

/** Keeps previousStartsAt when date and time still describe it: in the hour that the clocks repeat, they fit two instants. */
export function resolveStartsAt(
    { date, time }: Pick<AppointmentFormValues, 'date' | 'time'>,
    previousStartsAt: string | undefined,
): string {
    return previousStartsAt &&
        toCalendarDate(previousStartsAt) === date &&
        toClockTime(previousStartsAt) === time
        ? previousStartsAt
        : toInstant(date, time);
}
