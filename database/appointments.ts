import { appointmentSchema, type Appointment } from '@/domain/appointment';
import type { Client } from '@/domain/client';
import type { Database } from '@/types/database';
import { getClient } from './clients';
import { upsertRow } from './rows';

export interface AppointmentDetail {
    appointment: Appointment;
    client: Client;
}

export function getAppointment(database: Database, appointmentId: string): Appointment | null {
    return database.getFirstSync<Appointment>('SELECT * FROM appointments WHERE id = ?', [appointmentId]);
}

export function getAppointmentDetail(database: Database, appointmentId: string): AppointmentDetail | null {
    const appointment = getAppointment(database, appointmentId);
    const client = appointment && getClient(database, appointment.clientId);
    return appointment && client ? { appointment, client } : null;
}

/** Earliest first. */
export function listAppointments(database: Database, clientId: string): Appointment[] {
    return database.getAllSync('SELECT * FROM appointments WHERE clientId = ? ORDER BY startsAt', [clientId]);
}

export function listUpcomingAppointments(database: Database, clientId: string, now: string): Appointment[] {
    return database.getAllSync(
        'SELECT * FROM appointments WHERE clientId = ? AND startsAt >= ? ORDER BY startsAt',
        [clientId, now],
    );
}

/** Covers all clients. */
export function listUpcomingAppointmentsWithEvents(database: Database, now: string): Appointment[] {
    return database.getAllSync(
        'SELECT * FROM appointments WHERE startsAt >= ? AND calendarEventId IS NOT NULL',
        [now],
    );
}

export function saveAppointment(database: Database, appointment: Appointment): void {
    upsertRow(database, 'appointments', appointmentSchema.parse(appointment));
}

/** Leaves updatedAt as it is. Throws when the appointment no longer exists. */
export function setCalendarEventId(database: Database, appointmentId: string, eventId: string | null): void {
    const { changes } = database.runSync('UPDATE appointments SET calendarEventId = ? WHERE id = ?', [
        eventId,
        appointmentId,
    ]);
    if (changes === 0) {
        throw new Error(`appointmentId ${appointmentId} does not exist`);
    }
}

export function deleteAppointmentRecord(database: Database, appointmentId: string): void {
    database.runSync('DELETE FROM appointments WHERE id = ?', [appointmentId]);
}
