/** Field schemas shared by the record schemas. An absent optional field parses as null. */
import { z } from 'zod';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

// iOS truncates text that is bound to a SQLite statement at the first NUL.
const storableTextSchema = z.string().regex(/^[^\0]*$/);

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
    return storableTextSchema.min(minLength).max(maxLength);
}

export function toOptional<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
    return schema.nullable().default(null);
}

// SQLite stores each lone surrogate as U+FFFD, which could make two ids equal.
export const idSchema = storableTextSchema.min(1).regex(/^[^\uD800-\uDFFF]*$/u);
export const singleLineSchema = createTextSchema(0, MAX_SINGLE_LINE_LENGTH);
export const requiredSingleLineSchema = createTextSchema(1, MAX_SINGLE_LINE_LENGTH);
export const multilineSchema = createTextSchema(0, MAX_MULTILINE_LENGTH);
export const sortOrderSchema = z.int();

/** A local calendar date, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();
/** A local wall-clock time, `HH:mm`. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

const UTC_INSTANT_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

function isUtcInstant(text: string): boolean {
    return text.length === UTC_INSTANT_LENGTH && text.endsWith('Z');
}

/** Normalized to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
    .datetime({ offset: true })
    .transform((text) => (isUtcInstant(text) ? text : new Date(text).toISOString()))
    // An offset can push the UTC year outside 0000 to 9999.
    .refine(isUtcInstant);
