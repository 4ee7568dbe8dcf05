import { version } from '@/package.json';
import { setUpNativeProject } from '../support/nativeProject';

const { readFile, listFiles } = setUpNativeProject('ios');

/** Returns the property list without the whitespace between its elements. */
function readPropertyList(name: string) {
    return readFile(`Evenstep/${name}`).replace(/>\s+</g, '><');
}

function getPurposeStrings() {
    const entries = readPropertyList('Info.plist').matchAll(
        /<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g,
    );
    return Object.fromEntries([...entries].map(([, name, text]) => [name, text]));
}

test('the version is that of package.json', () => {
    expect(readPropertyList('Info.plist')).toContain(
        `<key>CFBundleShortVersionString</key><string>${version}</string>`,
    );
});

test('the database directory is flagged as excluded from backups', () => {
    expect(readFile('Evenstep/AppDelegate.swift')).toMatch(
        /func excludeDatabaseFromBackup.*"SQLite".*isExcludedFromBackup = true.*setResourceValues/s,
    );
});

test('the backup exclusion runs at launch, before React Native starts', () => {
    expect(readFile('Evenstep/AppDelegate.swift')).toMatch(
        /didFinishLaunchingWithOptions.*excludeDatabaseFromBackup\(\).*startReactNative/s,
    );
});

test('there is no entitlement, for push or anything else', () => {
    expect(readPropertyList('Evenstep.entitlements')).not.toContain('<key>');
});

test.each([
    'UIBackgroundModes',
    'UIFileSharingEnabled',
    'LSSupportsOpeningDocumentsInPlace',
    'NSMicrophoneUsageDescription',
])('Info.plist has no %s', (key) => {
    expect(readPropertyList('Info.plist')).not.toContain(key);
});

test('every purpose string of a release build is written for Evenstep', () => {
    const { LocalNetwork, ...releaseStrings } = getPurposeStrings();
    const expectedText = expect.stringMatching(/^Evenstep /);

    expect(releaseStrings).toEqual({
        Calendars: expectedText,
        CalendarsFullAccess: expectedText,
        FaceID: expectedText,
        Reminders: expectedText,
        RemindersFullAccess: expectedText,
    });
});

test('a build phase strips the development launcher’s local network keys from a release', () => {
    expect(readFile('Evenstep.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys for Release');
});

test('the privacy manifest declares no collected data', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain(
        '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
});

test('the privacy manifest declares no tracking', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain('<key>NSPrivacyTracking</key><false/>');
});

test('over-the-air updates are disabled', () => {
    expect(readPropertyList('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
});

test('the app icon is generated', () => {
    expect(listFiles('Evenstep/Images.xcassets/AppIcon.appiconset')).toContain('App-Icon-1024x1024@1x.png');
});

test('the splash screen has a background for dark appearance', () => {
    const { colors } = JSON.parse(
        readFile('Evenstep/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );

    expect(colors.map((color) => color.appearances?.[0].value)).toEqual([undefined, 'dark']);
});
