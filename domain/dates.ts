/** Conversions between a calendar date (`YYYY-MM-DD`), a clock time (`HH:mm`) and an instant (ISO 8601 UTC). */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDate(instant: Date | string): string {
    return lightFormat(instant, 'yyyy-MM-dd');
}

export function toClockTime(instant: Date | string): string {
    return lightFormat(instant, 'HH:mm');
}

/** clockTime defaults to noon, which exists on every date, daylight saving changes included. */
export function toLocalDate(calendarDate: string, clockTime = '12:00'): Date {
    return parseISO(`${calendarDate}T${clockTime}`);
}

export function toInstant(calendarDate: string, clockTime: string): string {
    return toLocalDate(calendarDate, clockTime).toISOString();
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
    return toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate: string, endDate: string): number {
    return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}
