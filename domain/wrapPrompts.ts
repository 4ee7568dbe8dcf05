import type { WrapSection } from './wrap';

interface WrapPrompt {
    question: string;
    /** Sentence openings in the client's voice, without the trailing ellipsis. */
    starters: string[];
}

const RESPONSE_STARTER = 'Then I will';

export const WRAP_PROMPTS: Record<WrapSection, WrapPrompt> = {
    wellnessToolbox: {
        question: 'What helps you feel good, or feel better on a hard day?',
        starters: ['I feel better when', 'I enjoy', 'I can talk to', 'I want to try'],
    },
    dailyMaintenance: {
        question: 'What are you like when you are well? What keeps you there every day, and on some days?',
        starters: ['When I am well, I', 'Every day I', 'Some days I need'],
    },
    triggers: {
        question: 'What knocks you off balance, and what will you do when it happens?',
        starters: ['It throws me off when', 'A hard time for me is', RESPONSE_STARTER],
    },
    earlyWarningSigns: {
        question: 'What small changes tell you that something is off, and what will you do about them?',
        starters: ['I notice that I', 'People tell me I', RESPONSE_STARTER],
    },
    breakingDown: {
        question: 'How do you know that things are getting serious, and what will you do right away?',
        starters: ['It is serious when', 'I stop being able to', RESPONSE_STARTER],
    },
    crisisPlan: {
        question: 'If you cannot decide for yourself for a while, what should others know and do?',
        starters: [
            'Step in when',
            'My supporters are',
            'Do not involve',
            'My medications are',
            'Do not give me',
            'Treatments I want are',
            'Treatments I refuse are',
            'Take me to',
            'Do not take me to',
            'It helps me when',
            'It is over when',
        ],
    },
    postCrisisPlan: {
        question: 'After a crisis, what will help you ease back into your life?',
        starters: [
            'In the first days I need',
            'It can wait until later to',
            'I want to thank',
            'I learned that',
        ],
    },
};

const SENTENCE_END_PATTERN = /[.!?…,;:]["”’)]?$/;

/** Removes the last sentence of text when it consists of one of starters and nothing else. */
function removeUnfinishedStarter(text: string, starters: string[]): string {
    const precedingTexts = starters
        .filter((starter) => text.endsWith(starter))
        .map((starter) => text.slice(0, -starter.length).trimEnd());
    return precedingTexts.find((prefix) => prefix === '' || SENTENCE_END_PATTERN.test(prefix)) ?? text;
}

/**
 * Appends starter to text as a new sentence, with a trailing space to continue from. It replaces a member of
 * starters that nothing was typed after.
 */
export function appendSentenceStarter(text: string, starter: string, starters: string[]): string {
    const previousText = removeUnfinishedStarter(text.trimEnd(), starters);
    if (previousText === '') {
        return `${starter} `;
    }
    const separator = SENTENCE_END_PATTERN.test(previousText) ? ' ' : '. ';
    return `${previousText}${separator}${starter} `;
}
