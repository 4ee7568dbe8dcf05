import { updateDeviceState, updateSettings } from '@/database/settings';
import { createExport } from '@/services/createExport';
import { eraseAllData } from '@/services/eraseAllData';
import { createFakeDependencies } from '../../fakes/dependencies';
import { TEST_NOW } from '../../fixtures/time';
import { createPhoneWithRecords, failNoteWrites, getPhoneState } from '../../support/backup';

function readDatabaseFile({ database }) {
    return Buffer.from(database.exportBytes()).toString();
}

test('records, settings, device state, pending reminders and events end as on a fresh install', async () => {
    const dependencies = await createPhoneWithRecords();
    updateSettings(dependencies.database, {
        workerName: 'Robin L.',
        lockEnabled: true,
        lastBackupAt: TEST_NOW,
    });
    updateDeviceState(dependencies.database, { lockOfferedAt: TEST_NOW, lastChangedAt: TEST_NOW });

    await eraseAllData(dependencies);

    expect(getPhoneState(dependencies)).toEqual(getPhoneState(createFakeDependencies()));
});

test('delivered reminders are dismissed', async () => {
    const dependencies = await createPhoneWithRecords();
    dependencies.clock.setNow('2027-03-14T15:01:00.000Z');
    expect(dependencies.reminders.delivered).toHaveLength(1);

    await eraseAllData(dependencies);

    expect(dependencies.reminders.delivered).toEqual([]);
});

test('cached files are removed', async () => {
    const dependencies = await createPhoneWithRecords();
    await createExport(dependencies);

    await eraseAllData(dependencies);

    expect(dependencies.backupFiles.cachedFiles.size).toBe(0);
});

test('no record text stays in the database file', async () => {
    const recordText = /José|birth certificate|Payday|bus passes|client-1/;
    const dependencies = await createPhoneWithRecords();
    expect(readDatabaseFile(dependencies)).toMatch(recordText);

    await eraseAllData(dependencies);

    expect(readDatabaseFile(dependencies)).not.toMatch(recordText);
});

test('no record text stays in the database file when VACUUM fails', async () => {
    const dependencies = await createPhoneWithRecords();
    const { execSync } = dependencies.database;
    dependencies.database.execSync = (sql) => execSync(sql === 'VACUUM' ? 'VACUUM absentSchema' : sql);

    await eraseAllData(dependencies);

    expect(readDatabaseFile(dependencies)).not.toMatch(/José|birth certificate|Payday|bus passes|client-1/);
});

test('a failed write changes nothing', async () => {
    const dependencies = await createPhoneWithRecords();
    const expectedState = getPhoneState(dependencies);
    failNoteWrites(dependencies, 'DELETE');

    await expect(eraseAllData(dependencies)).rejects.toThrow('disk is full');

    expect(getPhoneState(dependencies)).toEqual(expectedState);
});

test('a cached file that cannot be removed is reported, and events are still removed', async () => {
    const dependencies = await createPhoneWithRecords();
    dependencies.backupFiles.removeAllFiles = () => {
        throw new Error('EIO');
    };

    expect(await eraseAllData(dependencies)).toEqual({
        areCachedFilesRemoved: false,
        unremovedAppointments: [],
    });
    expect(dependencies.calendar.events.size).toBe(0);
});
