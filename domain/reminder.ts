import { addSeconds } from 'date-fns/addSeconds';
import { format } from 'date-fns/format';
import { subMinutes } from 'date-fns/subMinutes';
import type { Appointment, ReminderLead } from './appointment';
import { formatClockTime } from './dateFormat';
import { toClockTime } from './dates';

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_PENDING_REMINDERS = 60;
/** A trigger nearer than this can be in the past by the time that the system receives it. */
const SCHEDULING_MARGIN_SECONDS = 5;

export const LEAD_MINUTES: Record<Exclude<ReminderLead, 'none'>, number> = {
    '15m': 15,
    '1h': 60,
    '1d': 24 * 60,
};

type ReminderTiming = Pick<Appointment, 'startsAt' | 'reminderLead'>;
export type ReminderSource = ReminderTiming & Pick<Appointment, 'id' | 'title'>;

export interface ReminderFormat {
    isTitleShown: boolean;
    is24Hour: boolean;
}

/** Returns null when reminderLead is 'none'. */
export function getFireAt({ startsAt, reminderLead }: ReminderTiming): string | null {
    return reminderLead === 'none' ? null : subMinutes(startsAt, LEAD_MINUTES[reminderLead]).toISOString();
}

/** A reminder is schedulable when its fireAt is after the returned instant, and due otherwise. */
export function getSchedulingCutoff(now: Date | string): string {
    return addSeconds(now, SCHEDULING_MARGIN_SECONDS).toISOString();
}

export function getReminderState(timing: ReminderTiming, now: Date | string): 'none' | 'upcoming' | 'passed' {
    const fireAt = getFireAt(timing);
    if (fireAt === null) {
        return 'none';
    }
    return fireAt > getSchedulingCutoff(now) ? 'upcoming' : 'passed';
}

function appendTitle(text: string, title: string, isTitleShown: boolean): string {
    return isTitleShown ? `${text}: ${title}` : text;
}

/** "Appointment at 2:00 PM", or "Appointment Thursday at 2:00 PM" for a 1-day lead. */
export function formatReminderTitle(
    { title, startsAt, reminderLead }: Omit<ReminderSource, 'id'>,
    { isTitleShown, is24Hour }: ReminderFormat,
): string {
    const day = reminderLead === '1d' ? ` ${format(startsAt, 'EEEE')}` : '';
    const time = formatClockTime(toClockTime(startsAt), is24Hour);
    return appendTitle(`Appointment${day} at ${time}`, title, isTitleShown);
}

export function formatCalendarEventTitle(title: string, isTitleShown: boolean): string {
    return appendTitle('Appointment', title, isTitleShown);
}
