import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ClientFields } from '@/components/clients/ClientFields';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { clientFormSchema, createClientFormValues, type ClientFormValues } from '@/domain/clientForm';
import { formatRecordCounts } from '@/domain/clientSummary';
import { useDeleteClient, useEditedClient, useSaveClient, type EditedClient } from '@/hooks/useClients';
import { useConfirmation, type Choice } from '@/hooks/useConfirmation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useToday } from '@/hooks/useTime';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/types/routes';

const DELETE_CHOICE: Choice<'delete'> = { value: 'delete', label: 'Delete client', variant: 'danger' };
const CLOSE_CHOICE: Choice<'close'> = { value: 'close', label: 'Close client instead' };

function NewClientForm(): ReactNode {
    const navigation = useNavigation();
    const showToast = useToast();
    const clientId = useRecordId(undefined);
    const form = useValidatedForm(clientFormSchema, createClientFormValues(useToday()));
    const leaveScreen = useLeaveGuard(form.formState.isDirty);
    const saveMutation = useSaveClient(clientId);

    async function addClient(values: ClientFormValues): Promise<void> {
        await saveMutation.mutateAsync(values);
        showToast('Client added');
        leaveScreen(() => navigation.dispatch(StackActions.replace('ClientHub', { clientId })));
    }

    return (
        <FormScreen form={form} saveLabel="Save client" onSave={addClient}>
            <ClientFields control={form.control} />
        </FormScreen>
    );
}

function ExistingClientForm({ client, recordCounts }: EditedClient): ReactNode {
    const navigation = useNavigation();
    const showToast = useToast();
    const { requestChoice } = useConfirmation();
    const form = useValidatedForm(clientFormSchema, client);
    const leaveScreen = useLeaveGuard(form.formState.isDirty);
    const saveMutation = useSaveClient(client.id);
    const deleteMutation = useDeleteClient(client.id);

    async function saveChanges(values: ClientFormValues): Promise<void> {
        await saveMutation.mutateAsync(values);
        showToast('Client saved');
        leaveScreen();
    }

    async function confirmDelete(): Promise<void> {
        const countsText = formatRecordCounts(recordCounts);
        const canClose = client.status !== 'closed';
        const choice = await requestChoice({
            title: `Delete ${client.displayName}?`,
            message: [
                countsText && `This also deletes ${countsText}.`,
                'It cannot be undone.',
                canClose && 'Closing the client keeps their records.',
            ]
                .filter(Boolean)
                .join(' '),
            choices: canClose ? [CLOSE_CHOICE, DELETE_CHOICE] : [DELETE_CHOICE],
        });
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
