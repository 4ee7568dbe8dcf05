import { create } from 'zustand';
import { hasLockTimeoutExpired, type ClockReading } from '@/domain/lockTimeout';
import type { AppStatus, Clock } from '@/types/device';

interface LockState {
    isLocked: boolean;
    isAppActive: boolean;
    /** Set from the app's move to the background until its return. */
    backgroundStart: ClockReading | null;
}

export const useLockStore = create<LockState>(() => ({
    isLocked: false,
    isAppActive: true,
    backgroundStart: null,
}));

export function useIsLocked(): boolean {
    return useLockStore((state) => state.isLocked);
}

function readClock(clock: Clock): ClockReading {
    return { wallMs: clock.getNow().getTime(), monotonicMs: clock.getMonotonicMs() };
}

export function recordAppStatus(status: AppStatus, clock: Clock, isLockEnabled: boolean): void {
    useLockStore.setState(({ isLocked, backgroundStart }) => {
        if (status === 'active') {
            const hasExpired =
                backgroundStart !== null && hasLockTimeoutExpired(backgroundStart, readClock(clock));
            return {
                isAppActive: true,
                backgroundStart: null,
                isLocked: isLocked || (isLockEnabled && hasExpired),
            };
        }
        return {
            isAppActive: false,
            backgroundStart: backgroundStart ?? (status === 'background' ? readClock(clock) : null),
        };
    });
}

/** Android's passcode prompt sends the app to the background. Time spent in it must not lock the app again. */
export function recordUnlock(clock: Clock): void {
    useLockStore.setState(({ backgroundStart }) => ({
        isLocked: false,
        backgroundStart: backgroundStart && readClock(clock),
    }));
}
