import { updateSettings } from '@/database/settings';
import { createExport } from '@/services/createExport';
import { importBackup } from '@/services/importBackup';
import { removeOldExports } from '@/services/removeOldExports';
import { createFakeDependencies } from '../../fakes/dependencies';
import { createBackupJson, parseValidBackup } from '../../fixtures/backup';
import { DAY_MS, HOUR_MS, TEST_NOW } from '../../fixtures/time';
import { createPhoneWithRecords, exportJson } from '../../support/backup';

test('the version 1 fixture imports and exports again unchanged, with sleepHours 0 and null', async () => {
    const dependencies = createFakeDependencies();
    await importBackup(dependencies, parseValidBackup(), 'replace');

    const json = await exportJson(dependencies);

    expect(json).toStrictEqual({ ...createBackupJson(), exportedAt: TEST_NOW });
    expect(json.checkIns.map((checkIn) => checkIn.sleepHours)).toEqual([0, null]);
});

test('the fields that belong to one phone are omitted', async () => {
    const dependencies = await createPhoneWithRecords();
    updateSettings(dependencies.database, { lockEnabled: true, lastBackupAt: TEST_NOW });

    expect(JSON.stringify(await exportJson(dependencies))).not.toMatch(
        /reminderId|calendarEventId|lockEnabled|lastBackupAt/,
    );
});

test('the file is named for the local date', async () => {
    const dependencies = createFakeDependencies('2027-01-13T05:00:00.000Z');

    expect(await createExport(dependencies)).toMatchObject({
        file: { name: 'evenstep-backup-2027-01-12.json' },
    });
});

test('a file that import would reject is deleted', async () => {
    const dependencies = await createPhoneWithRecords();
    dependencies.database.execSync('UPDATE checkIns SET mood = 9');

    expect(await createExport(dependencies)).toMatchObject({ rejection: { cause: 'invalidValue' } });
    expect(dependencies.backupFiles.cachedFiles.size).toBe(0);
});

test.each([
    [HOUR_MS, 1],
    [DAY_MS + 1, 0],
])('a launch %d ms after an export leaves %d cached files', async (durationMs, expectedCount) => {
    const dependencies = createFakeDependencies();
    await createExport(dependencies);
    dependencies.clock.advance(durationMs);

    await removeOldExports(dependencies);

    expect(dependencies.backupFiles.cachedFiles.size).toBe(expectedCount);
});

test('a failure to remove old exports does not reject', async () => {
    const dependencies = createFakeDependencies();
    dependencies.backupFiles.removeFilesOlderThan = () => {
        throw new Error('EIO');
    };

    await expect(removeOldExports(dependencies)).resolves.toBeUndefined();
});
