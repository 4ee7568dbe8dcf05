import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '@/hooks/useDependencies';
import { useLockSetting } from '@/hooks/useLockSetting';
import { useDeviceState, useSettings, useUpdateDeviceState } from '@/hooks/useSettings';
import { Banner } from '../feedback/Banner';

/** Appears once, on the first client hub that is opened on this phone. */
export function LockOffer(): ReactNode {
    const { clock } = useDependencies();
    const { lockEnabled } = useSettings();
    const lockOfferedAt = useDeviceState('lockOfferedAt');
    const { mutate: updateDeviceState } = useUpdateDeviceState();
    const setLockEnabled = useLockSetting();
    const [isVisible, setIsVisible] = useState(lockOfferedAt === null);

    useEffect(() => {
        if (isVisible) {
            updateDeviceState({ lockOfferedAt: clock.getNow().toISOString() });
        }
    }, [clock, isVisible, updateDeviceState]);

    if (!isVisible || lockEnabled) {
        return null;
    }
    return (
        <Banner
            tone="accent"
            icon={Lock}
            message="Keep these records private with your phone’s passcode, face or fingerprint."
            action={{ label: 'Turn on app lock', onPress: () => void setLockEnabled(true) }}
            onDismiss={() => setIsVisible(false)}
        />
    );
}
