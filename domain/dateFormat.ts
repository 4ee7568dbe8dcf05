import { format } from 'date-fns/format';
import { countDaysBetween, toCalendarDate, toClockTime, toLocalDate } from './dates';

export interface DateFormatContext {
    today: string;
    is24Hour: boolean;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function getRelativeDayName(date: string, today: string): string | undefined {
    return RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
}

/** "Jan 21, 2027". Use it in text that is read on a later day, such as a handout. */
export function formatFullDate(date: string): string {
    return format(toLocalDate(date), 'MMM d, yyyy');
}

/** "Jan 21", with the year when it differs from today's. */
export function formatShortDate(date: string, today: string): string {
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return isSameYear ? format(toLocalDate(date), 'MMM d') : formatFullDate(date);
}

/** "Today", "Yesterday", "Tomorrow" or "Jan 21". */
export function formatDay(date: string, today: string): string {
    return getRelativeDayName(date, today) ?? formatShortDate(date, today);
}

/** formatDay for the middle of a sentence: "today" or "Jan 21". */
export function formatDayInSentence(date: string, today: string): string {
    return getRelativeDayName(date, today)?.toLowerCase() ?? formatShortDate(date, today);
}

/** "Today", "Yesterday", "Tomorrow" or "Sunday, Jan 10". */
export function formatDayWithWeekday(date: string, today: string): string {
    return (
        getRelativeDayName(date, today) ??
        `${format(toLocalDate(date), 'EEEE')}, ${formatShortDate(date, today)}`
    );
}

/** "Tuesday, January 12". */
export function formatDateHeading(date: string): string {
    return format(toLocalDate(date), 'EEEE, MMMM d');
}

/** "Sep 2026". */
export function formatMonthAndYear(date: string): string {
    return format(toLocalDate(date), 'MMM yyyy');
}

/** month is `YYYY-MM`. Returns "January", with the year when it differs from today's. */
export function formatMonthHeading(month: string, today: string): string {
    return format(toLocalDate(`${month}-01`), today.startsWith(month.slice(0, 4)) ? 'MMMM' : 'MMMM yyyy');
}

/** "2:00 PM" or "14:00". */
export function formatClockTime(clockTime: string, is24Hour: boolean): string {
    return is24Hour ? clockTime : format(toLocalDate('2000-01-01', clockTime), 'h:mm a');
}

/** "Today 2:00 PM", "Thu 9:00 AM" within the coming week, otherwise "Jan 21, 1:00 PM". */
export function formatInstant(instant: string, { today, is24Hour }: DateFormatContext): string {
    const date = toCalendarDate(instant);
    const time = formatClockTime(toClockTime(instant), is24Hour);
    const dayOffset = countDaysBetween(today, date);
    const weekday = dayOffset > 0 && dayOffset < 7 ? format(instant, 'EEE') : undefined;
    const dayName = RELATIVE_DAY_NAMES[dayOffset] ?? weekday;
    return dayName ? `${dayName} ${time}` : `${formatShortDate(date, today)}, ${time}`;
}
