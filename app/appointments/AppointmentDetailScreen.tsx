import { useEffect, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppointmentActions } from '@/components/appointments/AppointmentActions';
import { AppointmentBanners } from '@/components/appointments/AppointmentBanners';
import { AppointmentSummary } from '@/components/appointments/AppointmentSummary';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import type { Appointment } from '@/domain/appointment';
import { formatDeleteWarning } from '@/domain/appointmentText';
import { useAppointmentDetail, useDeleteAppointment } from '@/hooks/useAppointments';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import type { ScreenProps } from '@/types/routes';

export function AppointmentDetailScreen({ navigation, route }: ScreenProps<'AppointmentDetail'>): ReactNode {
    const { appointmentId, notices = [] } = route.params;
    const deleteAfterConfirmation = useConfirmedDelete(useDeleteAppointment(), () => navigation.goBack());
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

    // A save or a tapped reminder reuses this screen with new params, and its banners are at the top.
    useEffect(() => {
        scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }, [route.params]);

    function confirmDelete(appointment: Appointment): Promise<void> {
        return deleteAfterConfirmation(appointment.id, {
            title: 'Delete this appointment?',
            message: formatDeleteWarning(appointment),
            confirmLabel: 'Delete',
            successMessage: 'Appointment deleted',
        });
    }

    return (
        <QueryBoundary query={useAppointmentDetail(appointmentId)} recordName="appointment">
            {({ appointment, client }) => (
                <ScrollScreen
                    scrollViewRef={scrollViewRef}
                    subtitle={client.displayName}
                    headerActions={[
                        {
                            label: 'Edit',
                            onPress: () =>
                                navigation.navigate('AppointmentForm', {
                                    clientId: client.id,
                                    appointmentId: appointment.id,
                                }),
                        },
                    ]}
                >
                    <AppointmentBanners appointment={appointment} saveNotices={notices} />
                    <AppointmentSummary appointment={appointment} />
                    <AppointmentActions appointment={appointment} client={client} />
                    <DeleteButton label="Delete appointment" onPress={() => confirmDelete(appointment)} />
                </ScrollScreen>
            )}
        </QueryBoundary>
    );
}
