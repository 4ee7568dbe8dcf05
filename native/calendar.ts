/** Uses expo-calendar's legacy API: on iOS, the newer one looks events up by another kind of id than it returns. */
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '@/types/calendar';
import type { Permission } from '@/types/reminders';

function toPermission({ granted }: { granted: boolean }): Permission {
    return granted ? 'granted' : 'denied';
}

/** Higher is better: visible outranks synced, which outranks primary. */
function getAndroidCalendarRank({ isVisible, isSynced, isPrimary }: ExpoCalendar.Calendar): number {
    return (isVisible ? 4 : 0) + (isSynced ? 2 : 0) + (isPrimary ? 1 : 0);
}

async function findWritableCalendar(): Promise<ExpoCalendar.Calendar | undefined> {
    // Without an entity type, iOS also demands access to Reminders.
    const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
    const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
    if (Platform.OS === 'android') {
        return writableCalendars.sort(
            (first, second) => getAndroidCalendarRank(second) - getAndroidCalendarRank(first),
        )[0];
    }
    // iOS rejects when no default calendar is set.
    const defaultCalendar = await ExpoCalendar.getDefaultCalendarAsync().catch(() => null);
    return writableCalendars.find(({ id }) => id === defaultCalendar?.id) ?? writableCalendars[0];
}

function isAndroidEventAbsent(eventId: string): Promise<boolean> {
    return ExpoCalendar.getEventAsync(eventId).then(
        () => false,
        (error: { code?: string }) => error.code === 'E_EVENT_NOT_FOUND',
    );
}

export const nativeCalendar: Calendar = {
    getPermission: async () => toPermission(await ExpoCalendar.getCalendarPermissionsAsync()),
    requestPermission: async () => toPermission(await ExpoCalendar.requestCalendarPermissionsAsync()),
    async createEvent({ title, startsAt, endsAt }) {
        const calendar = await findWritableCalendar();
        if (!calendar) {
            return null;
        }
        return ExpoCalendar.createEventAsync(calendar.id, {
            title,
            startDate: new Date(startsAt),
            endDate: new Date(endsAt),
            alarms: [],
        });
    },
    async removeEvent(eventId) {
        try {
            await ExpoCalendar.deleteEventAsync(eventId);
        } catch (error) {
            // For an absent event iOS resolves, and Android rejects with the same code as for a real failure.
            if (Platform.OS !== 'android' || !(await isAndroidEventAbsent(eventId))) {
                throw error;
            }
        }
    },
};
