import { z } from 'zod';
import { instantSchema, singleLineSchema, toOptional } from './fieldSchemas';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];
export const APPEARANCE_LABELS: Record<Appearance, string> = {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
};

export const settingsSchema = z.object({
    appearance: z.enum(APPEARANCES),
    workerName: toOptional(singleLineSchema),
    workerCredential: toOptional(singleLineSchema),
    showAppointmentDetails: z.boolean(),
    lockEnabled: z.boolean(),
    lastBackupAt: toOptional(instantSchema),
});
export type Settings = z.infer<typeof settingsSchema>;

/** State that belongs to one phone and is never part of a backup. */
export interface DeviceState {
    /** Set while the phone is handed to this client. */
    clientViewClientId: string | null;
    lockOfferedAt: string | null;
    backupNoticeDismissedAt: string | null;
    /** The last time a user added, changed or deleted a record. */
    lastChangedAt: string | null;
}
