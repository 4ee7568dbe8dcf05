import { useMemo, type ReactNode } from 'react';
import { CurrentDateFormatContext, useClockValue, useToday } from '@/hooks/useTime';

/** Reads the phone's 12- or 24-hour setting in one component, because each read is a native call. */
export function DateFormatProvider({ children }: { children: ReactNode }): ReactNode {
    const today = useToday();
    const is24Hour = useClockValue((clock) => clock.uses24HourFormat());
    const value = useMemo(() => ({ today, is24Hour }), [today, is24Hour]);
    return <CurrentDateFormatContext value={value}>{children}</CurrentDateFormatContext>;
}
