import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { nativeAuthentication } from '@/native/authentication';
import { nativeScreenPrivacy } from '@/native/screenPrivacy';

jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0, SECRET: 1 },
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
    allowScreenCaptureAsync: jest.fn(),
    enableAppSwitcherProtectionAsync: jest.fn(),
    preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
    [SecurityLevel.SECRET, true],
    [SecurityLevel.NONE, false],
])('security level %i gives hasPasscode %s', async (level, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await nativeAuthentication.hasPasscode()).toBe(expected);
});

test('concurrent calls share one prompt', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    const results = await Promise.all([
        nativeAuthentication.authenticate('A'),
        nativeAuthentication.authenticate('B'),
    ]);

    expect(results).toEqual([true, true]);
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('a call after a rejected one prompts again', async () => {
    authenticateAsync.mockRejectedValueOnce(new Error('Missing activity'));
    authenticateAsync.mockResolvedValueOnce({ success: false, error: 'unknown: -1000' });
    await nativeAuthentication.authenticate('Unlock').catch(() => {});

    expect(await nativeAuthentication.authenticate('Unlock')).toBe(false);
});

test('screen privacy blurs the app switcher on iOS and sets FLAG_SECURE on Android', async () => {
    await nativeScreenPrivacy.setEnabled(true);

    expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(
        Platform.OS === 'ios' ? [[1]] : [],
    );
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
