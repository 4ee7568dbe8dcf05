import { z } from 'zod';
import { MAX_STEP_TEXT_LENGTH } from '@/constants/limits';
import { formatDayInSentence } from './dateFormat';
import { toCalendarDate } from './dates';
import {
    calendarDateSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    sortOrderSchema,
    toOptional,
} from './fieldSchemas';
import { createRequiredFormText } from './formSchemas';

export const actionStepSchema = z.object({
    id: idSchema,
    goalId: idSchema,
    clientId: idSchema,
    text: createTextSchema(1, MAX_STEP_TEXT_LENGTH),
    dueDate: toOptional(calendarDateSchema),
    done: z.boolean(),
    doneAt: toOptional(instantSchema),
    sortOrder: sortOrderSchema,
    updatedAt: instantSchema,
});
export type ActionStep = z.infer<typeof actionStepSchema>;

export const stepFormSchema = z.object({
    text: createRequiredFormText('Step', MAX_STEP_TEXT_LENGTH),
    dueDate: calendarDateSchema.nullable(),
});
export type StepFormValues = z.infer<typeof stepFormSchema>;

export function isDoneOnDate({ done, doneAt }: ActionStep, date: string): boolean {
    return done && doneAt !== null && toCalendarDate(doneAt) === date;
}

export type DueState = Pick<ActionStep, 'dueDate' | 'done' | 'doneAt'> & { isOverdue: boolean };

/** "Done today", "Overdue since Jan 3" or "Due Jan 20". Null for an open item without dueDate. */
export function formatDueState({ dueDate, done, doneAt, isOverdue }: DueState, today: string): string | null {
    if (done) {
        return doneAt ? `Done ${formatDayInSentence(toCalendarDate(doneAt), today)}` : 'Done';
    }
    return dueDate && `${isOverdue ? 'Overdue since' : 'Due'} ${formatDayInSentence(dueDate, today)}`;
}

/** Keeps the order of steps within each of the two groups. */
export function sortOpenStepsFirst<Step extends ActionStep>(steps: Step[]): Step[] {
    return [...steps].sort((first, second) => Number(first.done) - Number(second.done));
}
