import type { Tour } from '../support/preview';

export const appointmentsTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'Appointments');
    await preview.inspect('appointment-list');
    await preview.pressButton(/^Weekly visit,/);
    await preview.inspect('appointment-detail');
    await preview.pressButton('Delete appointment');
    await preview.inspect('appointment-delete-dialog');
    await preview.pressButton('Cancel');
    await preview.pressButton(/^Repeat next week/);
    await preview.inspect('appointment-form');

    await preview.open({ dataset: 'sample', permissions: 'denied' });
    await preview.openClient('Jo P.', 'Appointments');
    await preview.inspect('appointment-list-empty');
    await preview.pressButton('Add Appointment');
    await preview.pressButton('Save appointment');
    await preview.inspect('appointment-form-error');
    await preview.enterText('Title', 'Housing interview');
    await preview.enterText('Notes', 'Bring the ID and the benefits letter.');
    await preview.pressControl('switch', 'Add to device calendar');
    await preview.pressButton('Save appointment');
    await preview.getControl('heading', 'Housing interview').waitFor();
    await preview.inspect('appointment-detail-banners');

    await preview.pressButton(/^Jo P\.,/);
    await preview.pressButton('Edit');
    await preview.pickOption('Status', 'closed');
    await preview.pressButton('Save client');
    await preview.inspect('client-close-dialog');
};
