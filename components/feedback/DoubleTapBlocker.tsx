import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/timeouts';

/** Takes touches just after mount, so that the second half of a double tap cannot answer a dialog. */
export function DoubleTapBlocker(): ReactNode {
    const [isBlocking, setIsBlocking] = useState(true);

    useEffect(() => {
        const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    return isBlocking && <View collapsable={false} className="absolute inset-0" />;
}
