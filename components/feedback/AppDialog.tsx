import { Dialog } from 'heroui-native/dialog';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type Text } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/constants/layout';
import { ANIMATION_DURATION_MS } from '@/constants/timeouts';
import { useDependencies } from '@/hooks/useDependencies';
import { changeOpenDialogCount } from '@/stores/dialogStore';
import { useIsLocked, useLockStore } from '@/stores/lockStore';
import { AppText } from '../ui/AppText';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { useFadeAnimation } from './useFadeAnimation';

interface AppDialogProps {
    title: string;
    message?: string;
    /** Called for Android Back, the screen reader's escape gesture and a tap outside. */
    onDismiss: () => void;
    children: ReactNode;
}

function DialogBody({ title, message, children }: Omit<AppDialogProps, 'onDismiss'>): ReactNode {
    const { accessibility } = useDependencies();
    const isLocked = useIsLocked();
    const titleRef = useRef<Text>(null);
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState((state) => state.height);
    const maxHeight =
        useWindowDimensions().height -
        insets.top -
        Math.max(insets.bottom, keyboardHeight) -
        2 * SCREEN_PADDING;

    // A view cannot take focus until it has faded in.
    useEffect(() => {
        const timeoutId = setTimeout(() => {
            if (titleRef.current && !isLocked) {
                accessibility.moveFocus(titleRef.current);
            }
        }, ANIMATION_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [accessibility, isLocked]);

    return (
        <ScrollView
            style={{ maxHeight }}
            contentContainerStyle={{ gap: 12, padding: 20 }}
            keyboardShouldPersistTaps="handled"
        >
            <AppText ref={titleRef} isHeading variant="headline" weight="bold">
                {title}
            </AppText>
            {message && (
                <AppText color="muted" className="pb-1">
                    {message}
                </AppText>
            )}
            {children}
        </ScrollView>
    );
}

/**
 * Open for as long as it is mounted. children render in a portal, one frame late and outside the navigator:
 * keep the state of a text input in a child component, and pass navigation in as callbacks.
 */
export function AppDialog({ onDismiss, ...bodyProps }: AppDialogProps): ReactNode {
    const entering = useFadeAnimation();
    const { top, bottom } = useSafeAreaInsets();
    // HeroUI's Android Back handler keeps the onOpenChange of the first render.
    const onDismissRef = useRef(onDismiss);

    useEffect(() => {
        onDismissRef.current = onDismiss;
    }, [onDismiss]);

    useEffect(() => {
        changeOpenDialogCount(1);
        return () => changeOpenDialogCount(-1);
    }, []);

    function dismissUnlessLocked(): void {
        if (!useLockStore.getState().isLocked) {
            onDismissRef.current();
        }
    }

    return (
        <Dialog isOpen onOpenChange={dismissUnlessLocked} className="absolute">
            {/* A full-window overlay would draw above the lock screen on iOS. */}
            <Dialog.Portal
                disableFullWindowOverlay
                className="px-4"
                style={{ paddingTop: top, paddingBottom: bottom }}
            >
                <Dialog.Overlay aria-hidden accessible={false} tabIndex={-1} animation={false} />
                <KeyboardAvoidingView
                    behavior="padding"
                    pointerEvents="box-none"
                    style={{ flex: 1, justifyContent: 'center' }}
                >
                    <Animated.View entering={entering} pointerEvents="box-none">
                        <Dialog.Content
                            aria-label={bodyProps.title}
                            aria-labelledby={undefined}
                            aria-describedby={undefined}
                            onAccessibilityEscape={onDismiss}
                            isSwipeable={false}
                            animation={false}
                            className="w-full max-w-md self-center overflow-hidden border border-outline p-0"
                        >
                            <DialogBody {...bodyProps} />
                        </Dialog.Content>
                    </Animated.View>
                </KeyboardAvoidingView>
                <DoubleTapBlocker />
            </Dialog.Portal>
        </Dialog>
    );
}
