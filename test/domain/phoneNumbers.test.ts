import { findPhoneNumbers } from '@/domain/phoneNumbers';

function listNumbers(text: string) {
    return findPhoneNumbers(text).map(({ number }) => number);
}

test.each([
    '(510) 555-0142',
    '(510)555-0142',
    '510-555-0142',
    '510.555.0142',
    '510 555 0142',
    '510/555-0142',
    '5105550142',
    '1-510-555-0142',
    '1 (510) 555-0142',
    '+1 510 555 0142',
    '+15105550142',
    '510\u2011555\u20110142',
    '(510)\u00a0555\u20130142',
    'Ask for Lena at 510-555-0142.',
    'Phone #510-555-0142',
    'Phone/fax: 510-555-0142',
    'Lena-510-555-0142',
    '88 Alder St, Oakland, CA 94612 510-555-0142',
    'Suite 200 510-555-0142',
    'Apt 1 510-555-0142',
    'Boise, ID 510-555-0142',
    'Crisis unit: 510-555-0142',
    'Emergency room 510 555 0142',
    '510-555-0142 9 to 5',
])('%p has the number (510) 555-0142', (text) => {
    expect(listNumbers(text)).toEqual(['(510) 555-0142']);
});

test.each([
    '',
    '2027-01-15 10am',
    '01/15/2027',
    '1.15.2027',
    '20270115',
    'Oakland, CA 94612-2345',
    '94612 2345 6th floor',
    '20255 5014 2nd St',
    '211 Main St',
    '911 Broadway, Oakland',
    'Meet at 988 Market St',
    'Suite 211',
    'Room: 311',
    'Bus 211',
    '$211',
    'Fee 1,211.50',
    'Open 900-1700',
    'Suite 200 555-0142',
    'Case #2025550142',
    'Member ID: 5105550142',
    '123-45-6789',
    '55105550142999',
    'https://example.org/listing/5105550142',
    '5105550142@example.org',
    'Fax: 1 (510) 555-0142',
    '510-555-0142 (fax)',
])('%p has no number to call', (text) => {
    expect(listNumbers(text)).toEqual([]);
});

test.each([
    '211',
    '2-1-1',
    'Call 211 for a bed',
    'Dial 2-1-1.',
    '211 (24 hours)',
    '211 helpline',
    'Lena\n211\nOakland',
])('%p has the service code 211', (text) => {
    expect(listNumbers(text)).toEqual(['211']);
});

test.each([
    '510-555-0142 x211',
    '510-555-0142x211',
    '510-555-0142, ext. 211',
    '510-555-0142 (Extension 211)',
    '510-555-0142 #211',
])('the extension of %p is separate from the number', (text) => {
    expect(findPhoneNumbers(text)).toEqual([{ number: '(510) 555-0142', extension: '211' }]);
});

test.each(['510-555-0142/510-555-0143', '510-555-0142 510-555-0143', 'Desk 5105550142\nCell 5105550143'])(
    '%p has two numbers',
    (text) => {
        expect(listNumbers(text)).toEqual(['(510) 555-0142', '(510) 555-0143']);
    },
);

test('a service code is found beside a full number', () => {
    expect(listNumbers('211 or 510-555-0142')).toEqual(['211', '(510) 555-0142']);
});

test('a number written twice is returned once', () => {
    expect(listNumbers('510-555-0142, or (510) 555-0142')).toEqual(['(510) 555-0142']);
});

test('the letters of a toll-free number become keypad digits', () => {
    expect(listNumbers('1-800-662-HELP (4357)')).toEqual(['(800) 662-4357']);
});

test('an international number keeps its country code', () => {
    expect(listNumbers('+52 664 555 0142')).toEqual(['+52 664 555 0142']);
});
