import { z } from 'zod';
import { MAX_WRAP_ENTRY_LENGTH } from '@/constants/limits';
import { createTextSchema, idSchema, instantSchema, sortOrderSchema } from './fieldSchemas';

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
