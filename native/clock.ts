import { getCalendars } from 'expo-localization';
import type { Clock } from '@/types/device';

const MINUTE_MS = 60_000;

export const systemClock: Clock = {
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),
    uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? false,
    subscribe(listener) {
        let timeoutId: ReturnType<typeof setTimeout>;
        function scheduleTick(): void {
            timeoutId = setTimeout(
                () => {
                    scheduleTick();
                    listener();
                },
                MINUTE_MS - (Date.now() % MINUTE_MS),
            );
        }
        scheduleTick();
        return () => clearTimeout(timeoutId);
    },
};
