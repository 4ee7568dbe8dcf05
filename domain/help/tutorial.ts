export const TUTORIAL_IDS = ['client-and-goal', 'check-in-and-note', 'wrap-plan'] as const;
export type TutorialId = (typeof TUTORIAL_IDS)[number];

/** The size of a video and of its poster, in points. */
export const TUTORIAL_FRAME_SIZE = { width: 400, height: 660 };

export interface TutorialStep {
    startSeconds: number;
    /** Drawn in the picture. */
    caption: string;
    /** Spoken on the description track. */
    description: string;
}

/** Written by scripts/recordTutorials.ts together with the media that it describes. */
export interface Transcript {
    title: string;
    durationSeconds: number;
    steps: TutorialStep[];
}

// A player can report a time slightly before the one that it was told to seek to.
const SEEK_PRECISION_SECONDS = 0.05;

export function getStepIndex(steps: TutorialStep[], timeSeconds: number): number {
    const nextIndex = steps.findIndex((step) => step.startSeconds > timeSeconds + SEEK_PRECISION_SECONDS);
    return (nextIndex === -1 ? steps.length : nextIndex) - 1;
}

/** `formatPlaybackTime(65.8)` returns "1:05". */
export function formatPlaybackTime(timeSeconds: number): string {
    const wholeSeconds = Math.floor(timeSeconds);
    return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
