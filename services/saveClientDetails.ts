import { deleteAppointmentRecord, listUpcomingAppointments } from '@/database/appointments';
import { getClient, saveClient } from '@/database/clients';
import type { Appointment } from '@/domain/appointment';
import type { ClientFormValues } from '@/domain/clientForm';
import type { Dependencies } from '@/types/dependencies';
import { removeDeviceItems } from './appointmentDeviceItems';
import { commitRecordChange } from './commitRecordChange';

export interface ClientChange {
    values: ClientFormValues;
    shouldDeleteUpcomingAppointments?: boolean;
}

/** Adds or updates the client. Returns the deleted appointments whose calendar event could not be removed. */
export async function saveClientDetails(
    dependencies: Dependencies,
    clientId: string,
    { values, shouldDeleteUpcomingAppointments = false }: ClientChange,
): Promise<Appointment[]> {
    const deletedAppointments = commitRecordChange(dependencies, ({ database, now }) => {
        const createdAt = getClient(database, clientId)?.createdAt ?? now;
        saveClient(database, { ...values, id: clientId, createdAt, updatedAt: now });
        const appointments = shouldDeleteUpcomingAppointments
            ? listUpcomingAppointments(database, clientId, now)
            : [];
        appointments.forEach(({ id }) => deleteAppointmentRecord(database, id));
        return appointments;
    });
    return deletedAppointments.length > 0 ? removeDeviceItems(dependencies, deletedAppointments) : [];
}
