import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './useConfirmation';

/** Runs navigate (by default, goBack) without asking. Only the first call has an effect. */
export type LeaveScreen = (navigate?: () => void) => void;

/** Asks before the screen is removed while hasUnsavedChanges is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveScreen {
    const navigation = useNavigation();
    const { requestConfirmation } = useConfirmation();
    const isLeavingRef = useRef(false);

    function confirmDiscard(): Promise<boolean> {
        return requestConfirmation({
            title: 'Discard your changes?',
            message: 'What you entered here has not been saved.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });
    }

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        if (isLeavingRef.current) {
            navigation.dispatch(data.action);
            return;
        }
        void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
    });

    return (navigate = () => navigation.goBack()) => {
        if (!isLeavingRef.current) {
            isLeavingRef.current = true;
            navigate();
        }
    };
}
