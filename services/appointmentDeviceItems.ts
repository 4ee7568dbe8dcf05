/** Keeps reminders and calendar events, which live outside SQLite, consistent with changes to many appointments. */
import { listUpcomingAppointmentsWithEvents } from '@/database/appointments';
import type { Appointment } from '@/domain/appointment';
import type { Dependencies } from '@/types/dependencies';
import { attachCalendarEvent, detachCalendarEvent, removeCalendarEvent } from './calendarEvents';
import { runSerially } from './runSerially';
import { syncReminders } from './syncReminders';

/**
 * Call after appointments left SQLite: cancels and dismisses their reminders and removes their calendar events.
 * Returns those whose event could not be removed. Never rejects.
 */
export async function removeDeviceItems(
    dependencies: Dependencies,
    appointments: Appointment[],
): Promise<Appointment[]> {
    await syncReminders(dependencies);
    const unremovedAppointments: Appointment[] = [];
    for (const appointment of appointments) {
        const eventId = appointment.calendarEventId;
        if (eventId !== null && !(await removeCalendarEvent(dependencies.calendar, eventId))) {
            unremovedAppointments.push(appointment);
        }
    }
    return unremovedAppointments;
}

async function replaceEvents(
    dependencies: Dependencies,
    appointments: Appointment[],
): Promise<Appointment[]> {
    const unremovedAppointments: Appointment[] = [];
    for (const appointment of appointments) {
        if (!(await detachCalendarEvent(dependencies, appointment.id))) {
            unremovedAppointments.push(appointment);
        }
        await attachCalendarEvent(dependencies, appointment);
    }
    return unremovedAppointments;
}

/**
 * Replaces the calendar event of each stored appointment and stores the new id. Returns those whose old event could
 * not be removed. Never prompts or rejects.
 */
export function rewriteCalendarEvents(
    dependencies: Dependencies,
    appointments: Appointment[],
): Promise<Appointment[]> {
    return runSerially(dependencies.calendar, () => replaceEvents(dependencies, appointments));
}

/** rewriteCalendarEvents for every upcoming appointment that has an event. Call it when showAppointmentDetails changes. */
export function rewriteUpcomingEvents(dependencies: Dependencies): Promise<Appointment[]> {
    const { calendar, database, clock } = dependencies;
    // Listed inside the task: while an earlier task replaces an event, its calendarEventId is null.
    return runSerially(calendar, () =>
        replaceEvents(
            dependencies,
            listUpcomingAppointmentsWithEvents(database, clock.getNow().toISOString()),
        ),
    );
}

/** Cancels every pending reminder and dismisses every delivered one. Never rejects. */
export async function removeAllReminders({ reminders }: Dependencies): Promise<void> {
    try {
        await runSerially(reminders, () => reminders.removeAll());
    } catch {
        // The next sync removes the reminders that have no appointment.
    }
}
