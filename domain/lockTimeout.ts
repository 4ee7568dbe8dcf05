import { LOCK_TIMEOUT_MS } from '@/constants/timeouts';

export interface ClockReading {
    wallMs: number;
    monotonicMs: number;
}

/** The wall clock can be set back and the monotonic clock stops during device sleep, so either can expire it. */
export function hasLockTimeoutExpired(start: ClockReading, end: ClockReading): boolean {
    const wallElapsedMs = end.wallMs - start.wallMs;
    return (
        wallElapsedMs < 0 ||
        wallElapsedMs >= LOCK_TIMEOUT_MS ||
        end.monotonicMs - start.monotonicMs >= LOCK_TIMEOUT_MS
    );
}
