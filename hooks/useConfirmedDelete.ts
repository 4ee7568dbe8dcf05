import type { UseMutationResult } from '@tanstack/react-query';
import { useConfirmation } from './useConfirmation';
import { useToast } from './useToast';

interface DeleteTexts {
    title: string;
    message: string;
    confirmLabel: string;
    successMessage: string;
}

/** Returns a function that asks for confirmation, runs deleteMutation on recordId, then calls onDeleted. */
export function useConfirmedDelete(
    deleteMutation: UseMutationResult<unknown, Error, string>,
    onDeleted: () => void,
): (recordId: string, texts: DeleteTexts) => Promise<void> {
    const { requestConfirmation } = useConfirmation();
    const showToast = useToast();

    return async (recordId, { successMessage, ...dialogTexts }) => {
        if (await requestConfirmation({ ...dialogTexts, isDestructive: true })) {
            deleteMutation.mutate(recordId, {
                onSuccess: () => {
                    showToast(successMessage);
                    onDeleted();
                },
            });
        }
    };
}
