import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { Permission, Reminder, Reminders } from '@/types/reminders';

const CHANNEL_ID = 'appointment-reminders';
const FIRST_EXACT_ALARM_API_LEVEL = 31;

// fireAt is kept in data because iOS reports a date trigger as an interval from an unknown start.
const reminderDataSchema = z.object({ appointmentId: z.string(), fireAt: z.string() });

// Without a handler, a notification is discarded while the app is open. Android shows no banner without sound.
Notifications.setNotificationHandler({
    handleNotification: () =>
        Promise.resolve({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
});

/** Returns null for a notification that is not a reminder, such as Android's group summary. */
function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder | null {
    const { data } = reminderDataSchema.safeParse(content.data);
    return data ? { ...data, id: identifier, title: content.title ?? '' } : null;
}

/** Creates Android's channel if it is missing. An existing channel keeps the importance that the user gave it. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
    if (Platform.OS !== 'android') {
        return null;
    }
    return (
        (await Notifications.getNotificationChannelAsync(CHANNEL_ID)) ??
        Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Appointment reminders',
            importance: Notifications.AndroidImportance.HIGH,
        })
    );
}

// On Android, `granted` stays true when notifications are switched off, and neither field reflects a blocked channel.
async function getPermission(): Promise<Permission> {
    const channel = await ensureChannel();
    const { status } = await Notifications.getPermissionsAsync();
    const isChannelBlocked = channel?.importance === Notifications.AndroidImportance.NONE;
    return status === Notifications.PermissionStatus.GRANTED && !isChannelBlocked ? 'granted' : 'denied';
}

// Android 13 reports 'denied' before the first request, so status cannot tell whether a prompt is possible.
async function canRequestPermission(): Promise<boolean> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && canAskAgain;
}

function openExactAlarmSettings(): Promise<void> {
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
        Linking.openSettings(),
    );
}

export const nativeReminders: Reminders = {
    getPermission,
    canRequestPermission,
    async requestPermission() {
        if (await canRequestPermission()) {
            // Android 13 shows its prompt only once a channel exists.
            await ensureChannel();
            await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
        }
        return getPermission();
    },
    schedule: (appointmentId, fireAt, title) =>
        Notifications.scheduleNotificationAsync({
            identifier: `appointment-${appointmentId}`,
            content: { title, sound: true, data: { appointmentId, fireAt } },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: new Date(fireAt),
                channelId: CHANNEL_ID,
            },
        }),
    cancel: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    dismiss: (reminderId) => Notifications.dismissNotificationAsync(reminderId),
    async removeAll() {
        await Promise.all([
            Notifications.cancelAllScheduledNotificationsAsync(),
            Notifications.dismissAllNotificationsAsync(),
        ]);
    },
    async listPending() {
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        return requests.flatMap((request) => toReminder(request) ?? []);
    },
    async listDelivered() {
        const notifications = await Notifications.getPresentedNotificationsAsync();
        return notifications.flatMap(({ request }) => toReminder(request) ?? []);
    },
    subscribeToTaps(listener) {
        function handleResponse({ notification }: Notifications.NotificationResponse): void {
            Notifications.clearLastNotificationResponse();
            const reminder = toReminder(notification.request);
            if (reminder) {
                listener(reminder.appointmentId);
            }
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        const launchResponse = Notifications.getLastNotificationResponse();
        if (launchResponse) {
            handleResponse(launchResponse);
        }
        return () => subscription.remove();
    },
    openExactAlarmSettings:
        Platform.OS === 'android' && Platform.Version >= FIRST_EXACT_ALARM_API_LEVEL
            ? openExactAlarmSettings
            : null,
};
