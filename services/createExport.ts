import { getRecordSet } from '@/database/recordSet';
import { getSettings } from '@/database/settings';
import { formatBackupFileName, serializeBackup } from '@/domain/backup/backupFile';
import type { BackupRejected } from '@/domain/backup/parseBackup';
import type { ExportFile } from '@/types/backupFiles';
import type { Dependencies } from '@/types/dependencies';
import { readBackupFile } from './readBackupFile';

export type ExportResult = { status: 'written'; file: ExportFile; exportedAt: string } | BackupRejected;

/** Writes the backup file and reads it back as import does. A file that import would reject is deleted. */
export async function createExport({
    database,
    clock,
    backupFiles,
}: Pick<Dependencies, 'database' | 'clock' | 'backupFiles'>): Promise<ExportResult> {
    const exportedAt = clock.getNow().toISOString();
    const file = backupFiles.writeExport(
        formatBackupFileName(exportedAt),
        serializeBackup({ exportedAt, settings: getSettings(database), records: getRecordSet(database) }),
    );
    const result = await readBackupFile(file);
    if (result.status === 'rejected') {
        file.remove();
        return result;
    }
    return { status: 'written', file, exportedAt };
}
