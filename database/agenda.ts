import {
    AGENDA_DAY_COUNT,
    type Agenda,
    type AgendaAppointment,
    type AgendaDraft,
    type AgendaOptions,
    type AgendaPage,
    type AgendaSummary,
} from '@/domain/agenda';
import { addCalendarDays, toCalendarDate, toInstant } from '@/domain/dates';
import type { Database, SqlValue } from '@/types/database';
import { countAgendaTasks, getTaskPage } from './agendaTasks';

/** The start is inclusive and the end is exclusive. */
type InstantRange = [startInstant: string, endInstant: string];

const STARTS_IN_RANGE = 'startsAt >= ? AND startsAt < ?';

function getInstantRange(firstDate: string, dayCount: number): InstantRange {
    return [toInstant(firstDate, '00:00'), toInstant(addCalendarDays(firstDate, dayCount), '00:00')];
}

function countRows(database: Database, source: string, parameters: SqlValue[]): number {
    const row = database.getFirstSync<{ rowCount: number }>(
        `SELECT COUNT(*) AS rowCount FROM ${source}`,
        parameters,
    );
    return row?.rowCount ?? 0;
}

function countAppointments(database: Database, range: InstantRange): number {
    return countRows(database, `appointments WHERE ${STARTS_IN_RANGE}`, range);
}

function getAppointmentPage(database: Database, range: InstantRange, rowLimit: number): AgendaPage {
    const items = database.getAllSync<AgendaAppointment>(
        `SELECT 'appointment' AS kind, appointments.id, clientId, displayName, title, startsAt, location
         FROM appointments JOIN clients ON clients.id = clientId
         WHERE ${STARTS_IN_RANGE} ORDER BY startsAt, displayName, appointments.id LIMIT ?`,
        [...range, rowLimit],
    );
    const totalCount = countAppointments(database, range);
    return { items, totalCount, remainingCount: totalCount - items.length };
}

/** The oldest sessionDate comes first. */
function getDraftPage(database: Database, rowLimit: number): AgendaPage {
    const items = database.getAllSync<AgendaDraft>(
        `SELECT 'draft' AS kind, notes.id, clientId, displayName, sessionDate, format
         FROM notes JOIN clients ON clients.id = clientId
         WHERE state = 'draft' ORDER BY sessionDate, displayName, notes.id LIMIT ?`,
        [rowLimit],
    );
    const totalCount = countRows(database, "notes WHERE state = 'draft'", []);
    return { items, totalCount, remainingCount: totalCount - items.length };
}

export function getAgenda(database: Database, today: string, options: AgendaOptions): Agenda {
    const { rowLimits } = options;
    const upcomingRange = getInstantRange(addCalendarDays(today, 1), AGENDA_DAY_COUNT);
    return {
        today: getAppointmentPage(database, getInstantRange(today, 1), rowLimits.today),
        upcoming: getAppointmentPage(database, upcomingRange, rowLimits.upcoming),
        overdue: getTaskPage(database, 'overdue', today, options),
        dueSoon: getTaskPage(database, 'dueSoon', today, options),
        drafts: getDraftPage(database, rowLimits.drafts),
    };
}

export function getAgendaSummary(database: Database, now: string): AgendaSummary {
    const today = toCalendarDate(now);
    return {
        nextAppointment: database.getFirstSync(
            `SELECT displayName, startsAt FROM appointments JOIN clients ON clients.id = clientId
             WHERE startsAt >= ? ORDER BY startsAt, displayName LIMIT 1`,
            [now],
        ),
        todayAppointmentCount: countAppointments(database, getInstantRange(today, 1)),
        overdueCount: countAgendaTasks(database, 'overdue', today),
    };
}
