import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { AppointmentDetail } from '@/database/appointments';
import { createRepeatedFormValues } from '@/domain/appointmentForm';
import { formatAppointmentForSharing, formatDayAndTime } from '@/domain/appointmentText';
import { toCalendarDate, toClockTime, toInstant } from '@/domain/dates';
import { useTextActions } from '@/hooks/useTextActions';
import { useDateFormatContext, useNow } from '@/hooks/useTime';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RECORD_ICONS } from '../ui/recordIcons';

export function AppointmentActions({ appointment, client }: AppointmentDetail): ReactNode {
    const { id, clientId, startsAt, location } = appointment;
    const navigation = useNavigation();
    const { shareText } = useTextActions();
    const dateFormatContext = useDateFormatContext();
    const repeated = createRepeatedFormValues(appointment, useNow());
    const initialDetails = {
        sessionDate: toCalendarDate(startsAt),
        startTime: toClockTime(startsAt),
        location,
    };

    return (
        <RowGroup>
            <ListRow
                title="Write note"
                details={['Starts with this date, time and place']}
                leading={<IconTile {...RECORD_ICONS.notes} />}
                onPress={() => navigation.navigate('NoteEditor', { clientId, initialDetails })}
            />
            <ListRow
                title="Repeat next week"
                details={[formatDayAndTime(toInstant(repeated.date, repeated.time), dateFormatContext)]}
                leading={<IconTile icon={Repeat} tone="rose" />}
                onPress={() =>
                    navigation.navigate('AppointmentForm', { clientId, repeatedAppointmentId: id })
                }
            />
            <ListRow
                title="Share with client"
                details={['Title, time and place, as text']}
                leading={<IconTile icon={Share} tone="accent" />}
                onPress={() =>
                    shareText(formatAppointmentForSharing(appointment, dateFormatContext.is24Hour))
                }
            />
            <ListRow
                title={client.displayName}
                details={['Goals, plans and notes']}
                leading={<IconTile icon={UserRound} tone="violet" />}
                onPress={() => navigation.navigate('ClientHub', { clientId })}
            />
        </RowGroup>
    );
}
