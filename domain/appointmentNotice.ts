/** The outcome of a save that stored the appointment but did not fully set up its reminder or calendar event. */
export type AppointmentNotice =
    | 'notificationsDenied'
    | 'reminderPassed'
    | 'reminderFailed'
    | 'exactAlarmsSuggested'
    | 'calendarDenied'
    | 'noWritableCalendar'
    | 'calendarFailed';

export const APPOINTMENT_NOTICE_MESSAGES: Record<AppointmentNotice, string> = {
    notificationsDenied: 'Notifications are off for Evenstep, so this reminder won’t arrive.',
    reminderPassed: 'The reminder time has already passed, so no reminder was set.',
    reminderFailed: 'The phone could not set the reminder. Evenstep will try again each time you open it.',
    exactAlarmsSuggested:
        'Reminders can arrive an hour late until you allow “Alarms & reminders” for Evenstep.',
    calendarDenied:
        'Saved in Evenstep only, because calendar access is off. Allow full access, then add it again with Edit.',
    noWritableCalendar: 'Saved in Evenstep only, because this phone has no calendar that accepts new events.',
    calendarFailed:
        'Saved in Evenstep only, because the calendar did not accept the event. Use Edit to try again.',
};

export function formatSavedWithNotices(notices: AppointmentNotice[]): string {
    return ['Appointment saved.', ...notices.map((notice) => APPOINTMENT_NOTICE_MESSAGES[notice])].join(' ');
}
