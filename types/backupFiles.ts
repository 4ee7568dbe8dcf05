/** A file in the app's cache. */
export interface BackupFile {
    name: string;
    sizeBytes: number;
    readBytes(): Promise<Uint8Array>;
    /** Deletes the app's copy, never the user's original. Never throws. */
    remove(): void;
}

export interface ExportFile extends BackupFile {
    /** Opens the share sheet. Resolves alike whether the user saves the file or cancels. */
    share(): Promise<void>;
}

export interface BackupFiles {
    /** Opens the system's file picker. Resolves null when the user cancels. */
    pickFile(): Promise<BackupFile | null>;
    /** Writes text as UTF-8, overwriting an earlier export with that name. A failed write leaves no file. */
    writeExport(name: string, text: string): ExportFile;
    /** Deletes the exports and picked copies that were last written before cutoff. */
    removeFilesOlderThan(cutoff: Date): void;
    /** Deletes every cached file that can hold records. */
    removeAllFiles(): void;
}
