import type { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION } from '@/constants/backup';
import { toCalendarDate } from '../dates';
import type { RecordSet } from '../recordSet';
import { settingsSchema } from '../settings';

/** The settings that move between phones. */
export const backupSettingsSchema = settingsSchema.omit({ lockEnabled: true, lastBackupAt: true });

export interface Backup {
    exportedAt: string;
    settings: z.infer<typeof backupSettingsSchema>;
    records: RecordSet;
}

export function formatBackupFileName(exportedAt: string): string {
    return `${BACKUP_FORMAT}-${toCalendarDate(exportedAt)}.json`;
}

/** Omits the fields that belong to one phone. */
export function serializeBackup({ exportedAt, settings, records }: Backup): string {
    return JSON.stringify({
        format: BACKUP_FORMAT,
        schemaVersion: BACKUP_SCHEMA_VERSION,
        exportedAt,
        settings: backupSettingsSchema.parse(settings),
        ...records,
        appointments: records.appointments.map(({ reminderId, calendarEventId, ...fields }) => fields),
    });
}
