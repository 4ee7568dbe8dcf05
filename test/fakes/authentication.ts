import type { Authentication } from '@/types/authentication';

export interface FakeAuthentication extends Authentication {
    isPasscodeSet: boolean;
    /** What the next prompts resolve. */
    isUnlockAccepted: boolean;
    promptMessages: string[];
}

export function createFakeAuthentication(): FakeAuthentication {
    const authentication: FakeAuthentication = {
        isPasscodeSet: true,
        isUnlockAccepted: true,
        promptMessages: [],
        hasPasscode: () => Promise.resolve(authentication.isPasscodeSet),
        authenticate(promptMessage) {
            authentication.promptMessages.push(promptMessage);
            return Promise.resolve(authentication.isPasscodeSet && authentication.isUnlockAccepted);
        },
    };
    return authentication;
}
