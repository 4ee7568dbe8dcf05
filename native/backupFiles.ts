import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { BackupFile, BackupFiles } from '@/types/backupFiles';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies the picked file here. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function listCachedFiles(): File[] {
    return [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]
        .map((name) => new Directory(Paths.cache, name))
        .flatMap((directory) => (directory.exists ? directory.list() : []))
        .filter((entry) => entry instanceof File);
}

function removeFile(file: File): void {
    try {
        file.delete();
    } catch {
        // delete throws when the system has already purged the file.
    }
}

function toBackupFile(file: File, name: string): BackupFile {
    return {
        name,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        remove: () => removeFile(file),
    };
}

export const nativeBackupFiles: BackupFiles = {
    async pickFile() {
        const { assets } = await getDocumentAsync({
            // Android can report a .json file as application/octet-stream, so a JSON filter would disable it.
            type: '*/*',
            // The iOS picker already returns a temporary copy, which a second copy would leave behind.
            // On Android, the URI without a copy is the user's original, which remove() must not delete.
            copyToCacheDirectory: Platform.OS === 'android',
        });
        const asset = assets?.[0];
        return asset ? toBackupFile(new File(asset.uri), asset.name) : null;
    },
    writeExport(name, text) {
        const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
        file.create({ intermediates: true, overwrite: true });
        try {
            file.write(text);
        } catch (error) {
            // On a full disk, the partial file would occupy the remaining space.
            removeFile(file);
            throw error;
        }
        return {
            ...toBackupFile(file, name),
            share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
        };
    },
    removeFilesOlderThan(cutoff) {
        listCachedFiles()
            .filter((file) => (file.lastModified ?? 0) < cutoff.getTime())
            .forEach((file) => file.delete());
    },
    removeAllFiles() {
        listCachedFiles().forEach((file) => file.delete());
    },
};
