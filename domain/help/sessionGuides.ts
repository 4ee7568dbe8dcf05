/** The tasks of a visit. Control names are spelled as on screen. */
import type { Guide } from './guide';

export const CLIENTS_GUIDE: Guide = {
    title: 'Keep your caseload',
    summary: 'Add, find and close clients',
    tutorialId: 'client-and-goal',
    sections: [
        {
            heading: 'Add a client',
            steps: [
                'On the caseload, tap Add Client.',
                'Type a display name. A first name and initial is enough.',
                'Tap Save client. Their page opens, with their goals, plans and notes.',
            ],
        },
        {
            heading: 'Find someone',
            paragraphs: [
                'Search by name, or switch between Active, Paused and Closed.',
                'An overdue badge counts the steps and resource follow-ups that are past their date.',
            ],
        },
        {
            heading: 'When your work together ends',
            paragraphs: [
                'Open the client, tap Edit and set Status to Closed. Their records stay.',
                'Delete client removes the client and all their records. It cannot be undone.',
            ],
        },
    ],
};

export const GOALS_GUIDE: Guide = {
    title: 'Set a SMART goal',
    summary: 'Five questions, then small steps',
    tutorialId: 'client-and-goal',
    sections: [
        {
            heading: 'Write it together',
            steps: [
                'Open the client, tap Goals, then Add Goal.',
                'Give it a title in their words. A title is all that a draft needs.',
                'Answer the five SMART questions, then choose Active. The target date has to be today or later.',
                'Tap Add step for each small thing to do, then Save step.',
                'Tap Save goal.',
            ],
        },
        {
            heading: 'Follow through',
            paragraphs: [
                'Tick a step in the goal, in the list of goals or on the agenda. Ticking the last one offers to mark the goal achieved.',
                'A step is overdue from the day after its due date. Steps without a date are never overdue.',
            ],
        },
    ],
};

export const CHECK_INS_GUIDE: Guide = {
    title: 'Do a check-in',
    summary: 'Mood, energy, sleep and stress',
    tutorialId: 'check-in-and-note',
    sections: [
        {
            heading: 'Ask how today is going',
            steps: [
                'Open the client and tap New Check-in.',
                'Tap a score from 1 to 5 on each of the four scales. For Cravings/stress, 5 is the hardest.',
                'If you like, add hours slept, the coping tools they used and a few words.',
                'Tap Save check-in.',
            ],
        },
        {
            heading: 'Look back',
            paragraphs: [
                'Tap Check-ins on the client’s page for a chart of the last 14 days, and how they compare with the 14 before.',
                'There is one check-in per client per day. Starting another opens the first one for changes.',
            ],
        },
    ],
};

export const NOTES_GUIDE: Guide = {
    title: 'Write a session note',
    summary: 'Draft it here, paste it at work',
    tutorialId: 'check-in-and-note',
    sections: [
        {
            heading: 'Write and copy',
            steps: [
                'Open the client and tap New Note.',
                'Choose DAP, SOAP or Narrative. Check the date, the length and how you met.',
                'Tap Insert from today to add the day’s scores, finished steps and active goals.',
                'Add your own words. The draft saves itself as you type.',
                'Tap Copy, then paste the note into your agency’s record.',
            ],
        },
        {
            heading: 'Finish up',
            paragraphs: [
                'Mark final makes a note read-only. You can still copy it, or duplicate it as a new draft.',
                'Copy with details, under the three dots at the top, puts the date, time, minutes and your name above the note.',
                'The Note log, on the agenda, has every client’s notes with their total minutes.',
            ],
        },
    ],
};

export const APPOINTMENTS_GUIDE: Guide = {
    title: 'Plan your week',
    summary: 'Appointments, reminders, agenda',
    sections: [
        {
            heading: 'Book a visit',
            steps: [
                'Open the client, tap Appointments, then Add Appointment.',
                'Give it a title, a date and a time.',
                'Choose a reminder, and whether to add it to the phone’s calendar.',
                'Tap Save appointment. Allow notifications if the phone asks.',
            ],
        },
        {
            heading: 'See what is next',
            paragraphs: [
                'Tap Agenda on the caseload for the week’s appointments, what is overdue or due soon, and your draft notes.',
                'If a reminder does not arrive, look under Reminders in Settings. On Android, allow On-time reminders there too.',
            ],
        },
    ],
};
