export const BACKUP_FORMAT = 'evenstep-backup';
export const BACKUP_SCHEMA_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 150;
/** Decimal megabytes, as the phones' file managers show them. */
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const DAY_MS = 24 * 60 * 60 * 1000;
export const BACKUP_NOTICE_INTERVAL_MS = 14 * DAY_MS;
/** An Android app can still be reading a shared file after the share sheet has closed. */
export const EXPORT_RETENTION_MS = DAY_MS;

export const ERASE_CONFIRMATION_TEXT = 'ERASE';
