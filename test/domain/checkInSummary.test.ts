import { summarizeMetric } from '@/domain/checkInSummary';
import { addCalendarDays, toCalendarDate } from '@/domain/dates';
import { TEST_TODAY } from '../fixtures/time';
import { setTimeZone } from '../support/timeZone';

function createCheckIn(date: string, mood: number) {
    return { date, mood, energy: 3, sleepQuality: 3, stress: 3 };
}

/** The keys are days before today. */
function getMoodSummaryText(moodsByAge: Record<number, number>) {
    const checkIns = Object.entries(moodsByAge).map(([ageInDays, mood]) =>
        createCheckIn(addCalendarDays(TEST_TODAY, -Number(ageInDays)), mood),
    );
    return summarizeMetric(checkIns, 'mood', TEST_TODAY).text;
}

test.each([
    ['one recent check-in is not enough', { 0: 4, 14: 3, 15: 3 }, 'Not enough check-ins'],
    ['missing days do not count toward the average', { 0: 4, 9: 3 }, 'Mood average 3.5'],
    ['one earlier check-in gives no comparison', { 0: 4, 1: 4, 14: 1 }, 'Mood average 4.0'],
    ['a higher average reads "up"', { 0: 4, 1: 3, 2: 3, 14: 3, 15: 2 }, 'Mood average 3.3, up from 2.5'],
    ['a lower average reads "down"', { 0: 1, 1: 2, 14: 5, 15: 5 }, 'Mood average 1.5, down from 5.0'],
    [
        '3.25 and 3.33 read the same, so they are "same as before"',
        { 0: 4, 1: 3, 2: 3, 3: 3, 14: 4, 15: 3, 16: 3 },
        'Mood average 3.3, same as before',
    ],
    [
        'the periods are days 0 to 13 and 14 to 27',
        { 0: 5, 13: 4, 14: 3, 27: 2, 28: 1 },
        'Mood average 4.5, up from 2.5',
    ],
    ['a check-in dated after today is left out', { [-1]: 1, 0: 4, 1: 4 }, 'Mood average 4.0'],
])('%s', (_behavior, moodsByAge, expectedText) => {
    expect(getMoodSummaryText(moodsByAge)).toBe(expectedText);
});

// Each row: the zone, an instant within an hour of midnight, then the dates 0, 13, 14, 27 and 28 days before it.
test.each([
    ['America/Los_Angeles', '2027-03-20T00:30:00-07:00', ['03-20', '03-07', '03-06', '02-21', '02-20']],
    ['America/Los_Angeles', '2027-11-10T23:30:00-08:00', ['11-10', '10-28', '10-27', '10-14', '10-13']],
    ['Australia/Sydney', '2027-10-10T00:30:00+11:00', ['10-10', '09-27', '09-26', '09-13', '09-12']],
    ['Australia/Sydney', '2027-04-10T23:30:00+10:00', ['04-10', '03-28', '03-27', '03-14', '03-13']],
])('in %s at %s, the periods keep 14 days across the daylight saving change', (timeZone, now, monthDays) => {
    setTimeZone(timeZone);
    const checkIns = monthDays.map((monthDay, index) => createCheckIn(`2027-${monthDay}`, 5 - index));

    const { text, dailyScores } = summarizeMetric(checkIns, 'mood', toCalendarDate(now));

    expect(text).toBe('Mood average 4.5, up from 2.5');
    expect(dailyScores.map(({ score }) => score)).toEqual([4, ...Array(12).fill(null), 5]);
});
