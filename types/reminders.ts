import type { Unsubscribe } from './device';

export type Permission = 'granted' | 'denied';

export interface Reminder {
    id: string;
    appointmentId: string;
    /** An instant. */
    fireAt: string;
    title: string;
}

/** Local notifications, at most one pending per appointment. */
export interface Reminders {
    /** Never prompts. Returns 'denied' before the first request too. */
    getPermission(): Promise<Permission>;
    /** True when permission is missing and requestPermission would show the system prompt. */
    canRequestPermission(): Promise<boolean>;
    requestPermission(): Promise<Permission>;
    /** Replaces the appointment's pending reminder and returns the reminder id. fireAt must be in the future. */
    schedule(appointmentId: string, fireAt: string, title: string): Promise<string>;
    /** Removes a pending reminder. An unknown reminderId is ignored. */
    cancel(reminderId: string): Promise<void>;
    /** Removes a delivered reminder from the notification list. An unknown reminderId is ignored. */
    dismiss(reminderId: string): Promise<void>;
    /** Cancels every pending reminder and dismisses every delivered one. */
    removeAll(): Promise<void>;
    /** Includes reminders that are due but that the system has delayed. */
    listPending(): Promise<Reminder[]>;
    listDelivered(): Promise<Reminder[]>;
    /** Reports each tap once, including one that started the app before this call. */
    subscribeToTaps(listener: (appointmentId: string) => void): Unsubscribe;
    /** Null on systems that have no exact-alarm setting. */
    openExactAlarmSettings: (() => Promise<void>) | null;
}
