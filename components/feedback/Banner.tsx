import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { joinClassNames } from '../ui/classNames';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TINT_CLASSES, type Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

interface BannerProps {
    message: string;
    tone: Tone;
    icon?: LucideIcon;
    /** Set it when the banner is the result of an action and nothing else announces that result. */
    isAnnounced?: boolean;
    action?: { label: string; onPress: () => void };
    onDismiss?: () => void;
}

export function Banner({
    message,
    tone,
    icon = CircleAlert,
    isAnnounced = false,
    action,
    onDismiss,
}: BannerProps): ReactNode {
    const announce = useAnnounce();
    const isLargeText = useIsLargeText();

    useEffect(() => {
        if (isAnnounced) {
            announce(message);
        }
    }, [announce, isAnnounced, message]);

    return (
        <View
            className={joinClassNames(
                'rounded-2xl border border-outline',
                TINT_CLASSES[tone],
                !isLargeText && 'flex-row items-start',
            )}
        >
            <View
                className={joinClassNames(
                    'shrink grow gap-2.5 px-3.5 pt-3',
                    !action && 'pb-3',
                    !isLargeText && 'flex-row',
                )}
            >
                <Icon icon={icon} color={tone} />
                <View className="shrink">
                    <AppText weight="medium" color={tone}>
                        {message}
                    </AppText>
                    {action && (
                        <Touchable
                            label={action.label}
                            onPress={action.onPress}
                            className="max-w-full justify-center self-start py-2.5"
                        >
                            <AppText weight="bold" color={tone} className="underline">
                                {action.label}
                            </AppText>
                        </Touchable>
                    )}
                </View>
            </View>
            {onDismiss && <IconButton label="Dismiss" icon={X} color={tone} onPress={onDismiss} />}
        </View>
    );
}
