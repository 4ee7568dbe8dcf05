import { getRecordSet, saveRecordSet } from '@/database/recordSet';
import { getDeviceState, getSettings } from '@/database/settings';
import { attachCalendarEvent } from '@/services/calendarEvents';
import { createExport } from '@/services/createExport';
import { syncReminders } from '@/services/syncReminders';
import { createFakeDependencies, type FakeDependencies } from '../fakes/dependencies';
import { createBackupRecords } from '../fixtures/backup';

/** A phone with the fixture's records, whose one appointment has a reminder and a calendar event. */
export async function createPhoneWithRecords(): Promise<FakeDependencies> {
    const dependencies = createFakeDependencies();
    const records = createBackupRecords();
    saveRecordSet(dependencies.database, records);
    await attachCalendarEvent(dependencies, records.appointments[0]);
    await syncReminders(dependencies);
    return dependencies;
}

/** Everything that an import or an erase can change. */
export function getPhoneState({ database, reminders, calendar }: FakeDependencies) {
    return {
        records: getRecordSet(database),
        settings: getSettings(database),
        deviceState: getDeviceState(database),
        pendingReminders: [...reminders.pending],
        events: [...calendar.events],
    };
}

export async function exportJson(dependencies: FakeDependencies) {
    const result = await createExport(dependencies);
    if (result.status === 'rejected') {
        throw new Error(`The export was rejected: ${JSON.stringify(result.rejection)}`);
    }
    return JSON.parse(Buffer.from(await result.file.readBytes()).toString());
}

/** Makes SQLite fail at the last table that an import writes. */
export function failNoteWrites({ database }: FakeDependencies, event: 'INSERT' | 'DELETE' = 'INSERT') {
    database.execSync(
        `CREATE TRIGGER failNoteWrites BEFORE ${event} ON notes BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
}
