import type { Tour } from '../support/preview';

export const resourcesTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'Resources');
    await preview.getControl('button', 'Add Resource').waitFor();
    await preview.inspect('resource-list');

    await preview.pressButton(/^Harbor Housing/);
    await preview.getControl('textbox', 'Provider').waitFor();
    await preview.inspect('resource-form');

    await preview.pickOption('Status', 'connected');
    await preview.inspect('resource-follow-up-dialog');
    await preview.pressButton('Clear date');

    await preview.pressButton('Delete resource');
    await preview.inspect('resource-delete-dialog');
    await preview.pressButton('Cancel');

    await preview.open({});
    await preview.openClient('Jo P.', 'Resources');
    await preview.getControl('heading', 'No resources yet').waitFor();
    await preview.inspect('resource-list-empty');

    await preview.pressButton('Add Resource');
    await preview.pressButton('Save resource');
    await preview.inspect('resource-form-error');
};
