import { z } from 'zod';
import { MAX_SLEEP_HOURS, SLEEP_HOURS_STEP } from '@/constants/limits';

const INITIAL_SLEEP_HOURS = 7;
const ERROR_MESSAGE = `Hours slept can be 0 to ${MAX_SLEEP_HOURS}, in half hours, such as 7.5`;

/** Accepts a comma, which is the only separator on the decimal keypad in many regions. NaN for other text. */
function parseDecimal(text: string): number {
    return /^\d*[.,]?\d*$/.test(text) ? Number.parseFloat(text.replace(',', '.')) : Number.NaN;
}

/** Blank text parses as null. */
export const sleepHoursTextSchema = z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseDecimal(text)))
    .pipe(
        z
            .number(ERROR_MESSAGE)
            .max(MAX_SLEEP_HOURS, ERROR_MESSAGE)
            .multipleOf(SLEEP_HOURS_STEP, ERROR_MESSAGE)
            .nullable(),
    );

/** The nearest valid value in direction, or INITIAL_SLEEP_HOURS when text is not a number. */
export function stepSleepHours(text: string, direction: 1 | -1): number {
    const stepCount = parseDecimal(text.trim()) / SLEEP_HOURS_STEP;
    if (Number.isNaN(stepCount)) {
        return INITIAL_SLEEP_HOURS;
    }
    const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
    return Math.min(Math.max(nextStepCount * SLEEP_HOURS_STEP, 0), MAX_SLEEP_HOURS);
}
