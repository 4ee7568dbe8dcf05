import { createFakeReminders, type FakeReminders } from '@/test/fakes/reminders';
import type { Clock } from '@/types/device';
import type { Reminder, Reminders } from '@/types/reminders';
import './browserReminders.css';

function createNotificationElement(reminder: Reminder, reminders: FakeReminders): HTMLElement {
    const notification = Object.assign(document.createElement('div'), { className: 'notification' });
    notification.append(
        Object.assign(document.createElement('button'), {
            textContent: reminder.title,
            onclick: () => reminders.tap(reminder.appointmentId),
        }),
        Object.assign(document.createElement('button'), {
            textContent: '✕',
            ariaLabel: 'Clear notification',
            onclick: () => reminders.dismiss(reminder.id),
        }),
    );
    return notification;
}

/** The in-memory reminders, with the delivered ones drawn over the app as the phone's notifications. */
export function createBrowserReminders(clock: Clock, arePermissionsDenied: boolean): Reminders {
    const reminders = createFakeReminders(clock);
    reminders.permission.status = arePermissionsDenied ? 'denied' : 'granted';

    const notificationList = Object.assign(document.createElement('div'), {
        className: 'notification-list',
        role: 'log',
        ariaLabel: 'Notifications',
    });
    document.body.append(notificationList);
    reminders.deliveredChanges.subscribe(() =>
        notificationList.replaceChildren(
            ...reminders.delivered.map((reminder) => createNotificationElement(reminder, reminders)),
        ),
    );
    return reminders;
}
