import { useConfirmation } from './useConfirmation';
import { useDeviceUnlock } from './useDeviceUnlock';
import { useReauthentication } from './useReauthentication';
import { useUpdateSettings } from './useSettings';
import { useToast } from './useToast';

/** Turns the app lock on or off, after the device unlock. */
export function useLockSetting(): (isEnabled: boolean) => Promise<void> {
    const requestUnlock = useDeviceUnlock();
    const reauthenticate = useReauthentication();
    const { requestChoice } = useConfirmation();
    const showToast = useToast();
    const settingsMutation = useUpdateSettings();

    async function confirmEnable(): Promise<boolean> {
        const result = await requestUnlock('Turn on app lock');
        if (result === 'noPasscode') {
            await requestChoice({
                title: 'Set a phone passcode first',
                message:
                    'App lock uses this phone’s own passcode, face or fingerprint. Set one in the phone’s settings, then come back.',
                choices: [],
                cancelLabel: 'OK',
            });
        }
        return result === 'unlocked';
    }

    return async (isEnabled) => {
        if (await (isEnabled ? confirmEnable() : reauthenticate('Turn off app lock'))) {
            settingsMutation.mutate(
                { lockEnabled: isEnabled },
                { onSuccess: () => showToast(isEnabled ? 'App lock is on' : 'App lock is off') },
            );
        }
    };
}
