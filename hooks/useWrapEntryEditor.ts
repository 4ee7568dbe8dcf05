import { useEffect, useState } from 'react';
import {
    wrapEntryFormSchema,
    type WrapEntry,
    type WrapEntryFormValues,
    type WrapSection,
} from '@/domain/wrap';
import { addWrapEntry, updateWrapEntry } from '@/services/wrapChanges';
import { useConfirmDiscard, useLeaveGuard } from './useLeaveGuard';
import { useRecordMutation } from './useRecordMutation';
import { useToast } from './useToast';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

type EditorTarget =
    { mode: 'add'; section: WrapSection; hasAddedEntry: boolean } | { mode: 'edit'; entryId: string };

export interface WrapEntryEditor {
    form: ValidatedForm<WrapEntryFormValues, WrapEntryFormValues>;
    isAdding: boolean;
    /** True while isAdding and the field has no text. */
    isNewEntryEmpty: boolean;
    editedEntry: WrapEntry | undefined;
    startAdding: (section: WrapSection) => Promise<boolean>;
    startEditing: (entry: WrapEntry) => Promise<boolean>;
    /** Like startAdding and startEditing, it asks before discarding text and resolves false if the user declines. */
    close: () => Promise<boolean>;
    /** After an addition the editor stays open and empty, for the next entry. */
    save: () => Promise<void>;
}

/** The one text field of the WRAP screen, which holds either a new entry or an existing one. */
export function useWrapEntryEditor(clientId: string, entries: WrapEntry[]): WrapEntryEditor {
    const showToast = useToast();
    const confirmDiscard = useConfirmDiscard();
    const addMutation = useRecordMutation(addWrapEntry);
    const updateMutation = useRecordMutation(updateWrapEntry);
    const [target, setTarget] = useState<EditorTarget | null>(null);
    const form = useValidatedForm(wrapEntryFormSchema, { text: '' });
    const { reset } = form;
    const { isDirty, isSubmitSuccessful } = form.formState;
    const isAdding = target?.mode === 'add';
    const editedEntry =
        target?.mode === 'edit' ? entries.find((entry) => entry.id === target.entryId) : undefined;
    useLeaveGuard(isDirty);

    useEffect(() => {
        if (isSubmitSuccessful) {
            reset({ text: '' });
        }
    }, [isSubmitSuccessful, reset]);

    async function changeTarget(nextTarget: EditorTarget | null, text = ''): Promise<boolean> {
        if (isDirty && !(await confirmDiscard())) {
            return false;
        }
        reset({ text });
        setTarget(nextTarget);
        return true;
    }

    async function saveValues({ text }: WrapEntryFormValues): Promise<void> {
        if (target?.mode === 'add') {
            await addMutation.mutateAsync({ clientId, section: target.section, text });
            showToast('Entry added');
            setTarget({ ...target, hasAddedEntry: true });
            return;
        }
        if (editedEntry && text !== editedEntry.text) {
            await updateMutation.mutateAsync({ ...editedEntry, text });
            showToast('Entry saved');
        }
        setTarget(null);
    }

    async function save(): Promise<void> {
        // The second press of a double tap finds the field emptied by the first, which is not an input error.
        const isRepeatedPress = isAdding && target.hasAddedEntry && !isDirty;
        if (!isRepeatedPress) {
            await form.submit(saveValues);
        }
    }

    return {
        form,
        isAdding,
        isNewEntryEmpty: isAdding && !isDirty,
        editedEntry,
        startAdding: (section) => changeTarget({ mode: 'add', section, hasAddedEntry: false }),
        startEditing: (entry) => changeTarget({ mode: 'edit', entryId: entry.id }, entry.text),
        close: () => changeTarget(null),
        save,
    };
}
