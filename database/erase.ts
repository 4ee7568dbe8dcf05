import type { Appointment } from '@/domain/appointment';
import type { Database } from '@/types/database';
import { deleteAllRecords } from './recordSet';
import { runInTransaction } from './transaction';

/** Deletes every record and resets settings and device state. Returns the appointments that had a calendar event. */
export function eraseDatabase(database: Database): Appointment[] {
    const calendarAppointments = database.getAllSync<Appointment>(
        'SELECT * FROM appointments WHERE calendarEventId IS NOT NULL ORDER BY startsAt',
        [],
    );
    runInTransaction(database, () => {
        deleteAllRecords(database);
        database.execSync(`
            DELETE FROM settings;
            INSERT INTO settings DEFAULT VALUES;
            DELETE FROM deviceState;
            INSERT INTO deviceState DEFAULT VALUES;
        `);
    });
    try {
        database.execSync('VACUUM');
    } catch {
        // VACUUM needs free storage. Without it the file keeps its size, but secure_delete has zeroed the rows.
    }
    return calendarAppointments;
}
