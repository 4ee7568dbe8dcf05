import type { ClientSummary, HubSection } from './clientSummary';
import { formatDay, formatInstant, type DateFormatContext } from './dateFormat';
import { NOTE_FORMAT_LABELS, NOTE_STATE_LABELS } from './note';
import { formatMetricScore } from './scores';
import { createExcerpt, joinDetails } from './text';

const MAX_DETAIL_LENGTH = 40;

const EMPTY_SECTION_DETAILS: Record<HubSection, string> = {
    goals: 'Set a first goal together',
    wrapEntries: 'Start a wellness plan',
    checkIns: 'See how the days are going',
    copingTools: 'Collect what helps',
    resources: 'Housing, food, benefits and more',
    appointments: 'Nothing scheduled',
    notes: 'Write up a session',
};

/** The section's latest item in one line or, without one, what the section is for. */
export function formatSectionDetail(
    summary: ClientSummary,
    section: HubSection,
    context: DateFormatContext,
): string {
    const { latestCheckIn: checkIn, nearestAppointment: appointment, latestNote: note } = summary;
    const details: Record<HubSection, string | null> = {
        goals: summary.latestGoalTitle,
        wrapEntries: summary.latestWrapEntryText,
        checkIns:
            checkIn &&
            joinDetails([formatDay(checkIn.date, context.today), formatMetricScore('mood', checkIn.mood)]),
        copingTools: summary.latestCopingToolName,
        resources: summary.latestResourceProvider,
        appointments:
            appointment && joinDetails([formatInstant(appointment.startsAt, context), appointment.title]),
        notes:
            note &&
            joinDetails([
                formatDay(note.sessionDate, context.today),
                NOTE_FORMAT_LABELS[note.format],
                NOTE_STATE_LABELS[note.state],
            ]),
    };
    return createExcerpt(details[section] ?? EMPTY_SECTION_DETAILS[section], MAX_DETAIL_LENGTH);
}
