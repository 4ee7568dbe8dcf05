import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';

interface MarkedItemProps {
    /** A step number or an initial. It is hidden from screen readers. */
    marker: string;
    title?: string;
    text: string;
    isHighlighted?: boolean;
}

/** A row of a guide or a transcript: text beside a round marker, or below it at large text. */
export function MarkedItem({ marker, title, text, isHighlighted = false }: MarkedItemProps): ReactNode {
    return (
        <View className={`items-start gap-3 px-4 py-3 ${useIsLargeText() ? '' : 'flex-row'}`}>
            <View
                aria-hidden
                className={`min-h-7 min-w-7 items-center justify-center rounded-full px-1 ${isHighlighted ? 'bg-accent' : 'bg-accent-tint'}`}
            >
                <AppText
                    variant="detail"
                    weight="bold"
                    color={isHighlighted ? 'accent-foreground' : 'accent'}
                >
                    {marker}
                </AppText>
            </View>
            <View className="max-w-full shrink gap-0.5 pt-0.5">
                {title && <AppText variant="headline">{title}</AppText>}
                <AppText color={title ? 'muted' : 'foreground'}>{text}</AppText>
            </View>
        </View>
    );
}
