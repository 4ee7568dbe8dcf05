import type { Storyboard } from '../types';

export const checkInAndNote: Storyboard = {
    title: 'Check in and write a note',
    posterColors: ['#62c795', '#17593a'],
    steps: [
        {
            caption: 'Open a client from your caseload',
            description: 'On the caseload, tap a client. Here it is Marcus T.',
            async perform(recorder) {
                await recorder.holdScreen();
                await recorder.tapButton(/^Marcus T\.,/);
            },
        },
        {
            caption: 'Tap New Check-in',
            description: 'Tap New Check-in. Four scales appear, each from one to five.',
            async perform(recorder) {
                await recorder.tapButton('New Check-in');
                await recorder.holdScreen();
            },
        },
        {
            caption: 'Ask about mood and energy',
            description: 'For mood, he picks four, good. For energy, three, okay.',
            isPoster: true,
            async perform(recorder) {
                await recorder.tap(recorder.getControl('radio', /^4 .*Mood$/));
                await recorder.tap(recorder.getControl('radio', /^3 .*Energy$/));
            },
        },
        {
            caption: 'Then sleep, and cravings or stress',
            description: 'For sleep, four, good. For cravings or stress, two, mild.',
            async perform(recorder) {
                await recorder.tap(recorder.getControl('radio', /^4 .*Sleep$/));
                await recorder.tap(recorder.getControl('radio', /^2 .*stress$/));
            },
        },
        {
            caption: 'The rest is optional, so save',
            description: 'The rest is optional. Tap Save check-in.',
            async perform(recorder) {
                await recorder.holdScreen();
                await recorder.tapButton('Save check-in');
            },
        },
        {
            caption: 'Tap New Note',
            description: 'Tap New Note. A DAP note opens, with the headings Data, Assessment, and Plan.',
            async perform(recorder) {
                await recorder.tapButton('New Note');
                await recorder.holdScreen(1);
            },
        },
        {
            caption: 'Insert from today gives you a head start',
            description:
                'Tap Insert from today. His scores, the steps he finished, and his goals appear under Data.',
            async perform(recorder) {
                await recorder.tapButton('Insert from today');
                await recorder.scrollTo(recorder.getControl('textbox', 'Note text'));
                await recorder.holdScreen(1.2);
            },
        },
        {
            caption: 'Add your own words, and the draft saves itself',
            description:
                'Under Assessment, type: Hopeful and on track. Under Plan: Meet again on Friday. The draft saves itself.',
            async perform(recorder) {
                await recorder.moveCursorAfter('Note text', 'Assessment:\n');
                await recorder.typeText('Hopeful and on track.');
                await recorder.moveCursorAfter('Note text', 'Plan:\n');
                await recorder.typeText('Meet again on Friday.');
                await recorder.holdScreen();
            },
        },
        {
            caption: 'Copy it into your agency’s record',
            description: 'Tap Copy. A message says Copied. Now you can paste it into your agency’s record.',
            async perform(recorder) {
                await recorder.tapButton('Copy');
                await recorder.waitForControl(recorder.page.getByText('Copied').first());
                await recorder.holdScreen(1);
            },
        },
    ],
};
