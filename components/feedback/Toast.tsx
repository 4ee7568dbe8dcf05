import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '@/hooks/useTextScale';
import type { ToastOptions } from '@/hooks/useToast';
import { AppText } from '../ui/AppText';
import { joinClassNames } from '../ui/classNames';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useFadeAnimation } from './useFadeAnimation';

/** Only its action takes touches, so the header beneath it stays usable. */
export function Toast({ message, isError = false, action }: ToastOptions & { message: string }): ReactNode {
    const entering = useFadeAnimation();
    const isLargeText = useIsLargeText();
    const { top } = useSafeAreaInsets();
    return (
        <Animated.View
            entering={entering}
            pointerEvents="box-none"
            style={{ position: 'absolute', top: top + 6, left: 16, right: 16, alignItems: 'center' }}
        >
            <View
                pointerEvents="box-none"
                className={joinClassNames(
                    'max-w-full items-center rounded-3xl bg-foreground px-5',
                    !isLargeText && 'flex-row gap-3',
                )}
            >
                <View pointerEvents="none" className="max-w-full shrink flex-row items-center gap-2 py-2.5">
                    {!isLargeText && (
                        <Icon icon={isError ? CircleAlert : CircleCheck} size={18} color="background" />
                    )}
                    <AppText weight="semibold" color="background" className="shrink">
                        {message}
                    </AppText>
                </View>
                {action && (
                    <Touchable
                        label={action.label}
                        onPress={action.onPress}
                        className="items-center justify-center"
                    >
                        <AppText weight="bold" color="background" className="underline">
                            {action.label}
                        </AppText>
                    </Touchable>
                )}
            </View>
        </Animated.View>
    );
}
