import { EXPORT_RETENTION_MS } from '@/constants/backup';
import type { Dependencies } from '@/types/dependencies';

/** Call at launch. Never rejects. */
export function removeOldExports({
    backupFiles,
    clock,
}: Pick<Dependencies, 'backupFiles' | 'clock'>): Promise<void> {
    try {
        backupFiles.removeFilesOlderThan(new Date(clock.getNow().getTime() - EXPORT_RETENTION_MS));
    } catch {
        // The next launch tries again.
    }
    return Promise.resolve();
}
