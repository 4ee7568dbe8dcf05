import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '@/types/authentication';

const FULL_BLUR_INTENSITY = 1;

// preventScreenCaptureAsync is avoided on iOS: it re-parents the window's layer and can leave the screen black.
function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
    return isEnabled
        ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
}

async function setSecureFlag(isEnabled: boolean): Promise<void> {
    // The library skips a repeated preventScreenCaptureAsync, which would leave a recreated activity unprotected.
    await allowScreenCaptureAsync();
    if (isEnabled) {
        await preventScreenCaptureAsync();
    }
}

export const nativeScreenPrivacy: ScreenPrivacy = {
    setEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureFlag,
};
