import type { ScreenRecorder } from './ScreenRecorder';

export interface StoryboardStep {
    /** At most two lines in the picture: about 55 characters. */
    caption: string;
    /** Says what happens on screen, for someone who cannot see it. */
    description: string;
    perform: (recorder: ScreenRecorder) => Promise<void>;
    /** Uses this step's last screenshot in the poster. Exactly one step sets it. */
    isPoster?: boolean;
}

/** The one source of a video's actions, captions, description track and transcript. */
export interface Storyboard {
    title: string;
    posterColors: [top: string, bottom: string];
    steps: StoryboardStep[];
}

export interface Frame {
    screenshot: Buffer;
    tapMarker?: { x: number; y: number; radius: number };
    durationSeconds: number;
    /** Whether the frame is held longer when the step's speech outlasts its actions. */
    isStretchable: boolean;
}
