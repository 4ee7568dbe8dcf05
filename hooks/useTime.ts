import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { DateFormatContext } from '@/domain/dateFormat';
import { toCalendarDate } from '@/domain/dates';
import type { Clock } from '@/types/device';
import { useDependencies } from './useDependencies';

/** Re-reads the value each minute and on each app status change, and re-renders when it differs. */
function useClockValue<Value extends string | boolean>(getValue: (clock: Clock) => Value): Value {
    const { clock, appLifecycle } = useDependencies();
    const subscribe = useCallback(
        (listener: () => void) => {
            const subscriptions = [clock.subscribe(listener), appLifecycle.subscribe(listener)];
            return () => subscriptions.forEach((unsubscribe) => unsubscribe());
        },
        [clock, appLifecycle],
    );
    return useSyncExternalStore(subscribe, () => getValue(clock));
}

export function useToday(): string {
    return useClockValue((clock) => toCalendarDate(clock.getNow()));
}

/** The instant at which the current minute began. */
export function useNow(): string {
    return useClockValue((clock) => startOfMinute(clock.getNow()).toISOString());
}

export function useDateFormatContext(): DateFormatContext {
    const today = useToday();
    const is24Hour = useClockValue((clock) => clock.uses24HourFormat());
    return useMemo(() => ({ today, is24Hour }), [today, is24Hour]);
}
