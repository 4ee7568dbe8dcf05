import { create } from 'zustand';

interface LockState {
    isLocked: boolean;
}

export const useLockStore = create<LockState>(() => ({ isLocked: false }));

export function useIsLocked(): boolean {
    return useLockStore((state) => state.isLocked);
}
