import { formatMergeConflict } from '@/domain/backup/mergeConflict';
import { mergeRecordSets } from '@/domain/backup/mergeRecordSets';
import type { RecordSet } from '@/domain/recordSet';
import { createBackupRecords } from '../fixtures/backup';

/** Two equal copies of the fixture's records. */
export function createMergeSides() {
    return { phone: createBackupRecords(), file: createBackupRecords() };
}

/** Throws the user's message when the merge is refused. */
export function mergeRecords(phone: RecordSet, file: RecordSet): RecordSet {
    const result = mergeRecordSets(phone, file, () => 'new-id');
    if (result.status === 'conflict') {
        throw new Error(formatMergeConflict(result.conflict));
    }
    return result.records;
}
