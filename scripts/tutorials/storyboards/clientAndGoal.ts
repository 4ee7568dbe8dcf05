import type { Storyboard } from '../types';

export const clientAndGoal: Storyboard = {
    title: 'Add a client and a goal',
    posterColors: ['#5aa7f2', '#12477f'],
    steps: [
        {
            caption: 'On your caseload, tap Add Client',
            description: 'The caseload lists the people you support. Tap Add Client.',
            async perform(recorder) {
                await recorder.holdScreen(2);
                await recorder.tapButton('Add Client');
            },
        },
        {
            caption: 'A first name and initial is enough',
            description: 'In the form, type a name. Here it is Rosa M.',
            perform: (recorder) => recorder.enterText('Display name', 'Rosa M.'),
        },
        {
            caption: 'Save to open the client’s page',
            description: 'Tap Save client. Her page opens.',
            perform: (recorder) => recorder.tapButton('Save client'),
        },
        {
            caption: 'Open Goals, then Add Goal',
            description: 'Tap Goals, and then Add Goal.',
            async perform(recorder) {
                await recorder.tapButton(/^Goals/);
                await recorder.tapButton('Add Goal');
            },
        },
        {
            caption: 'Name the goal in their words',
            description: 'Type a title: Get a library card.',
            perform: (recorder) => recorder.enterText('Title', 'Get a library card'),
        },
        {
            caption: 'Answer the SMART questions together',
            description:
                'SMART questions follow. Specific: sign up at the branch. Measurable: the card is in my wallet.',
            async perform(recorder) {
                await recorder.holdScreen(0.5);
                await recorder.enterText('Specific', 'Sign up at the branch');
                await recorder.enterText('Measurable', 'The card is in my wallet');
            },
        },
        {
            caption: 'Say why it is doable and why it matters',
            description: 'Achievable: it is free. Relevant: I can look for work there.',
            isPoster: true,
            async perform(recorder) {
                await recorder.enterText('Achievable', 'It is free');
                await recorder.enterText('Relevant', 'I can look for work there');
            },
        },
        {
            caption: 'Pick a date, then choose Active',
            description: 'Pick a target date. Then, near the top, choose Active.',
            async perform(recorder) {
                await recorder.pickDate('Time-bound target date', '2027-01-29');
                await recorder.tap(recorder.getControl('radio', /^Active/));
            },
        },
        {
            caption: 'Add one small step',
            description: 'At the bottom, tap Add step. Type: Bring a piece of mail. Tap Save step.',
            async perform(recorder) {
                await recorder.tapButton('Add step');
                await recorder.waitForControl(recorder.getControl('textbox', 'Step'));
                await recorder.enterText('Step', 'Bring a piece of mail');
                await recorder.tapButton('Save step');
            },
        },
        {
            caption: 'Save, and tick steps as they get done',
            description: 'Tap Save goal. The goal is listed as active, with a checkbox for its step.',
            async perform(recorder) {
                await recorder.tapButton('Save goal');
                await recorder.holdScreen(1);
            },
        },
    ],
};
