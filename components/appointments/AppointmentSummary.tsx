import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REMINDER_LEAD_LABELS, type Appointment } from '@/domain/appointment';
import { formatDayAndTime } from '@/domain/appointmentText';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useDateFormatContext, useNow } from '@/hooks/useTime';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { DateTile } from './DateTile';

function SummaryRow({ icon, label, text }: { icon: LucideIcon; label: string; text: string }): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <View accessible className="flex-row gap-3 px-4 py-3">
            {!isLargeText && (
                <View className="w-12 items-center pt-2.5">
                    <Icon icon={icon} />
                </View>
            )}
            <View className="flex-1">
                <AppText variant="detail" color="muted">
                    {label}
                </AppText>
                <AppText>{text}</AppText>
            </View>
        </View>
    );
}

export function AppointmentSummary({ appointment }: { appointment: Appointment }): ReactNode {
    const { title, startsAt, location, notes, reminderLead, calendarEventId } = appointment;
    const isLargeText = useIsLargeText();
    const isPast = startsAt < useNow();
    return (
        <RowGroup>
            <View className="flex-row items-center gap-3 p-4">
                {!isLargeText && <DateTile instant={startsAt} isPast={isPast} />}
                <View className="flex-1">
                    <AppText isHeading variant="title">
                        {title}
                    </AppText>
                    <AppText weight="medium" color={isPast ? 'muted' : 'rose'}>
                        {formatDayAndTime(startsAt, useDateFormatContext())}
                    </AppText>
                </View>
            </View>
            {location ? <SummaryRow icon={MapPin} label="Location" text={location} /> : null}
            <SummaryRow
                icon={reminderLead === 'none' ? BellOff : Bell}
                label="Reminder"
                text={REMINDER_LEAD_LABELS[reminderLead]}
            />
            {calendarEventId && (
                <SummaryRow icon={CalendarCheck} label="Calendar" text="Added to your phone’s calendar" />
            )}
            {notes ? <SummaryRow icon={TextAlignStart} label="Notes" text={notes} /> : null}
        </RowGroup>
    );
}
