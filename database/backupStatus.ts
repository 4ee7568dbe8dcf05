import type { BackupStatus } from '@/domain/backup/backupNotice';
import type { Database } from '@/types/database';

export function getBackupStatus(database: Database): BackupStatus {
    // settings and deviceState hold one row each.
    return database.getFirstSync<BackupStatus>(
        `SELECT (SELECT MIN(createdAt) FROM clients) AS firstRecordAt,
            lastBackupAt, lastChangedAt, backupNoticeDismissedAt
         FROM settings, deviceState`,
        [],
    ) as BackupStatus;
}
