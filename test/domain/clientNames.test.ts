import { searchCaseload } from '@/domain/caseload';
import { clientFormSchema, createClientFormValues } from '@/domain/clientForm';
import { getInitials } from '@/domain/clientName';
import { sanitizeInputText } from '@/domain/text';
import { TEST_TODAY } from '../fixtures/time';

test.each([
    ['jose', { displayName: 'JOSÉ M.' }],
    ['José', { displayName: 'Jose M.' }],
    ['pepe', { displayName: 'José M.', preferredName: 'Pepe' }],
    ['o’neil', { displayName: "Ann O'Neil" }],
    ['lukasz ', { displayName: 'Łukasz' }],
])('searching "%s" finds %j', (searchText, names) => {
    const entry = { status: 'active', preferredName: null, ...names };

    expect(searchCaseload([entry], searchText).active).toEqual([entry]);
});

test.each([
    ['Marcus T.', 'MT'],
    ['ann', 'A'],
    ['🌻 Jo van Dyke', 'JD'],
    ['نور أحمد', 'نأ'],
    ['🌻', ''],
])('the initials of "%s" are "%s"', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
});

test('a name of 60 emoji is within the limit', () => {
    const values = { ...createClientFormValues(TEST_TODAY), displayName: '🌻'.repeat(60) };

    expect(clientFormSchema.safeParse(values).success).toBe(true);
});

test('lines pasted into a single-line field are joined by a space', () => {
    expect(sanitizeInputText('Jo\r\n\r\nP.', false)).toBe('Jo P.');
});

test('NUL characters are removed from typed text', () => {
    expect(sanitizeInputText('one\0\ntwo', true)).toBe('one\ntwo');
});
