import { formatPlaybackTime, getStepIndex } from '@/domain/help/tutorial';

const STEPS = [0, 4, 9.2].map((startSeconds) => ({ startSeconds, caption: '', description: '' }));

test.each([
    [0, 0],
    [3.9, 0],
    [4, 1],
    [9.199, 2],
    [60, 2],
])('at %d s the step index is %d', (timeSeconds, expectedIndex) => {
    expect(getStepIndex(STEPS, timeSeconds)).toBe(expectedIndex);
});

test.each([
    [0, '0:00'],
    [59.96, '0:59'],
    [65.8, '1:05'],
])('%d s is shown as %s', (timeSeconds, expectedText) => {
    expect(formatPlaybackTime(timeSeconds)).toBe(expectedText);
});
