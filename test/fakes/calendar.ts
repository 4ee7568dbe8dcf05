import type { Calendar, CalendarEvent } from '@/types/calendar';
import { createFakePermission, type FakePermission } from './permission';

export interface FakeCalendar extends Calendar {
    permission: FakePermission;
    hasWritableCalendar: boolean;
    /** Keyed by event id. */
    events: Map<string, CalendarEvent>;
}

/** Keeps events in memory. Without permission, creating and removing an event both reject. */
export function createFakeCalendar(): FakeCalendar {
    const permission = createFakePermission();
    let eventCount = 0;

    async function assertPermission(): Promise<void> {
        if ((await permission.get()) !== 'granted') {
            throw new Error(`Calendar permission is "${permission.status}"`);
        }
    }

    const calendar: FakeCalendar = {
        permission,
        hasWritableCalendar: true,
        events: new Map(),
        getPermission: permission.get,
        requestPermission: permission.request,
        async createEvent(event) {
            await assertPermission();
            if (!calendar.hasWritableCalendar) {
                return null;
            }
            const eventId = `created-event-${++eventCount}`;
            calendar.events.set(eventId, event);
            return eventId;
        },
        async removeEvent(eventId) {
            await assertPermission();
            calendar.events.delete(eventId);
        },
    };
    return calendar;
}
