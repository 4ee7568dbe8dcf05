import type { Appointment } from './appointment';
import type { CheckIn } from './checkIn';
import type { Client } from './client';
import type { Note } from './note';
import { formatCount, formatList } from './text';

/** The name of one record of each hub section, in display order. */
export const SECTION_RECORD_NAMES = {
    goals: { singular: 'goal', plural: 'goals' },
    wrapEntries: { singular: 'WRAP entry', plural: 'WRAP entries' },
    checkIns: { singular: 'check-in', plural: 'check-ins' },
    copingTools: { singular: 'coping tool', plural: 'coping tools' },
    resources: { singular: 'resource', plural: 'resources' },
    appointments: { singular: 'appointment', plural: 'appointments' },
    notes: { singular: 'note', plural: 'notes' },
};
export type HubSection = keyof typeof SECTION_RECORD_NAMES;
export const HUB_SECTIONS = Object.keys(SECTION_RECORD_NAMES) as HubSection[];

export type ClientRecordCounts = Record<HubSection, number>;

export interface ClientSummary {
    client: Client;
    recordCounts: ClientRecordCounts;
    overdueCounts: Partial<ClientRecordCounts>;
    latestGoalTitle: string | null;
    latestWrapEntryText: string | null;
    latestCopingToolName: string | null;
    latestResourceProvider: string | null;
    latestCheckIn: Pick<CheckIn, 'date' | 'mood'> | null;
    /** The next appointment or, when none is upcoming, the last one. */
    nearestAppointment: Pick<Appointment, 'startsAt' | 'title'> | null;
    latestNote: Pick<Note, 'sessionDate' | 'format' | 'state'> | null;
}

export function formatSectionCount(section: HubSection, count: number): string {
    const { singular, plural } = SECTION_RECORD_NAMES[section];
    return formatCount(count, singular, plural);
}

/** "3 goals and 14 notes", or "" when every count is 0. */
export function formatRecordCounts(counts: ClientRecordCounts): string {
    return formatList(
        HUB_SECTIONS.filter((section) => counts[section] > 0).map((section) =>
            formatSectionCount(section, counts[section]),
        ),
    );
}
