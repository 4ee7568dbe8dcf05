import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemUi } from '@/types/device';

export const nativeSystemUi: SystemUi = {
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    setBackgroundColor: setBackgroundColorAsync,
    hideSplashScreen: hide,
};
