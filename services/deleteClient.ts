import { listAppointments } from '@/database/appointments';
import { deleteClientRecords } from '@/database/clients';
import type { Appointment } from '@/domain/appointment';
import type { Dependencies } from '@/types/dependencies';
import { removeDeviceItems } from './appointmentDeviceItems';
import { commitRecordChange } from './commitRecordChange';

/** Deletes the client's records, reminders and calendar events. Returns the appointments whose event remains. */
export async function deleteClient(dependencies: Dependencies, clientId: string): Promise<Appointment[]> {
    const deletedAppointments = commitRecordChange(dependencies, ({ database }) => {
        const appointments = listAppointments(database, clientId);
        deleteClientRecords(database, clientId);
        return appointments;
    });
    return removeDeviceItems(dependencies, deletedAppointments);
}
