import { z } from 'zod';
import { countDaysBetween } from './dates';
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

/** True for the statuses in which no more work on the goal is expected. */
export function isFinishedStatus(status: GoalStatus): status is 'achieved' | 'dropped' {
    return status === 'achieved' || status === 'dropped';
}

export const SMART_FIELDS = ['specific', 'measurable', 'achievable', 'relevant', 'targetDate'] as const;
export type SmartField = (typeof SMART_FIELDS)[number];
export const SMART_FIELD_LABELS: Record<SmartField, string> = {
    specific: 'Specific',
    measurable: 'Measurable',
    achievable: 'Achievable',
    relevant: 'Relevant',
    targetDate: 'Time-bound target date',
};
export const SMART_FIELD_QUESTIONS: Record<SmartField, string> = {
    specific: 'What exactly do you want to do?',
    measurable: 'How will you know it is done?',
    achievable: 'What makes it doable right now?',
    relevant: 'Why does it matter to you?',
    targetDate: 'When would you like to get there?',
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

const STATUS_SORT_ORDERS: Record<GoalStatus, number> = { active: 0, draft: 1, achieved: 2, dropped: 3 };

/** Sorts the earliest targetDate first, and goals without one last. */
function compareTargetDates(first: Goal, second: Goal): number {
    if (first.targetDate === null || second.targetDate === null) {
        return Number(first.targetDate === null) - Number(second.targetDate === null);
    }
    return countDaysBetween(second.targetDate, first.targetDate);
}

/** Sorts by status, active first, and then by targetDate. */
export function compareGoals(first: Goal, second: Goal): number {
    return (
        STATUS_SORT_ORDERS[first.status] - STATUS_SORT_ORDERS[second.status] ||
        compareTargetDates(first, second)
    );
}
