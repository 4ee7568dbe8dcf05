import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'org.evenstep.app';

// Native resources cannot read global.css, so these repeat its accent and background tokens.
const ACCENT_COLOR = '#1565B8';
const LIGHT_BACKGROUND_COLOR = '#F4F6F9';
const DARK_BACKGROUND_COLOR = '#121417';

/** The union of the reasons in the privacy manifests of React Native and the Expo modules. */
const REQUIRED_API_REASONS = {
    NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
    name: 'Evenstep',
    slug: 'evenstep',
    version,
    icon: './assets/icon.png',
    primaryColor: ACCENT_COLOR,
    userInterfaceStyle: 'automatic',
    updates: { enabled: false },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([apiType, reasons]) => ({
                NSPrivacyAccessedAPIType: apiType,
                NSPrivacyAccessedAPITypeReasons: reasons,
            })),
        },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: ACCENT_COLOR,
        },
        allowBackup: false,
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        // DETECT_SCREEN_CAPTURE must stay: without it, expo-screen-capture throws at launch on Android 14.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_IMAGES',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'com.google.android.c2dm.permission.RECEIVE',
            'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        ],
    },
    plugins: [
        './plugins/withAndroidBackupExclusion.ts',
        './plugins/withIosBackupExclusion.ts',
        './plugins/withOfflineAndroidRelease.ts',
        './plugins/withoutPushNotifications.ts',
        ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
        [
            'expo-audio',
            { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
        ],
        [
            'expo-calendar',
            {
                calendarPermission:
                    'Evenstep puts the appointments you choose on your calendar, and updates or removes them when you do.',
                // The module links the Reminders API, for which App Store validation can require a purpose string.
                remindersPermission: 'Evenstep never reads or changes your Reminders app.',
            },
        ],
        [
            'expo-local-authentication',
            { faceIDPermission: 'Evenstep uses Face ID to unlock your clients’ records.' },
        ],
        // With contrast enforced, Android ignores the navigation bar style that follows the app's appearance.
        ['expo-navigation-bar', { enforceContrast: false }],
        // The interface is English only, so it is not mirrored on a phone set to a right-to-left language.
        ['expo-localization', { supportsRTL: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 120,
                backgroundColor: LIGHT_BACKGROUND_COLOR,
                dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
            },
        ],
    ],
};

export default config;
