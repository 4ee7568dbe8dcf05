import { screen } from '@testing-library/react-native';
import { getSettings, updateDeviceState, updateSettings } from '@/database/settings';
import { DAY_MS, TEST_NOW } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { createPhoneWithRecords } from '../../support/backup';
import { openSettingsRow, waitForText } from '../../support/backupScreens';
import { applyExternalChange, pressButton } from '../../support/interactions';
import { renderApp, restartApp } from '../../support/renderApp';

async function openExportDialog() {
    const dependencies = await createPhoneWithRecords();
    await openSettingsRow(dependencies, 'Export backup, Not exported yet');
    return dependencies;
}

test('before anything is written, the dialog says that anyone can read the file', async () => {
    const { backupFiles } = await openExportDialog();

    expect(screen.getByText(/Anyone who gets it can read it/)).toBeOnTheScreen();
    expect(backupFiles.cachedFiles.size).toBe(0);
    expect(findInaccessibleControls()).toEqual([]);
});

test('Yes after the share sheet records the export', async () => {
    const { database, backupFiles } = await openExportDialog();

    await pressButton('Export');
    await pressButton('Yes');

    expect(backupFiles.sharedFiles).toMatchObject([{ name: 'evenstep-backup-2027-01-12.json' }]);
    expect(getSettings(database).lastBackupAt).toBe(TEST_NOW);
    expect(screen.getByText('Last exported today')).toBeOnTheScreen();
});

test('No after the share sheet records nothing', async () => {
    const { database } = await openExportDialog();

    await pressButton('Export');
    await pressButton('No');

    expect(getSettings(database).lastBackupAt).toBeNull();
});

test('a second tap during an export starts nothing', async () => {
    const { backupFiles } = await openExportDialog();
    const { writeExport } = backupFiles;
    backupFiles.writeExport = (name, text) => ({
        ...writeExport(name, text),
        share: () => new Promise(() => {}),
    });
    await pressButton('Export');

    await pressButton(/^Export backup/);

    expect(screen.queryByText('Export a backup?')).toBeNull();
});

test('with the lock on, a failed unlock exports nothing', async () => {
    const dependencies = await createPhoneWithRecords();
    updateSettings(dependencies.database, { lockEnabled: true });
    await openSettingsRow(dependencies, 'Export backup');
    dependencies.authentication.isUnlockAccepted = false;

    await pressButton('Export');

    expect(dependencies.authentication.promptMessages.at(-1)).toBe('Unlock to export a backup');
    expect(dependencies.backupFiles.cachedFiles.size).toBe(0);
});

test('a file that import would refuse is not shared, and the cause is shown', async () => {
    const { database, backupFiles } = await openExportDialog();
    database.execSync('UPDATE checkIns SET mood = 9');

    await pressButton('Export');

    expect(await screen.findByText(/In check-in number 1, “mood” must be 5 or less/)).toBeOnTheScreen();
    expect(backupFiles.sharedFiles).toEqual([]);
    expect(findInaccessibleControls()).toEqual([]);
});

test('a full disk is named', async () => {
    const { backupFiles } = await openExportDialog();
    backupFiles.writeExport = () => {
        throw new Error('write failed: ENOSPC (No space left on device)');
    };

    await pressButton('Export');

    expect(await screen.findByText(/^This phone is out of storage/)).toBeOnTheScreen();
});

describe('the caseload’s notice', () => {
    const NOTICE = 'Your changes since Dec 20, 2026 are only on this phone.';

    async function renderWithOldExport() {
        const dependencies = await createPhoneWithRecords();
        updateSettings(dependencies.database, { lastBackupAt: '2026-12-20T20:00:00.000Z' });
        updateDeviceState(dependencies.database, { lastChangedAt: TEST_NOW });
        await renderApp(dependencies);
        await waitForText(NOTICE);
        return dependencies;
    }

    test('has accessible controls', async () => {
        await renderWithOldExport();

        expect(findInaccessibleControls()).toEqual([]);
    });

    test('goes after an export', async () => {
        await renderWithOldExport();

        await pressButton('Export backup');
        await pressButton('Export');
        await pressButton('Yes');

        expect(screen.queryByText(/are only on this phone/)).toBeNull();
    });

    test('stays dismissed after a restart', async () => {
        const dependencies = await renderWithOldExport();

        await pressButton('Dismiss');
        await restartApp(dependencies);

        expect(screen.queryByText(NOTICE)).toBeNull();
    });

    test('returns 15 days after it was dismissed', async () => {
        const { clock } = await renderWithOldExport();
        await pressButton('Dismiss');

        await applyExternalChange(() => clock.advance(15 * DAY_MS));

        expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    });
});
