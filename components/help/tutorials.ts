import checkInDescription from '@/assets/tutorials/check-in-and-note.m4a';
import checkInTranscript from '@/assets/tutorials/check-in-and-note.json';
import checkInVideo from '@/assets/tutorials/check-in-and-note.mp4';
import checkInPoster from '@/assets/tutorials/check-in-and-note.png';
import clientTranscript from '@/assets/tutorials/client-and-goal.json';
import clientDescription from '@/assets/tutorials/client-and-goal.m4a';
import clientVideo from '@/assets/tutorials/client-and-goal.mp4';
import clientPoster from '@/assets/tutorials/client-and-goal.png';
import wrapTranscript from '@/assets/tutorials/wrap-plan.json';
import wrapDescription from '@/assets/tutorials/wrap-plan.m4a';
import wrapVideo from '@/assets/tutorials/wrap-plan.mp4';
import wrapPoster from '@/assets/tutorials/wrap-plan.png';
import type { Transcript, TutorialId } from '@/domain/help/tutorial';

/** A transcript with the asset ids of its media. */
export interface Tutorial extends Transcript {
    video: number;
    descriptionTrack: number;
    poster: number;
}

export const TUTORIALS: Record<TutorialId, Tutorial> = {
    'client-and-goal': {
        ...clientTranscript,
        video: clientVideo,
        descriptionTrack: clientDescription,
        poster: clientPoster,
    },
    'check-in-and-note': {
        ...checkInTranscript,
        video: checkInVideo,
        descriptionTrack: checkInDescription,
        poster: checkInPoster,
    },
    'wrap-plan': {
        ...wrapTranscript,
        video: wrapVideo,
        descriptionTrack: wrapDescription,
        poster: wrapPoster,
    },
};
