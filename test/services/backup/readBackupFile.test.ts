import { readBackupFile } from '@/services/readBackupFile';
import { BACKUP_TEXT, createBackupJson, parseValidBackup } from '../../fixtures/backup';

function createFile(content, sizeBytes = content.length) {
    const readBytes = jest.fn(async () => Uint8Array.from(Buffer.from(content)));
    return { name: 'attachment.txt', sizeBytes, readBytes, remove() {} };
}

function reverseKeys(_key, value) {
    return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(text) {
    return text.replace(
        /[\u0080-\uffff]/g,
        (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

test.each([
    ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    [
        'tabs and CRLF line ends',
        `${JSON.stringify(createBackupJson(), null, '\t')}\n`.replaceAll('\n', '\r\n'),
    ],
    ['reversed keys', JSON.stringify(createBackupJson(), reverseKeys)],
    ['escaped characters', escapeNonAscii(BACKUP_TEXT)],
])('a backup saved again with %s reads the same', async (_name, text) => {
    expect(await readBackupFile(createFile(text))).toEqual({ status: 'valid', backup: parseValidBackup() });
});

test.each([
    ['UTF-16', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le'), 'notUtf8'],
    ['Latin-1', Buffer.from(BACKUP_TEXT, 'latin1'), 'notUtf8'],
    ['cut short', BACKUP_TEXT.slice(0, -20), 'notJson'],
    ['empty', '', 'notJson'],
    ['CSV', 'name,status\nAnn,active\n', 'notJson'],
])('a file that is %s is rejected with its cause', async (_name, content, cause) => {
    expect(await readBackupFile(createFile(content))).toEqual({ status: 'rejected', rejection: { cause } });
});

test('a file of 151 MB is rejected without being read', async () => {
    const file = createFile(BACKUP_TEXT, 151_000_000);

    expect(await readBackupFile(file)).toEqual({ status: 'rejected', rejection: { cause: 'tooLarge' } });
    expect(file.readBytes).not.toHaveBeenCalled();
});

test('a file of exactly 150 MB is read', async () => {
    expect(await readBackupFile(createFile(BACKUP_TEXT, 150_000_000))).toMatchObject({ status: 'valid' });
});

test('a read failure is a rejection', async () => {
    const file = createFile(BACKUP_TEXT);
    file.readBytes.mockRejectedValue(new Error('EIO'));

    expect(await readBackupFile(file)).toEqual({ status: 'rejected', rejection: { cause: 'unreadable' } });
});
