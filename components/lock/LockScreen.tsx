import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useDependencies } from '@/hooks/useDependencies';
import { useDeviceUnlock } from '@/hooks/useDeviceUnlock';
import { ToastContext } from '@/hooks/useToast';
import { recordUnlock } from '@/stores/lockStore';
import { CrisisLines } from '../crisis/CrisisLines';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { StandaloneScreen } from '../shell/StandaloneScreen';
import { AppButton } from '../ui/AppButton';
import { AppMark } from '../ui/AppMark';

/** Prompts once when it appears, and after that only when Unlock is pressed. */
export function LockScreen(): ReactNode {
    const { accessibility, clock } = useDependencies();
    const requestUnlock = useDeviceUnlock();
    const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    function unlockApp(): Promise<void> {
        return requestUnlock('Unlock Evenstep').then((result) =>
            setIsPasscodeMissing(result === 'noPasscode'),
        );
    }

    // Toasts are hidden and silent while the app is locked, so this screen shows its own errors.
    function showError(message: string): void {
        setErrorMessage(message);
        accessibility.announce(message);
    }

    const promptOnMount = useEffectEvent(unlockApp);
    useEffect(() => {
        Keyboard.dismiss();
        void promptOnMount();
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
        return () => subscription.remove();
    }, []);

    return (
        <StandaloneScreen>
            {isPasscodeMissing ? (
                <EmptyState
                    icon={LockOpen}
                    tone="warning"
                    title="App lock is not protecting your records"
                    message="This phone no longer has a passcode. Set one in the phone’s settings and app lock will work again."
                >
                    <AppButton label="Open Evenstep" onPress={() => recordUnlock(clock)} />
                </EmptyState>
            ) : (
                <EmptyState
                    illustration={<AppMark size={88} />}
                    title="Evenstep is locked"
                    message="Use this phone’s passcode, face or fingerprint to open it."
                >
                    <AppButton label="Unlock" icon={LockOpen} onPress={unlockApp} />
                </EmptyState>
            )}
            <View className="gap-3">
                {errorMessage && <Banner tone="danger" message={errorMessage} />}
                <ToastContext value={showError}>
                    <CrisisLines />
                </ToastContext>
            </View>
        </StandaloneScreen>
    );
}
