import { getAppointment, saveAppointment } from '@/database/appointments';
import type { Appointment } from '@/domain/appointment';
import { resolveStartsAt, type AppointmentFormValues } from '@/domain/appointmentForm';
import type { AppointmentNotice } from '@/domain/appointmentNotice';
import { getFireAt, getReminderState } from '@/domain/reminder';
import type { Dependencies } from '@/types/dependencies';
import { attachCalendarEvent, detachCalendarEvent } from './calendarEvents';
import { commitRecordChange } from './commitRecordChange';
import { runSerially } from './runSerially';
import { runReminderSync } from './syncReminders';

export type AppointmentInput = AppointmentFormValues & Pick<Appointment, 'id' | 'clientId'>;

export interface ScheduleResult {
    notices: AppointmentNotice[];
    /** The appointment as it was before the edit, when its old event could not be removed. */
    unremovedAppointments: Appointment[];
}

interface AppointmentChange {
    previous: Appointment | null;
    appointment: Appointment;
}

function storeAppointment(dependencies: Dependencies, input: AppointmentInput): AppointmentChange {
    return commitRecordChange(dependencies, ({ database, now }) => {
        const { date, time, isInCalendar, ...fields } = input;
        const previous = getAppointment(database, input.id);
        const appointment = {
            ...fields,
            startsAt: resolveStartsAt({ date, time }, previous?.startsAt),
            reminderId: previous?.reminderId ?? null,
            calendarEventId: previous?.calendarEventId ?? null,
            updatedAt: now,
        };
        saveAppointment(database, appointment);
        return { previous, appointment };
    });
}

async function updateReminder(
    dependencies: Dependencies,
    { previous, appointment }: AppointmentChange,
): Promise<AppointmentNotice | null> {
    const { reminders, clock } = dependencies;
    const isPromptNeeded =
        getReminderState(appointment, clock.getNow()) === 'upcoming' &&
        (await reminders.canRequestPermission());
    const permission = await (isPromptNeeded ? reminders.requestPermission() : reminders.getPermission());
    const failedAppointmentIds = await runReminderSync(dependencies);

    // Read again, because the prompt can stay open past fireAt.
    const state = getReminderState(appointment, clock.getNow());
    if (state !== 'upcoming') {
        const hasNewFireAt = previous === null || getFireAt(previous) !== getFireAt(appointment);
        return state === 'passed' && hasNewFireAt ? 'reminderPassed' : null;
    }
    if (permission === 'denied') {
        return 'notificationsDenied';
    }
    if (failedAppointmentIds.includes(appointment.id)) {
        return 'reminderFailed';
    }
    return isPromptNeeded && reminders.openExactAlarmSettings ? 'exactAlarmsSuggested' : null;
}

async function updateCalendarEvent(
    dependencies: Dependencies,
    { previous, appointment }: AppointmentChange,
    isInCalendar: boolean,
): Promise<ScheduleResult> {
    if (isInCalendar) {
        // attachCalendarEvent reads the resulting permission and reports it.
        await dependencies.calendar.requestPermission().catch(() => null);
    }
    const isRemoved = await detachCalendarEvent(dependencies, appointment.id);
    const notice = isInCalendar ? await attachCalendarEvent(dependencies, appointment) : null;
    return {
        notices: notice ? [notice] : [],
        unremovedAppointments: previous?.calendarEventId && !isRemoved ? [previous] : [],
    };
}

/** Stores the appointment, then updates its reminder and calendar event. Rejects only when storing fails. */
export async function scheduleAppointment(
    dependencies: Dependencies,
    input: AppointmentInput,
): Promise<ScheduleResult> {
    const change = storeAppointment(dependencies, input);
    const reminderNotice = await updateReminder(dependencies, change).catch(() =>
        input.reminderLead === 'none' ? null : ('reminderFailed' as const),
    );
    const result = await runSerially(dependencies.calendar, () =>
        updateCalendarEvent(dependencies, change, input.isInCalendar),
    );
    return reminderNotice ? { ...result, notices: [reminderNotice, ...result.notices] } : result;
}
