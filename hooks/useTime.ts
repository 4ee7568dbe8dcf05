import { startOfMinute } from 'date-fns/startOfMinute';
import { createContext, useCallback, useSyncExternalStore } from 'react';
import type { DateFormatContext } from '@/domain/dateFormat';
import { toCalendarDate } from '@/domain/dates';
import type { Clock } from '@/types/device';
import { useDependencies } from './useDependencies';
import { useRequiredContext } from './useRequiredContext';

/** Re-reads the value each minute and on each app status change, and re-renders when it differs. */
export function useClockValue<Value extends string | boolean>(getValue: (clock: Clock) => Value): Value {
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

export const CurrentDateFormatContext = createContext<DateFormatContext | null>(null);

export function useDateFormatContext(): DateFormatContext {
    return useRequiredContext(CurrentDateFormatContext, 'CurrentDateFormatContext');
}
