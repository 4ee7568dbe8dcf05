import type { z } from 'zod';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { createFormText, createRequiredFormText } from './formSchemas';
import {
    goalSchema,
    SMART_FIELD_LABELS,
    SMART_FIELDS,
    type Goal,
    type GoalStatus,
    type SmartField,
} from './goal';
import { formatList } from './text';

const goalFieldsSchema = goalSchema.pick({ status: true }).extend({
    title: createRequiredFormText('Title', MAX_SINGLE_LINE_LENGTH),
    specific: createFormText(SMART_FIELD_LABELS.specific, MAX_MULTILINE_LENGTH),
    measurable: createFormText(SMART_FIELD_LABELS.measurable, MAX_MULTILINE_LENGTH),
    achievable: createFormText(SMART_FIELD_LABELS.achievable, MAX_MULTILINE_LENGTH),
    relevant: createFormText(SMART_FIELD_LABELS.relevant, MAX_MULTILINE_LENGTH),
    targetDate: goalSchema.shape.targetDate.unwrap(),
});
export type GoalFormValues = z.infer<typeof goalFieldsSchema>;

/** goal is null for a new goal. */
export function getGoalFormValues(goal: Goal | null): GoalFormValues {
    return {
        title: goal?.title ?? '',
        status: goal?.status ?? 'draft',
        specific: goal?.specific ?? '',
        measurable: goal?.measurable ?? '',
        achievable: goal?.achievable ?? '',
        relevant: goal?.relevant ?? '',
        targetDate: goal?.targetDate ?? null,
    };
}

export interface ActivationContext {
    /** Undefined for a goal that has not been saved. */
    storedStatus: GoalStatus | undefined;
    today: string;
}

export interface ActivationIssue {
    field: SmartField;
    reason: 'missing' | 'past';
}

/** What prevents values from having status "active". A past targetDate counts only on becoming active. */
export function listActivationIssues(
    values: Partial<GoalFormValues>,
    { storedStatus, today }: ActivationContext,
): ActivationIssue[] {
    const issues = SMART_FIELDS.filter((field) => !values[field]?.trim()).map((field): ActivationIssue => ({
        field,
        reason: 'missing',
    }));
    if (storedStatus !== 'active' && values.targetDate && values.targetDate < today) {
        issues.push({ field: 'targetDate', reason: 'past' });
    }
    return issues;
}

export function formatFieldIssue({ field, reason }: ActivationIssue): string {
    return `${SMART_FIELD_LABELS[field]} ${reason === 'missing' ? 'is missing' : 'must be today or later'}`;
}

/** "To make this goal active, fill in Measurable and Relevant." */
export function formatActivationIssues(issues: ActivationIssue[]): string {
    const missingLabels = issues
        .filter((issue) => issue.reason === 'missing')
        .map((issue) => SMART_FIELD_LABELS[issue.field]);
    const instructions = [
        missingLabels.length > 0 && `fill in ${formatList(missingLabels)}`,
        issues.some((issue) => issue.reason === 'past') && 'choose a target date of today or later',
    ];
    return `To make this goal active, ${instructions.filter(Boolean).join(', and ')}.`;
}

export function createGoalFormSchema(context: ActivationContext): z.ZodType<GoalFormValues, GoalFormValues> {
    return goalFieldsSchema.superRefine((values, refinement) => {
        if (values.status === 'active') {
            for (const issue of listActivationIssues(values, context)) {
                refinement.addIssue({
                    code: 'custom',
                    path: [issue.field],
                    message: formatFieldIssue(issue),
                });
            }
        }
    });
}
