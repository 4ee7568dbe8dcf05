import { addHours } from 'date-fns/addHours';
import { getAppointment, setCalendarEventId } from '@/database/appointments';
import { getSettings } from '@/database/settings';
import type { Appointment } from '@/domain/appointment';
import type { AppointmentNotice } from '@/domain/appointmentNotice';
import { formatCalendarEventTitle } from '@/domain/reminder';
import type { Calendar } from '@/types/calendar';
import type { Dependencies } from '@/types/dependencies';

const EVENT_DURATION_HOURS = 1;

/** Returns false when the event is still in the calendar. Never rejects. */
export function removeCalendarEvent(calendar: Calendar, eventId: string): Promise<boolean> {
    return calendar.removeEvent(eventId).then(
        () => true,
        () => false,
    );
}

/**
 * Removes a stored appointment's event and clears its calendarEventId. Returns false when the event is still in the
 * calendar, where it is then the user's to remove. Never rejects.
 */
export async function detachCalendarEvent(
    { database, calendar }: Dependencies,
    appointmentId: string,
): Promise<boolean> {
    let isRemoved = false;
    try {
        const eventId = getAppointment(database, appointmentId)?.calendarEventId;
        isRemoved = !eventId || (await removeCalendarEvent(calendar, eventId));
        setCalendarEventId(database, appointmentId, null);
    } catch {
        // A calendarEventId that outlives its event is harmless: removing an absent event succeeds.
    }
    return isRemoved;
}

/** Creates the appointment's event and stores its id. Returns the cause of a failure. Never prompts or rejects. */
export async function attachCalendarEvent(
    { database, calendar }: Dependencies,
    { id, title, startsAt }: Appointment,
): Promise<AppointmentNotice | null> {
    let eventId: string | null = null;
    try {
        if ((await calendar.getPermission()) === 'denied') {
            return 'calendarDenied';
        }
        eventId = await calendar.createEvent({
            title: formatCalendarEventTitle(title, getSettings(database).showAppointmentDetails),
            startsAt,
            endsAt: addHours(startsAt, EVENT_DURATION_HOURS).toISOString(),
        });
        if (eventId === null) {
            return 'noWritableCalendar';
        }
        setCalendarEventId(database, id, eventId);
        return null;
    } catch {
        // An event whose id is not stored could never be removed.
        if (eventId !== null) {
            await removeCalendarEvent(calendar, eventId);
        }
        return 'calendarFailed';
    }
}
