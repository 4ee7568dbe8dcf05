import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { formatShortDate } from './dateFormat';
import { toCalendarDate, toLocalDate } from './dates';
import type { Note } from './note';
import { formatCount } from './text';

export const LOG_PERIODS = ['week', 'month', 'custom'] as const;
export type LogPeriod = (typeof LOG_PERIODS)[number];
export const LOG_PERIOD_LABELS: Record<LogPeriod, string> = {
    week: 'This week',
    month: 'This month',
    custom: 'Custom',
};

/** Both dates are included. */
export interface DateRange {
    startDate: string;
    endDate: string;
}

export interface NoteLogFilter extends DateRange {
    isDraftsOnly: boolean;
    /** Trimmed. An empty string matches every note. */
    searchTerm: string;
}

export interface NoteSummary extends Omit<Note, 'body' | 'location' | 'finalizedAt' | 'updatedAt'> {
    /** A part of the body: its start, or the text around a search match. */
    excerpt: string;
}

export interface NoteLogEntry extends NoteSummary {
    displayName: string;
}

export interface NoteTotals {
    noteCount: number;
    totalMinutes: number;
}

/** The week runs from Sunday to Saturday. */
export function getPeriodRange(period: 'week' | 'month', today: string): DateRange {
    const date = toLocalDate(today);
    return {
        startDate: toCalendarDate(period === 'week' ? startOfWeek(date) : startOfMonth(date)),
        endDate: toCalendarDate(period === 'week' ? endOfWeek(date) : endOfMonth(date)),
    };
}

/** Sets one end of range, and moves the other end when it would be passed. */
export function changeRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
    const changedRange = { ...range, [bound]: date };
    return changedRange.startDate <= changedRange.endDate ? changedRange : { startDate: date, endDate: date };
}

/** "Jan 10 to Jan 16". */
export function formatDateRange({ startDate, endDate }: DateRange, today: string): string {
    const start = formatShortDate(startDate, today);
    return startDate === endDate ? start : `${start} to ${formatShortDate(endDate, today)}`;
}

/** "2 hours 15 minutes", or null under one hour. */
export function formatHoursAndMinutes(totalMinutes: number): string | null {
    if (totalMinutes < 60) {
        return null;
    }
    const minutes = totalMinutes % 60;
    const hours = formatCount(Math.floor(totalMinutes / 60), 'hour');
    return minutes === 0 ? hours : `${hours} ${formatCount(minutes, 'minute')}`;
}
