import { useCallback, useContext } from 'react';
import { useLockStore } from '@/stores/lockStore';
import { DependenciesContext } from './useDependencies';

/** Speaks message through the screen reader. Silent while the app is locked or has not started. */
export function useAnnounce(): (message: string) => void {
    const accessibility = useContext(DependenciesContext)?.accessibility;
    return useCallback(
        (message) => {
            if (!useLockStore.getState().isLocked) {
                accessibility?.announce(message);
            }
        },
        [accessibility],
    );
}
