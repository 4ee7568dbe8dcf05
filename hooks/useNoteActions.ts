import { StackActions, useNavigation } from '@react-navigation/native';
import { deleteNote, saveNote } from '@/database/notes';
import { toCalendarDate } from '@/domain/dates';
import type { Note } from '@/domain/note';
import { hasWrittenText } from '@/domain/noteBody';
import { formatNoteWithDetails } from '@/domain/noteDetails';
import { duplicateNote } from '@/domain/noteDraft';
import { discardUnsavedChanges, type NoteEditorStore } from '@/stores/noteEditorStore';
import { useConfirmation } from './useConfirmation';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useDependencies } from './useDependencies';
import type { SaveNote } from './useNoteAutosave';
import { useRecordId } from './useRecordId';
import { useRecordMutation } from './useRecordMutation';
import { useSettings } from './useSettings';
import { useTextActions } from './useTextActions';
import { useToast } from './useToast';

export interface NoteActions {
    copyBody: () => void;
    copyWithDetails: () => void;
    shareBody: () => void;
    createDuplicate: () => void;
    confirmFinalize: () => void;
    confirmDelete: () => void;
}

/** Each action reads the store when it runs, so it includes edits whose save is pending. */
export function useNoteActions(store: NoteEditorStore, saveEdits: SaveNote): NoteActions {
    const navigation = useNavigation();
    const { clock } = useDependencies();
    const settings = useSettings();
    const showToast = useToast();
    const { requestConfirmation } = useConfirmation();
    const { copyText, shareText } = useTextActions();
    const duplicateId = useRecordId(undefined);
    const deleteMutation = useRecordMutation(({ database }, noteId: string) => deleteNote(database, noteId));
    const deleteAfterConfirmation = useConfirmedDelete(deleteMutation, () => {
        discardUnsavedChanges(store);
        navigation.goBack();
    });
    const duplicateMutation = useRecordMutation(({ database, now }, note: Note) =>
        saveNote(
            database,
            duplicateNote(note, { id: duplicateId, sessionDate: toCalendarDate(now), updatedAt: now }),
        ),
    );

    function requireWrittenText(action: (note: Note) => Promise<void> | void): () => void {
        return () => {
            const { note } = store.getState();
            if (hasWrittenText(note.body)) {
                void action(note);
            } else {
                showToast('This note is empty. Write something first.', { isError: true });
            }
        };
    }

    function createDuplicate(note: Note): void {
        if (saveEdits()) {
            duplicateMutation.mutate(note, {
                onSuccess: () => {
                    showToast('Duplicated as a new draft');
                    navigation.dispatch(
                        StackActions.replace('NoteEditor', { clientId: note.clientId, noteId: duplicateId }),
                    );
                },
            });
        }
    }

    async function confirmFinalize(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Mark this note final?',
            message: 'A final note cannot be changed. You can still copy it, share it or duplicate it.',
            confirmLabel: 'Mark final',
            cancelLabel: 'Keep as draft',
        });
        if (isConfirmed && saveEdits('final')) {
            showToast('Marked final');
        }
    }

    function confirmDelete(): void {
        const { id, state } = store.getState().note;
        void deleteAfterConfirmation(id, {
            title: `Delete this ${state} note?`,
            message: 'Its text and session details are removed from this phone. It cannot be undone.',
            confirmLabel: 'Delete note',
            successMessage: 'Note deleted',
        });
    }

    return {
        copyBody: requireWrittenText((note) => copyText(note.body)),
        copyWithDetails: requireWrittenText((note) =>
            copyText(formatNoteWithDetails(note, settings, clock.uses24HourFormat())),
        ),
        shareBody: requireWrittenText((note) => shareText(note.body)),
        createDuplicate: requireWrittenText(createDuplicate),
        confirmFinalize: requireWrittenText(confirmFinalize),
        confirmDelete,
    };
}
