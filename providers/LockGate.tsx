import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LockScreen } from '@/components/lock/LockScreen';
import { PrivacyCover } from '@/components/lock/PrivacyCover';
import { AppMark } from '@/components/ui/AppMark';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';
import { recordAppStatus, useLockStore } from '@/stores/lockStore';

/** Covers children while the app is locked or, with the lock on, not active. They stay mounted, so forms survive. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
    const { appLifecycle, clock, screenPrivacy } = useDependencies();
    const { lockEnabled } = useSettings();
    const [isLockedAtLaunch] = useState(lockEnabled);
    const isLocked = useLockStore((state) => state.isLocked);
    const isAppActive = useLockStore((state) => state.isAppActive);

    // The store outlives this tree when Android recreates the activity, so all of it is reset.
    useLayoutEffect(
        () => useLockStore.setState({ ...useLockStore.getInitialState(), isLocked: isLockedAtLaunch }),
        [isLockedAtLaunch],
    );

    useEffect(
        () => appLifecycle.subscribe((status) => recordAppStatus(status, clock, lockEnabled)),
        [appLifecycle, clock, lockEnabled],
    );

    // Android rejects the call while it has no activity, so it is repeated on each return to the app.
    useEffect(() => {
        if (isAppActive) {
            screenPrivacy.setEnabled(lockEnabled).catch(() => undefined);
        }
    }, [screenPrivacy, lockEnabled, isAppActive]);

    const isCovered = isLocked || (lockEnabled && !isAppActive);
    return (
        <>
            <View
                aria-hidden={isCovered}
                collapsable={false}
                className={isCovered ? 'pointer-events-none flex-1 opacity-0' : 'flex-1'}
            >
                {children}
            </View>
            {isCovered && (
                <PrivacyCover>
                    {isLocked ? (
                        <LockScreen />
                    ) : (
                        <View className="flex-1 items-center justify-center">
                            <AppMark size={88} />
                        </View>
                    )}
                </PrivacyCover>
            )}
        </>
    );
}
