import { screen } from '@testing-library/react-native';
import { getRecordSet } from '@/database/recordSet';
import { updateSettings } from '@/database/settings';
import { createFakeDependencies } from '../../fakes/dependencies';
import { findInaccessibleControls } from '../../support/accessibility';
import { createPhoneWithRecords, failNoteWrites } from '../../support/backup';
import { chooseBackupFile, confirmErase, openSettingsRow, waitForText } from '../../support/backupScreens';
import { countRows } from '../../support/database';
import { enterText, pressButton } from '../../support/interactions';

async function openErase(settings = { lockEnabled: false }) {
    const dependencies = await createPhoneWithRecords();
    updateSettings(dependencies.database, settings);
    await openSettingsRow(dependencies, 'Erase all data');
    return dependencies;
}

test('acceptance check 11, backup round trip: after export, erase and import, all records return', async () => {
    const dependencies = await createPhoneWithRecords();
    const expectedRecords = getRecordSet(dependencies.database);
    expectedRecords.appointments[0].calendarEventId = null;
    await openSettingsRow(dependencies, 'Export backup');
    await pressButton('Export');
    await pressButton('Yes');
    await pressButton('Erase all data');
    await confirmErase();
    await waitForText('No clients yet');

    await pressButton('Restore from a backup');
    await chooseBackupFile(dependencies, dependencies.backupFiles.sharedFiles[0].text);
    await pressButton('Replace');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^José M\./ })).toBeOnTheScreen();
    expect(getRecordSet(dependencies.database)).toEqual(expectedRecords);
});

test('the screen counts what will be erased', async () => {
    await openErase();

    expect(screen.getByText(/^2 clients, 2 goals, .* and 2 notes$/)).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('without records, the screen says so', async () => {
    await openSettingsRow(createFakeDependencies(), 'Erase all data');

    expect(screen.getByText('There are none on this phone')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test.each([
    ['', false],
    ['erase', false],
    ['ERASED', false],
    ['ERASE', true],
    ['ERASE ', true],
])('with the text %j, erasing is enabled: %s', async (text, isEnabled) => {
    await openErase();

    await enterText('Type ERASE to confirm', text);

    expect(screen.getByRole('button', { name: 'Erase everything', disabled: !isEnabled })).toBeOnTheScreen();
});

test('erasing returns to the empty caseload, with no record left in any screen', async () => {
    const { accessibility } = await openErase();

    await confirmErase();
    await waitForText('No clients yet');

    expect(screen.queryByText(/José/, { includeHiddenElements: true })).toBeNull();
    expect(accessibility.announcements).toContain('All data erased');
});

test('with the lock on, a failed unlock erases nothing', async () => {
    const { authentication, database } = await openErase({ lockEnabled: true });
    authentication.isUnlockAccepted = false;

    await confirmErase();

    expect(authentication.promptMessages.at(-1)).toBe('Unlock to erase all data');
    expect(countRows(database, 'clients')).toBe(2);
});

test('a failed write says that nothing was erased', async () => {
    failNoteWrites(await openErase(), 'DELETE');

    await confirmErase();
    await waitForText(/^Nothing was erased/);

    expect(screen.getByDisplayValue('ERASE')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('an event that cannot be removed is named afterwards', async () => {
    const { calendar } = await openErase();
    calendar.permission.status = 'denied';

    await confirmErase();

    expect(await screen.findByText('1 event is still in your calendar')).toBeOnTheScreen();
});
