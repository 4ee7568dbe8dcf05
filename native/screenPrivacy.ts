import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '@/types/authentication';

const FULL_BLUR_INTENSITY = 1;

export const nativeScreenPrivacy: ScreenPrivacy = {
    setEnabled(isEnabled) {
        // On iOS, preventScreenCaptureAsync re-parents the window's layer and can leave the screen black.
        if (Platform.OS === 'ios') {
            return isEnabled
                ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
                : disableAppSwitcherProtectionAsync();
        }
        return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
};
