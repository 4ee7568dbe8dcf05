import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Preview, Tour } from '../support/preview';

export const FIXTURE_TEXT = readFileSync(
    path.join(__dirname, '../../test/fixtures/backupVersion1.json'),
    'utf8',
);

/** On the import screen, picks a file with text and waits for the heading that follows. */
export async function chooseBackupFile(
    preview: Preview,
    text: string,
    expectedHeading = 'Replace or merge?',
) {
    const fileChooser = preview.page.waitForEvent('filechooser');
    await preview.pressButton(/^Choose (a|another) file$/);
    const file = {
        name: 'evenstep-backup-2027-01-08.json',
        mimeType: 'text/plain',
        buffer: Buffer.from(text),
    };
    await (await fileChooser).setFiles(file);
    await preview.getControl('heading', expectedHeading).waitFor();
}

async function visitImport(preview: Preview) {
    await preview.pressButton(/^Import backup/);
    await preview.inspect('import-start');
    await chooseBackupFile(
        preview,
        FIXTURE_TEXT.replace('"mood": 2', '"mood": 9'),
        'This file cannot be imported',
    );
    await preview.inspect('import-refused');
    await chooseBackupFile(preview, FIXTURE_TEXT);
    await preview.inspect('import-review');
    await preview.pressButton('Replace');
    await preview.inspect('import-replace-dialog');
    await preview.pressButton('Replace records');
    await preview.getControl('heading', 'Backup imported').waitFor();
    await preview.inspect('import-report');
    await preview.pressButton('Done');

    await preview.pressButton('Settings');
    await preview.pressButton(/^Import backup/);
    await chooseBackupFile(preview, FIXTURE_TEXT.replace('"date": "2027-01-04"', '"date": "2027-01-03"'));
    await preview.inspect('import-merge-conflict');
    await preview.goBack();
}

async function visitErase(preview: Preview) {
    await preview.pressButton('Erase all data');
    await preview.inspect('erase');
    await preview.enterText('Type ERASE to confirm', 'ERASE');
    await preview.inspect('erase-confirmed');
    await preview.pressButton('Erase everything');

    await preview.pressButton('Restore from a backup');
    await chooseBackupFile(preview, FIXTURE_TEXT);
    await preview.inspect('import-review-empty-phone');
    await preview.pressButton('Merge');
    await preview.pressButton('Done');
    await preview.getControl('button', 'Export backup').waitFor();
    await preview.inspect('backup-notice');
}

export const backupTour: Tour = async (preview) => {
    await preview.pressButton('Settings');
    await preview.pressButton(/^Export backup/);
    await preview.inspect('export-dialog');
    await preview.pressButton('Export');
    await preview.getControl('heading', 'Did you save the file?').waitFor();
    await preview.inspect('export-saved-dialog');
    await preview.pressButton('No');
    await visitImport(preview);
    await visitErase(preview);
};
