import type { ReactNode } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { ResourceFields } from '@/components/resources/ResourceFields';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { NEW_RESOURCE_VALUES, resourceFormSchema, type ResourceFormValues } from '@/domain/resourceForm';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import {
    useDeleteResource,
    useEditedResource,
    useSaveResource,
    type EditedResource,
} from '@/hooks/useResources';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/types/routes';

function ResourceForm({ client, resource }: EditedResource): ReactNode {
    const showToast = useToast();
    const resourceId = useRecordId(resource?.id);
    const form = useValidatedForm(resourceFormSchema, resource ?? NEW_RESOURCE_VALUES);
    const leaveScreen = useLeaveGuard(form.formState.isDirty);
    const saveMutation = useSaveResource(client.id, resourceId);
    const deleteAfterConfirmation = useConfirmedDelete(useDeleteResource(), leaveScreen);

    async function saveChanges(values: ResourceFormValues): Promise<void> {
        await saveMutation.mutateAsync(values);
        showToast(resource ? 'Resource saved' : 'Resource added');
        leaveScreen();
    }

    function confirmDelete(provider: string): Promise<void> {
        return deleteAfterConfirmation(resourceId, {
            title: `Delete “${provider}”?`,
            message:
                'Its contact, next step and follow-up date go with it. To keep them, set the status to Closed.',
            confirmLabel: 'Delete',
            successMessage: 'Resource deleted',
        });
    }

    return (
        <FormScreen form={form} subtitle={client.displayName} saveLabel="Save resource" onSave={saveChanges}>
            <ResourceFields control={form.control} />
            {resource && (
                <DeleteButton label="Delete resource" onPress={() => confirmDelete(resource.provider)} />
            )}
        </FormScreen>
    );
}

export function ResourceFormScreen({ route }: ScreenProps<'ResourceForm'>): ReactNode {
    const { clientId, resourceId } = route.params;
    return (
        <QueryBoundary
            query={useEditedResource(clientId, resourceId)}
            recordName={resourceId ? 'resource' : 'client'}
        >
            {(editedResource) => <ResourceForm {...editedResource} />}
        </QueryBoundary>
    );
}
