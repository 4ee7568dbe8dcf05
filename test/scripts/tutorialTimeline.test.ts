import { createTimeline } from '@/scripts/tutorials/timeline';

function createStep(speechSeconds: number) {
    return {
        speech: { durationSeconds: speechSeconds },
        frames: [
            { durationSeconds: 0.4, isStretchable: true },
            { durationSeconds: 0.2, isStretchable: false },
            { durationSeconds: 0.8, isStretchable: true },
        ],
    };
}

function getFrameDurations({ steps }) {
    return steps[0].frames.map((frame) => frame.durationSeconds);
}

test('long speech stretches only the stretchable frames, in proportion', () => {
    expect(getFrameDurations(createTimeline([createStep(2.8)]))).toEqual([1.2, 0.2, 2.4]);
});

test('short speech leaves the frames unchanged', () => {
    expect(getFrameDurations(createTimeline([createStep(0.3)]))).toEqual([0.4, 0.2, 0.8]);
});

test('each step starts where the previous one ends', () => {
    const timeline = createTimeline([createStep(2.8), createStep(0.3), createStep(2.8)]);

    expect(timeline).toMatchObject({
        steps: [{ startSeconds: 0 }, { startSeconds: 3.8 }, { startSeconds: 5.2 }],
        durationSeconds: 9,
    });
});
