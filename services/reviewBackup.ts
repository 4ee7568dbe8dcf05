import { getRecordSet } from '@/database/recordSet';
import { getDeviceState } from '@/database/settings';
import type { Backup } from '@/domain/backup/backupFile';
import { planMerge, planReplace, summarizeChanges, type ImportSummary } from '@/domain/backup/importPlan';
import type { MergeConflict } from '@/domain/backup/mergeConflict';
import type { BackupRejected } from '@/domain/backup/parseBackup';
import type { BackupFile } from '@/types/backupFiles';
import type { Dependencies } from '@/types/dependencies';
import { readBackupFile } from './readBackupFile';

type ReviewDependencies = Pick<Dependencies, 'database' | 'createId'>;

export interface BackupReview {
    status: 'reviewed';
    fileName: string;
    backup: Backup;
    /** The device state's lastChangedAt when the summaries were computed. */
    lastChangedAt: string | null;
    isPhoneEmpty: boolean;
    replace: ImportSummary;
    merge: ImportSummary | MergeConflict;
}

/** Computes what each import mode would change in the current records. */
export function createReview(
    { database, createId }: ReviewDependencies,
    { fileName, backup }: Pick<BackupReview, 'fileName' | 'backup'>,
): BackupReview {
    const phoneRecords = getRecordSet(database);
    const mergePlan = planMerge(phoneRecords, backup.records, createId);
    return {
        status: 'reviewed',
        fileName,
        backup,
        lastChangedAt: getDeviceState(database).lastChangedAt,
        isPhoneEmpty: phoneRecords.clients.length === 0,
        merge: mergePlan.status === 'planned' ? summarizeChanges(mergePlan.changes) : mergePlan.conflict,
        replace: summarizeChanges(planReplace(phoneRecords, backup.records).changes),
    };
}

/** True when a record changed after review was created. A tapped reminder can open editors above the import screen. */
export function isReviewStale({ database }: ReviewDependencies, review: BackupReview): boolean {
    return getDeviceState(database).lastChangedAt !== review.lastChangedAt;
}

/** Validates a picked file, deletes the app's copy of it, and creates its review. */
export async function reviewBackup(
    dependencies: ReviewDependencies,
    file: BackupFile,
): Promise<BackupReview | BackupRejected> {
    const result = await readBackupFile(file).finally(() => file.remove());
    return result.status === 'rejected'
        ? result
        : createReview(dependencies, { fileName: file.name, backup: result.backup });
}
