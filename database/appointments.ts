import { appointmentSchema, type Appointment } from '@/domain/appointment';
import type { Database } from '@/types/database';
import { upsertRow } from './rows';

export function getAppointment(database: Database, appointmentId: string): Appointment | null {
    return database.getFirstSync<Appointment>('SELECT * FROM appointments WHERE id = ?', [appointmentId]);
}

export function saveAppointment(database: Database, appointment: Appointment): void {
    upsertRow(database, 'appointments', appointmentSchema.parse(appointment));
}
