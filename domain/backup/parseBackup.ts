import { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION } from '@/constants/backup';
import { instantSchema } from '../fieldSchemas';
import {
    createEmptyRecordSet,
    RECORD_SCHEMAS,
    RECORD_TYPES,
    type AnyRecord,
    type RecordType,
} from '../recordSet';
import { backupSettingsSchema, type Backup } from './backupFile';
import { findIntegrityViolation } from './integrity';
import type { BackupRejection, RecordLocation } from './rejection';

export type BackupRejected = { status: 'rejected'; rejection: BackupRejection };
export type BackupParseResult = { status: 'valid'; backup: Backup } | BackupRejected;

const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });

const headerSchema = z.object({
    schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
    exportedAt: instantSchema,
    settings: backupSettingsSchema,
});

const FILE_RECORD_SCHEMAS: Record<RecordType, z.ZodType<AnyRecord>> = {
    ...RECORD_SCHEMAS,
    // On Android, another phone's calendarEventId can name an unrelated personal event.
    appointments: RECORD_SCHEMAS.appointments
        .omit({ reminderId: true, calendarEventId: true })
        .transform((fields) => ({ ...fields, reminderId: null, calendarEventId: null })),
};

const PARSE_OPTIONS = { reportInput: true };

export function rejectBackup(rejection: BackupRejection): BackupRejected {
    return { status: 'rejected', rejection };
}

function rejectValue(error: z.ZodError, location: RecordLocation | null): BackupRejected {
    return rejectBackup({ cause: 'invalidValue', location, issue: error.issues[0] as z.core.$ZodIssue });
}

/** Validates the parsed JSON of a backup file, and stops at the first fault. */
export function parseBackup(json: unknown): BackupParseResult {
    const { data: file } = envelopeSchema.safeParse(json);
    if (!file) {
        return rejectBackup({ cause: 'notBackup' });
    }
    if (typeof file.schemaVersion === 'number' && file.schemaVersion > BACKUP_SCHEMA_VERSION) {
        return rejectBackup({ cause: 'newerVersion' });
    }
    const header = headerSchema.safeParse(file, PARSE_OPTIONS);
    if (!header.success) {
        return rejectValue(header.error, null);
    }

    const records = createEmptyRecordSet();
    for (const type of RECORD_TYPES) {
        const values = file[type];
        if (!Array.isArray(values)) {
            return rejectBackup({ cause: 'missingArray', type });
        }
        const schema = z.compile(FILE_RECORD_SCHEMAS[type]);
        const parsedRecords: AnyRecord[] = records[type];
        for (const [index, value] of values.entries()) {
            const record = schema.safeParse(value, PARSE_OPTIONS);
            if (!record.success) {
                return rejectValue(record.error, { type, index });
            }
            parsedRecords.push(record.data);
        }
    }

    const violation = findIntegrityViolation(records);
    const { exportedAt, settings } = header.data;
    return violation
        ? rejectBackup(violation)
        : { status: 'valid', backup: { exportedAt, settings, records } };
}
