import { AppState } from 'react-native';
import type { AppLifecycle } from '@/types/device';

export const nativeAppLifecycle: AppLifecycle = {
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (status) => {
            if (status === 'active' || status === 'inactive' || status === 'background') {
                listener(status);
            }
        });
        return () => subscription.remove();
    },
};
