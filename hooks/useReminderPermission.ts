import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { syncReminders } from '@/services/syncReminders';
import type { Permission, Reminders } from '@/types/reminders';
import { useDependencies } from './useDependencies';
import { useSystemSettings } from './useSystemSettings';

export type ReminderPermissionState = Permission | 'requestable';

interface ReminderPermission {
    /** Undefined until the system has answered. */
    state: ReminderPermissionState | undefined;
    /** The action that changes state: the system prompt while it can be shown, and otherwise the system settings. */
    action: { label: string; onPress: () => void };
}

async function getPermissionState(reminders: Reminders): Promise<ReminderPermissionState> {
    return (await reminders.canRequestPermission()) ? 'requestable' : reminders.getPermission();
}

/** The notification permission, read again on each return to the foreground. */
export function useReminderPermission(): ReminderPermission {
    const dependencies = useDependencies();
    const { reminders, appLifecycle } = dependencies;
    const { openAppSettings } = useSystemSettings();
    const { data: state, refetch } = useQuery({
        queryKey: ['reminderPermission'],
        queryFn: () => getPermissionState(reminders),
        staleTime: 0,
        gcTime: 0,
    });
    const { mutate: requestPermission } = useMutation({
        mutationFn: async () => {
            await reminders.requestPermission();
            await syncReminders(dependencies);
        },
        meta: { handlesOwnError: true },
        onError: openAppSettings,
    });

    useEffect(
        () =>
            appLifecycle.subscribe((status) => {
                if (status === 'active') {
                    void refetch();
                }
            }),
        [appLifecycle, refetch],
    );

    return {
        state,
        action:
            state === 'requestable'
                ? { label: 'Allow notifications', onPress: () => requestPermission() }
                : { label: 'Open phone settings', onPress: openAppSettings },
    };
}
