import { z } from 'zod';
import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { checkInSchema, scoreSchema, type CheckIn } from './checkIn';
import { formatDayInSentence } from './dateFormat';
import { createOptionalFormText } from './formSchemas';
import { METRIC_LABELS, type Metric } from './scores';
import { sleepHoursTextSchema } from './sleepHours';

function createRequiredScore(metric: Metric): z.ZodType<number, number | null> {
    return scoreSchema.nullable().pipe(z.number(`Choose a score for ${METRIC_LABELS[metric].toLowerCase()}`));
}

export const checkInFormSchema = checkInSchema.pick({ copingToolIds: true }).extend({
    mood: createRequiredScore('mood'),
    energy: createRequiredScore('energy'),
    sleepQuality: createRequiredScore('sleepQuality'),
    stress: createRequiredScore('stress'),
    sleepHours: sleepHoursTextSchema,
    note: createOptionalFormText('This note', MAX_MULTILINE_LENGTH),
});
export type CheckInFormInput = z.input<typeof checkInFormSchema>;
export type CheckInFormValues = z.output<typeof checkInFormSchema>;

export function createCheckInFormInput(checkIn: CheckIn | null): CheckInFormInput {
    return {
        mood: checkIn?.mood ?? null,
        energy: checkIn?.energy ?? null,
        sleepQuality: checkIn?.sleepQuality ?? null,
        stress: checkIn?.stress ?? null,
        sleepHours: checkIn?.sleepHours?.toString() ?? '',
        note: checkIn?.note ?? '',
        copingToolIds: checkIn?.copingToolIds ?? [],
    };
}

/** "How is today, Marc?" or "How was Jan 9, Marc?". */
export function formatCheckInQuestion(addressName: string, date: string, today: string): string {
    return `How ${date < today ? 'was' : 'is'} ${formatDayInSentence(date, today)}, ${addressName}?`;
}
