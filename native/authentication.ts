import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authentication } from '@/types/authentication';

// On Android, a second call would cancel the prompt that is showing.
let pendingResult: Promise<boolean> | undefined;

export const nativeAuthentication: Authentication = {
    // isEnrolledAsync covers biometrics only, and would exclude phones that have just a passcode.
    hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticate(promptMessage) {
        pendingResult ??= authenticateAsync({ promptMessage })
            .then((result) => result.success)
            .finally(() => (pendingResult = undefined));
        return pendingResult;
    },
};
