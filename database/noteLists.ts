import type { NoteLogEntry, NoteLogFilter, NoteSummary, NoteTotals } from '@/domain/noteLog';
import type { Database, SqlValue } from '@/types/database';

export const NOTE_LOG_PAGE_SIZE = 50;
const EXCERPT_LENGTH = 160;
const EXCERPT_MATCH_OFFSET = 24;

const SUMMARY_COLUMNS = 'notes.id, clientId, format, sessionDate, startTime, durationMin, contactType, state';
// The columns of notesByDate, so that SQLite needs no sort and every offset sees the same order.
const LOG_ORDER = 'sessionDate DESC, notes.updatedAt DESC, state DESC, durationMin DESC, notes.rowid DESC';

// iOS keyboards type ’ where others type '.
const NORMALIZED_BODY = "replace(body, '’', '''')";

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

interface SqlCondition {
    condition: string;
    parameters: Record<string, SqlValue>;
}

function normalizeApostrophes(text: string): string {
    return text.replaceAll('’', "'");
}

function createRangeCondition({ startDate, endDate, isDraftsOnly }: NoteLogFilter): SqlCondition {
    return {
        condition: `sessionDate BETWEEN $startDate AND $endDate ${isDraftsOnly ? "AND state = 'draft'" : ''}`,
        parameters: { $startDate: startDate, $endDate: endDate },
    };
}

/** Reads each body in the range once, in rowid order, so that the totals and the page need not read them again. */
function createSearchCondition(database: Database, filter: NoteLogFilter): SqlCondition {
    const { condition, parameters } = createRangeCondition(filter);
    const searchTerm = normalizeApostrophes(filter.searchTerm);
    // The first LIKE accepts any character for an apostrophe, so that only its matches are normalized.
    const exactMatch = searchTerm.includes("'") ? `AND ${NORMALIZED_BODY} LIKE $pattern ESCAPE '\\'` : '';
    const matches = database.getFirstSync<{ rowids: string }>(
        `SELECT json_group_array(rowid) AS rowids FROM notes
         WHERE rowid IN (SELECT rowid FROM notes WHERE ${condition})
           AND body LIKE replace($pattern, '''', '_') ESCAPE '\\' ${exactMatch}`,
        { ...parameters, $pattern: `%${searchTerm.replace(/[\\%_]/g, '\\$&')}%` },
    );
    return {
        // The unary + keeps SQLite on the date index, which covers both queries.
        condition: `${condition} AND +rowid IN (SELECT value FROM json_each($rowids))`,
        parameters: { ...parameters, $rowids: matches?.rowids ?? '[]' },
    };
}

export function getNoteLogPage(database: Database, filter: NoteLogFilter, offset: number): NoteLogPage {
    const { condition, parameters } =
        filter.searchTerm === '' ? createRangeCondition(filter) : createSearchCondition(database, filter);
    const totals =
        offset === 0
            ? database.getFirstSync<NoteTotals>(
                  `SELECT count(*) AS noteCount, total(durationMin) AS totalMinutes FROM notes WHERE ${condition}`,
                  parameters,
              )
            : null;
    const excerptStart = `max(1, instr(lower(${NORMALIZED_BODY}), lower($searchTerm)) - ${EXCERPT_MATCH_OFFSET})`;
    const entries = database.getAllSync<NoteLogEntry>(
        `SELECT ${SUMMARY_COLUMNS}, displayName,
                iif(${excerptStart} > 1, '…', '') || substr(body, ${excerptStart}, ${EXCERPT_LENGTH}) AS excerpt
         FROM notes JOIN clients ON clients.id = clientId
         WHERE notes.rowid IN (
             SELECT rowid FROM notes WHERE ${condition}
             ORDER BY ${LOG_ORDER} LIMIT ${NOTE_LOG_PAGE_SIZE} OFFSET $offset)
         ORDER BY ${LOG_ORDER}`,
        { ...parameters, $searchTerm: normalizeApostrophes(filter.searchTerm), $offset: offset },
    );
    return { entries, totals };
}
