import type { Note } from '../note';
import { mergeById, selectLaterRecord } from './mergeById';
import { areRecordsEqual } from './recordChanges';

function hasLaterEdits(draft: Note, finalNote: Note): boolean {
    const { state, finalizedAt, updatedAt } = finalNote;
    return (
        draft.updatedAt > updatedAt &&
        !areRecordsEqual({ ...draft, state, finalizedAt, updatedAt }, finalNote)
    );
}

/** A draft is copied at most once: after the merge, the note with its old id is final and never changes. */
export function mergeNotes(phoneNotes: Note[], fileNotes: Note[], createId: () => string): Note[] {
    const copiedDrafts: Note[] = [];
    const notes = mergeById(phoneNotes, fileNotes, (phoneNote, fileNote) => {
        if (phoneNote.state === 'final') {
            return phoneNote;
        }
        if (fileNote.state === 'draft') {
            return selectLaterRecord(phoneNote, fileNote);
        }
        if (hasLaterEdits(phoneNote, fileNote)) {
            copiedDrafts.push({ ...phoneNote, id: createId() });
        }
        return fileNote;
    });
    return [...notes, ...copiedDrafts];
}
