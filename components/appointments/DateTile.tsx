import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { TINT_CLASSES } from '../ui/tones';

/** Decorative: the adjacent text gives the same date. */
export function DateTile({ instant, isPast }: { instant: string; isPast: boolean }): ReactNode {
    const tone = isPast ? 'muted' : 'rose';
    return (
        <View
            aria-hidden
            className={`min-h-13 min-w-12 items-center justify-center rounded-xl px-1.5 py-1 ${TINT_CLASSES[tone]}`}
        >
            <AppText variant="caption" color={tone} className="uppercase">
                {format(instant, 'MMM')}
            </AppText>
            <AppText variant="headline" weight="bold" color={tone}>
                {format(instant, 'd')}
            </AppText>
        </View>
    );
}
