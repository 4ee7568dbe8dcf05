/** An appointment's device ids: its reminderId and calendarEventId. */
import type { Appointment } from '../appointment';
import { indexById, type RecordSet } from '../recordSet';

/** Returns fileRecords with the device ids that each appointment has on the phone. */
export function copyAppointmentDeviceIds(phoneRecords: RecordSet, fileRecords: RecordSet): RecordSet {
    const phoneAppointments = indexById(phoneRecords.appointments);
    const appointments = fileRecords.appointments.map((appointment) => {
        const phoneAppointment = phoneAppointments.get(appointment.id);
        return phoneAppointment
            ? {
                  ...appointment,
                  reminderId: phoneAppointment.reminderId,
                  calendarEventId: phoneAppointment.calendarEventId,
              }
            : appointment;
    });
    return { ...fileRecords, appointments };
}

/** The appointments of newAppointments whose calendar event no longer matches them. */
export function listOutdatedEvents(
    oldAppointments: Appointment[],
    newAppointments: Appointment[],
): Appointment[] {
    const oldAppointmentsById = indexById(oldAppointments);
    return newAppointments.filter(({ id, calendarEventId, startsAt, title }) => {
        const oldAppointment = oldAppointmentsById.get(id);
        return (
            calendarEventId !== null &&
            (startsAt !== oldAppointment?.startsAt || title !== oldAppointment.title)
        );
    });
}
