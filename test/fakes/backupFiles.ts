import type { BackupFile, BackupFiles } from '@/types/backupFiles';
import type { Clock } from '@/types/device';

interface CachedFile {
    bytes: Uint8Array;
    writtenAt: Date;
}

export interface FakeBackupFiles extends BackupFiles {
    /** The files in the app's cache, by name. */
    cachedFiles: Map<string, CachedFile>;
    /** The files that reached the share sheet, oldest first. */
    sharedFiles: { name: string; text: string }[];
    /** The number of readBytes calls. */
    readCount: number;
    /** Sets the file that the user picks next. Without one, the user cancels. */
    selectFile(content: string | Uint8Array, options?: { name?: string; sizeBytes?: number }): void;
}

export function createFakeBackupFiles(clock: Clock): FakeBackupFiles {
    const cachedFiles = new Map<string, CachedFile>();
    let copySelectedFile: (() => BackupFile) | null = null;

    function cacheFile(name: string, content: string | Uint8Array, sizeBytes?: number): BackupFile {
        const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
        cachedFiles.set(name, { bytes, writtenAt: clock.getNow() });
        return {
            name,
            sizeBytes: sizeBytes ?? bytes.length,
            readBytes() {
                backupFiles.readCount++;
                return Promise.resolve(bytes);
            },
            remove: () => void cachedFiles.delete(name),
        };
    }

    const backupFiles: FakeBackupFiles = {
        cachedFiles,
        sharedFiles: [],
        readCount: 0,
        selectFile(content, { name = 'picked.json', sizeBytes } = {}) {
            copySelectedFile = () => cacheFile(name, content, sizeBytes);
        },
        pickFile() {
            const file = copySelectedFile?.() ?? null;
            copySelectedFile = null;
            return Promise.resolve(file);
        },
        writeExport: (name, text) => ({
            ...cacheFile(name, text),
            share: () => Promise.resolve(void backupFiles.sharedFiles.push({ name, text })),
        }),
        removeFilesOlderThan(cutoff) {
            cachedFiles.forEach(({ writtenAt }, name) => writtenAt < cutoff && cachedFiles.delete(name));
        },
        removeAllFiles: () => cachedFiles.clear(),
    };
    return backupFiles;
}
