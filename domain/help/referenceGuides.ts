import { SMART_FIELD_LABELS, SMART_FIELD_QUESTIONS, SMART_FIELDS } from '../goal';
import type { NoteFormat } from '../note';
import { NOTE_SECTIONS } from '../noteBody';
import type { Guide, GuideSection } from './guide';

function listNoteTerms(format: NoteFormat): GuideSection['terms'] {
    return NOTE_SECTIONS[format].map(({ heading, prompt }) => ({
        name: heading.replace(':', ''),
        meaning: prompt,
    }));
}

export const TERMS_GUIDE: Guide = {
    title: 'What the letters mean',
    summary: 'SMART, WRAP, DAP and SOAP',
    sections: [
        {
            heading: 'SMART',
            paragraphs: ['Five questions that turn a wish into a goal.'],
            terms: SMART_FIELDS.map((field) => ({
                name: SMART_FIELD_LABELS[field],
                meaning: SMART_FIELD_QUESTIONS[field],
            })),
        },
        {
            heading: 'WRAP',
            paragraphs: [
                'Wellness Recovery Action Plan. A person’s own plan for staying well, noticing when things change, and getting through a crisis. The client decides what goes in it.',
            ],
        },
        { heading: 'DAP', paragraphs: ['A session note in three parts.'], terms: listNoteTerms('dap') },
        {
            heading: 'SOAP',
            paragraphs: ['A session note in four parts. Use the format that your agency asks for.'],
            terms: listNoteTerms('soap'),
        },
    ],
};

export const PRIVACY_GUIDE: Guide = {
    title: 'Where your records go',
    summary: 'What stays here, what can leave',
    sections: [
        {
            heading: 'What stays on this phone',
            paragraphs: [
                'Every client, plan, check-in and note. Evenstep has no account and no server, works without a connection, and collects nothing about you or your clients.',
                'Evenstep tells the phone to leave your records out of its cloud backup, so a file that you export is your only backup.',
            ],
        },
        {
            heading: 'What can leave, when you choose',
            paragraphs: [
                'Text that you copy goes on the clipboard, where other apps can read it and the phone may sync it to your other devices.',
                'A note, plan or appointment that you share or print goes to the app or printer that you pick.',
                'An exported backup holds every record, and anyone who gets the file can read it.',
                'Reminders can show on the lock screen, and calendar events can sync to other devices. They say only that there is an appointment, unless you turn on Show appointment titles in Settings.',
            ],
        },
        {
            heading: 'Your part',
            paragraphs: [
                'Set a phone passcode, turn on App lock in Settings, and use a first name and initial for each client.',
                'Ask your agency what its privacy rules let you keep on a phone. Evenstep does not replace its record system.',
            ],
        },
    ],
};

export const BACKUP_GUIDE: Guide = {
    title: 'Back up your records',
    summary: 'Before a phone is lost or replaced',
    sections: [
        {
            heading: 'Make a backup',
            steps: [
                'Open Settings and tap Export backup.',
                'Save the file somewhere off this phone that your agency allows. Anyone who gets it can read it.',
                'Tap Yes when Evenstep asks whether you saved it. The caseload reminds you when a new backup is due.',
            ],
        },
        {
            heading: 'Bring it back',
            steps: [
                'Open Settings, tap Import backup, then Choose a file.',
                'Check the file’s date and what it holds.',
                'Tap Merge to combine it with what is on this phone, or Replace to keep only the backup.',
            ],
        },
        {
            heading: 'Before you give up a phone',
            paragraphs: ['Make a backup, then tap Erase all data in Settings. Erasing cannot be undone.'],
        },
    ],
};
