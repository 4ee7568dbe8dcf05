import { z } from 'zod';
import { MAX_STEP_TEXT_LENGTH } from '@/constants/limits';
import {
    calendarDateSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    sortOrderSchema,
    toOptional,
} from './fieldSchemas';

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
