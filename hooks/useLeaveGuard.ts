import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './useConfirmation';

/** Runs navigate (by default, goBack) without asking. It acts once, and only while the screen is on top. */
export type LeaveScreen = (navigate?: () => void) => void;

export function useConfirmDiscard(): () => Promise<boolean> {
    const { requestConfirmation } = useConfirmation();
    return () =>
        requestConfirmation({
            title: 'Discard your changes?',
            message: 'What you entered here has not been saved.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });
}

/** Asks before the screen is removed while hasUnsavedChanges is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveScreen {
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    const isLeavingRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        if (isLeavingRef.current) {
            navigation.dispatch(data.action);
            return;
        }
        void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
    });

    return (navigate = () => navigation.goBack()) => {
        if (!isLeavingRef.current && navigation.isFocused()) {
            isLeavingRef.current = true;
            navigate();
        }
    };
}
