import type { Permission } from './reminders';

/** startsAt and endsAt are instants. */
export interface CalendarEvent {
    title: string;
    startsAt: string;
    endsAt: string;
}

export interface Calendar {
    /** Never prompts. Returns 'denied' before the first request too. */
    getPermission(): Promise<Permission>;
    /** Prompts only while the system allows it. */
    requestPermission(): Promise<Permission>;
    /** Returns the event id, or null when the phone has no writable calendar. Rejects without permission. */
    createEvent(event: CalendarEvent): Promise<string | null>;
    /** Resolves when the event no longer exists, whoever removed it, and rejects otherwise. */
    removeEvent(eventId: string): Promise<void>;
}
