import { z } from 'zod';
import { MAX_NOTE_DURATION_MIN } from '@/constants/limits';
import {
    calendarDateSchema,
    clockTimeSchema,
    idSchema,
    instantSchema,
    multilineSchema,
    singleLineSchema,
    toOptional,
} from './fieldSchemas';

export const NOTE_FORMATS = ['dap', 'soap', 'narrative'] as const;
export type NoteFormat = (typeof NOTE_FORMATS)[number];
export const NOTE_FORMAT_LABELS: Record<NoteFormat, string> = {
    dap: 'DAP',
    soap: 'SOAP',
    narrative: 'Narrative',
};

export const CONTACT_TYPES = ['inPerson', 'phone', 'video'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];
export const CONTACT_TYPE_LABELS: Record<ContactType, string> = {
    inPerson: 'In person',
    phone: 'Phone',
    video: 'Video',
};

export const NOTE_STATES = ['draft', 'final'] as const;
export type NoteState = (typeof NOTE_STATES)[number];
export const NOTE_STATE_LABELS: Record<NoteState, string> = { draft: 'Draft', final: 'Final' };

export const noteSchema = z.object({
    id: idSchema,
    clientId: idSchema,
    format: z.enum(NOTE_FORMATS),
    sessionDate: calendarDateSchema,
    startTime: toOptional(clockTimeSchema),
    durationMin: z.int().min(1).max(MAX_NOTE_DURATION_MIN),
    contactType: z.enum(CONTACT_TYPES),
    location: toOptional(singleLineSchema),
    body: multilineSchema,
    state: z.enum(NOTE_STATES),
    finalizedAt: toOptional(instantSchema),
    updatedAt: instantSchema,
});
export type Note = z.infer<typeof noteSchema>;
