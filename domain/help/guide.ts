import type { TutorialId } from './tutorial';

export interface GuideSection {
    heading: string;
    paragraphs?: string[];
    /** Shown numbered. */
    steps?: string[];
    /** The words of an acronym, each shown with its initial. */
    terms?: { name: string; meaning: string }[];
}

export interface Guide {
    title: string;
    summary: string;
    /** The video that shows the same task. */
    tutorialId?: TutorialId;
    sections: GuideSection[];
}
