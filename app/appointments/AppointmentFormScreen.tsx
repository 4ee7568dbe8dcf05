import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppointmentFields } from '@/components/appointments/AppointmentFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import type { Appointment } from '@/domain/appointment';
import {
    appointmentFormSchema,
    createAppointmentFormValues,
    createRepeatedFormValues,
    toAppointmentFormValues,
    type AppointmentFormValues,
} from '@/domain/appointmentForm';
import { formatSavedWithNotices } from '@/domain/appointmentNotice';
import type { Client } from '@/domain/client';
import { useScheduleAppointment, useSourceAppointment } from '@/hooks/useAppointments';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useNow } from '@/hooks/useTime';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/types/routes';

interface AppointmentFormProps {
    client: Client;
    /** The appointment that is edited or repeated. Its detail screen is then the previous screen. */
    source: Appointment | undefined;
    isEditing: boolean;
}

function getInitialValues({ source, isEditing }: AppointmentFormProps, now: string): AppointmentFormValues {
    if (!source) {
        return createAppointmentFormValues(now);
    }
    return isEditing ? toAppointmentFormValues(source) : createRepeatedFormValues(source, now);
}

function AppointmentForm(props: AppointmentFormProps): ReactNode {
    const { client, source, isEditing } = props;
    const navigation = useNavigation();
    const showToast = useToast();
    const appointmentId = useRecordId(isEditing ? source?.id : undefined);
    const form = useValidatedForm(appointmentFormSchema, getInitialValues(props, useNow()));
    const scheduleMutation = useScheduleAppointment();
    // While the mutation is pending, the appointment is already stored and there is nothing to discard.
    const leaveScreen = useLeaveGuard(form.formState.isDirty && !scheduleMutation.isPending);

    async function saveAppointment(values: AppointmentFormValues): Promise<void> {
        const { notices } = await scheduleMutation.mutateAsync({
            ...values,
            id: appointmentId,
            clientId: client.id,
        });
        // After Back during the save, no detail screen opens to show the notices as banners.
        if (!navigation.isFocused() && notices.length > 0) {
            showToast(formatSavedWithNotices(notices), { isError: true });
            return;
        }
        const params = { appointmentId, notices };
        showToast('Appointment saved');
        leaveScreen(() =>
            navigation.dispatch(
                source
                    ? StackActions.popTo('AppointmentDetail', params)
                    : StackActions.replace('AppointmentDetail', params),
            ),
        );
    }

    return (
        <FormScreen
            form={form}
            subtitle={client.displayName}
            saveLabel="Save appointment"
            onSave={saveAppointment}
        >
            <AppointmentFields control={form.control} />
        </FormScreen>
    );
}

export function AppointmentFormScreen({ route }: ScreenProps<'AppointmentForm'>): ReactNode {
    const { clientId, appointmentId, repeatedAppointmentId } = route.params;
    const sourceId = appointmentId ?? repeatedAppointmentId;
    return (
        <QueryBoundary
            query={useSourceAppointment(clientId, sourceId)}
            recordName={sourceId === undefined ? 'client' : 'appointment'}
        >
            {({ client, appointment }) => (
                <AppointmentForm
                    client={client}
                    source={appointment}
                    isEditing={appointmentId !== undefined}
                />
            )}
        </QueryBoundary>
    );
}
