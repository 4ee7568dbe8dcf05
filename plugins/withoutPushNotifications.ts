/** Undoes the push setup of expo-notifications. List it before that plugin: mods run in reverse order. */
import {
    AndroidConfig,
    withAndroidManifest,
    withEntitlementsPlist,
    type ConfigPlugin,
} from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        AndroidConfig.Manifest.addMetaDataItemToMainApplication(
            AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
            'firebase_messaging_auto_init_enabled',
            'false',
        );
        return modConfig;
    });

const withoutPushNotifications: ConfigPlugin = (config) =>
    withoutFirebaseAutoInit(withoutPushEntitlement(config));

export default withoutPushNotifications;
