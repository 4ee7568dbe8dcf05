import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useRewriteUpcomingEvents } from '@/hooks/useAppointments';
import { useReminderPermission, type ReminderPermissionState } from '@/hooks/useReminderPermission';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useSystemSettings } from '@/hooks/useSystemSettings';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { SwitchRow } from '../ui/SwitchRow';

const PERMISSION_TEXTS: Record<ReminderPermissionState, { value: string; detail: string }> = {
    granted: { value: 'On', detail: 'Reminders can reach you' },
    requestable: { value: 'Off', detail: 'Tap to allow reminders' },
    denied: { value: 'Off', detail: 'Allow them in phone settings to get reminders' },
};

function NotificationPermissionRow(): ReactNode {
    const { state, action } = useReminderPermission();
    const texts = state && PERMISSION_TEXTS[state];
    const isOff = state === 'requestable' || state === 'denied';
    return (
        <ListRow
            title="Notifications"
            details={[texts?.detail ?? 'Open phone settings']}
            value={texts?.value}
            leading={<IconTile icon={isOff ? BellOff : Bell} tone={isOff ? 'warning' : 'rose'} />}
            onPress={action.onPress}
        />
    );
}

export function ReminderSettings(): ReactNode {
    const { showAppointmentDetails } = useSettings();
    const { openExactAlarmSettings } = useSystemSettings();
    const settingsMutation = useUpdateSettings();
    const rewriteMutation = useRewriteUpcomingEvents();

    // ReminderHandler observes the setting and syncs the reminders.
    function changeShowAppointmentDetails(isOn: boolean): void {
        settingsMutation.mutate(
            { showAppointmentDetails: isOn },
            { onSuccess: () => rewriteMutation.mutate() },
        );
    }

    return (
        <>
            <SectionHeading title="Reminders" />
            <RowGroup>
                <NotificationPermissionRow />
                {openExactAlarmSettings && (
                    <ListRow
                        title="On-time reminders"
                        details={['Allow “Alarms & reminders”, or a reminder can be an hour late']}
                        leading={<IconTile icon={AlarmClock} tone="rose" />}
                        onPress={openExactAlarmSettings}
                    />
                )}
                <SwitchRow
                    label="Show appointment titles"
                    description="Adds the title to reminders and calendar events, where others may see it."
                    isOn={showAppointmentDetails}
                    onChange={changeShowAppointmentDetails}
                />
            </RowGroup>
        </>
    );
}
