import { z } from 'zod';
import { MAX_WRAP_ENTRY_LENGTH } from '@/constants/limits';
import { formatFullDate } from './dateFormat';
import { toCalendarDate } from './dates';
import { createTextSchema, idSchema, instantSchema, sortOrderSchema } from './fieldSchemas';
import { createRequiredFormText } from './formSchemas';

export const WRAP_SECTIONS = [
    'wellnessToolbox',
    'dailyMaintenance',
    'triggers',
    'earlyWarningSigns',
    'breakingDown',
    'crisisPlan',
    'postCrisisPlan',
] as const;
export type WrapSection = (typeof WRAP_SECTIONS)[number];
export const WRAP_SECTION_LABELS: Record<WrapSection, string> = {
    wellnessToolbox: 'Wellness Toolbox',
    dailyMaintenance: 'Daily Maintenance',
    triggers: 'Triggers',
    earlyWarningSigns: 'Early Warning Signs',
    breakingDown: 'When Things Are Breaking Down',
    crisisPlan: 'Crisis Plan',
    postCrisisPlan: 'Post-Crisis Plan',
};

export const wrapPlanSchema = z.object({
    id: idSchema,
    clientId: idSchema,
    versionDate: instantSchema,
});
export type WrapPlan = z.infer<typeof wrapPlanSchema>;

export const wrapEntrySchema = z.object({
    id: idSchema,
    planId: idSchema,
    section: z.enum(WRAP_SECTIONS),
    text: createTextSchema(1, MAX_WRAP_ENTRY_LENGTH),
    sortOrder: sortOrderSchema,
    updatedAt: instantSchema,
});
export type WrapEntry = z.infer<typeof wrapEntrySchema>;

export const wrapEntryFormSchema = z.object({ text: createRequiredFormText('Entry', MAX_WRAP_ENTRY_LENGTH) });
export type WrapEntryFormValues = z.infer<typeof wrapEntryFormSchema>;

export interface WrapContent {
    /** Null until the first entry is added. */
    plan: WrapPlan | null;
    entries: WrapEntry[];
}

export function filterEntriesBySection(entries: WrapEntry[], section: WrapSection): WrapEntry[] {
    return entries.filter((entry) => entry.section === section);
}

/** "Version of Jan 8, 2027". */
export function formatWrapVersion(plan: WrapPlan): string {
    return `Version of ${formatFullDate(toCalendarDate(plan.versionDate))}`;
}
