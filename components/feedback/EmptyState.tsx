import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TINT_CLASSES, type Tone } from '../ui/tones';

interface EmptyStateProps {
    icon?: LucideIcon;
    tone?: Tone;
    /** Drawn in place of the tinted icon. */
    illustration?: ReactNode;
    title: string;
    message: string;
    /** The buttons that lead on from here. */
    children?: ReactNode;
}

/** Fills the place of missing content: empty, no matches, read error and record gone. */
export function EmptyState({
    icon,
    tone = 'accent',
    illustration,
    title,
    message,
    children,
}: EmptyStateProps): ReactNode {
    return (
        <View
            className={`w-full max-w-md grow items-center justify-center gap-2 self-center py-8 ${useIsLargeText() ? '' : 'px-5'}`}
        >
            {illustration}
            {icon && (
                <View className={`size-24 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}>
                    <Icon icon={icon} size={40} color={tone} />
                </View>
            )}
            <AppText isHeading variant="title" className="max-w-full pt-3 text-center">
                {title}
            </AppText>
            <AppText color="muted" className="max-w-full text-center">
                {message}
            </AppText>
            <View className="gap-2 self-stretch pt-4">{children}</View>
        </View>
    );
}
