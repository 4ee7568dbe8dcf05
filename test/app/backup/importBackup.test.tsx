import { screen } from '@testing-library/react-native';
import { updateSettings } from '@/database/settings';
import { commitRecordChange } from '@/services/commitRecordChange';
import { createFakeDependencies } from '../../fakes/dependencies';
import { BACKUP_TEXT, createBackupJson } from '../../fixtures/backup';
import { insertTestClient, insertTestNote } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { createPhoneWithRecords, failNoteWrites, getPhoneState } from '../../support/backup';
import { chooseBackupFile, openSettingsRow, waitForText } from '../../support/backupScreens';
import { countRows } from '../../support/database';
import { applyExternalChange, enterText, goBack, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function createPhoneWithMarcus() {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    insertTestNote(dependencies.database);
    return dependencies;
}

async function openImport(dependencies = createPhoneWithMarcus()) {
    await openSettingsRow(dependencies, 'Import backup');
    return dependencies;
}

async function openReview(dependencies = createPhoneWithMarcus()) {
    await chooseBackupFile(await openImport(dependencies), BACKUP_TEXT);
    return dependencies;
}

test('cancelling the picker leaves the first step', async () => {
    await openImport();

    await pressButton('Choose a file');

    expect(screen.getByText('Bring your records back')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('the review shows the file’s date and counts before any write', async () => {
    const { database } = await openReview();

    expect(screen.getByText('Backup from Jan 8, 2027')).toBeOnTheScreen();
    expect(screen.getByText('2 check-ins')).toBeOnTheScreen();
    expect(countRows(database, 'clients')).toBe(1);
    expect(findInaccessibleControls()).toEqual([]);
});

test('the review names the clients that Merge adds, and says that deleted records return', async () => {
    await openReview();

    expect(screen.getByText("Clients added: Ann O'Neil and José M.")).toBeOnTheScreen();
    expect(screen.getByText(/deleted since this backup was made will return/)).toBeOnTheScreen();
});

test('the review says what Replace removes', async () => {
    await openReview();

    expect(screen.getByText('Removes 1 client and 1 note from this phone.')).toBeOnTheScreen();
    expect(screen.getByText('Clients removed: Marcus T.')).toBeOnTheScreen();
});

test('the app’s copy of the picked file is deleted', async () => {
    const { backupFiles } = await openReview();

    expect(backupFiles.cachedFiles.size).toBe(0);
});

test('Merge reports what was added, updated and kept', async () => {
    const { accessibility } = await openReview();

    await pressButton('Merge');
    await waitForText('Backup imported');

    expect(accessibility.announcements.at(-1)).toBe('Backup imported: 16 added, 0 updated, 2 kept');
    expect(screen.getByText(/^No calendar events were added/)).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('the busy screen is drawn before the first write', async () => {
    const { database } = await openReview();
    const { runSync } = database;
    let wasBusyScreenDrawn;
    database.runSync = (sql, parameters) => {
        wasBusyScreenDrawn ??= screen.queryByText('Importing your backup…') !== null;
        return runSync(sql, parameters);
    };

    await pressButton('Merge');
    await waitForText('Backup imported');

    expect(wasBusyScreenDrawn).toBe(true);
});

test('Back does not leave the busy screen', async () => {
    const { reminders } = await openReview();
    let resolvePermission;
    reminders.getPermission = () => new Promise((resolve) => (resolvePermission = resolve));
    await pressButton('Merge');
    await waitForText('Importing your backup…');

    await goBack();
    await applyExternalChange(() => resolvePermission('granted'));

    expect(await screen.findByText('Backup imported')).toBeOnTheScreen();
});

test('after Replace, neither the old client nor the search text is left in any screen', async () => {
    const dependencies = createPhoneWithMarcus();
    await renderApp(dependencies);
    await enterText('Search by name', 'Marcus');
    await pressButton('Settings');
    await pressButton(/^Import backup/);
    await chooseBackupFile(dependencies, BACKUP_TEXT);

    await pressButton('Replace');
    await pressButton('Replace records');
    await waitForText('Backup imported');

    expect(screen.queryByText(/Marcus/, { includeHiddenElements: true })).toBeNull();
    await pressButton('Done');
    expect(await screen.findByRole('button', { name: /^José M\./ })).toBeOnTheScreen();
});

test('Replace asks first, with the number of records that it removes', async () => {
    await openReview();

    await pressButton('Replace');

    expect(screen.getByText('This removes 2 records on this phone. It cannot be undone.')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('Replace does not remove a record that was added after the review without listing it first', async () => {
    const dependencies = await openReview(createFakeDependencies());
    commitRecordChange(dependencies, ({ database }) => insertTestClient(database));

    await pressButton('Replace');
    await waitForText(/^Not imported: your records changed/);

    expect(screen.getByText('Clients removed: Marcus T.')).toBeOnTheScreen();
    expect(countRows(dependencies.database, 'clients')).toBe(1);
});

test('cancelling the Replace confirmation changes nothing', async () => {
    const dependencies = await openReview();
    const expectedState = getPhoneState(dependencies);

    await pressButton('Replace');
    await pressButton('Cancel');

    expect(getPhoneState(dependencies)).toEqual(expectedState);
});

test('with the lock on, a failed unlock replaces nothing', async () => {
    const dependencies = createPhoneWithMarcus();
    updateSettings(dependencies.database, { lockEnabled: true });
    await openReview(dependencies);
    dependencies.authentication.isUnlockAccepted = false;

    await pressButton('Replace');
    await pressButton('Replace records');

    expect(dependencies.authentication.promptMessages.at(-1)).toBe('Unlock to replace your records');
    expect(countRows(dependencies.database, 'clients')).toBe(1);
});

test('a failed write is explained, and the import can be tried again', async () => {
    const dependencies = await openReview();
    failNoteWrites(dependencies);
    await pressButton('Merge');
    await waitForText(/^Not imported: this phone is out of storage/);
    expect(findInaccessibleControls()).toEqual([]);
    dependencies.database.execSync('DROP TRIGGER failNoteWrites');

    await pressButton('Merge');
    await waitForText('Backup imported');

    expect(countRows(dependencies.database, 'clients')).toBe(3);
});

test('a merge conflict is shown in place of the Merge button', async () => {
    const json = createBackupJson();
    json.notes[0].clientId = 'client-2';

    await chooseBackupFile(await openImport(await createPhoneWithRecords()), JSON.stringify(json));

    expect(screen.getByText(/cannot be merged.* notes of José M\. has a different client/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
});

test('a malformed file is refused with its cause and changes nothing', async () => {
    const dependencies = await openImport();
    const expectedState = getPhoneState(dependencies);

    await chooseBackupFile(dependencies, BACKUP_TEXT.slice(0, 500));

    expect(screen.getByText(/^The file is not JSON, or it was cut short/)).toBeOnTheScreen();
    expect(getPhoneState(dependencies)).toEqual(expectedState);
    expect(findInaccessibleControls()).toEqual([]);
});

test('a file of 151 MB is refused, unread, and its copy is deleted', async () => {
    const dependencies = await openImport();

    await chooseBackupFile(dependencies, BACKUP_TEXT, 151_000_000);

    expect(screen.getByText(/^The file is larger than 150 MB/)).toBeOnTheScreen();
    expect(dependencies.backupFiles).toMatchObject({ readCount: 0, cachedFiles: new Map() });
});

test('a picker failure is explained', async () => {
    const { backupFiles } = await openImport();
    backupFiles.pickFile = () => Promise.reject(new Error('ERR_FAILED_TO_READ_DOCUMENT'));

    await pressButton('Choose a file');

    expect(screen.getByText(/^The phone could not read the file/)).toBeOnTheScreen();
});
