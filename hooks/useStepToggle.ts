import { hasOpenSteps, setStepDone } from '@/database/actionSteps';
import { getGoal, markGoalAchieved } from '@/database/goals';
import type { ActionStep } from '@/domain/actionStep';
import { isFinishedStatus, type Goal } from '@/domain/goal';
import { useConfirmation } from './useConfirmation';
import { useRecordMutation } from './useRecordMutation';
import { useToast } from './useToast';

type StepChange = Pick<ActionStep, 'id' | 'goalId' | 'done'>;

export type ToggleStep = (step: StepChange) => void;

/** Returns a function that saves the opposite of step.done, and offers "Mark achieved" after the last open step. */
export function useStepToggle(onGoalAchieved?: () => void): ToggleStep {
    const { requestConfirmation } = useConfirmation();
    const showToast = useToast();
    const stepMutation = useRecordMutation(({ database, now }, { id, goalId, done }: StepChange) => {
        setStepDone(database, id, done, now);
        return hasOpenSteps(database, goalId) ? null : getGoal(database, goalId);
    });
    const goalMutation = useRecordMutation(({ database, now }, goalId: string) =>
        markGoalAchieved(database, goalId, now),
    );

    async function offerAchievedStatus(goal: Goal): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Every step is done',
            message: `Mark “${goal.title}” as achieved?`,
            confirmLabel: 'Mark achieved',
            cancelLabel: 'Not yet',
        });
        if (isConfirmed) {
            goalMutation.mutate(goal.id, {
                onSuccess: () => {
                    showToast('Goal achieved');
                    onGoalAchieved?.();
                },
            });
        }
    }

    return ({ id, goalId, done }) =>
        stepMutation.mutate(
            { id, goalId, done: !done },
            {
                onSuccess: (goalWithoutOpenSteps) => {
                    if (goalWithoutOpenSteps && !isFinishedStatus(goalWithoutOpenSteps.status)) {
                        void offerAchievedStatus(goalWithoutOpenSteps);
                    }
                },
            },
        );
}
