import { useState } from 'react';
import { deleteActionStep, saveStepDetails, type StepDetails } from '@/database/actionSteps';
import { stepFormSchema, type ActionStep, type StepFormValues } from '@/domain/actionStep';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useDependencies } from './useDependencies';
import { useConfirmDiscard } from './useLeaveGuard';
import { useRecordMutation } from './useRecordMutation';
import { useToast } from './useToast';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

const NEW_STEP_VALUES: StepFormValues = { text: '', dueDate: null };

export interface StepEditor {
    form: ValidatedForm<StepFormValues, StepFormValues>;
    /** Null while the editor is closed. */
    editedStep: { id: string; isNew: boolean } | null;
    hasUnsavedChanges: boolean;
    /** Saves any unsaved changes, then opens step or, without one, a new step. */
    openStep: (step?: ActionStep) => Promise<void>;
    /** Asks before discarding unsaved changes. */
    closeStep: () => Promise<void>;
    /** Resolves false when validation or the write fails. The editor then stays open. */
    saveStep: () => Promise<boolean>;
    /** saveStep, or true at once when there are no unsaved changes. */
    saveUnsavedChanges: () => Promise<boolean>;
    confirmDelete: (step: ActionStep) => Promise<void>;
}

/** The state of the one step that is open for editing inside the goal editor. */
export function useStepEditor(clientId: string, goalId: string): StepEditor {
    const { createId } = useDependencies();
    const confirmDiscard = useConfirmDiscard();
    const showToast = useToast();
    const form = useValidatedForm(stepFormSchema, NEW_STEP_VALUES);
    const [editedStep, setEditedStep] = useState<StepEditor['editedStep']>(null);
    const hasUnsavedChanges = form.formState.isDirty && editedStep !== null;
    const saveMutation = useRecordMutation(({ database, now }, details: StepDetails) =>
        saveStepDetails(database, details, now),
    );
    const deleteMutation = useRecordMutation(({ database }, stepId: string) =>
        deleteActionStep(database, stepId),
    );
    const deleteAfterConfirmation = useConfirmedDelete(deleteMutation, () => setEditedStep(null));

    async function closeStep(): Promise<void> {
        if (!hasUnsavedChanges || (await confirmDiscard())) {
            setEditedStep(null);
        }
    }

    async function saveStep(): Promise<boolean> {
        let isSaved = false;
        if (editedStep) {
            await form.submit(async (values) => {
                await saveMutation.mutateAsync({ ...values, id: editedStep.id, goalId, clientId });
                showToast(editedStep.isNew ? 'Step added' : 'Step saved');
                setEditedStep(null);
                isSaved = true;
            });
        }
        return isSaved;
    }

    async function saveUnsavedChanges(): Promise<boolean> {
        return !hasUnsavedChanges || (await saveStep());
    }

    async function openStep(step?: ActionStep): Promise<void> {
        if (await saveUnsavedChanges()) {
            form.reset(step ? { text: step.text, dueDate: step.dueDate } : NEW_STEP_VALUES);
            setEditedStep({ id: step?.id ?? createId(), isNew: step === undefined });
        }
    }

    function confirmDelete(step: ActionStep): Promise<void> {
        return deleteAfterConfirmation(step.id, {
            title: 'Delete this step?',
            message: `“${step.text}” will be removed from the goal. It cannot be undone.`,
            confirmLabel: 'Delete step',
            successMessage: 'Step deleted',
        });
    }

    return {
        form,
        editedStep,
        hasUnsavedChanges,
        openStep,
        closeStep,
        saveStep,
        saveUnsavedChanges,
        confirmDelete,
    };
}
