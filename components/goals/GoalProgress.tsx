import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ActionStep } from '@/domain/actionStep';
import { countDoneSteps, formatGoalProgress } from '@/domain/goalProgress';
import { AppText } from '../ui/AppText';

/** With more steps than this, the bar is continuous. */
const MAX_SEGMENT_COUNT = 12;

function ProgressSegment({ filledRatio }: { filledRatio: number }): ReactNode {
    return (
        <View className="h-2.5 flex-1 overflow-hidden rounded-full border border-outline bg-surface-secondary">
            <View className="h-full bg-accent" style={{ width: `${100 * filledRatio}%` }} />
        </View>
    );
}

export function GoalProgress({ steps }: { steps: ActionStep[] }): ReactNode {
    const doneCount = countDoneSteps(steps);
    const filledRatios =
        steps.length > MAX_SEGMENT_COUNT
            ? [doneCount / steps.length]
            : steps.map((_, index) => Number(index < doneCount));
    return (
        <View className="gap-1.5">
            {steps.length > 0 && (
                <View aria-hidden className="flex-row gap-1">
                    {filledRatios.map((filledRatio, index) => (
                        <ProgressSegment key={index} filledRatio={filledRatio} />
                    ))}
                </View>
            )}
            <AppText variant="detail" weight="semibold">
                {formatGoalProgress(steps)}
            </AppText>
        </View>
    );
}
