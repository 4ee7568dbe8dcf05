import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeBackupFiles } from '@/native/backupFiles';

const mockFiles = new Map<string, { text: string; lastModified: number }>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// As in the library, create throws for an existing file or a missing directory, and delete and list for a missing one.
jest.mock('expo-file-system', () => {
    const listUris = (directoryUri) =>
        [...mockFiles.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
    class File {
        constructor(...segments) {
            this.uri = segments.join('/');
        }
        get size() {
            return Buffer.byteLength(mockFiles.get(this.uri).text);
        }
        get lastModified() {
            return mockFiles.get(this.uri).lastModified;
        }
        create({ intermediates, overwrite } = {}) {
            if (mockFiles.has(this.uri) ? !overwrite : !intermediates) {
                throw new Error(`Unable to create ${this.uri}`);
            }
            mockFiles.set(this.uri, { text: '', lastModified: 0 });
        }
        write(text) {
            mockFiles.get(this.uri).text = text;
        }
        async bytes() {
            return Buffer.from(mockFiles.get(this.uri).text);
        }
        delete() {
            if (!mockFiles.delete(this.uri)) {
                throw new Error(`${this.uri} does not exist`);
            }
        }
    }
    class Directory {
        constructor(...segments) {
            this.uri = segments.join('/');
        }
        get exists() {
            return listUris(this.uri).length > 0;
        }
        list() {
            if (!this.exists) {
                throw new Error(`${this.uri} does not exist`);
            }
            return listUris(this.uri).map((uri) => new File(uri));
        }
    }
    return { File, Directory, Paths: { cache: 'file:///cache' } };
});

const PICKED_URI = 'file:///cache/DocumentPicker/copy.json';
const EXPORT_URI = 'file:///cache/exports/backup.json';

function pickStoredFile() {
    mockFiles.set(PICKED_URI, { text: '"é"', lastModified: 0 });
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri: PICKED_URI, name: 'mine.json', size: null }],
    });
    return nativeBackupFiles.pickFile();
}

beforeEach(() => mockFiles.clear());

test('the picker accepts every MIME type and makes its own copy on Android only', async () => {
    await pickStoredFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
        type: '*/*',
        copyToCacheDirectory: Platform.OS === 'android',
    });
});

test('a picked file’s size comes from the file, because the picker can report null', async () => {
    expect(await pickStoredFile()).toMatchObject({ name: 'mine.json', sizeBytes: 4 });
});

test('a cancelled picker resolves null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeBackupFiles.pickFile()).toBeNull();
});

test('remove deletes the copy and tolerates one that is already gone', async () => {
    const file = await pickStoredFile();

    file.remove();
    file.remove();

    expect(mockFiles.size).toBe(0);
});

test('a second export with one name overwrites the first', async () => {
    nativeBackupFiles.writeExport('backup.json', 'first');

    const file = nativeBackupFiles.writeExport('backup.json', 'second');

    expect(String(await file.readBytes())).toBe('second');
});

test('a failed write leaves no partial file', () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw new Error('ENOSPC');
    });

    expect(() => nativeBackupFiles.writeExport('backup.json', '{}')).toThrow('ENOSPC');
    expect(mockFiles.size).toBe(0);
});

test('an export is shared as JSON and stays on disk for the receiving app', async () => {
    await nativeBackupFiles.writeExport('backup.json', '{}').share();

    expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, { mimeType: 'application/json', UTI: 'public.json' });
    expect(mockFiles.has(EXPORT_URI)).toBe(true);
});

test('only files older than the cutoff are removed', () => {
    mockFiles.set('file:///cache/exports/old.json', { text: '', lastModified: 999 });
    mockFiles.set(EXPORT_URI, { text: '', lastModified: 1000 });

    nativeBackupFiles.removeFilesOlderThan(new Date(1000));

    expect([...mockFiles.keys()]).toEqual([EXPORT_URI]);
});

test('removeAllFiles removes exports and picked copies, and leaves the rest of the cache', () => {
    [EXPORT_URI, PICKED_URI, 'file:///cache/font.ttf'].forEach((uri) =>
        mockFiles.set(uri, { text: '', lastModified: 0 }),
    );

    nativeBackupFiles.removeAllFiles();

    expect([...mockFiles.keys()]).toEqual(['file:///cache/font.ttf']);
});
