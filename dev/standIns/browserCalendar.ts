import { createFakeCalendar } from '@/test/fakes/calendar';
import type { Calendar } from '@/types/calendar';

/** An in-memory calendar. Its events last until the page reloads. */
export function createBrowserCalendar(arePermissionsDenied: boolean): Calendar {
    const calendar = createFakeCalendar();
    calendar.permission.status = arePermissionsDenied ? 'denied' : 'granted';
    return calendar;
}
