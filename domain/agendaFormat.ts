import {
    AGENDA_DAY_COUNT,
    type Agenda,
    type AgendaFilter,
    type AgendaSection,
    type AgendaSummary,
} from './agenda';
import { formatClockTime, formatInstant, type DateFormatContext } from './dateFormat';
import { countDaysBetween, toCalendarDate, toClockTime } from './dates';
import { formatCount, formatNumber, joinDetails } from './text';

export const AGENDA_SECTION_LABELS: Record<AgendaSection, string> = {
    today: 'Today',
    upcoming: `Next ${AGENDA_DAY_COUNT} days`,
    overdue: 'Overdue',
    dueSoon: 'Due soon',
    drafts: 'Draft notes',
};

export function formatFilterLabels({ today, overdue, drafts }: Agenda): Record<AgendaFilter, string> {
    return {
        all: 'All',
        today: `Today ${formatNumber(today.totalCount)}`,
        overdue: `Overdue ${formatNumber(overdue.totalCount)}`,
        drafts: `Drafts ${formatNumber(drafts.totalCount)}`,
    };
}

export interface AgendaCardText {
    caption: string;
    headline: string;
    detail: string;
}

export function formatAgendaCard(
    { nextAppointment, todayAppointmentCount, overdueCount }: AgendaSummary,
    context: DateFormatContext,
): AgendaCardText {
    const overdueText = overdueCount > 0 ? `${formatNumber(overdueCount)} overdue` : 'Nothing overdue';
    if (nextAppointment && toCalendarDate(nextAppointment.startsAt) === context.today) {
        const time = formatClockTime(toClockTime(nextAppointment.startsAt), context.is24Hour);
        return {
            caption: joinDetails(['Next today', time]),
            headline: nextAppointment.displayName,
            detail: joinDetails([`${formatCount(todayAppointmentCount, 'appointment')} today`, overdueText]),
        };
    }
    return {
        caption: todayAppointmentCount > 0 ? 'No more appointments today' : 'No appointments today',
        headline: nextAppointment ? `Next: ${nextAppointment.displayName}` : 'Nothing scheduled',
        detail: joinDetails([
            nextAppointment && formatInstant(nextAppointment.startsAt, context),
            overdueText,
        ]),
    };
}

/** "3 days old", counted from sessionDate. "New" when sessionDate is today or later. */
export function formatDraftAge(sessionDate: string, today: string): string {
    const dayCount = countDaysBetween(sessionDate, today);
    return dayCount > 0 ? `${formatCount(dayCount, 'day')} old` : 'New';
}
