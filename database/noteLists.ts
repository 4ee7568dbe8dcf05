import type { NoteLogEntry, NoteLogFilter, NoteSummary, NoteTotals } from '@/domain/noteLog';
import type { Database, SqlValue } from '@/types/database';

export const NOTE_LOG_PAGE_SIZE = 50;
const EXCERPT_LENGTH = 160;
const EXCERPT_MATCH_OFFSET = 24;

const SUMMARY_COLUMNS = 'notes.id, clientId, format, sessionDate, startTime, durationMin, contactType, state';
// The columns of notesByDate, so that SQLite needs no sort and every offset sees the same order.
const LOG_ORDER = 'sessionDate DESC, notes.updatedAt DESC, state DESC, durationMin DESC, notes.rowid DESC';

export interface NoteLogPage {
    entries: NoteLogEntry[];
    /** Covers all matching notes. Only the page at offset 0 has it. */
    totals: NoteTotals | null;
}

export function listClientNotes(database: Database, clientId: string): NoteSummary[] {
    return database.getAllSync<NoteSummary>(
        `SELECT ${SUMMARY_COLUMNS}, substr(body, 1, ${EXCERPT_LENGTH}) AS excerpt
         FROM notes WHERE clientId = ? ORDER BY sessionDate DESC, updatedAt DESC`,
        [clientId],
    );
}

function createCondition({ startDate, endDate, isDraftsOnly, searchTerm }: NoteLogFilter): {
    condition: string;
    parameters: Record<string, SqlValue>;
} {
    const conditions = ['sessionDate BETWEEN $startDate AND $endDate'];
    const parameters: Record<string, SqlValue> = { $startDate: startDate, $endDate: endDate };
    if (isDraftsOnly) {
        conditions.push("state = 'draft'");
    }
    if (searchTerm !== '') {
        conditions.push("body LIKE $pattern ESCAPE '\\'");
        parameters.$pattern = `%${searchTerm.replace(/[\\%_]/g, '\\$&')}%`;
    }
    return { condition: conditions.join(' AND '), parameters };
}

export function getNoteLogPage(database: Database, filter: NoteLogFilter, offset: number): NoteLogPage {
    const { condition, parameters } = createCondition(filter);
    const totals =
        offset === 0
            ? database.getFirstSync<NoteTotals>(
                  `SELECT count(*) AS noteCount, total(durationMin) AS totalMinutes FROM notes WHERE ${condition}`,
                  parameters,
              )
            : null;
    const excerptStart = `max(1, instr(lower(body), lower($searchTerm)) - ${EXCERPT_MATCH_OFFSET})`;
    const entries = database.getAllSync<NoteLogEntry>(
        `SELECT ${SUMMARY_COLUMNS}, displayName,
                iif(${excerptStart} > 1, '…', '') || substr(body, ${excerptStart}, ${EXCERPT_LENGTH}) AS excerpt
         FROM notes JOIN clients ON clients.id = clientId
         WHERE notes.rowid IN (
             SELECT rowid FROM notes WHERE ${condition}
             ORDER BY ${LOG_ORDER} LIMIT ${NOTE_LOG_PAGE_SIZE} OFFSET $offset)
         ORDER BY ${LOG_ORDER}`,
        { ...parameters, $searchTerm: filter.searchTerm, $offset: offset },
    );
    return { entries, totals };
}
