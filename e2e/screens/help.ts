import { expect, type Tour } from '../support/preview';

export const helpTour: Tour = async (preview) => {
    await preview.pressButton('Help');
    await preview.inspect('help');

    for (const [title, stateName] of [
        ['Set a SMART goal', 'help-guide'],
        ['What the letters mean', 'help-terms'],
        ['Where your records go', 'help-privacy'],
    ]) {
        await preview.pressButton(new RegExp(`^${title},`));
        await preview.inspect(stateName);
        await preview.goBack();
    }

    await preview.pressButton(/^Check in and write a note,/);
    await preview.inspect('tutorial');
    await preview.pressControl('switch', 'Audio descriptions');
    await preview.pressButton('Play');
    await expect(preview.page.getByText(/^Step 2 of/)).toBeVisible();
    await preview.pressButton('Pause');
    await preview.inspect('tutorial-paused');

    await preview.page.locator('video').dispatchEvent('error');
    await expect(preview.getControl('button', 'Retry')).toBeVisible();
    await preview.inspect('tutorial-error');
};
