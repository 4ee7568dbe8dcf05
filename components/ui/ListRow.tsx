import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinAccessibilityLabel } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import type { TextColor } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    titleColor?: TextColor;
    /** One muted line each. Empty entries are skipped. */
    details?: (string | null | undefined | false)[];
    /** Decorative, such as an IconTile. Omitted at large text to leave the width to the words. */
    leading?: ReactNode;
    badge?: BadgeProps;
    /** A short trailing text, such as a count. */
    value?: string;
    /** Read in place of value, such as "3 goals" for "3". */
    valueLabel?: string;
    hasChevron?: boolean;
    onPress: () => void;
}

/** A pressable row that a screen reader reads as one sentence. */
export function ListRow({
    title,
    titleColor,
    details = [],
    leading,
    badge,
    value,
    valueLabel,
    hasChevron = true,
    onPress,
}: ListRowProps): ReactNode {
    const isLargeText = useIsLargeText();
    const valueText = value !== undefined && (
        <AppText weight="medium" color="muted">
            {isLargeText ? (valueLabel ?? value) : value}
        </AppText>
    );
    return (
        <Touchable
            label={joinAccessibilityLabel([title, ...details, badge?.label, valueLabel ?? value])}
            onPress={onPress}
            className="flex-row items-center gap-3 px-4 py-2.5"
        >
            {!isLargeText && leading}
            <View className="flex-1 gap-0.5 py-0.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
                    <AppText variant="headline" color={titleColor} className="max-w-full">
                        {title}
                    </AppText>
                    {badge && <Badge {...badge} />}
                </View>
                {details.filter(Boolean).map((detail, index) => (
                    <AppText key={index} variant="detail" color="muted">
                        {detail}
                    </AppText>
                ))}
                {isLargeText && valueText}
            </View>
            {!isLargeText && valueText}
            {hasChevron && !isLargeText && <Icon icon={ChevronRight} size={18} />}
        </Touchable>
    );
}
