import { version } from '@/package.json';
import { setUpNativeProject } from '../support/nativeProject';

const { readFile, listFiles } = setUpNativeProject('android');

function readManifest(variant = 'main') {
    return readFile(`app/src/${variant}/AndroidManifest.xml`);
}

function listPermissions(variant: string) {
    const entries = [
        ...readManifest(variant).matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g),
    ];
    const isRemoved = (entry) => entry[2].includes('tools:node="remove"');
    return {
        requested: entries.filter((entry) => !isRemoved(entry)).map((entry) => entry[1]),
        removed: entries.filter(isRemoved).map((entry) => entry[1]),
    };
}

test('the version is that of package.json', () => {
    expect(readFile('app/build.gradle')).toContain(`versionName "${version}"`);
});

test('the main manifest requests exactly the expected permissions', () => {
    expect(listPermissions('main').requested).toEqual([
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'READ_CALENDAR',
        'SCHEDULE_EXACT_ALARM',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
        'WRITE_CALENDAR',
    ]);
});

test('the release manifest removes INTERNET', () => {
    expect(listPermissions('release')).toEqual({ requested: [], removed: ['INTERNET'] });
});

test.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'RECEIVE',
])('no library can merge in the %s permission', (permission) => {
    expect(listPermissions('main').removed).toContain(permission);
});

test('DETECT_SCREEN_CAPTURE, which expo-screen-capture needs at launch, is not removed', () => {
    expect(listPermissions('main').removed).not.toContain('DETECT_SCREEN_CAPTURE');
});

test('cloud backup is disabled', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
});

test('the manifest references the data extraction rules', () => {
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the domain that holds the database',
    (section) => {
        const rules = readFile('app/src/main/res/xml/data_extraction_rules.xml');

        const [sectionRules] = new RegExp(`<${section}>.*</${section}>`, 's').exec(rules);

        expect(sectionRules).toContain('<exclude domain="file" path="."/>');
    },
);

test('no background playback service is declared', () => {
    expect(readManifest()).not.toContain('<service');
});

test.each(['firebase_messaging_auto_init_enabled', 'expo.modules.updates.ENABLED'])('%s is false', (name) => {
    expect(readManifest()).toContain(`android:name="${name}" android:value="false"`);
});

test('the adaptive icon has a foreground and a monochrome layer', () => {
    expect(readFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
        /<foreground .*<monochrome /s,
    );
});

test('notifications have their own icon', () => {
    expect(listFiles('app/src/main/res/drawable-xxhdpi')).toContain('notification_icon.png');
});

test.each([
    ['values', '#F4F6F9'],
    ['values-night', '#121417'],
])('the splash background in %s is %s', (directory, expectedColor) => {
    expect(readFile(`app/src/main/res/${directory}/colors.xml`)).toContain(
        `"splashscreen_background">${expectedColor}<`,
    );
});
