import { noteSchema, type Note } from '@/domain/note';
import type { Database } from '@/types/database';
import { upsertRow } from './rows';

export function getNote(database: Database, noteId: string): Note | null {
    return database.getFirstSync<Note>('SELECT * FROM notes WHERE id = ?', [noteId]);
}

export function saveNote(database: Database, note: Note): void {
    upsertRow(database, 'notes', noteSchema.parse(note));
}
