/** A browser has no keyboard, so the viewport is cut to the height that one leaves on a small phone. */
import { expect, test } from './support/preview';

const FORMS = [
    { buttonNames: ['Edit'], saveLabel: 'Save client' },
    { buttonNames: ['New Check-in'], saveLabel: 'Save check-in' },
    { buttonNames: ['New Note'], saveLabel: 'Copy' },
    { buttonNames: [/^Goals,/, 'Add Goal'], saveLabel: 'Save goal' },
    { buttonNames: [/^Coping Tools,/, 'Add Tool'], saveLabel: 'Save tool' },
    { buttonNames: [/^Resources,/, 'Add Resource'], saveLabel: 'Save resource' },
    { buttonNames: [/^Appointments,/, 'Add Appointment'], saveLabel: 'Save appointment' },
];

for (const fontScale of ['1', '2', '3.57']) {
    for (const { buttonNames, saveLabel } of FORMS) {
        test(`"${saveLabel}" can be reached in 320 by 300 points at ${fontScale}x text`, async ({
            page,
            preview,
        }) => {
            await preview.open({ dataset: 'sample', fontScale });
            await preview.openClient('Jo P.');
            for (const buttonName of buttonNames) {
                await preview.pressButton(buttonName);
            }
            await page.setViewportSize({ width: 320, height: 300 });

            await preview.scrollTo(preview.getControl('button', saveLabel));

            await expect(preview.getControl('button', saveLabel)).toBeInViewport({ ratio: 0.9 });
        });
    }
}
