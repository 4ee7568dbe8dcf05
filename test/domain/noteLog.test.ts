import { changeRangeBound, formatHoursAndMinutes, getPeriodRange } from '@/domain/noteLog';
import { setTimeZone } from '../support/timeZone';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
    test.each([
        ['week', '2027-01-01', '2026-12-27', '2027-01-02'],
        ['week', '2027-03-14', '2027-03-14', '2027-03-20'],
        ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ] as const)('the %s of %s runs from %s to %s', (period, today, startDate, endDate) => {
        setTimeZone(timeZone);

        expect(getPeriodRange(period, today)).toEqual({ startDate, endDate });
    });
});

test('a start date after the end date moves the end date', () => {
    const range = changeRangeBound(
        { startDate: '2027-01-01', endDate: '2027-01-31' },
        'startDate',
        '2027-02-05',
    );

    expect(range).toEqual({ startDate: '2027-02-05', endDate: '2027-02-05' });
});

test.each([
    [59, null],
    [60, '1 hour'],
    [121, '2 hours 1 minute'],
])('%d minutes read as %j', (totalMinutes, expectedText) => {
    expect(formatHoursAndMinutes(totalMinutes)).toBe(expectedText);
});
