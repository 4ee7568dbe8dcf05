/** The tasks around a client's own plans. Control names are spelled as on screen. */
import type { Guide } from './guide';

export const WRAP_GUIDE: Guide = {
    title: 'Build and share a WRAP',
    summary: 'A wellness plan in their words',
    tutorialId: 'wrap-plan',
    sections: [
        {
            heading: 'Fill in a section',
            steps: [
                'Open the client and tap WRAP.',
                'Tap any of the seven sections and read its question together.',
                'Tap Add entry and type what they say. A sentence starter can help.',
                'Tap Add entry again to save it. Tap Done when they have no more.',
                'Tap an entry to edit, move or delete it.',
            ],
        },
        {
            heading: 'Give them a copy',
            steps: [
                'Tap the share icon at the top of the plan. To include goals, coping tools and resources, use the one on the client’s page.',
                'Read the preview. Notes and check-ins are never in it.',
                'Tap Copy, Print or Share.',
            ],
        },
    ],
};

export const SUPPORTS_GUIDE: Guide = {
    title: 'Gather what helps',
    summary: 'Coping tools and resources',
    sections: [
        {
            heading: 'Coping tools',
            steps: [
                'Open the client and tap Coping Tools.',
                'Tap Add Tool and use their words, or pick an idea from Starter tools.',
                'Tap the star on the ones that work best. Favorites also show in Crisis support.',
            ],
        },
        {
            heading: 'Resources',
            steps: [
                'Open the client, tap Resources, then Add Resource.',
                'Choose the need and name the provider. A phone number in the contact can be called from the list.',
                'Write the next step and set a follow-up date, so that it shows on your agenda.',
            ],
        },
    ],
};

export const CRISIS_GUIDE: Guide = {
    title: 'Help in a crisis',
    summary: 'Their crisis plan, two taps away',
    sections: [
        {
            heading: 'In the moment',
            steps: [
                'If a life is in danger, call 911 first.',
                'Open the client and tap Crisis support.',
                'Call or text 988 from the top of the screen, if they want someone to talk to.',
                'Follow their own Crisis Plan and favorite coping tools, shown below the numbers.',
            ],
        },
        {
            heading: 'What Evenstep does not do',
            paragraphs: [
                'It never calls or alerts anyone by itself, and it does not judge risk from check-in scores. Follow your agency’s crisis steps.',
                '988 and 911 are United States lines. Anywhere else, dial the local emergency number.',
            ],
        },
    ],
};

export const CLIENT_VIEW_GUIDE: Guide = {
    title: 'Hand over the phone',
    summary: 'Show a client only their own plans',
    sections: [
        {
            heading: 'Use client view',
            steps: [
                'Open the client and tap Hand to client, then Start client view.',
                'They can do today’s check-in and open their goals, WRAP, coping tools, resources and crisis support.',
                'When you have the phone back, tap Hand back to worker and unlock it.',
            ],
        },
        {
            heading: 'What stays private',
            paragraphs: [
                'Your caseload, your notes and other clients are out of reach, even after a restart. Nothing can be deleted or shared.',
                'On a phone without a passcode, anyone can leave client view by confirming. Your other apps are never locked, so stay close by.',
            ],
        },
    ],
};
