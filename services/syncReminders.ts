import { replaceReminderIds } from '@/database/reminders';
import type { Dependencies } from '@/types/dependencies';
import { planReminders } from './planReminders';
import { runSerially } from './runSerially';

async function applyReminderPlan(dependencies: Dependencies): Promise<string[]> {
    const { reminders, database } = dependencies;
    // pending is read before delivered, so that a reminder that fires between the reads is in at least one list.
    const isPermitted = (await reminders.getPermission()) === 'granted';
    const pending = await reminders.listPending();
    const delivered = await reminders.listDelivered();
    const plan = planReminders(dependencies, { isPermitted, pending, delivered });

    await Promise.allSettled([
        ...plan.toCancel.map(({ id }) => reminders.cancel(id)),
        ...plan.toDismiss.map(({ id }) => reminders.dismiss(id)),
    ]);
    const reminderIds = new Map(plan.toKeep.map(({ appointmentId, id }) => [appointmentId, id]));
    await Promise.allSettled(
        plan.toSchedule.map(async ({ appointmentId, fireAt, title }) => {
            reminderIds.set(appointmentId, await reminders.schedule(appointmentId, fireAt, title));
        }),
    );
    replaceReminderIds(database, reminderIds);
    return plan.toSchedule.map(({ appointmentId }) => appointmentId).filter((id) => !reminderIds.has(id));
}

/**
 * syncReminders for a caller that reports failure. Returns the ids of the appointments whose reminder the system
 * refused, and rejects when the sync could not run.
 */
export function runReminderSync(dependencies: Dependencies): Promise<string[]> {
    return runSerially(dependencies.reminders, () => applyReminderPlan(dependencies));
}

/** Makes the pending and delivered reminders match SQLite. Never prompts and never rejects. */
export async function syncReminders(dependencies: Dependencies): Promise<void> {
    try {
        await runReminderSync(dependencies);
    } catch {
        // The next launch, return to the foreground or appointment change syncs again.
    }
}
