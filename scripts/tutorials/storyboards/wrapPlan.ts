import type { Storyboard } from '../types';

export const wrapPlan: Storyboard = {
    title: 'Build and share a WRAP',
    posterColors: ['#a88df5', '#4c2c9c'],
    steps: [
        {
            caption: 'Open a client, then WRAP',
            description: 'On the caseload, tap a client. On their page, tap WRAP.',
            async perform(recorder) {
                await recorder.holdScreen();
                await recorder.tapButton(/^Jo P\.,/);
                await recorder.tapButton(/^WRAP/);
            },
        },
        {
            caption: 'The plan has seven sections',
            description:
                'There are seven sections, from Wellness Toolbox to Post-Crisis Plan. Start with any of them.',
            isPoster: true,
            async perform(recorder) {
                await recorder.holdScreen();
                await recorder.scrollTo(recorder.getControl('button', /^Post-Crisis Plan/));
                await recorder.holdScreen();
            },
        },
        {
            caption: 'Open one and ask its question',
            description:
                'Tap Wellness Toolbox. It asks what helps you feel good, or feel better on a hard day.',
            async perform(recorder) {
                await recorder.tapButton(/^Wellness Toolbox/);
                await recorder.holdScreen(1.2);
            },
        },
        {
            caption: 'Add an entry, with a starter if it helps',
            description: 'Tap Add entry. Pick the starter, I enjoy, and type, walking by the river.',
            async perform(recorder) {
                await recorder.tapButton('Add entry');
                await recorder.tapButton('I enjoy…');
                await recorder.typeText('walking by the river');
            },
        },
        {
            caption: 'Add as many as they like',
            description:
                'Tap Add entry to save it. Type another: Calling my sister. Add that too, and tap Done.',
            async perform(recorder) {
                await recorder.tapButton('Add entry');
                await recorder.enterText('New entry', 'Calling my sister');
                await recorder.tapButton('Add entry');
                await recorder.tapButton('Done');
            },
        },
        {
            caption: 'Tap an entry to edit or move it',
            description: 'Tap an entry to show its buttons. Move up puts Calling my sister first.',
            async perform(recorder) {
                await recorder.tapButton('Calling my sister');
                await recorder.holdScreen();
                await recorder.tapButton('Move up');
                await recorder.holdScreen();
            },
        },
        {
            caption: 'Tap Share to see the exact text',
            description: 'Tap Share, at the top. A preview shows exactly what will be shared.',
            async perform(recorder) {
                await recorder.tapButton('Share');
                await recorder.holdScreen(0.8);
            },
        },
        {
            caption: 'Copy, print or share it for them to keep',
            description:
                'There are three buttons: Copy, Print, and Share. Tap Copy, and the plan is ready to paste.',
            async perform(recorder) {
                await recorder.holdScreen(1.6);
                await recorder.tapButton('Copy');
                await recorder.waitForControl(recorder.page.getByText('Copied').first());
                await recorder.holdScreen();
            },
        },
    ],
};
