import type { Clock } from '@/types/device';
import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
    is24Hour: boolean;
    /** Lets time pass on the wall clock and the monotonic clock. */
    advance(durationMs: number): void;
    /** Changes the wall clock alone, as a user does in the system settings. */
    setNow(instant: string): void;
}

export function createFakeClock(initialInstant: string): FakeClock {
    const ticks = createEmitter();
    let wallMs = Date.parse(initialInstant);
    let monotonicMs = 0;
    const clock: FakeClock = {
        is24Hour: false,
        getNow: () => new Date(wallMs),
        getMonotonicMs: () => monotonicMs,
        uses24HourFormat: () => clock.is24Hour,
        subscribe: ticks.subscribe,
        advance(durationMs) {
            wallMs += durationMs;
            monotonicMs += durationMs;
            ticks.emit();
        },
        setNow(instant) {
            wallMs = Date.parse(instant);
            ticks.emit();
        },
    };
    return clock;
}
