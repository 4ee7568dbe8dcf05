import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '@/constants/limits';
import {
    calendarDateSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    singleLineSchema,
    toOptional,
} from './fieldSchemas';

export const PROGRAMS = ['peer', 'ecm', 'soberLiving', 'caseManagement', 'other'] as const;
export type Program = (typeof PROGRAMS)[number];
export const PROGRAM_LABELS: Record<Program, string> = {
    peer: 'Peer support',
    ecm: 'Enhanced care (ECM)',
    soberLiving: 'Sober living',
    caseManagement: 'Case management',
    other: 'Other',
};

export const CLIENT_STATUSES = ['active', 'paused', 'closed'] as const;
export type ClientStatus = (typeof CLIENT_STATUSES)[number];
export const CLIENT_STATUS_LABELS: Record<ClientStatus, string> = {
    active: 'Active',
    paused: 'Paused',
    closed: 'Closed',
};

export const clientSchema = z.object({
    id: idSchema,
    displayName: createTextSchema(1, MAX_DISPLAY_NAME_LENGTH),
    preferredName: toOptional(singleLineSchema),
    pronouns: toOptional(singleLineSchema),
    program: z.enum(PROGRAMS),
    status: z.enum(CLIENT_STATUSES),
    intakeDate: calendarDateSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
});
export type Client = z.infer<typeof clientSchema>;
