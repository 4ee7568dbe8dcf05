import { z } from 'zod';
import { MAX_SLEEP_HOURS, SLEEP_HOURS_STEP } from '@/constants/limits';
import { calendarDateSchema, idSchema, instantSchema, multilineSchema, toOptional } from './fieldSchemas';
import type { Metric } from './scores';

export const scoreSchema = z.int().min(1).max(5);

export const checkInSchema = z.object({
    id: idSchema,
    clientId: idSchema,
    date: calendarDateSchema,
    mood: scoreSchema,
    energy: scoreSchema,
    sleepQuality: scoreSchema,
    stress: scoreSchema,
    sleepHours: toOptional(z.number().min(0).max(MAX_SLEEP_HOURS).multipleOf(SLEEP_HOURS_STEP)),
    note: toOptional(multilineSchema),
    copingToolIds: z.array(idSchema),
    updatedAt: instantSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;

export type CheckInScores = Pick<CheckIn, 'date' | Metric>;
