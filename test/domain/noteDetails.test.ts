import { formatNoteWithDetails, listNoteDetails } from '@/domain/noteDetails';
import { createNoteDraft, durationFormSchema } from '@/domain/noteDraft';
import { TEST_NOW, TEST_TODAY } from '../fixtures/time';

function createNote(overrides = {}) {
    return createNoteDraft({
        id: 'note',
        clientId: 'client',
        sessionDate: TEST_TODAY,
        updatedAt: TEST_NOW,
        body: 'We met.',
        ...overrides,
    });
}

test('details that are not set are left out', () => {
    const text = formatNoteWithDetails(createNote(), { workerName: null, workerCredential: null }, false);

    expect(text).toBe('Date: Jan 12, 2027\nDuration: 30 minutes\nContact: In person\n\nWe met.');
});

test.each([
    ['on a 24-hour clock', { startTime: '13:45' }, true, '13:45 to 14:15'],
    ['past midnight', { startTime: '23:45' }, false, '11:45 PM to 12:15 AM (next day)'],
    [
        'across a daylight saving change',
        { sessionDate: '2027-03-14', startTime: '01:45' },
        false,
        '1:45 AM to 3:15 AM',
    ],
])('the end time is correct %s', (_name, overrides, is24Hour, expectedValue) => {
    expect(listNoteDetails(createNote(overrides), is24Hour)).toContainEqual({
        label: 'Time',
        value: expectedValue,
    });
});

test.each([
    ['1', 1],
    [' 600 ', 600],
])('duration %j parses as %d', (text, durationMin) => {
    expect(durationFormSchema.parse({ durationMin: text })).toEqual({ durationMin });
});

test.each(['', '0', '601', '1.5', '-5', '1e2', 'an hour'])('duration %j is refused', (text) => {
    expect(durationFormSchema.safeParse({ durationMin: text }).error.issues).toMatchObject([
        { message: 'Enter whole minutes from 1 to 600' },
    ]);
});
