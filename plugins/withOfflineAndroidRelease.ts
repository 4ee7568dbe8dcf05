/** Removes INTERNET from the release variant only. `blockedPermissions` would cut debug builds off from Metro. */
import { join } from 'node:path';
import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_MANIFEST = {
    manifest: {
        $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    },
};

const withOfflineAndroidRelease: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            await XML.writeXMLAsync({
                path: join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
                xml: RELEASE_MANIFEST,
            });
            return modConfig;
        },
    ]);

export default withOfflineAndroidRelease;
