import { getRecordSet } from '@/database/recordSet';
import { getDeviceState, getSettings, updateSettings } from '@/database/settings';
import { createEmptyRecordSet } from '@/domain/recordSet';
import { importBackup } from '@/services/importBackup';
import { createFakeDependencies } from '../../fakes/dependencies';
import { LATER_INSTANT, parseValidBackup } from '../../fixtures/backup';
import { insertTestClient } from '../../fixtures/records';
import { HOUR_MS, TEST_NOW } from '../../fixtures/time';
import { createPhoneWithRecords, failNoteWrites, getPhoneState } from '../../support/backup';

function createBackupWithAppointment(changes) {
    const backup = parseValidBackup();
    Object.assign(backup.records.appointments[0], changes, { updatedAt: LATER_INSTANT });
    return backup;
}

describe.each(['replace', 'merge'])('%s', (mode) => {
    test('schedules the reminders of added appointments and creates no calendar event', async () => {
        const dependencies = createFakeDependencies();

        await importBackup(dependencies, parseValidBackup(), mode);

        expect(dependencies.reminders.pending).toMatchObject([{ fireAt: '2027-03-14T15:00:00.000Z' }]);
        expect(dependencies.calendar.events.size).toBe(0);
    });

    test('an appointment on both sides keeps its event', async () => {
        const dependencies = await createPhoneWithRecords();
        const [eventId] = dependencies.calendar.events.keys();

        await importBackup(dependencies, createBackupWithAppointment({ notes: 'Edited' }), mode);

        expect([...dependencies.calendar.events.keys()]).toEqual([eventId]);
        expect(getRecordSet(dependencies.database).appointments[0].calendarEventId).toBe(eventId);
    });

    test('a changed time moves the reminder and the event', async () => {
        const dependencies = await createPhoneWithRecords();
        const startsAt = '2027-04-01T20:00:00.000Z';

        await importBackup(dependencies, createBackupWithAppointment({ startsAt }), mode);

        expect(dependencies.reminders.pending).toMatchObject([{ fireAt: '2027-04-01T19:00:00.000Z' }]);
        expect([...dependencies.calendar.events.values()]).toMatchObject([{ startsAt }]);
    });

    test('a changed lead moves the reminder', async () => {
        const dependencies = await createPhoneWithRecords();

        await importBackup(dependencies, createBackupWithAppointment({ reminderLead: '15m' }), mode);

        expect(dependencies.reminders.pending).toMatchObject([{ fireAt: '2027-03-14T15:45:00.000Z' }]);
    });

    test('a changed title reaches an event that shows details', async () => {
        const dependencies = await createPhoneWithRecords();
        updateSettings(dependencies.database, { showAppointmentDetails: true });
        const backup = createBackupWithAppointment({ title: 'Housing call' });
        backup.settings.showAppointmentDetails = true;

        await importBackup(dependencies, backup, mode);

        expect([...dependencies.calendar.events.values()]).toMatchObject([
            { title: 'Appointment: Housing call' },
        ]);
    });

    test('a failure in the middle of the write changes nothing', async () => {
        const dependencies = await createPhoneWithRecords();
        const expectedState = getPhoneState(dependencies);
        const backup = createBackupWithAppointment({ startsAt: '2027-04-01T20:00:00.000Z' });
        backup.records.clients.push({ ...backup.records.clients[0], id: 'client-3' });
        backup.records.notes[1].updatedAt = LATER_INSTANT;
        failNoteWrites(dependencies);

        await expect(importBackup(dependencies, backup, mode)).rejects.toThrow('disk is full');

        expect(getPhoneState(dependencies)).toEqual(expectedState);
    });

    test('counts as a change that a later export should cover', async () => {
        const dependencies = createFakeDependencies();

        await importBackup(dependencies, parseValidBackup(), mode);

        expect(getDeviceState(dependencies.database).lastChangedAt).toBe(TEST_NOW);
    });
});

describe('replace', () => {
    const createEmptyBackup = () => ({ ...parseValidBackup(), records: createEmptyRecordSet() });

    test('reports what was added, updated, kept and removed', async () => {
        const dependencies = await createPhoneWithRecords();
        insertTestClient(dependencies.database);
        const backup = parseValidBackup();
        backup.records.notes[0].body = 'Another text';
        backup.records.resources.push({ ...backup.records.resources[0], id: 'resource-2' });

        const { summary } = await importBackup(dependencies, backup, 'replace');

        expect(summary).toMatchObject({
            counts: {
                added: { resources: 1 },
                updated: { notes: 1, appointments: 0 },
                kept: { clients: 2, notes: 1 },
                removed: { clients: 1 },
            },
            removedClientNames: ['Marcus T.'],
        });
    });

    test('overwrites a final note', async () => {
        const dependencies = await createPhoneWithRecords();
        const backup = parseValidBackup();
        backup.records.notes[0].body = 'Another text';

        await importBackup(dependencies, backup, 'replace');

        expect(getRecordSet(dependencies.database).notes).toEqual(backup.records.notes);
    });

    test('takes the file’s settings and keeps the phone’s lock and last export', async () => {
        const dependencies = createFakeDependencies();
        const phoneSettings = { lockEnabled: true, lastBackupAt: TEST_NOW };
        updateSettings(dependencies.database, { appearance: 'dark', ...phoneSettings });

        await importBackup(dependencies, parseValidBackup(), 'replace');

        expect(getSettings(dependencies.database)).toEqual({
            ...parseValidBackup().settings,
            ...phoneSettings,
        });
    });

    test('a removed appointment loses its reminder and event', async () => {
        const dependencies = await createPhoneWithRecords();

        await importBackup(dependencies, createEmptyBackup(), 'replace');

        expect(getPhoneState(dependencies)).toMatchObject({ pendingReminders: [], events: [] });
    });

    test('an event that cannot be removed is reported', async () => {
        const dependencies = await createPhoneWithRecords();
        dependencies.calendar.permission.status = 'denied';

        const { unremovedAppointments } = await importBackup(dependencies, createEmptyBackup(), 'replace');

        expect(unremovedAppointments).toMatchObject([{ id: 'appointment-1' }]);
    });

    test('a changed showAppointmentDetails rewrites events', async () => {
        const dependencies = await createPhoneWithRecords();
        const backup = parseValidBackup();
        backup.settings.showAppointmentDetails = true;

        await importBackup(dependencies, backup, 'replace');

        expect([...dependencies.calendar.events.values()]).toMatchObject([
            { title: 'Appointment: Weekly visit' },
        ]);
    });

    test('a changed showAppointmentDetails adds no title to a past event', async () => {
        const dependencies = await createPhoneWithRecords();
        dependencies.clock.advance(365 * 24 * HOUR_MS);
        const backup = parseValidBackup();
        backup.settings.showAppointmentDetails = true;

        await importBackup(dependencies, backup, 'replace');

        expect([...dependencies.calendar.events.values()]).toMatchObject([{ title: 'Appointment' }]);
    });
});

describe('merge', () => {
    test('keeps the phone’s settings', async () => {
        const dependencies = createFakeDependencies();
        const expectedSettings = getSettings(dependencies.database);

        await importBackup(dependencies, parseValidBackup(), 'merge');

        expect(getSettings(dependencies.database)).toEqual(expectedSettings);
    });

    test('a conflict changes nothing', async () => {
        const dependencies = await createPhoneWithRecords();
        const expectedState = getPhoneState(dependencies);
        const backup = createBackupWithAppointment({ clientId: 'client-2' });

        expect(await importBackup(dependencies, backup, 'merge')).toMatchObject({ status: 'conflict' });
        expect(getPhoneState(dependencies)).toEqual(expectedState);
    });
});
