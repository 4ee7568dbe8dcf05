import type { NoteLogEntry, NoteLogFilter, NoteSummary, NoteTotals } from '@/domain/noteLog';
import type { Database } from '@/types/database';
import { createBodyCondition, NORMALIZED_BODY, normalizeApostrophes, type SqlFragment } from './noteSearch';

export const NOTE_LOG_PAGE_SIZE = 50;
const EXCERPT_LENGTH = 160;
const EXCERPT_MATCH_OFFSET = 24;

const SUMMARY_COLUMNS = 'notes.id, clientId, format, sessionDate, startTime, durationMin, contactType, state';
// The columns of notesByDate, so that SQLite needs no sort and every offset sees the same order.
const LOG_ORDER = 'sessionDate DESC, updatedAt DESC, state DESC, durationMin DESC, noteRowid DESC';

export interface NoteLogPage {
    entries: NoteLogEntry[];
    /** Covers the matching notes of every page. */
    totals: NoteTotals;
}

export function listClientNotes(database: Database, clientId: string): NoteSummary[] {
    return database.getAllSync<NoteSummary>(
        `SELECT ${SUMMARY_COLUMNS}, substr(body, 1, ${EXCERPT_LENGTH}) AS excerpt
         FROM notes WHERE clientId = ? ORDER BY sessionDate DESC, updatedAt DESC`,
        [clientId],
    );
}

/** Defines "matches": the rowid and the order columns of each note that passes filter. */
function createMatchesClause({ startDate, endDate, isDraftsOnly, searchTerm }: NoteLogFilter): SqlFragment {
    const select = 'SELECT rowid AS noteRowid, sessionDate, updatedAt, state, durationMin FROM notes';
    const condition = `sessionDate BETWEEN $startDate AND $endDate ${isDraftsOnly ? "AND state = 'draft'" : ''}`;
    const parameters = { $startDate: startDate, $endDate: endDate };
    if (searchTerm === '') {
        // Each use of matches reads notesByDate, which covers it.
        return { sql: `WITH matches AS NOT MATERIALIZED (${select} WHERE ${condition})`, parameters };
    }
    // Each body is read once. For a long range, a table scan takes a third of the time of lookups through the index.
    const bodyCondition = createBodyCondition(searchTerm);
    return {
        sql: `WITH matches AS MATERIALIZED (${select} NOT INDEXED WHERE ${condition} AND ${bodyCondition.sql})`,
        parameters: { ...parameters, ...bodyCondition.parameters },
    };
}

/** rowids is a JSON array. An excerpt starts shortly before the first occurrence of searchTerm. */
function listLogEntries(database: Database, rowids: string, searchTerm: string): NoteLogEntry[] {
    const excerptStart = `max(1, instr(lower(${NORMALIZED_BODY}), lower($searchTerm)) - ${EXCERPT_MATCH_OFFSET})`;
    return database.getAllSync<NoteLogEntry>(
        `SELECT ${SUMMARY_COLUMNS}, displayName,
                iif(${excerptStart} > 1, '…', '') || substr(body, ${excerptStart}, ${EXCERPT_LENGTH}) AS excerpt
         FROM json_each($rowids) AS page
         JOIN notes ON notes.rowid = page.value
         JOIN clients ON clients.id = clientId
         ORDER BY page.key`,
        { $rowids: rowids, $searchTerm: normalizeApostrophes(searchTerm) },
    );
}

export function getNoteLogPage(database: Database, filter: NoteLogFilter, offset: number): NoteLogPage {
    const matchesClause = createMatchesClause(filter);
    // An aggregate query always returns one row.
    const { rowids, ...totals } = database.getFirstSync(
        `${matchesClause.sql}
         SELECT count(*) AS noteCount, total(durationMin) AS totalMinutes, (
             SELECT json_group_array(noteRowid ORDER BY ${LOG_ORDER})
             FROM (SELECT * FROM matches ORDER BY ${LOG_ORDER} LIMIT ${NOTE_LOG_PAGE_SIZE} OFFSET $offset)
         ) AS rowids
         FROM matches`,
        { ...matchesClause.parameters, $offset: offset },
    ) as NoteTotals & { rowids: string };
    return { entries: listLogEntries(database, rowids, filter.searchTerm), totals };
}
