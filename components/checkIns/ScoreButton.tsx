import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { formatScoreLabel, METRIC_LABELS, SCORE_WORDS, type Metric } from '@/domain/scores';
import { useFontScale, useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { joinClassNames } from '../ui/classNames';
import { Touchable } from '../ui/Touchable';

// Screen widths divided by fontScale. The longest score word, "moderate", sets both.
const MIN_WIDTH_FOR_EQUAL_BUTTONS = 390;
const MIN_WIDTH_FOR_ONE_ROW = 355;

/** Five equal buttons where they fit, then buttons sized to their words, then three buttons a row. */
function getRowItemStyle(scaledWidth: number): ViewStyle {
    if (scaledWidth >= MIN_WIDTH_FOR_EQUAL_BUTTONS) {
        return { flexGrow: 1, flexBasis: 0 };
    }
    return scaledWidth >= MIN_WIDTH_FOR_ONE_ROW ? { flexGrow: 1 } : { flexGrow: 1, minWidth: '31%' };
}

interface ScoreButtonProps {
    metric: Metric;
    score: number;
    isSelected: boolean;
    onPress: () => void;
}

/** The selected button has a ring as well as a fill. */
export function ScoreButton({ metric, score, isSelected, onPress }: ScoreButtonProps): ReactNode {
    const isStacked = useIsLargeText();
    const { width } = useWindowDimensions();
    const fontScale = useFontScale();
    return (
        <Touchable
            role="radio"
            label={`${formatScoreLabel(metric, score)}, ${METRIC_LABELS[metric]}`}
            aria-checked={isSelected}
            onPress={onPress}
            style={isStacked ? undefined : getRowItemStyle(width / fontScale)}
        >
            <View
                className={joinClassNames(
                    'grow items-center rounded-field border',
                    isStacked ? 'flex-row flex-wrap gap-x-3 px-2.5 py-2' : 'min-w-12 justify-center py-1.5',
                    isSelected ? 'border-accent bg-accent' : 'border-outline bg-surface-secondary',
                )}
            >
                <AppText
                    variant="headline"
                    weight="bold"
                    color={isSelected ? 'accent-foreground' : 'foreground'}
                >
                    {score}
                </AppText>
                <AppText
                    variant={isStacked ? 'detail' : 'caption'}
                    weight="regular"
                    color={isSelected ? 'accent-foreground' : 'muted'}
                    className={isStacked ? 'max-w-full' : 'text-center'}
                >
                    {SCORE_WORDS[metric][score - 1]}
                </AppText>
            </View>
            {isSelected && <View className="absolute -inset-1 rounded-[18px] border-2 border-accent" />}
        </Touchable>
    );
}
