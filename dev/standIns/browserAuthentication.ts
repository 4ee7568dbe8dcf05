import type { Authentication, ScreenPrivacy } from '@/types/authentication';
import { showSystemSheet } from './systemSheet';

const ACCEPT_LABEL = 'Accept passcode';

export const browserAuthentication: Authentication = {
    hasPasscode: () => Promise.resolve(true),
    authenticate: async (promptMessage) =>
        (await showSystemSheet({
            title: 'The phone would ask for its passcode',
            body: promptMessage,
            buttonLabels: ['Reject passcode', ACCEPT_LABEL],
        })) === ACCEPT_LABEL,
};

/** A browser has no app switcher to hide from. */
export const browserScreenPrivacy: ScreenPrivacy = { setEnabled: () => Promise.resolve() };
