import type { ReactNode } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { GoalStatusField } from '@/components/goals/GoalStatusField';
import { SmartFields } from '@/components/goals/SmartFields';
import { StepList } from '@/components/goals/StepList';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import type { GoalWithSteps } from '@/database/goals';
import { createGoalFormSchema, getGoalFormValues, type GoalFormValues } from '@/domain/goalForm';
import { formatCount } from '@/domain/text';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useDeleteGoal, useEditedGoal, useSaveGoal, type EditedGoal } from '@/hooks/useGoals';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useStepEditor } from '@/hooks/useStepEditor';
import { useStepToggle } from '@/hooks/useStepToggle';
import { useToday } from '@/hooks/useTime';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/types/routes';

interface GoalFormProps extends EditedGoal {
    goalId: string;
    /** Called when a new goal is saved without leaving the editor. */
    onCreated: () => void;
}

function GoalForm({ client, goal, goalId, onCreated }: GoalFormProps): ReactNode {
    const showToast = useToast();
    const activationContext = { storedStatus: goal?.status, today: useToday() };
    const form = useValidatedForm(createGoalFormSchema(activationContext), getGoalFormValues(goal));
    const stepEditor = useStepEditor(client.id, goalId);
    const leaveScreen = useLeaveGuard(form.formState.isDirty || stepEditor.hasUnsavedChanges);
    const toggleStep = useStepToggle(() => form.resetField('status', { defaultValue: 'achieved' }));
    const saveMutation = useSaveGoal(client.id, goalId);
    const deleteAfterConfirmation = useConfirmedDelete(useDeleteGoal(), leaveScreen);

    async function saveAndLeave(values: GoalFormValues): Promise<void> {
        if ((await stepEditor.saveUnsavedChanges()) && (await saveMutation.mutateAsync(values))) {
            showToast(values.status === 'draft' ? 'Goal saved as a draft' : 'Goal saved');
            leaveScreen();
        }
    }

    async function createGoalAndAddStep(values: GoalFormValues): Promise<void> {
        await saveMutation.mutateAsync(values);
        form.reset(values);
        onCreated();
        await stepEditor.openStep();
    }

    function confirmDelete({ title, steps }: GoalWithSteps): Promise<void> {
        const stepsText = steps.length > 0 ? ` and its ${formatCount(steps.length, 'step')}` : '';
        return deleteAfterConfirmation(goalId, {
            title: 'Delete this goal?',
            message: `This deletes “${title}”${stepsText}. It cannot be undone.`,
            confirmLabel: 'Delete goal',
            successMessage: 'Goal deleted',
        });
    }

    return (
        <FormScreen form={form} subtitle={client.displayName} saveLabel="Save goal" onSave={saveAndLeave}>
            <TextField control={form.control} name="title" label="Title" />
            <GoalStatusField form={form} context={activationContext} />
            <SmartFields control={form.control} />
            <StepList
                steps={goal?.steps ?? []}
                editor={stepEditor}
                onToggleStep={toggleStep}
                onAddStep={() => (goal ? stepEditor.openStep() : form.submit(createGoalAndAddStep))}
            />
            {goal && <DeleteButton label="Delete goal" onPress={() => confirmDelete(goal)} />}
        </FormScreen>
    );
}

export function GoalEditorScreen({ navigation, route }: ScreenProps<'GoalEditor'>): ReactNode {
    const goalId = useRecordId(route.params.goalId);
    const query = useEditedGoal(route.params.clientId, goalId, route.params.goalId === undefined);
    return (
        <QueryBoundary query={query} recordName="goal">
            {(editedGoal) => (
                <GoalForm
                    {...editedGoal}
                    goalId={goalId}
                    onCreated={() => navigation.setParams({ goalId })}
                />
            )}
        </QueryBoundary>
    );
}
