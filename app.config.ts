import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'org.evenstep.app';

const config: ExpoConfig = {
    name: 'Evenstep',
    slug: 'evenstep',
    version,
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: { package: APPLICATION_ID },
};

export default config;
