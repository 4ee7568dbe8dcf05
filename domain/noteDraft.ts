import { z } from 'zod';
import { MAX_NOTE_DURATION_MIN } from '@/constants/limits';
import { noteSchema, type Note } from './note';
import { applyNoteFormat, hasWrittenText } from './noteBody';

const DEFAULT_DURATION_MIN = 30;
const DETAIL_FIELDS = ['sessionDate', 'startTime', 'durationMin', 'contactType', 'location'] as const;
const DURATION_MESSAGE = `Enter whole minutes from 1 to ${MAX_NOTE_DURATION_MIN}`;

export const durationFormSchema = z.object({
    durationMin: z
        .string()
        .trim()
        .regex(/^\d+$/, DURATION_MESSAGE)
        .transform(Number)
        .refine((value) => noteSchema.shape.durationMin.safeParse(value).success, DURATION_MESSAGE),
});

export function createNoteDraft(
    fields: Pick<Note, 'id' | 'clientId' | 'sessionDate' | 'updatedAt'> & Partial<Note>,
): Note {
    return {
        format: 'dap',
        startTime: null,
        durationMin: DEFAULT_DURATION_MIN,
        contactType: 'inPerson',
        location: null,
        body: applyNoteFormat('', 'dap'),
        state: 'draft',
        finalizedAt: null,
        ...fields,
    };
}

/** A draft for another session, so it has no start time. */
export function duplicateNote(note: Note, fields: Pick<Note, 'id' | 'sessionDate' | 'updatedAt'>): Note {
    return { ...note, ...fields, startTime: null, state: 'draft', finalizedAt: null };
}

/** True when a new note differs from initialNote by no more than its format and headings. */
export function isUntouchedNote(note: Note, initialNote: Note): boolean {
    return !hasWrittenText(note.body) && DETAIL_FIELDS.every((field) => note[field] === initialNote[field]);
}
