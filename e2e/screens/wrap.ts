import type { Tour } from '../support/preview';

const LONGEST_ENTRY = 'I leave early and call someone from the bus stop. '.repeat(10).trim();

export const wrapTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'WRAP');
    await preview.inspect('wrap');
    await preview.pressButton(/^Triggers,/);
    await preview.inspect('wrap-section');
    await preview.pressButton(/^Payday/);
    await preview.inspect('wrap-selected-entry');
    await preview.pressButton('Edit');
    await preview.enterText('Entry', LONGEST_ENTRY);
    await preview.inspect('wrap-edit-entry');
    await preview.pressButton('Save entry');
    await preview.pressButton(/^Arguments/);
    await preview.pressButton('Delete');
    await preview.inspect('wrap-undo');

    await preview.open();
    await preview.openClient('Jo P.', 'WRAP');
    await preview.inspect('wrap-empty');
    await preview.pressButton(/^Crisis Plan,/);
    await preview.pressButton('Add entry');
    await preview.getControl('textbox', 'New entry').waitFor();
    await preview.pressButton('Add entry');
    await preview.inspect('wrap-invalid-entry');
    await preview.pressButton('Step in when…');
    await preview.pressButton('Cancel');
    await preview.inspect('wrap-discard-dialog');
};
