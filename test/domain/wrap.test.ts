import { formatWrapVersion } from '@/domain/wrap';
import { formatPageRange, getPage } from '@/domain/wrapPages';
import { appendSentenceStarter } from '@/domain/wrapPrompts';

const STARTERS = ['I enjoy', 'I notice that I', 'Then I will'];

test('the version is the local date of versionDate', () => {
    const plan = { id: 'plan', clientId: 'client', versionDate: '2027-01-09T04:00:00.000Z' };

    expect(formatWrapVersion(plan)).toBe('Version of Jan 8, 2027');
});

test.each([
    ['', 'Then I will '],
    ['Payday', 'Payday. Then I will '],
    ['Payday. ', 'Payday. Then I will '],
    ['I hear “no.”', 'I hear “no.” Then I will '],
])('a starter after %j gives %j', (text, expectedText) => {
    expect(appendSentenceStarter(text, 'Then I will', STARTERS)).toBe(expectedText);
});

test.each([
    ['Then I will ', 'Then I will '],
    ['I notice that I ', 'Then I will '],
    ['Payday. I notice that I ', 'Payday. Then I will '],
])('the unfinished starter in %j is replaced, giving %j', (text, expectedText) => {
    expect(appendSentenceStarter(text, 'Then I will', STARTERS)).toBe(expectedText);
});

test('the words of a starter are kept when they end a longer sentence', () => {
    expect(appendSentenceStarter('I do what I enjoy', 'Then I will', STARTERS)).toBe(
        'I do what I enjoy. Then I will ',
    );
});

test.each([
    [-5, 1000, 'Entries 1 to 20 of 1,000'],
    [20, 1000, 'Entries 21 to 40 of 1,000'],
    [20, 30, 'Entries 11 to 30 of 30'],
    [Infinity, 21, 'Entries 2 to 21 of 21'],
])('start index %d with %i entries shows "%s"', (startIndex, entryCount, expectedRange) => {
    expect(formatPageRange(getPage(startIndex, entryCount))).toBe(expectedRange);
});
