import type { DueState } from './actionStep';
import type { Appointment } from './appointment';
import type { Note } from './note';

/** The number of days after today that the agenda covers. */
export const AGENDA_DAY_COUNT = 7;

export const AGENDA_SECTIONS = ['today', 'upcoming', 'overdue', 'dueSoon', 'drafts'] as const;
export type AgendaSection = (typeof AGENDA_SECTIONS)[number];
export type TaskSection = Extract<AgendaSection, 'overdue' | 'dueSoon'>;

export const AGENDA_FILTERS = ['all', 'today', 'overdue', 'drafts'] as const;
export type AgendaFilter = (typeof AGENDA_FILTERS)[number];

interface ClientItem {
    id: string;
    clientId: string;
    displayName: string;
}

export interface AgendaAppointment extends ClientItem, Pick<Appointment, 'title' | 'startsAt' | 'location'> {
    kind: 'appointment';
}

export interface AgendaStep extends ClientItem, DueState {
    kind: 'step';
    goalId: string;
    text: string;
    section: TaskSection;
}

export interface AgendaResource extends ClientItem, DueState {
    kind: 'resource';
    /** The provider. dueDate is the followUpDate. */
    text: string;
}

export interface AgendaDraft extends ClientItem, Pick<Note, 'sessionDate' | 'format'> {
    kind: 'draft';
}

export type AgendaTask = AgendaStep | AgendaResource;
export type AgendaItem = AgendaAppointment | AgendaTask | AgendaDraft;

export interface AgendaPage {
    items: AgendaItem[];
    /** Excludes done steps. */
    totalCount: number;
    /** The part of totalCount that is not in items. */
    remainingCount: number;
}

export type Agenda = Record<AgendaSection, AgendaPage>;

/** Undefined when there is none, or when it is beyond its section's row limit. */
export function findNextAppointment({ today, upcoming }: Agenda, now: string): AgendaItem | undefined {
    const items = today.remainingCount > 0 ? today.items : [...today.items, ...upcoming.items];
    return items.find((item) => item.kind === 'appointment' && item.startsAt >= now);
}

export interface AgendaOptions {
    rowLimits: Record<AgendaSection, number>;
    /** Steps that stay listed in their section while done, so that the toggle can be reversed. */
    retainedStepIds: Record<TaskSection, string[]>;
}

export const INITIAL_AGENDA_OPTIONS: AgendaOptions = {
    rowLimits: { today: 20, upcoming: 5, overdue: 10, dueSoon: 5, drafts: 5 },
    retainedStepIds: { overdue: [], dueSoon: [] },
};

/** The number of rows that each request for more adds to a section. */
export const AGENDA_PAGE_SIZE = 50;

export function extendSection(options: AgendaOptions, section: AgendaSection): AgendaOptions {
    const { rowLimits } = options;
    return { ...options, rowLimits: { ...rowLimits, [section]: rowLimits[section] + AGENDA_PAGE_SIZE } };
}

/** Retains step in its current section only, because midnight can move it from dueSoon to overdue. */
export function retainStep(options: AgendaOptions, step: AgendaStep): AgendaOptions {
    const listRetainedIds = (section: TaskSection): string[] => [
        ...options.retainedStepIds[section].filter((stepId) => stepId !== step.id),
        ...(section === step.section ? [step.id] : []),
    ];
    return {
        ...options,
        retainedStepIds: { overdue: listRetainedIds('overdue'), dueSoon: listRetainedIds('dueSoon') },
    };
}

export interface AgendaSummary {
    nextAppointment: Pick<AgendaAppointment, 'displayName' | 'startsAt'> | null;
    todayAppointmentCount: number;
    overdueCount: number;
}
