import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatScoreLabel, METRIC_LABELS, SCORE_WORDS, type Metric } from '@/domain/scores';
import { AppText } from '../ui/AppText';
import { joinClassNames } from '../ui/classNames';
import { Touchable } from '../ui/Touchable';

interface ScoreButtonProps {
    metric: Metric;
    score: number;
    isSelected: boolean;
    /** Lays the button out as a full-width row. */
    isStacked: boolean;
    onPress: () => void;
}

/** The selected button has a ring as well as a fill. */
export function ScoreButton({ metric, score, isSelected, isStacked, onPress }: ScoreButtonProps): ReactNode {
    return (
        <Touchable
            role="radio"
            label={`${formatScoreLabel(metric, score)}, ${METRIC_LABELS[metric]}`}
            aria-checked={isSelected}
            onPress={onPress}
            className={isStacked ? undefined : 'grow basis-0'}
        >
            <View
                className={joinClassNames(
                    'grow items-center rounded-field border',
                    isStacked ? 'flex-row gap-3 px-3 py-2' : 'justify-center py-1.5',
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
                    weight={isSelected ? 'semibold' : 'regular'}
                    color={isSelected ? 'accent-foreground' : 'muted'}
                    className={isStacked ? 'shrink' : 'text-center'}
                >
                    {SCORE_WORDS[metric][score - 1]}
                </AppText>
            </View>
            {isSelected && <View className="absolute -inset-1 rounded-[18px] border-2 border-accent" />}
        </Touchable>
    );
}
