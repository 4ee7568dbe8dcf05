import { sortByName, type CaseloadEntry } from '@/domain/caseload';
import { toCalendarDate } from '@/domain/dates';
import type { Database } from '@/types/database';
import { RESOURCE_IS_OVERDUE, STEP_IS_OVERDUE } from './overdue';

/** Every client, sorted by name. Each subquery reads an index alone. */
export function listCaseload(database: Database, now: string): CaseloadEntry[] {
    const entries = database.getAllSync<CaseloadEntry>(
        `SELECT id, displayName, preferredName, status, intakeDate,
            (SELECT MIN(startsAt) FROM appointments WHERE clientId = clients.id AND startsAt >= $now)
                AS nextAppointmentAt,
            (SELECT COUNT(*) FROM actionSteps WHERE clientId = clients.id AND done = 0) AS openStepCount,
            (SELECT COUNT(*) FROM actionSteps WHERE clientId = clients.id AND ${STEP_IS_OVERDUE})
                + (SELECT COUNT(*) FROM resources WHERE clientId = clients.id AND ${RESOURCE_IS_OVERDUE})
                AS overdueCount
         FROM clients`,
        { $now: now, $today: toCalendarDate(now) },
    );
    return sortByName(entries);
}
