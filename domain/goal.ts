import { z } from 'zod';
import {
    calendarDateSchema,
    idSchema,
    instantSchema,
    multilineSchema,
    requiredSingleLineSchema,
    toOptional,
} from './fieldSchemas';

export const GOAL_STATUSES = ['draft', 'active', 'achieved', 'dropped'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];
export const GOAL_STATUS_LABELS: Record<GoalStatus, string> = {
    draft: 'Draft',
    active: 'Active',
    achieved: 'Achieved',
    dropped: 'Dropped',
};

export const goalSchema = z.object({
    id: idSchema,
    clientId: idSchema,
    title: requiredSingleLineSchema,
    specific: multilineSchema,
    measurable: multilineSchema,
    achievable: multilineSchema,
    relevant: multilineSchema,
    targetDate: toOptional(calendarDateSchema),
    status: z.enum(GOAL_STATUSES),
    createdAt: instantSchema,
    updatedAt: instantSchema,
});
export type Goal = z.infer<typeof goalSchema>;
