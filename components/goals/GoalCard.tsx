import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GoalWithSteps } from '@/database/goals';
import { isDoneOnDate } from '@/domain/actionStep';
import { formatDayInSentence } from '@/domain/dateFormat';
import { isFinishedStatus } from '@/domain/goal';
import { formatGoalProgress } from '@/domain/goalProgress';
import { formatCount, joinDetails } from '@/domain/text';
import type { ToggleStep } from '@/hooks/useStepToggle';
import { AppButton } from '../ui/AppButton';
import { createOverdueCountBadge } from '../ui/Badge';
import { Card, Separator } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { GoalProgress } from './GoalProgress';
import { StepCheckbox } from './StepCheckbox';

const MAX_LISTED_STEP_COUNT = 8;

const FINISHED_STATUS_ICONS = {
    achieved: { icon: Award, tone: 'success' },
    dropped: { icon: Archive, tone: 'muted' },
} as const;

interface GoalCardProps {
    goal: GoalWithSteps;
    today: string;
    onOpen: () => void;
    onToggleStep: ToggleStep;
}

/** Steps done today stay listed, so that an accidental toggle can be reversed. */
function CurrentSteps({ goal, today, onOpen, onToggleStep }: GoalCardProps): ReactNode {
    const currentSteps = goal.steps.filter((step) => !step.done || isDoneOnDate(step, today));
    const remainingCount = currentSteps.length - MAX_LISTED_STEP_COUNT;
    return (
        <View className="pb-1.5">
            <View className="px-4 pb-2">
                <GoalProgress steps={goal.steps} />
            </View>
            {currentSteps.slice(0, MAX_LISTED_STEP_COUNT).map((step, index) => (
                <View key={step.id}>
                    {index > 0 && <Separator />}
                    <View className="px-4">
                        <StepCheckbox step={step} today={today} onToggle={onToggleStep} />
                    </View>
                </View>
            ))}
            {remainingCount > 0 && (
                <AppButton
                    label={`See ${formatCount(remainingCount, 'more step')}`}
                    variant="plain"
                    className="mx-4"
                    onPress={onOpen}
                />
            )}
        </View>
    );
}

export function GoalCard(props: GoalCardProps): ReactNode {
    const { goal, today, onOpen } = props;
    const { title, status, targetDate, steps } = goal;

    if (isFinishedStatus(status)) {
        return (
            <Card className="py-1">
                <ListRow
                    title={title}
                    details={[formatGoalProgress(steps)]}
                    leading={<IconTile {...FINISHED_STATUS_ICONS[status]} />}
                    badge={createOverdueCountBadge(steps.filter((step) => step.isOverdue).length)}
                    onPress={onOpen}
                />
            </Card>
        );
    }
    return (
        <Card className="py-1">
            <ListRow
                title={title}
                details={[
                    joinDetails([
                        targetDate && `Target ${formatDayInSentence(targetDate, today)}`,
                        steps.length === 0 && formatGoalProgress(steps),
                    ]),
                ]}
                onPress={onOpen}
            />
            {steps.length > 0 && <CurrentSteps {...props} />}
        </Card>
    );
}
