import { useDeviceUnlock } from './useDeviceUnlock';
import { useSettings } from './useSettings';

/** Resolves whether a sensitive action may go ahead: with the app lock on, it needs the device unlock. */
export function useReauthentication(): (promptMessage: string) => Promise<boolean> {
    const { lockEnabled } = useSettings();
    const requestUnlock = useDeviceUnlock();
    return async (promptMessage) => !lockEnabled || (await requestUnlock(promptMessage)) !== 'failed';
}
