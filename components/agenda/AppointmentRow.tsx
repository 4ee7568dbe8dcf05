import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { AgendaAppointment } from '@/domain/agenda';
import { formatInstant } from '@/domain/dateFormat';
import { joinDetails } from '@/domain/text';
import { useDateFormatContext } from '@/hooks/useTime';
import { Avatar } from '../clients/Avatar';
import { ListRow } from '../ui/ListRow';

interface AppointmentRowProps {
    appointment: AgendaAppointment;
    isNext: boolean;
}

export function AppointmentRow({ appointment, isNext }: AppointmentRowProps): ReactNode {
    const navigation = useNavigation();
    const dateFormatContext = useDateFormatContext();
    const { id, clientId, displayName, title, startsAt, location } = appointment;
    return (
        <ListRow
            title={displayName}
            details={[joinDetails([formatInstant(startsAt, dateFormatContext), title]), location]}
            leading={<Avatar clientId={clientId} displayName={displayName} />}
            badge={isNext ? { label: 'Next', icon: Clock, tone: 'accent' } : undefined}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
        />
    );
}
