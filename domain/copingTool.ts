import { z } from 'zod';
import { idSchema, instantSchema, multilineSchema, requiredSingleLineSchema } from './fieldSchemas';

export const COPING_CATEGORIES = ['calming', 'grounding', 'social', 'physical', 'other'] as const;
export type CopingCategory = (typeof COPING_CATEGORIES)[number];
export const COPING_CATEGORY_LABELS: Record<CopingCategory, string> = {
    calming: 'Calming',
    grounding: 'Grounding',
    social: 'Social',
    physical: 'Physical',
    other: 'Other',
};

export const copingToolSchema = z.object({
    id: idSchema,
    clientId: idSchema,
    name: requiredSingleLineSchema,
    category: z.enum(COPING_CATEGORIES),
    howTo: multilineSchema,
    favorite: z.boolean(),
    updatedAt: instantSchema,
});
export type CopingTool = z.infer<typeof copingToolSchema>;
