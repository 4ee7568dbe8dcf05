import { expect, test } from './support/preview';

test('a whole visit ends with its note on the clipboard', async ({ page, preview }) => {
    await preview.open({ dataset: 'empty' });
    await preview.pressButton('Add Client');
    await preview.enterText('Display name', 'Jo P.');
    await preview.pressButton('Save client');

    await preview.pressButton(/^Goals/);
    await preview.pressButton('Add Goal');
    await preview.enterText('Title', 'Get my state ID');
    await preview.enterText('Specific', 'Replace my ID at the DMV');
    await preview.enterText('Measurable', 'The card is in my wallet');
    await preview.enterText('Achievable', 'I qualify for the fee waiver');
    await preview.enterText('Relevant', 'I need it to apply for housing');
    await preview.pickDateTime('Time-bound target date', '2027-02-15');
    await preview.pressControl('radio', 'Active');
    for (const stepText of ['Order my birth certificate', 'Go to the DMV']) {
        await preview.pressButton('Add step');
        await preview.enterText('Step', stepText);
        await preview.pressButton('Save step');
        await preview.getControl('checkbox', stepText).waitFor();
    }
    await preview.pressControl('checkbox', 'Order my birth certificate');
    await preview.pressButton('Save goal');
    await preview.goBack();

    await preview.pressButton('New Check-in');
    for (const score of [
        '4 – good, Mood',
        '3 – okay, Energy',
        '4 – good, Sleep',
        '2 – mild, Cravings/stress',
    ]) {
        await preview.pressControl('radio', score);
    }
    await preview.pressButton('Save check-in');

    await preview.pressButton('New Note');
    await preview.pressButton('Insert from today');
    await expect(preview.getControl('textbox', 'Note text')).toHaveValue(/Open goal/);
    await preview.pressButton('Copy');

    await expect(page.locator('#announcements')).toHaveText('Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
        [
            'Data:',
            'Jo P. checked in: mood 4 – good, energy 3 – okay, sleep 4 – good, cravings/stress 2 – mild.',
            'Step completed: Order my birth certificate.',
            'Open goal: Get my state ID (1 of 2 steps done).',
        ].join('\n'),
    );
});

test('records survive a reload', async ({ page, preview }) => {
    await preview.open({ dataset: 'empty' });
    await preview.pressButton('Add Client');
    await preview.enterText('Display name', 'Jo P.');
    await preview.pressButton('Save client');
    await preview.getControl('heading', 'Jo P.').waitFor();

    await page.reload();

    await expect(preview.getControl('button', /^Jo P\./)).toBeVisible();
});

test('a dialog takes focus and gives it back', async ({ page, preview }) => {
    await preview.open();
    await preview.openClient('Marcus T.', 'Hand to client');
    await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();

    await preview.pressButton('Cancel');

    await expect(preview.getControl('button', /^Hand to client/)).toBeFocused();
});

test('saving an invalid form scrolls its first error into view', async ({ page, preview }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await preview.open({ dataset: 'empty', fontScale: '2' });
    await preview.pressButton('Add Client');

    await preview.pressButton('Save client');

    await expect(page.locator('#root').getByText('Display name is missing')).toBeInViewport();
});

test('in a wide window the content fills a centered, phone-sized frame', async ({ page, preview }) => {
    await page.setViewportSize({ width: 1440, height: 900 });

    await preview.open();

    const filterBox = await preview.getControl('radiogroup', 'Client status').boundingBox();
    expect(filterBox).toMatchObject({ x: (1440 - 358) / 2, width: 358 });
});

test('a double tap leaves the dialog that it opens unanswered', async ({ page, preview }) => {
    await preview.open();
    await preview.openClient('Marcus T.', 'Edit');
    const deleteButton = preview.getControl('button', 'Delete client');
    await preview.scrollTo(deleteButton);
    await page.clock.pauseAt('2027-01-12T18:00:00Z');

    await deleteButton.dblclick({ force: true });
    await page.clock.resume();

    await expect(preview.getControl('heading', 'Delete Marcus T.?')).toBeVisible();
});
