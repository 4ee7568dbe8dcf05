/** Export downloads the file and import opens the browser's file chooser. The browser keeps no cached copy. */
import type { BackupFile, BackupFiles } from '@/types/backupFiles';

const OBJECT_URL_LIFETIME_MS = 60_000;

function toBackupFile(file: File): BackupFile {
    return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        remove() {},
    };
}

function downloadFile(file: File): void {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

function chooseFile(): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(input);
    return new Promise<File | undefined>((resolve) => {
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    }).finally(() => input.remove());
}

export function createBrowserBackupFiles(): BackupFiles {
    return {
        async pickFile() {
            const file = await chooseFile();
            return file ? toBackupFile(file) : null;
        },
        writeExport(name, text) {
            const file = new File([text], name, { type: 'application/json' });
            return { ...toBackupFile(file), share: () => Promise.resolve(downloadFile(file)) };
        },
        removeFilesOlderThan() {},
        removeAllFiles() {},
    };
}
