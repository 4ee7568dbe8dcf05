/** The words of the sample caseload. Every person and provider is fictional. Day offsets count from today. */
import type { Client } from '@/domain/client';
import type { CopingTool } from '@/domain/copingTool';
import type { Goal } from '@/domain/goal';
import type { Resource } from '@/domain/resource';
import type { WrapSection } from '@/domain/wrap';

export interface SampleGoal extends Pick<
    Goal,
    'title' | 'specific' | 'measurable' | 'achievable' | 'relevant' | 'status'
> {
    targetDayOffset: number;
    steps: { text: string; dayOffset: number; done?: boolean }[];
}

const STATE_ID_GOAL: SampleGoal = {
    title: 'Get my state ID',
    specific: 'Replace my ID at the Broadway DMV',
    measurable: 'The card is in my wallet',
    achievable: 'I qualify for the fee waiver',
    relevant: 'I need it to apply for housing',
    status: 'active',
    targetDayOffset: 34,
    steps: [
        { text: 'Ask the house for a residency letter', dayOffset: -12, done: true },
        { text: 'Find my Social Security card', dayOffset: -6, done: true },
        { text: 'Order my birth certificate', dayOffset: 0, done: true },
        { text: 'Pick up the fee waiver form', dayOffset: -1 },
        { text: 'Go to the DMV appointment', dayOffset: 8 },
    ],
};
const WALKING_GOAL: SampleGoal = {
    title: 'Walk three mornings a week',
    specific: 'Walk around the reservoir before breakfast',
    measurable: 'Three marks on my calendar each week',
    achievable: 'It takes twenty minutes',
    relevant: 'I sleep better when I move',
    status: 'active',
    targetDayOffset: 48,
    steps: [],
};
const HOME_GROUP_GOAL: SampleGoal = {
    title: 'Find a home group',
    specific: 'Try three meetings and pick one',
    measurable: 'I go to the same one four weeks running',
    achievable: 'Two are on my bus line',
    relevant: 'I do better when people expect me',
    status: 'achieved',
    targetDayOffset: -20,
    steps: [
        { text: 'Get the meeting list', dayOffset: -60, done: true },
        { text: 'Visit three meetings', dayOffset: -40, done: true },
    ],
};
const JOB_GOAL: SampleGoal = {
    title: 'Start a part-time job',
    specific: 'Apply for kitchen work near home',
    measurable: 'Five applications sent',
    achievable: 'I cooked for six years',
    relevant: 'I want to pay my own rent',
    status: 'active',
    targetDayOffset: 60,
    steps: [
        { text: 'Update my résumé at the library', dayOffset: -3 },
        { text: 'Renew my food handler card', dayOffset: 4 },
        { text: 'Ask Lena for a reference', dayOffset: 11 },
    ],
};
const DOCTOR_GOAL: SampleGoal = {
    title: 'See a doctor again',
    specific: 'Have a first visit at the community clinic',
    measurable: 'I leave with a follow-up date',
    achievable: 'My coverage is active now',
    relevant: 'My knee keeps me from working',
    status: 'active',
    targetDayOffset: 25,
    steps: [
        { text: 'Call to book the visit', dayOffset: 2 },
        { text: 'Write down my questions', dayOffset: 14 },
    ],
};

export interface SampleClient
    extends
        Pick<Client, 'displayName' | 'program'>,
        Partial<Pick<Client, 'preferredName' | 'pronouns' | 'status'>> {
    goals?: SampleGoal[];
    /** The next of a series of weekly visits. */
    nextVisit?: { dayOffset: number; time: string };
    hasFullPlans?: boolean;
    hasDraftNote?: boolean;
}

export const SAMPLE_CLIENTS: SampleClient[] = [
    {
        displayName: 'Marcus T.',
        preferredName: 'Marc',
        pronouns: 'he/him',
        program: 'soberLiving',
        goals: [HOME_GROUP_GOAL, WALKING_GOAL, STATE_ID_GOAL],
        nextVisit: { dayOffset: 0, time: '10:30' },
        hasFullPlans: true,
        hasDraftNote: true,
    },
    {
        displayName: 'Alicia R.',
        pronouns: 'she/her',
        program: 'peer',
        goals: [JOB_GOAL],
        nextVisit: { dayOffset: 0, time: '14:00' },
    },
    {
        displayName: 'Devon W.',
        pronouns: 'they/them',
        program: 'ecm',
        goals: [DOCTOR_GOAL],
        nextVisit: { dayOffset: 2, time: '09:00' },
        hasDraftNote: true,
    },
    {
        displayName: 'José M.',
        preferredName: 'Pepe',
        pronouns: 'he/him',
        program: 'caseManagement',
        goals: [WALKING_GOAL],
        nextVisit: { dayOffset: 1, time: '11:00' },
    },
    { displayName: 'Jo P.', program: 'peer' },
    {
        displayName: 'Sam N.',
        program: 'soberLiving',
        goals: [HOME_GROUP_GOAL],
        nextVisit: { dayOffset: 9, time: '13:00' },
    },
    {
        displayName: 'Tasha B.',
        pronouns: 'she/her',
        program: 'ecm',
        goals: [DOCTOR_GOAL],
        nextVisit: { dayOffset: 0, time: '16:15' },
    },
    {
        displayName: 'Wen L.',
        program: 'peer',
        goals: [WALKING_GOAL],
        nextVisit: { dayOffset: 4, time: '15:30' },
    },
    { displayName: 'Kiran S.', program: 'peer', status: 'paused', goals: [WALKING_GOAL] },
    { displayName: 'Noor A.', program: 'caseManagement', status: 'paused' },
    { displayName: 'Renée D.', program: 'soberLiving', status: 'closed', goals: [HOME_GROUP_GOAL] },
];

export const SAMPLE_WRAP: Record<WrapSection, string[]> = {
    wellnessToolbox: [
        'Cooking for the house',
        'A long shower and clean clothes',
        'Old soul records',
        'Calling my sister on Sundays',
    ],
    dailyMaintenance: [
        'When I am well, I joke around and answer my phone.',
        'Every day I eat breakfast and get outside.',
        'Some days I need a nap or an extra meeting.',
    ],
    triggers: [
        'Payday. I plan dinner with the house.',
        'Arguments. Call Andre before I react.',
        'Passing 5th Street. I take the 22 bus.',
    ],
    earlyWarningSigns: [
        'I skip meals. I ask someone to eat with me.',
        'I stay up past 2. I put the phone in the kitchen.',
    ],
    breakingDown: [
        'I stop answering everyone. I tell the house manager that day.',
        'I start planning to use. I call Andre and stay with people.',
    ],
    crisisPlan: [
        'Step in if I have not left my room for two days.',
        'Call my sister Dana first. Do not call my landlord.',
        'Stay with me and speak quietly.',
    ],
    postCrisisPlan: [],
};

export const SAMPLE_COPING_TOOLS: Pick<CopingTool, 'name' | 'category' | 'howTo' | 'favorite'>[] = [
    {
        name: 'Walk the block',
        category: 'physical',
        howTo: 'Shoes on, no phone, once around the block.',
        favorite: true,
    },
    {
        name: 'Call Andre',
        category: 'social',
        howTo: 'Say “I need five minutes.” He knows what it means.',
        favorite: false,
    },
    {
        name: 'Cold water on my face',
        category: 'grounding',
        howTo: 'Fill the sink and count to twenty.',
        favorite: false,
    },
    {
        name: 'Box breathing',
        category: 'calming',
        howTo: 'Breathe in, hold, breathe out and hold, four counts each.',
        favorite: true,
    },
];

export const SAMPLE_RESOURCES: (Pick<
    Resource,
    'needArea' | 'provider' | 'contact' | 'nextStep' | 'status'
> & { followUpDayOffset?: number })[] = [
    {
        needArea: 'food',
        provider: 'Eastside Pantry',
        contact: 'Thursdays 1 to 4, 88 Alder St',
        nextStep: '',
        status: 'connected',
    },
    {
        needArea: 'employment',
        provider: 'Second Shift Job Center',
        contact: 'Ask for Lena, (555) 010-0177',
        nextStep: 'Sign up for orientation',
        status: 'identified',
        followUpDayOffset: 5,
    },
    {
        needArea: 'housing',
        provider: 'Harbor Housing',
        contact: '(555) 010-0142',
        nextStep: 'Bring proof of income',
        status: 'referred',
        followUpDayOffset: -4,
    },
];

export const SAMPLE_NOTE_BODIES = [
    'Data:\nWe met at the library and went over this week’s steps. They said mornings have been easier.\n\nAssessment:\nThey see their routine starting to hold, and named evenings as the hard part.\n\nPlan:\nMeet next week. They will try one coping tool after dinner.',
    'Data:\nWe made two phone calls together and practiced what to say first.\n\nAssessment:\nThey felt nervous before the calls and proud after.\n\nPlan:\nThey will make the next call and tell me how it went.',
];
