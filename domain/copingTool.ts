import { z } from 'zod';
import { idSchema, instantSchema, multilineSchema, requiredSingleLineSchema } from './fieldSchemas';
import { formatCount } from './text';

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

export interface CopingToolWithUsage extends CopingTool {
    /** The number of check-ins that list the tool. */
    usageCount: number;
}

export function formatUsageCount(usageCount: number): string {
    return usageCount === 0 ? 'Not in a check-in yet' : `Used in ${formatCount(usageCount, 'check-in')}`;
}

export function formatToolDeleteMessage(usageCount: number): string {
    const usageText =
        usageCount === 0
            ? 'No check-in lists it.'
            : `It will be removed from ${formatCount(usageCount, 'check-in')}. The scores there stay.`;
    return `${usageText} Deleting cannot be undone.`;
}
