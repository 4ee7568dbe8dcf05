import { getRecordSet } from '@/database/recordSet';
import type { Backup } from '@/domain/backup/backupFile';
import { planMerge, planReplace, summarizeChanges, type ImportSummary } from '@/domain/backup/importPlan';
import type { MergeConflict } from '@/domain/backup/mergeConflict';
import type { BackupRejected } from '@/domain/backup/parseBackup';
import type { BackupFile } from '@/types/backupFiles';
import type { Dependencies } from '@/types/dependencies';
import { readBackupFile } from './readBackupFile';

export interface BackupReview {
    status: 'reviewed';
    fileName: string;
    backup: Backup;
    isPhoneEmpty: boolean;
    replace: ImportSummary;
    merge: ImportSummary | MergeConflict;
}

/** Validates a picked file, deletes the app's copy of it, and works out what each mode would change. */
export async function reviewBackup(
    { database, createId }: Pick<Dependencies, 'database' | 'createId'>,
    file: BackupFile,
): Promise<BackupReview | BackupRejected> {
    const result = await readBackupFile(file).finally(() => file.remove());
    if (result.status === 'rejected') {
        return result;
    }
    const { backup } = result;
    const phoneRecords = getRecordSet(database);
    const mergePlan = planMerge(phoneRecords, backup.records, createId);
    return {
        status: 'reviewed',
        fileName: file.name,
        backup,
        isPhoneEmpty: phoneRecords.clients.length === 0,
        merge: mergePlan.status === 'planned' ? summarizeChanges(mergePlan.changes) : mergePlan.conflict,
        replace: summarizeChanges(planReplace(phoneRecords, backup.records).changes),
    };
}
