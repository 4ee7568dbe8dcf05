/** The queries of the reminder sync. Each reads a bounded number of rows through an index. */
import { LEAD_MINUTES, type ReminderSource } from '@/domain/reminder';
import type { Database } from '@/types/database';
import { runInTransaction } from './transaction';

const INSTANT_FORMAT = "'%Y-%m-%dT%H:%M:%fZ'";

// Within one lead, the order of startsAt is the order of fireAt, so each lead is one index range.
const LEAD_SELECTS = Object.entries(LEAD_MINUTES).map(
    ([lead, minutes]) => `SELECT * FROM (
        SELECT id, title, startsAt, reminderLead,
            strftime(${INSTANT_FORMAT}, startsAt, '-${minutes} minutes') AS fireAt
        FROM appointments
        WHERE reminderLead = '${lead}' AND startsAt > strftime(${INSTANT_FORMAT}, $cutoff, '+${minutes} minutes')
        ORDER BY startsAt LIMIT $limit)`,
);

/** The first `limit` appointments, by fireAt, whose fireAt is after cutoff. */
export function listNextReminderSources(
    database: Database,
    cutoff: string,
    limit: number,
): (ReminderSource & { fireAt: string })[] {
    return database.getAllSync(`${LEAD_SELECTS.join(' UNION ALL ')} ORDER BY fireAt, id LIMIT $limit`, {
        $cutoff: cutoff,
        $limit: limit,
    });
}

/** Stores the ids of reminderIds, keyed by appointment id, and clears all others. Leaves updatedAt as it is. */
export function replaceReminderIds(database: Database, reminderIds: Map<string, string>): void {
    const storedRows = database.getAllSync<{ id: string; reminderId: string }>(
        'SELECT id, reminderId FROM appointments WHERE reminderId IS NOT NULL',
        [],
    );
    const storedIds = new Map(storedRows.map(({ id, reminderId }) => [id, reminderId]));
    runInTransaction(database, () => {
        for (const appointmentId of new Set([...storedIds.keys(), ...reminderIds.keys()])) {
            const reminderId = reminderIds.get(appointmentId);
            if (reminderId !== storedIds.get(appointmentId)) {
                database.runSync('UPDATE appointments SET reminderId = ? WHERE id = ?', [
                    reminderId ?? null,
                    appointmentId,
                ]);
            }
        }
    });
}
