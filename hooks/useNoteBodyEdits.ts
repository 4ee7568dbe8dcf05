import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { getSessionRecords } from '@/database/notes';
import type { Client } from '@/domain/client';
import { formatDayInSentence } from '@/domain/dateFormat';
import { toCalendarDate } from '@/domain/dates';
import type { NoteFormat } from '@/domain/note';
import { applyNoteFormat, insertLines } from '@/domain/noteBody';
import { createSessionLines } from '@/domain/noteInsertion';
import { formatCount } from '@/domain/text';
import { updateNote, type NoteEditorStore } from '@/stores/noteEditorStore';
import { useDependencies } from './useDependencies';
import { useLengthLimit } from './useLengthLimit';
import { useToast } from './useToast';

interface NoteBodyEdits {
    changeBody: (body: string) => void;
    changeFormat: (format: NoteFormat) => void;
    insertSessionLines: () => void;
}

/** Each edit is refused whole, with a message, when the body would pass its limit. */
export function useNoteBodyEdits(store: NoteEditorStore, client: Client): NoteBodyEdits {
    const { database, clock } = useDependencies();
    const showToast = useToast();
    const checkLength = useLengthLimit('a note', MAX_MULTILINE_LENGTH);

    function changeBody(body: string): void {
        if (checkLength(body)) {
            updateNote(store, { body });
        }
    }

    function changeFormat(format: NoteFormat): void {
        const { note } = store.getState();
        const body = applyNoteFormat(note.body, format);
        if (format !== note.format && checkLength(body)) {
            updateNote(store, { format, body });
            store.setState({ cursorIndex: null });
        }
    }

    function readSessionLines(sessionDate: string): string[] | null {
        try {
            return createSessionLines(
                client.displayName,
                getSessionRecords(database, client.id, sessionDate),
            );
        } catch {
            showToast('Could not read the check-in and goals. Please try again.', { isError: true });
            return null;
        }
    }

    function insertSessionLines(): void {
        const { note, cursorIndex } = store.getState();
        const day = formatDayInSentence(note.sessionDate, toCalendarDate(clock.getNow()));
        const lines = readSessionLines(note.sessionDate);
        if (lines === null) {
            return;
        }
        const newLines = lines.filter((line) => !note.body.includes(line));
        if (newLines.length === 0) {
            showToast(
                lines.length === 0
                    ? `Nothing to insert from ${day}: no check-in, completed step or active goal.`
                    : `Everything from ${day} is already in the note.`,
            );
            return;
        }
        const insertion = insertLines(note.body, newLines, cursorIndex);
        if (checkLength(insertion.body)) {
            updateNote(store, { body: insertion.body });
            store.setState({ cursorIndex: insertion.cursorIndex });
            showToast(`Inserted ${formatCount(newLines.length, 'line')} from ${day}`);
        }
    }

    return { changeBody, changeFormat, insertSessionLines };
}
