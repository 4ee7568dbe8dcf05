import { readFile } from 'node:fs/promises';
import { chooseBackupFile, FIXTURE_TEXT } from './screens/backup';
import { expect, test, type Preview } from './support/preview';

/** From the caseload, exports a backup and returns the downloaded text. Ends in Settings. */
async function downloadBackup(preview: Preview) {
    await preview.pressButton('Settings');
    await preview.pressButton(/^Export backup/);
    const download = preview.page.waitForEvent('download');
    await preview.pressButton('Export');
    await preview.pressButton('Yes');
    expect((await download).suggestedFilename()).toBe('evenstep-backup-2027-01-12.json');
    return readFile(await (await download).path(), 'utf8');
}

async function restoreBackup(preview: Preview, text: string) {
    await preview.pressButton('Restore from a backup');
    await chooseBackupFile(preview, text);
    await preview.pressButton('Replace');
    await preview.pressButton('Done');
}

function parseContent(text: string) {
    return { ...JSON.parse(text), exportedAt: null };
}

test('acceptance check 11, backup round trip: after export, erase and import, all records return', async ({
    preview,
}) => {
    await preview.open();
    const backupText = await downloadBackup(preview);
    await preview.pressButton('Erase all data');
    await preview.enterText('Type ERASE to confirm', 'ERASE');
    await preview.pressButton('Erase everything');
    await expect(preview.getControl('heading', 'No clients yet')).toBeVisible();

    await restoreBackup(preview, backupText);

    await expect(preview.getControl('button', /^Marcus T\.,/)).toBeVisible();
    expect(parseContent(await downloadBackup(preview))).toEqual(parseContent(backupText));
});

test('the version 1 fixture imports, survives a restart and exports with the same content', async ({
    preview,
}) => {
    await preview.open({ dataset: 'empty' });

    await restoreBackup(preview, FIXTURE_TEXT);
    await preview.open({});

    expect(parseContent(await downloadBackup(preview))).toEqual(parseContent(FIXTURE_TEXT));
});
