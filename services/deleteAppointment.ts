import { deleteAppointmentRecord, getAppointment } from '@/database/appointments';
import type { Appointment } from '@/domain/appointment';
import type { Dependencies } from '@/types/dependencies';
import { removeDeviceItems } from './appointmentDeviceItems';
import { commitRecordChange } from './commitRecordChange';

/** Also removes its reminder and calendar event. Returns the appointment when its event could not be removed. */
export async function deleteAppointment(
    dependencies: Dependencies,
    appointmentId: string,
): Promise<Appointment[]> {
    const deletedAppointments = commitRecordChange(dependencies, ({ database }) => {
        const appointment = getAppointment(database, appointmentId);
        deleteAppointmentRecord(database, appointmentId);
        return appointment ? [appointment] : [];
    });
    return removeDeviceItems(dependencies, deletedAppointments);
}
