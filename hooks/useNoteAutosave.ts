import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { getWriteErrorMessage } from '@/domain/errorMessages';
import type { NoteState } from '@/domain/note';
import { commitRecordChange } from '@/services/commitRecordChange';
import { saveEditedNote } from '@/services/saveEditedNote';
import { hasUnsavedChanges, type NoteEditorStore } from '@/stores/noteEditorStore';
import { useDependencies } from './useDependencies';
import { useToast } from './useToast';

// Counted from the first unsaved edit, so that continuous typing cannot postpone the save.
const AUTOSAVE_DELAY_MS = 800;

/** Stores the editor's note with state (by default "draft"), reports a failure, and returns whether it succeeded. */
export type SaveNote = (state?: NoteState) => boolean;

/**
 * Saves the note after each edit, on each app status change and on unmount. The write is synchronous, not a
 * mutation, so that it completes before the screen is removed or the app is suspended.
 */
export function useNoteAutosave(store: NoteEditorStore): SaveNote {
    const dependencies = useDependencies();
    const queryClient = useQueryClient();
    const showToast = useToast();

    const writeNote = useCallback(
        (state: NoteState, isErrorReported: boolean): boolean => {
            const { note, baseNote, isStored } = store.getState();
            if (state === 'draft' && !hasUnsavedChanges(store.getState())) {
                store.setState({ hasSaveFailed: false });
                return true;
            }
            try {
                const savedNote = commitRecordChange(dependencies, (context) =>
                    saveEditedNote(context, { note, expectedNote: isStored ? baseNote : null, state }),
                );
                store.setState({
                    note: savedNote,
                    baseNote: savedNote,
                    isStored: true,
                    hasSaveFailed: false,
                });
                void queryClient.invalidateQueries();
                if (savedNote.id !== note.id) {
                    showToast('Saved as a separate note, because the original was changed or deleted.');
                }
                return true;
            } catch (error) {
                store.setState({ hasSaveFailed: hasUnsavedChanges(store.getState()) });
                if (isErrorReported) {
                    showToast(getWriteErrorMessage(error), { isError: true });
                }
                return false;
            }
        },
        [dependencies, queryClient, showToast, store],
    );

    useEffect(() => {
        let timeoutId: ReturnType<typeof setTimeout> | undefined;

        function flushChanges(): void {
            clearTimeout(timeoutId);
            timeoutId = undefined;
            // Only the first of consecutive failures is reported: the banner stays until a save succeeds.
            writeNote('draft', !store.getState().hasSaveFailed);
        }

        const unsubscribeFromEdits = store.subscribe((state, previousState) => {
            if (state.note !== previousState.note && hasUnsavedChanges(state)) {
                timeoutId ??= setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
            }
        });
        const unsubscribeFromAppStatus = dependencies.appLifecycle.subscribe(flushChanges);
        return () => {
            unsubscribeFromEdits();
            unsubscribeFromAppStatus();
            flushChanges();
        };
    }, [dependencies, store, writeNote]);

    return (state = 'draft') => writeNote(state, true);
}
