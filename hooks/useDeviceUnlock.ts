import { useCallback } from 'react';
import { recordUnlock } from '@/stores/lockStore';
import { useDependencies } from './useDependencies';

export type UnlockResult = 'unlocked' | 'noPasscode' | 'failed';

/** Asks for the phone's passcode or biometrics. Never rejects: any error is a failed unlock. */
export function useDeviceUnlock(): (promptMessage: string) => Promise<UnlockResult> {
    const { authentication, clock } = useDependencies();
    return useCallback(
        async (promptMessage) => {
            try {
                if (!(await authentication.hasPasscode())) {
                    return 'noPasscode';
                }
                if (!(await authentication.authenticate(promptMessage))) {
                    return 'failed';
                }
                recordUnlock(clock);
                return 'unlocked';
            } catch {
                return 'failed';
            }
        },
        [authentication, clock],
    );
}
