import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ClientFields } from '@/components/clients/ClientFields';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import type { EditedClient } from '@/database/editedClient';
import { clientFormSchema, createClientFormValues, type ClientFormValues } from '@/domain/clientForm';
import { useClientConfirmations } from '@/hooks/useClientConfirmations';
import { useDeleteClient, useEditedClient, useSaveClient } from '@/hooks/useClients';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useToday } from '@/hooks/useTime';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/types/routes';

function NewClientForm(): ReactNode {
    const navigation = useNavigation();
    const showToast = useToast();
    const clientId = useRecordId(undefined);
    const form = useValidatedForm(clientFormSchema, createClientFormValues(useToday()));
    const leaveScreen = useLeaveGuard(form.formState.isDirty);
    const saveMutation = useSaveClient(clientId);

    async function addClient(values: ClientFormValues): Promise<void> {
        await saveMutation.mutateAsync({ values });
        showToast('Client added');
        leaveScreen(() => navigation.dispatch(StackActions.replace('ClientHub', { clientId })));
    }

    return (
        <FormScreen form={form} saveLabel="Save client" onSave={addClient}>
            <ClientFields control={form.control} />
        </FormScreen>
    );
}

function ExistingClientForm(editedClient: EditedClient): ReactNode {
    const { client, upcomingAppointmentCount } = editedClient;
    const navigation = useNavigation();
    const showToast = useToast();
    const { requestDeleteChoice, requestAppointmentsChoice } = useClientConfirmations(editedClient);
    const form = useValidatedForm(clientFormSchema, client);
    const leaveScreen = useLeaveGuard(form.formState.isDirty);
    const saveMutation = useSaveClient(client.id);
    const deleteMutation = useDeleteClient(client.id);

    async function saveChanges(values: ClientFormValues): Promise<void> {
        const isClosing = values.status === 'closed' && client.status !== 'closed';
        const choice = isClosing && upcomingAppointmentCount > 0 ? await requestAppointmentsChoice() : 'keep';
        if (choice === null) {
            return;
        }
        await saveMutation.mutateAsync({ values, shouldDeleteUpcomingAppointments: choice === 'delete' });
        showToast('Client saved');
        leaveScreen();
    }

    async function confirmDelete(): Promise<void> {
        const choice = await requestDeleteChoice();
        if (choice === 'close') {
            await form.submit((values) => saveChanges({ ...values, status: 'closed' }));
        } else if (choice === 'delete') {
            deleteMutation.mutate(undefined, {
                onSuccess: () => {
                    showToast('Client deleted');
                    leaveScreen(() => navigation.dispatch(StackActions.popToTop()));
                },
            });
        }
    }

    return (
        <FormScreen form={form} subtitle={client.displayName} saveLabel="Save client" onSave={saveChanges}>
            <ClientFields control={form.control} />
            <DeleteButton label="Delete client" onPress={confirmDelete} />
        </FormScreen>
    );
}

function ExistingClientLoader({ clientId }: { clientId: string }): ReactNode {
    return (
        <QueryBoundary query={useEditedClient(clientId)}>
            {(editedClient) => <ExistingClientForm {...editedClient} />}
        </QueryBoundary>
    );
}

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>): ReactNode {
    const { clientId } = route.params;
    return clientId === undefined ? <NewClientForm /> : <ExistingClientLoader clientId={clientId} />;
}
