import { useState } from 'react';
import { formatNumber } from '@/domain/text';
import type { WrapEntry } from '@/domain/wrap';
import { moveWrapEntry, removeWrapEntry, restoreWrapEntry } from '@/services/wrapChanges';
import { useAnnounce } from './useAnnounce';
import { useRecordMutation } from './useRecordMutation';
import { useToast } from './useToast';

interface WrapEntryActions {
    moveEntry: (entry: WrapEntry, targetIndex: number) => void;
    deleteEntry: (entry: WrapEntry, index: number) => void;
    failedMoveCount: number;
}

/** Moves and deletes the entries of one section. onIndexChange receives the index of a moved or restored entry. */
export function useWrapEntryActions(
    entryCount: number,
    onIndexChange: (index: number) => void,
): WrapEntryActions {
    const announce = useAnnounce();
    const showToast = useToast();
    const moveMutation = useRecordMutation(moveWrapEntry);
    const removeMutation = useRecordMutation(removeWrapEntry);
    const restoreMutation = useRecordMutation(restoreWrapEntry);
    const [failedMoveCount, setFailedMoveCount] = useState(0);

    function moveEntry(entry: WrapEntry, targetIndex: number): void {
        moveMutation.mutate(
            { entry, targetIndex },
            {
                onSuccess: () => {
                    onIndexChange(targetIndex);
                    announce(`Moved to ${formatNumber(targetIndex + 1)} of ${formatNumber(entryCount)}`);
                },
                onError: () => setFailedMoveCount((count) => count + 1),
            },
        );
    }

    // Undo can be pressed after unmount, when mutate still writes but no longer runs its callbacks.
    function restoreEntry(entry: WrapEntry, targetIndex: number): void {
        restoreMutation.mutateAsync({ entry, targetIndex }).then(
            () => {
                onIndexChange(targetIndex);
                showToast('Entry restored');
            },
            () => {
                // The query client has reported the failed mutation.
            },
        );
    }

    function deleteEntry(entry: WrapEntry, index: number): void {
        const action = { label: 'Undo', onPress: () => restoreEntry(entry, index) };
        removeMutation.mutate(entry, { onSuccess: () => showToast('Entry deleted', { action }) });
    }

    return { moveEntry, deleteEntry, failedMoveCount };
}
