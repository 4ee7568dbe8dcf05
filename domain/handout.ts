/** The one structure from which the shared text, its preview and the printout are all rendered. */
export const PLAN_KINDS = ['goals', 'wrap', 'copingTools', 'resources'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];
export const PLAN_KIND_LABELS: Record<PlanKind, string> = {
    goals: 'Goals',
    wrap: 'WRAP',
    copingTools: 'Coping Tools',
    resources: 'Resources',
};

/** The records that make up each plan. A plan without any has nothing to share. */
export const PLAN_RECORD_TYPES = {
    goals: 'goals',
    wrap: 'wrapEntries',
    copingTools: 'copingTools',
    resources: 'resources',
} as const;

export type LineMarker = 'bullet' | 'unchecked' | 'checked';

export interface HandoutLine {
    marker?: LineMarker;
    label?: string;
    text: string;
}

export interface HandoutBlock {
    /** 1 for the handout's title, 2 for a plan, and 3 for a goal, WRAP section, coping tool or resource. */
    headingLevel: 1 | 2 | 3;
    heading: string;
    lines: HandoutLine[];
}

export type Handout = HandoutBlock[];
