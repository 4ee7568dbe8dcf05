import type { ReactNode } from 'react';
import type { Appointment } from '@/domain/appointment';
import { formatDayAndTime } from '@/domain/appointmentText';
import type { DateFormatContext } from '@/domain/dateFormat';
import { ListRow } from '../ui/ListRow';
import { DateTile } from './DateTile';

interface AppointmentRowProps {
    appointment: Appointment;
    isPast: boolean;
    dateFormatContext: DateFormatContext;
    onPress: () => void;
}

export function AppointmentRow({
    appointment,
    isPast,
    dateFormatContext,
    onPress,
}: AppointmentRowProps): ReactNode {
    const { title, startsAt, location } = appointment;
    return (
        <ListRow
            title={title}
            details={[formatDayAndTime(startsAt, dateFormatContext), location]}
            leading={<DateTile instant={startsAt} isPast={isPast} />}
            onPress={onPress}
        />
    );
}
