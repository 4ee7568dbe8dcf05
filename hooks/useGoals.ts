import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { clearOpenStepDates, countOpenDatedSteps } from '@/database/actionSteps';
import {
    deleteGoal,
    getGoal,
    getGoalWithSteps,
    listGoalsWithSteps,
    saveGoal,
    type GoalWithSteps,
} from '@/database/goals';
import { isFinishedStatus } from '@/domain/goal';
import type { GoalFormValues } from '@/domain/goalForm';
import { formatCount } from '@/domain/text';
import { commitRecordChange } from '@/services/commitRecordChange';
import { useClientEditorQuery, useClientScreenQuery, type WithClient } from './useClientQuery';
import { useConfirmation, type ChoiceRequest } from './useConfirmation';
import { useDependencies } from './useDependencies';
import { useRecordMutation } from './useRecordMutation';
import { useToday } from './useTime';

export type EditedGoal = WithClient<{ goal: GoalWithSteps | null }>;

export function useGoals(clientId: string): UseQueryResult<WithClient<{ goals: GoalWithSteps[] }> | null> {
    const today = useToday();
    return useClientScreenQuery(clientId, ['goals', today], (database) => ({
        goals: listGoalsWithSteps(database, clientId, today),
    }));
}

/** While isNew, a missing row gives `goal: null` rather than null data. */
export function useEditedGoal(
    clientId: string,
    goalId: string,
    isNew: boolean,
): UseQueryResult<EditedGoal | null> {
    const today = useToday();
    const query = useClientEditorQuery(clientId, ['goal', goalId], (database) => {
        const goal = getGoalWithSteps(database, goalId, today);
        return goal || isNew ? { goal } : null;
    });
    const { refetch } = query;

    // today is not in the query key, because a new key would unmount the form at midnight.
    useEffect(() => void refetch(), [refetch, today]);

    return query;
}

function createStepDateRequest(stepCount: number): ChoiceRequest<'clear' | 'keep'> {
    return {
        title: 'Clear the due dates?',
        message: `This goal has ${formatCount(stepCount, 'open step')} with a due date. Steps without a date never count as overdue.`,
        choices: [
            { value: 'clear', label: 'Clear dates', variant: 'primary' },
            { value: 'keep', label: 'Keep dates' },
        ],
    };
}

/** Offers to clear the dates of open steps when the goal becomes finished. Resolves false if that is cancelled. */
export function useSaveGoal(
    clientId: string,
    goalId: string,
): UseMutationResult<boolean, Error, GoalFormValues> {
    const dependencies = useDependencies();
    const { requestChoice } = useConfirmation();

    async function saveValues(values: GoalFormValues): Promise<boolean> {
        const storedGoal = getGoal(dependencies.database, goalId);
        const isFinishing = isFinishedStatus(values.status) && values.status !== storedGoal?.status;
        const stepCount = isFinishing ? countOpenDatedSteps(dependencies.database, goalId) : 0;
        const choice = stepCount > 0 ? await requestChoice(createStepDateRequest(stepCount)) : 'keep';
        if (choice === null) {
            return false;
        }
        commitRecordChange(dependencies, ({ database, now }) => {
            const createdAt = storedGoal?.createdAt ?? now;
            saveGoal(database, { ...values, id: goalId, clientId, createdAt, updatedAt: now });
            if (choice === 'clear') {
                clearOpenStepDates(database, goalId, now);
            }
        });
        return true;
    }

    return useMutation({ mutationFn: saveValues });
}

export function useDeleteGoal(): UseMutationResult<void, Error, string> {
    return useRecordMutation(({ database }, goalId: string) => deleteGoal(database, goalId));
}
