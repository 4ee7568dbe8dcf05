import { MAX_BACKUP_BYTES } from '@/constants/backup';
import {
    parseBackup,
    rejectBackup,
    type BackupParseResult,
    type BackupRejected,
} from '@/domain/backup/parseBackup';
import type { BackupFile } from '@/types/backupFiles';

async function readText(file: BackupFile): Promise<string | BackupRejected> {
    const bytes = await file.readBytes().catch(() => null);
    if (!bytes) {
        return rejectBackup({ cause: 'unreadable' });
    }
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        return rejectBackup({ cause: 'notUtf8' });
    }
}

async function readJson(file: BackupFile): Promise<{ json: unknown } | BackupRejected> {
    const text = await readText(file);
    if (typeof text !== 'string') {
        return text;
    }
    try {
        return { json: JSON.parse(text) };
    } catch {
        return rejectBackup({ cause: 'notJson' });
    }
}

/** Each stage is its own function, so that the bytes and the text can be collected before the next one ends. */
export async function readBackupFile(file: BackupFile): Promise<BackupParseResult> {
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
        return rejectBackup({ cause: 'tooLarge' });
    }
    const result = await readJson(file);
    return 'json' in result ? parseBackup(result.json) : result;
}
