import type { Clock } from '@/types/device';
import type { Reminder, Reminders } from '@/types/reminders';
import { createEmitter, type Emitter } from './emitter';
import { createFakePermission, type FakePermission } from './permission';

export interface FakeReminders extends Reminders {
    permission: FakePermission;
    /** Sorted by fireAt. */
    pending: Reminder[];
    delivered: Reminder[];
    /** While true, due reminders stay pending, as on Android without exact alarms. */
    isDeliveryDelayed: boolean;
    /** Emits after each change to delivered. */
    deliveredChanges: Emitter<void>;
    /** A tap before the app has subscribed is kept for it, as on a cold start. */
    tap(appointmentId: string): void;
}

/** Keeps reminders in memory and delivers the due ones on each tick of clock. */
export function createFakeReminders(clock: Clock): FakeReminders {
    const permission = createFakePermission();
    let tapListener: ((appointmentId: string) => void) | null = null;
    let launchAppointmentId: string | null = null;

    function removePending(reminderId: string): void {
        reminders.pending = reminders.pending.filter(({ id }) => id !== reminderId);
    }

    function setDelivered(delivered: Reminder[]): void {
        reminders.delivered = delivered;
        reminders.deliveredChanges.emit();
    }

    function deliverDueReminders(): void {
        const now = clock.getNow().toISOString();
        for (const reminder of reminders.pending.filter(({ fireAt }) => fireAt <= now)) {
            removePending(reminder.id);
            if (permission.status === 'granted') {
                setDelivered([...reminders.delivered.filter(({ id }) => id !== reminder.id), reminder]);
            }
        }
    }

    const reminders: FakeReminders = {
        permission,
        pending: [],
        delivered: [],
        isDeliveryDelayed: false,
        deliveredChanges: createEmitter(),
        getPermission: permission.get,
        canRequestPermission: () => Promise.resolve(permission.status === 'undetermined'),
        requestPermission: permission.request,
        schedule(appointmentId, fireAt, title) {
            if (fireAt <= clock.getNow().toISOString()) {
                return Promise.reject(new Error(`fireAt ${fireAt} is not in the future`));
            }
            const id = `reminder-${appointmentId}`;
            removePending(id);
            reminders.pending = [...reminders.pending, { id, appointmentId, fireAt, title }].sort(
                (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
            );
            return Promise.resolve(id);
        },
        cancel: (reminderId) => Promise.resolve(removePending(reminderId)),
        dismiss: (reminderId) =>
            Promise.resolve(setDelivered(reminders.delivered.filter(({ id }) => id !== reminderId))),
        removeAll() {
            reminders.pending = [];
            return Promise.resolve(setDelivered([]));
        },
        listPending: () => Promise.resolve(reminders.pending),
        listDelivered: () => Promise.resolve(reminders.delivered),
        subscribeToTaps(listener) {
            tapListener = listener;
            if (launchAppointmentId !== null) {
                listener(launchAppointmentId);
                launchAppointmentId = null;
            }
            return () => (tapListener = null);
        },
        openExactAlarmSettings: null,
        tap(appointmentId) {
            setDelivered(reminders.delivered.filter((reminder) => reminder.appointmentId !== appointmentId));
            if (tapListener) {
                tapListener(appointmentId);
            } else {
                launchAppointmentId = appointmentId;
            }
        },
    };

    clock.subscribe(() => {
        if (!reminders.isDeliveryDelayed) {
            deliverDueReminders();
        }
    });
    return reminders;
}
