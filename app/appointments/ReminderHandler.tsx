/** Mounted once, when the navigator is ready. It stays mounted while the app is locked and in client view. */
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsClientView, useSettings } from '@/hooks/useSettings';
import { syncReminders } from '@/services/syncReminders';
import { useLockStore } from '@/stores/lockStore';
import type { RootStackParamList } from '@/types/routes';

interface ReminderHandlerProps {
    navigationRef: NavigationContainerRef<RootStackParamList>;
}

function useReminderSync(): void {
    const dependencies = useDependencies();
    const { showAppointmentDetails } = useSettings();
    const isClientView = useIsClientView();

    // showAppointmentDetails and isClientView decide whether reminders show a title.
    useEffect(() => {
        void syncReminders(dependencies);
        return dependencies.appLifecycle.subscribe((status) => {
            if (status === 'active') {
                void syncReminders(dependencies);
            }
        });
    }, [dependencies, showAppointmentDetails, isClientView]);
}

function useReminderTaps({ navigationRef }: ReminderHandlerProps): void {
    const { reminders } = useDependencies();
    const isClientView = useIsClientView();
    // A tap can arrive before the return to the foreground, which is when the app decides whether to lock.
    const canNavigate = useLockStore((state) => state.isAppActive && !state.isLocked);
    const [tap, setTap] = useState<{ appointmentId: string } | null>(null);
    const handledTapRef = useRef(tap);

    useEffect(() => reminders.subscribeToTaps((appointmentId) => setTap({ appointmentId })), [reminders]);

    useEffect(() => {
        if (tap === null || tap === handledTapRef.current) {
            return;
        }
        if (isClientView) {
            handledTapRef.current = tap;
        } else if (canNavigate) {
            handledTapRef.current = tap;
            navigationRef.navigate('AppointmentDetail', tap);
        }
    }, [tap, isClientView, canNavigate, navigationRef]);
}

export function ReminderHandler(props: ReminderHandlerProps): ReactNode {
    useReminderSync();
    useReminderTaps(props);
    return null;
}
