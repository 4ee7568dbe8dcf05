/** Decides, from SQLite and the system's current reminders, what a sync has to do. */
import { getAppointment } from '@/database/appointments';
import { listNextReminderSources } from '@/database/reminders';
import { getDeviceState, getSettings } from '@/database/settings';
import {
    formatReminderTitle,
    getFireAt,
    getSchedulingCutoff,
    MAX_PENDING_REMINDERS,
    type ReminderFormat,
} from '@/domain/reminder';
import type { Database } from '@/types/database';
import type { Dependencies } from '@/types/dependencies';
import type { Reminder } from '@/types/reminders';

interface SystemReminders {
    isPermitted: boolean;
    pending: Reminder[];
    delivered: Reminder[];
}

interface ReminderPlan {
    toCancel: Reminder[];
    toDismiss: Reminder[];
    toKeep: Reminder[];
    /** Sorted by fireAt. */
    toSchedule: Omit<Reminder, 'id'>[];
}

interface PlanContext {
    database: Database;
    now: string;
    cutoff: string;
    reminderFormat: ReminderFormat;
}

/** The title that a delayed reminder should have now, or null when reminder is not due or no longer applies. */
function getDueTitle(
    reminder: Reminder,
    { database, now, cutoff, reminderFormat }: PlanContext,
): string | null {
    const appointment = reminder.fireAt <= cutoff ? getAppointment(database, reminder.appointmentId) : null;
    const fireAt = appointment && getFireAt(appointment);
    return appointment && fireAt && fireAt <= cutoff && appointment.startsAt > now
        ? formatReminderTitle(appointment, reminderFormat)
        : null;
}

/** True when the appointment was deleted or moved, or when reminder shows a title that is now hidden. */
function isDeliveredReminderStale(reminder: Reminder, { database, reminderFormat }: PlanContext): boolean {
    const appointment = getAppointment(database, reminder.appointmentId);
    const fireAt = appointment && getFireAt(appointment);
    if (!appointment || !fireAt || fireAt > reminder.fireAt) {
        return true;
    }
    return ![reminderFormat, { ...reminderFormat, isTitleShown: false }].some(
        (allowedFormat) => reminder.title === formatReminderTitle(appointment, allowedFormat),
    );
}

function planPendingReminders(
    pending: Reminder[],
    context: PlanContext,
): Pick<ReminderPlan, 'toKeep' | 'toSchedule'> {
    const { database, cutoff, reminderFormat } = context;
    const toKeep: Reminder[] = [];
    const toSchedule: ReminderPlan['toSchedule'] = [];
    for (const reminder of pending) {
        const title = getDueTitle(reminder, context);
        if (title === reminder.title) {
            toKeep.push(reminder);
        } else if (title !== null) {
            toSchedule.push({ appointmentId: reminder.appointmentId, fireAt: cutoff, title });
        }
    }
    // Unchanged reminders are scheduled again: Android still lists one after a force stop has cleared its alarm.
    const freeSlotCount = Math.max(0, MAX_PENDING_REMINDERS - toKeep.length - toSchedule.length);
    for (const source of listNextReminderSources(database, cutoff, freeSlotCount)) {
        const title = formatReminderTitle(source, reminderFormat);
        toSchedule.push({ appointmentId: source.id, fireAt: source.fireAt, title });
    }
    return { toKeep, toSchedule };
}

export function planReminders(
    { database, clock }: Dependencies,
    { isPermitted, pending, delivered }: SystemReminders,
): ReminderPlan {
    const now = clock.getNow().toISOString();
    const isTitleShown =
        getSettings(database).showAppointmentDetails && getDeviceState(database).clientViewClientId === null;
    const context = {
        database,
        now,
        cutoff: getSchedulingCutoff(now),
        reminderFormat: { isTitleShown, is24Hour: clock.uses24HourFormat() },
    };
    const { toKeep, toSchedule } = isPermitted
        ? planPendingReminders(pending, context)
        : { toKeep: [], toSchedule: [] };
    // A reminder whose time or title changes is cancelled first, so that a failed schedule cannot leave the old one.
    const expectedReminders = new Map(
        [...toKeep, ...toSchedule].map((reminder) => [reminder.appointmentId, reminder]),
    );
    return {
        toKeep,
        toSchedule,
        toCancel: pending.filter(({ appointmentId, fireAt, title }) => {
            const expected = expectedReminders.get(appointmentId);
            return expected?.fireAt !== fireAt || expected.title !== title;
        }),
        toDismiss: delivered.filter((reminder) => isDeliveredReminderStale(reminder, context)),
    };
}
