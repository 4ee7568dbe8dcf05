import type { ClientRecordCounts, ClientSummary } from '@/domain/clientSummary';
import { toCalendarDate } from '@/domain/dates';
import type { Database, SqlParameters } from '@/types/database';
import { getClient } from './clients';
import { RESOURCE_IS_OVERDUE, STEP_IS_OVERDUE } from './overdue';

const OF_CLIENT = 'WHERE clientId = $clientId';
const OF_CLIENT_PLAN = `WHERE planId = (SELECT id FROM wrapPlans ${OF_CLIENT})`;
const LAST_UPDATED = 'ORDER BY updatedAt DESC, rowid DESC LIMIT 1';

/** For a SELECT without FROM, which always returns one row. */
function selectValues<Values>(database: Database, columns: string, parameters: SqlParameters): Values {
    return database.getFirstSync<Values>(`SELECT ${columns}`, parameters) as Values;
}

export function countClientRecords(database: Database, clientId: string): ClientRecordCounts {
    return selectValues(
        database,
        `(SELECT COUNT(*) FROM goals ${OF_CLIENT}) AS goals,
         (SELECT COUNT(*) FROM wrapEntries ${OF_CLIENT_PLAN}) AS wrapEntries,
         (SELECT COUNT(*) FROM checkIns ${OF_CLIENT}) AS checkIns,
         (SELECT COUNT(*) FROM copingTools ${OF_CLIENT}) AS copingTools,
         (SELECT COUNT(*) FROM resources ${OF_CLIENT}) AS resources,
         (SELECT COUNT(*) FROM appointments ${OF_CLIENT}) AS appointments,
         (SELECT COUNT(*) FROM notes ${OF_CLIENT}) AS notes`,
        { $clientId: clientId },
    );
}

function getNearestAppointment(
    database: Database,
    clientId: string,
    now: string,
): ClientSummary['nearestAppointment'] {
    const select = `SELECT startsAt, title FROM appointments ${OF_CLIENT}`;
    return (
        database.getFirstSync(`${select} AND startsAt >= $now ORDER BY startsAt LIMIT 1`, {
            $clientId: clientId,
            $now: now,
        }) ?? database.getFirstSync(`${select} ORDER BY startsAt DESC LIMIT 1`, { $clientId: clientId })
    );
}

export function getClientSummary(database: Database, clientId: string, now: string): ClientSummary | null {
    const client = getClient(database, clientId);
    if (!client) {
        return null;
    }
    const parameters = { $clientId: clientId };
    const latestTexts = selectValues<
        Pick<
            ClientSummary,
            'latestGoalTitle' | 'latestWrapEntryText' | 'latestCopingToolName' | 'latestResourceProvider'
        >
    >(
        database,
        `(SELECT title FROM goals ${OF_CLIENT} ${LAST_UPDATED}) AS latestGoalTitle,
         (SELECT text FROM wrapEntries ${OF_CLIENT_PLAN} ${LAST_UPDATED}) AS latestWrapEntryText,
         (SELECT name FROM copingTools ${OF_CLIENT} ${LAST_UPDATED}) AS latestCopingToolName,
         (SELECT provider FROM resources ${OF_CLIENT} ${LAST_UPDATED}) AS latestResourceProvider`,
        parameters,
    );
    return {
        client,
        ...latestTexts,
        recordCounts: countClientRecords(database, clientId),
        overdueCounts: selectValues(
            database,
            `(SELECT COUNT(*) FROM actionSteps ${OF_CLIENT} AND ${STEP_IS_OVERDUE}) AS goals,
             (SELECT COUNT(*) FROM resources ${OF_CLIENT} AND ${RESOURCE_IS_OVERDUE}) AS resources`,
            { ...parameters, $today: toCalendarDate(now) },
        ),
        latestCheckIn: database.getFirstSync(
            `SELECT date, mood FROM checkIns ${OF_CLIENT} ORDER BY date DESC LIMIT 1`,
            parameters,
        ),
        nearestAppointment: getNearestAppointment(database, clientId, now),
        latestNote: database.getFirstSync(
            `SELECT sessionDate, format, state FROM notes ${OF_CLIENT} ORDER BY sessionDate DESC, updatedAt DESC LIMIT 1`,
            parameters,
        ),
    };
}
