import { expect, test, type Preview } from './support/preview';

async function enterAppointment(preview: Preview) {
    await preview.openClient('Jo P.', 'Appointments');
    await preview.pressButton('Add Appointment');
    await preview.enterText('Title', 'Housing interview');
    await preview.pickDateTime('Time', '11:41');
}

async function deliverReminder(preview: Preview) {
    await preview.open();
    await enterAppointment(preview);
    await preview.pressButton('Save appointment');
    await expect(preview.getControl('heading', 'Housing interview')).toBeVisible();
    await preview.goBack();
    await preview.page.clock.fastForward('01:00:00');
}

test('a due reminder appears on screen', async ({ preview }) => {
    await deliverReminder(preview);

    await expect(preview.getControl('button', 'Appointment at 11:41 AM')).toBeVisible();
});

test('tapping a reminder opens its appointment', async ({ preview }) => {
    await deliverReminder(preview);

    await preview.pressButton('Appointment at 11:41 AM');

    await expect(preview.getControl('heading', 'Housing interview')).toBeVisible();
});

test('with permissions denied, a save shows the notification and calendar banners', async ({ preview }) => {
    await preview.open({ dataset: 'sample', permissions: 'denied' });
    await enterAppointment(preview);
    await preview.pressControl('switch', 'Add to device calendar');

    await preview.pressButton('Save appointment');

    const app = preview.page.locator('#root');
    await expect(app.getByText(/^Notifications are off/)).toBeVisible();
    await expect(app.getByText(/calendar access is off/)).toBeVisible();
});
