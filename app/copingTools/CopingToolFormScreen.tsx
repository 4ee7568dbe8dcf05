import type { ReactNode } from 'react';
import { CopingToolFields } from '@/components/copingTools/CopingToolFields';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { formatToolDeleteMessage, formatUsageCount, type CopingToolWithUsage } from '@/domain/copingTool';
import {
    copingToolFormSchema,
    NEW_COPING_TOOL_VALUES,
    type CopingToolFormValues,
} from '@/domain/copingToolForm';
import { joinDetails } from '@/domain/text';
import type { WithClient } from '@/hooks/useClientQuery';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useCopingToolFormData, useDeleteCopingTool, useSaveCopingTool } from '@/hooks/useCopingTools';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/types/routes';

function CopingToolForm({ client, tool }: WithClient<{ tool: CopingToolWithUsage | null }>): ReactNode {
    const showToast = useToast();
    const toolId = useRecordId(tool?.id);
    const form = useValidatedForm(copingToolFormSchema, tool ?? NEW_COPING_TOOL_VALUES);
    const leaveScreen = useLeaveGuard(form.formState.isDirty);
    const saveMutation = useSaveCopingTool(client.id);
    const deleteAfterConfirmation = useConfirmedDelete(useDeleteCopingTool(client.id), leaveScreen);

    async function saveChanges(values: CopingToolFormValues): Promise<void> {
        await saveMutation.mutateAsync({ ...values, id: toolId });
        showToast(tool ? 'Coping tool saved' : 'Coping tool added');
        leaveScreen();
    }

    function confirmDelete({ name, usageCount }: CopingToolWithUsage): Promise<void> {
        return deleteAfterConfirmation(toolId, {
            title: `Delete “${name}”?`,
            message: formatToolDeleteMessage(usageCount),
            confirmLabel: 'Delete tool',
            successMessage: 'Coping tool deleted',
        });
    }

    return (
        <FormScreen
            form={form}
            subtitle={joinDetails([client.displayName, tool && formatUsageCount(tool.usageCount)])}
            saveLabel="Save tool"
            onSave={saveChanges}
        >
            <CopingToolFields control={form.control} />
            {tool && <DeleteButton label="Delete tool" onPress={() => confirmDelete(tool)} />}
        </FormScreen>
    );
}

export function CopingToolFormScreen({ route }: ScreenProps<'CopingToolForm'>): ReactNode {
    const { clientId, toolId } = route.params;
    return (
        <QueryBoundary
            query={useCopingToolFormData(clientId, toolId)}
            recordName={toolId ? 'coping tool' : 'client'}
        >
            {(data) => <CopingToolForm {...data} />}
        </QueryBoundary>
    );
}
