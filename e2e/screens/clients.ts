import type { Tour } from '../support/preview';

export const clientsTour: Tour = async (preview) => {
    await preview.inspect('caseload');
    await preview.getControl('searchbox', 'Search by name').fill('renee');
    await preview.inspect('caseload-no-matches');
    await preview.pressButton('Clear search');

    await preview.openClient('Marcus T.');
    await preview.inspect('client-hub');
    await preview.pressButton('Edit');
    await preview.inspect('client-form');
    await preview.pressButton(/, Intake date$/);
    await preview.inspect('date-picker');
    await preview.pressButton('Cancel');
    await preview.pressButton('Delete client');
    await preview.inspect('client-delete-dialog');

    await preview.open({ dataset: 'empty' });
    await preview.inspect('caseload-empty');
    await preview.pressButton('Add Client');
    await preview.pressButton('Save client');
    await preview.inspect('client-form-error');
    await preview.enterText('Display name', 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstone');
    await preview.goBack();
    await preview.inspect('discard-dialog');
    await preview.pressButton('Keep editing');
    await preview.pressButton('Save client');
    await preview.inspect('client-hub-new');
    await preview.goBack();
    await preview.inspect('caseload-long-name');
};
