/** One store per open editor. Components select single fields, so that a keystroke re-renders only the body. */
import { createStore, type StoreApi } from 'zustand';
import type { Note } from '@/domain/note';
import { isUntouchedNote } from '@/domain/noteDraft';

export interface NoteEditorState {
    /** What the editor shows. */
    note: Note;
    /** The last saved or loaded value, or the initial value of a new note. */
    baseNote: Note;
    /** Whether baseNote has a row in the database. */
    isStored: boolean;
    hasSaveFailed: boolean;
    isBodyFocused: boolean;
    /** Null until the user places the cursor in the body. */
    cursorIndex: number | null;
}

export type NoteEditorStore = StoreApi<NoteEditorState>;

export function createNoteEditorStore(note: Note, isStored: boolean): NoteEditorStore {
    return createStore<NoteEditorState>(() => ({
        note,
        baseNote: note,
        isStored,
        hasSaveFailed: false,
        isBodyFocused: false,
        cursorIndex: null,
    }));
}

export function hasUnsavedChanges({ note, baseNote, isStored }: NoteEditorState): boolean {
    return isStored ? note !== baseNote : !isUntouchedNote(note, baseNote);
}

export function updateNote(store: NoteEditorStore, changes: Partial<Note>): void {
    store.setState(({ note }) => ({ note: { ...note, ...changes } }));
}

/** Cancels a pending save. The editor keeps showing its text while the screen closes. */
export function discardUnsavedChanges(store: NoteEditorStore): void {
    store.setState(({ note }) => ({ baseNote: note, isStored: true, hasSaveFailed: false }));
}
