/** Text schemas for forms: they trim, and their messages name the field as the user sees it. */
import { z } from 'zod';
import { formatNumber } from './text';

export function createFormText(label: string, maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength, `${label} can be up to ${formatNumber(maxLength)} characters`);
}

export function createRequiredFormText(label: string, maxLength: number): z.ZodString {
    return createFormText(label, maxLength).min(1, `${label} is missing`);
}

/** Blank input parses as null. */
export function createOptionalFormText(
    label: string,
    maxLength: number,
): z.ZodType<string | null, string | null> {
    return createFormText(label, maxLength)
        .nullable()
        .transform((text) => text || null);
}
