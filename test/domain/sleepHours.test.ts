import { sleepHoursTextSchema, stepSleepHours } from '@/domain/sleepHours';

test.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    ['.5', 0.5],
    [' 7.5 ', 7.5],
    ['7,5', 7.5],
    ['8.', 8],
    ['24', 24],
])('"%s" parses as %s', (text, expectedHours) => {
    expect(sleepHoursTextSchema.parse(text)).toBe(expectedHours);
});

test.each(['24.5', '7.25', '-1', '.', '7:30', '1e1', '0x10', 'seven'])(
    '"%s" is refused with the range',
    (text) => {
        expect(sleepHoursTextSchema.safeParse(text).error.issues[0].message).toBe(
            'Hours slept can be 0 to 24, in half hours, such as 7.5',
        );
    },
);

test.each([
    ['', 1, 7],
    ['', -1, 7],
    ['7', 1, 7.5],
    ['7', -1, 6.5],
    ['7.2', 1, 7.5],
    ['7.2', -1, 7],
    ['0', -1, 0],
    ['24', 1, 24],
    ['99', -1, 24],
] as const)('stepping "%s" by %d gives %d', (text, direction, expectedHours) => {
    expect(stepSleepHours(text, direction)).toBe(expectedHours);
});
