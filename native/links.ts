import { Linking } from 'react-native';
import type { Links } from '@/types/device';

export const nativeLinks: Links = {
    // canOpenURL is not consulted: on Android it reports false for tel: and sms: without a manifest query.
    async openUrl(url) {
        await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
};
