import { noteSchema, type Note } from '@/domain/note';
import type { SessionRecords } from '@/domain/noteInsertion';
import type { Database } from '@/types/database';
import { listClientActionSteps } from './actionSteps';
import { getCheckInByDate } from './checkIns';
import { listGoals } from './goals';
import { upsertRow } from './rows';

export function getNote(database: Database, noteId: string): Note | null {
    return database.getFirstSync<Note>('SELECT * FROM notes WHERE id = ?', [noteId]);
}

/** Throws when the stored note with the same id is final. */
export function saveNote(database: Database, note: Note): void {
    if (database.getFirstSync("SELECT 1 FROM notes WHERE id = ? AND state = 'final'", [note.id])) {
        throw new Error(`noteId ${note.id} has state "final" and cannot be updated`);
    }
    upsertRow(database, 'notes', noteSchema.parse(note));
}

export function deleteNote(database: Database, noteId: string): void {
    database.runSync('DELETE FROM notes WHERE id = ?', [noteId]);
}

export function getSessionRecords(database: Database, clientId: string, sessionDate: string): SessionRecords {
    return {
        sessionDate,
        checkIn: getCheckInByDate(database, clientId, sessionDate),
        goals: listGoals(database, clientId),
        steps: listClientActionSteps(database, clientId, sessionDate),
    };
}
