import { shallow } from 'zustand/shallow';
import { getNote, saveNote } from '@/database/notes';
import type { Note, NoteState } from '@/domain/note';
import type { WriteContext } from './commitRecordChange';

interface NoteEdit {
    note: Note;
    /** The row as the editor last read or wrote it, or null for a new note. */
    expectedNote: Note | null;
    state: NoteState;
}

/**
 * Stores note and returns its row. If its row was changed, finalized or deleted since expectedNote, the note is stored
 * under a new id, so that neither version is lost.
 */
export function saveEditedNote(
    { database, now, createId }: WriteContext,
    { note, expectedNote, state }: NoteEdit,
): Note {
    const hasConflict = !shallow(getNote(database, note.id), expectedNote);
    const savedNote: Note = {
        ...note,
        id: hasConflict ? createId() : note.id,
        state,
        finalizedAt: state === 'final' ? now : null,
        updatedAt: now,
    };
    saveNote(database, savedNote);
    // SQLite can alter text, such as a lone surrogate, and the next call must not see that as a conflict.
    return getNote(database, savedNote.id) as Note;
}
