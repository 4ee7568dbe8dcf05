import { useQueryClient } from '@tanstack/react-query';
import { useCaseloadStore } from '@/stores/caseloadStore';

/**
 * Returns a function to call after an import or erase, together with a reset of the stack. A screen beneath the
 * top one would otherwise show its cached records for a frame when it returns.
 */
export function useDiscardCachedRecords(): () => void {
    const queryClient = useQueryClient();
    return () => {
        queryClient.removeQueries({ type: 'inactive' });
        useCaseloadStore.setState(useCaseloadStore.getInitialState(), true);
    };
}
