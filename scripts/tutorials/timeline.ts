import type { Speech } from './speech';
import type { Frame, StoryboardStep } from './types';

export const FRAME_RATE = 25;
/** The silence before and after each description. The first absorbs a late start after a seek. */
export const SPEECH_DELAY_SECONDS = 0.2;
const SPEECH_GAP_SECONDS = 0.8;

export interface CapturedStep extends StoryboardStep {
    speech: Speech;
    frames: Frame[];
}

export interface TimedStep extends CapturedStep {
    startSeconds: number;
}

function roundToFrame(seconds: number): number {
    return Math.round(seconds * FRAME_RATE) / FRAME_RATE;
}

function sumDurations(frames: Frame[]): number {
    return frames.reduce((total, frame) => total + frame.durationSeconds, 0);
}

/** Lengthens the stretchable frames in proportion until the step lasts as long as its speech. */
function stretchFrames({ frames, speech }: CapturedStep): Frame[] {
    const requiredSeconds = SPEECH_DELAY_SECONDS + speech.durationSeconds + SPEECH_GAP_SECONDS;
    const missingSeconds = Math.max(0, requiredSeconds - sumDurations(frames));
    const factor = 1 + missingSeconds / sumDurations(frames.filter((frame) => frame.isStretchable));
    return frames.map((frame) => ({
        ...frame,
        durationSeconds: roundToFrame(frame.durationSeconds * (frame.isStretchable ? factor : 1)),
    }));
}

export function createTimeline(capturedSteps: CapturedStep[]): {
    steps: TimedStep[];
    durationSeconds: number;
} {
    const steps: TimedStep[] = [];
    let durationSeconds = 0;
    for (const step of capturedSteps) {
        const frames = stretchFrames(step);
        steps.push({ ...step, frames, startSeconds: durationSeconds });
        durationSeconds = roundToFrame(durationSeconds + sumDurations(frames));
    }
    return { steps, durationSeconds };
}
