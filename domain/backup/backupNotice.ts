import { BACKUP_NOTICE_INTERVAL_MS } from '@/constants/backup';

export interface BackupStatus {
    /** Null when there are no records. */
    firstRecordAt: string | null;
    lastBackupAt: string | null;
    lastChangedAt: string | null;
    backupNoticeDismissedAt: string | null;
}

function isOlderThanInterval(instant: string, now: string): boolean {
    return Date.parse(now) - Date.parse(instant) > BACKUP_NOTICE_INTERVAL_MS;
}

/** Dismissing the notice hides it for one more interval. */
export function isBackupNoticeDue(
    { firstRecordAt, lastBackupAt, lastChangedAt, backupNoticeDismissedAt }: BackupStatus,
    now: string,
): boolean {
    if (firstRecordAt === null) {
        return false;
    }
    const hasUnexportedChanges =
        lastBackupAt === null || (lastChangedAt !== null && lastChangedAt > lastBackupAt);
    return (
        hasUnexportedChanges &&
        isOlderThanInterval(lastBackupAt ?? firstRecordAt, now) &&
        (backupNoticeDismissedAt === null || isOlderThanInterval(backupNoticeDismissedAt, now))
    );
}
