import { format } from 'date-fns/format';
import type { Appointment } from './appointment';
import { formatClockTime, formatDayWithWeekday, formatFullDate, type DateFormatContext } from './dateFormat';
import { toCalendarDate, toClockTime } from './dates';
import { formatList, formatNumber, joinDetails } from './text';

const MAX_LISTED_EVENTS = 10;

/** "Today · 2:00 PM" or "Tuesday, Jan 19 · 2:00 PM". */
export function formatDayAndTime(instant: string, { today, is24Hour }: DateFormatContext): string {
    return joinDetails([
        formatDayWithWeekday(toCalendarDate(instant), today),
        formatClockTime(toClockTime(instant), is24Hour),
    ]);
}

/** "Tuesday, Jan 12, 2027 at 2:00 PM". */
function formatFullInstant(instant: string, is24Hour: boolean): string {
    const time = formatClockTime(toClockTime(instant), is24Hour);
    return `${format(instant, 'EEEE')}, ${formatFullDate(toCalendarDate(instant))} at ${time}`;
}

/** The text for the client. It omits the worker's notes. */
export function formatAppointmentForSharing(
    { title, startsAt, location }: Appointment,
    is24Hour: boolean,
): string {
    return [title, formatFullInstant(startsAt, is24Hour), location].filter(Boolean).join('\n');
}

/** Names calendar events by their start, one per line, because by default they all have one title. */
export function formatEventList(appointments: Appointment[], is24Hour: boolean): string {
    const instants = appointments.map(({ startsAt }) => startsAt).sort();
    const lines = instants.slice(0, MAX_LISTED_EVENTS).map((instant) => formatFullInstant(instant, is24Hour));
    const omittedCount = instants.length - lines.length;
    if (omittedCount > 0) {
        lines.push(
            `and ${formatNumber(omittedCount)} later. Search the calendar for “Appointment” to find them.`,
        );
    }
    return lines.join('\n');
}

/** Names what deleting the appointment removes. */
export function formatDeleteWarning({ title, reminderLead, calendarEventId }: Appointment): string {
    const itemNames = [
        `“${title}”`,
        ...(reminderLead === 'none' ? [] : ['its reminder']),
        ...(calendarEventId === null ? [] : ['its calendar event']),
    ];
    return `This removes ${formatList(itemNames)}. It cannot be undone.`;
}
