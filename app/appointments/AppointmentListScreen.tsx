import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/shell/ListScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import { groupAppointments } from '@/domain/appointment';
import { useAppointments } from '@/hooks/useAppointments';
import { useDateFormatContext, useNow } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

function NothingUpcomingCard(): ReactNode {
    return (
        <Card className="gap-0.5 p-4">
            <AppText variant="headline">Nothing upcoming</AppText>
            <AppText variant="detail" color="muted">
                Add an appointment, or open a past one to repeat it.
            </AppText>
        </Card>
    );
}

export function AppointmentListScreen({ navigation, route }: ScreenProps<'AppointmentList'>): ReactNode {
    const { clientId } = route.params;
    const now = useNow();
    const dateFormatContext = useDateFormatContext();
    const addAction = {
        label: 'Add Appointment',
        onPress: () => navigation.navigate('AppointmentForm', { clientId }),
    };

    return (
        <QueryBoundary query={useAppointments(clientId)}>
            {({ client, appointments }) => {
                if (appointments.length === 0) {
                    return (
                        <ScrollScreen subtitle={client.displayName}>
                            <EmptyState
                                {...RECORD_ICONS.appointments}
                                title="No appointments yet"
                                message="Set the next visit together, and your phone will remind you before it starts."
                            >
                                <AppButton icon={Plus} {...addAction} />
                            </EmptyState>
                        </ScrollScreen>
                    );
                }
                const { upcoming, past } = groupAppointments(appointments, now);
                return (
                    <ListScreen
                        subtitle={client.displayName}
                        floatingAction={addAction}
                        header={upcoming.length === 0 && <NothingUpcomingCard />}
                        sections={[
                            { title: 'Upcoming', items: upcoming },
                            { title: 'Past', items: past },
                        ]}
                        getKey={(appointment) => appointment.id}
                        renderItem={(appointment) => (
                            <AppointmentRow
                                appointment={appointment}
                                isPast={appointment.startsAt < now}
                                dateFormatContext={dateFormatContext}
                                onPress={() =>
                                    navigation.navigate('AppointmentDetail', {
                                        appointmentId: appointment.id,
                                    })
                                }
                            />
                        )}
                    />
                );
            }}
        </QueryBoundary>
    );
}
