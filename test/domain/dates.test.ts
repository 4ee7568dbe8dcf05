import { formatClockTime, formatDay, formatInstant } from '@/domain/dateFormat';
import { addCalendarDays, countDaysBetween, toCalendarDate, toInstant } from '@/domain/dates';
import { TEST_TODAY } from '../fixtures/time';
import { setTimeZone } from '../support/timeZone';

test.each([
    ['America/Los_Angeles', '2027-01-13T07:59:00Z', '2027-01-12'],
    ['America/Los_Angeles', '2027-01-13T08:00:00Z', '2027-01-13'],
    ['Australia/Sydney', '2027-01-12T12:59:00Z', '2027-01-12'],
    ['Australia/Sydney', '2027-01-12T13:00:00Z', '2027-01-13'],
])('in %s, %s falls on %s', (timeZone, instant, expectedDate) => {
    setTimeZone(timeZone);

    expect(toCalendarDate(instant)).toBe(expectedDate);
});

describe.each([
    {
        timeZone: 'America/Los_Angeles',
        dayBefore: '2027-03-13',
        dayAfter: '2027-03-15',
        expectedInstant: '2027-03-15T16:00:00.000Z',
    },
    {
        timeZone: 'Australia/Sydney',
        dayBefore: '2027-04-03',
        dayAfter: '2027-04-05',
        expectedInstant: '2027-04-04T23:00:00.000Z',
    },
])('across a daylight saving change in $timeZone', ({ timeZone, dayBefore, dayAfter, expectedInstant }) => {
    beforeEach(() => setTimeZone(timeZone));

    test('adding days counts calendar days', () => {
        expect(addCalendarDays(dayBefore, 2)).toBe(dayAfter);
    });

    test('the days between two dates are whole', () => {
        expect(countDaysBetween(dayBefore, dayAfter)).toBe(2);
    });

    test('a wall-clock time uses the new offset', () => {
        expect(toInstant(dayAfter, '09:00')).toBe(expectedInstant);
    });
});

test.each([
    ['2027-01-11', 'Yesterday'],
    ['2027-01-12', 'Today'],
    ['2027-01-21', 'Jan 21'],
    ['2026-12-30', 'Dec 30, 2026'],
])('%s reads "%s"', (date, expectedText) => {
    expect(formatDay(date, TEST_TODAY)).toBe(expectedText);
});

test.each([
    ['2027-01-12T22:00:00Z', 'Today 2:00 PM'],
    ['2027-01-14T17:00:00Z', 'Thu 9:00 AM'],
    ['2027-01-19T21:00:00Z', 'Jan 19, 1:00 PM'],
])('%s reads "%s"', (instant, expectedText) => {
    expect(formatInstant(instant, { today: TEST_TODAY, is24Hour: false })).toBe(expectedText);
});

test('five past midnight reads as 12:05 AM', () => {
    expect(formatClockTime('00:05', false)).toBe('12:05 AM');
});
