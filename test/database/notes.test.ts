import { getNoteLogPage, listClientNotes, NOTE_LOG_PAGE_SIZE } from '@/database/noteLists';
import { getNote, saveNote } from '@/database/notes';
import { DEFAULT_CLIENT_ID, insertTestClient, insertTestNote } from '../fixtures/records';
import { createTestDatabase } from '../support/database';

const JANUARY_FILTER = {
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    isDraftsOnly: false,
    searchTerm: '',
};

let database;

beforeEach(() => {
    database = createTestDatabase();
    insertTestClient(database);
});

function readLog(filterOverrides = {}, offset = 0) {
    return getNoteLogPage(database, { ...JANUARY_FILTER, ...filterOverrides }, offset);
}

test('saveNote refuses to change a final note', () => {
    const note = insertTestNote(database, { state: 'final' });

    expect(() => saveNote(database, { ...note, state: 'draft', body: 'Changed' })).toThrow(
        'has state "final"',
    );
    expect(getNote(database, note.id)).toEqual(note);
});

test('a client’s list holds only their notes, newest first', () => {
    insertTestClient(database, { id: 'other' });
    insertTestNote(database, { clientId: 'other' });
    insertTestNote(database, { id: 'older', sessionDate: '2027-01-02' });
    insertTestNote(database, { id: 'newer', sessionDate: '2027-01-09' });

    expect(listClientNotes(database, DEFAULT_CLIENT_ID).map((note) => note.id)).toEqual(['newer', 'older']);
});

test('the log includes both ends of the range and nothing outside it', () => {
    ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].forEach((sessionDate) =>
        insertTestNote(database, { sessionDate }),
    );

    expect(readLog().entries.map((entry) => entry.sessionDate)).toEqual(['2027-01-31', '2027-01-01']);
});

test('an empty range totals 0', () => {
    expect(readLog().totals).toEqual({ noteCount: 0, totalMinutes: 0 });
});

describe.each(['', 'bus'])('with more than one page and search term %j', (searchTerm) => {
    const noteCount = NOTE_LOG_PAGE_SIZE + 7;

    beforeEach(() => Array.from({ length: noteCount }).forEach(() => insertTestNote(database)));

    test('totals cover every page', () => {
        expect(readLog({ searchTerm }).totals).toEqual({ noteCount, totalMinutes: noteCount * 30 });
    });

    test('the pages hold each note once', () => {
        const ids = [0, NOTE_LOG_PAGE_SIZE].flatMap((offset) =>
            readLog({ searchTerm }, offset).entries.map((entry) => entry.id),
        );

        expect([ids.length, new Set(ids).size]).toEqual([noteCount, noteCount]);
    });
});

test('the drafts filter and the search apply together to the totals', () => {
    insertTestNote(database, { body: 'Rent', durationMin: 20 });
    insertTestNote(database, { body: 'Rent', state: 'final' });
    insertTestNote(database, { body: 'Food' });

    expect(readLog({ isDraftsOnly: true, searchTerm: 'rent' }).totals).toEqual({
        noteCount: 1,
        totalMinutes: 20,
    });
});

test.each([
    ['50%', 'Paid 50% of it', 'Paid 500'],
    ['a_b', 'a_b', 'a b'],
    ['a\\b', 'a\\b', 'ab'],
    ["it's", 'It’s done', 'It seems done'],
    ['it’s', "It's done", 'It seems done'],
    ["we'll", 'We’ll call', 'We all call'],
    ["'", 'We’ll call', 'We all call'],
    ['eviction', 'EVICTION notice', 'Conviction'],
    ['see 😀 vet', 'To see 😀 vets', 'To see vets'],
    ['שלום', 'אמר שלום', 'אמר שלא'],
])('a search for %j matches %j and not %j', (searchTerm, matchingBody, otherBody) => {
    insertTestNote(database, { body: matchingBody });
    insertTestNote(database, { body: otherBody });

    expect(readLog({ searchTerm }).entries.map((entry) => entry.excerpt)).toEqual([matchingBody]);
});

test('the excerpt of a search result is the text around the match', () => {
    insertTestNote(database, { body: `${'a'.repeat(5000)}Voucher${'b'.repeat(4000)}` });

    expect(readLog({ searchTerm: 'voucher' }).entries[0].excerpt).toMatch(/^…a{24}Voucherb{129}$/);
});
