import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import type { Appointment } from '@/domain/appointment';
import { APPOINTMENT_NOTICE_MESSAGES, type AppointmentNotice } from '@/domain/appointmentNotice';
import { getReminderState } from '@/domain/reminder';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useSystemSettings } from '@/hooks/useSystemSettings';
import { useNow } from '@/hooks/useTime';
import { Banner } from '../feedback/Banner';

const NOTICE_ICONS: Record<AppointmentNotice, LucideIcon> = {
    notificationsDenied: BellOff,
    reminderPassed: BellOff,
    reminderFailed: BellOff,
    exactAlarmsSuggested: AlarmClock,
    calendarDenied: CalendarOff,
    noWritableCalendar: CalendarOff,
    calendarFailed: CalendarOff,
};

interface AppointmentBannersProps {
    appointment: Appointment;
    /** The outcome of the save that led to this screen. These are announced. */
    saveNotices: AppointmentNotice[];
}

/** The notification banner follows the current permission, so it shows on every visit until that is granted. */
export function AppointmentBanners({ appointment, saveNotices }: AppointmentBannersProps): ReactNode {
    const permission = useReminderPermission();
    const { openAppSettings, openExactAlarmSettings } = useSystemSettings();
    const isReminderUpcoming = getReminderState(appointment, useNow()) === 'upcoming';
    const isReminderBlocked =
        isReminderUpcoming && permission.state !== undefined && permission.state !== 'granted';
    const otherNotices = saveNotices.filter((notice) => notice !== 'notificationsDenied');
    const notices: AppointmentNotice[] = isReminderBlocked
        ? ['notificationsDenied', ...otherNotices]
        : otherNotices;
    const actions: Partial<Record<AppointmentNotice, { label: string; onPress: () => void }>> = {
        notificationsDenied: permission.action,
        calendarDenied: { label: 'Allow calendar access', onPress: openAppSettings },
        exactAlarmsSuggested: openExactAlarmSettings
            ? { label: 'Allow on-time reminders', onPress: openExactAlarmSettings }
            : undefined,
    };

    return notices.map((notice) => (
        <Banner
            key={notice}
            tone={notice === 'exactAlarmsSuggested' ? 'accent' : 'warning'}
            icon={NOTICE_ICONS[notice]}
            message={APPOINTMENT_NOTICE_MESSAGES[notice]}
            action={actions[notice]}
            isAnnounced={saveNotices.includes(notice)}
        />
    ));
}
