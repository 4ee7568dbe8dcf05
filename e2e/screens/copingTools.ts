import type { Tour } from '../support/preview';

export const copingToolsTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'Coping Tools');
    await preview.inspect('coping-tool-list');
    await preview.pressControl('radio', 'Other');
    await preview.inspect('coping-tool-list-no-matches');
    await preview.pressButton('Show all tools');
    await preview.pressControl('checkbox', 'Favorite, Call Andre');
    await preview.inspect('coping-tool-list-favorite');
    await preview.pressButton(/^Box breathing,/);
    await preview.inspect('coping-tool-form');
    await preview.pressButton('Delete tool');
    await preview.inspect('coping-tool-delete-dialog');

    await preview.open();
    await preview.openClient('Jo P.', 'Coping Tools');
    await preview.inspect('coping-tool-list-empty');
    await preview.pressButton('Add Tool');
    await preview.pressButton('Save tool');
    await preview.inspect('coping-tool-form-error');
    await preview.enterText(
        'Name',
        'Sit on the back steps with a cup of tea and watch the neighborhood cats',
    );
    await preview.pressButton('Save tool');
    await preview.inspect('coping-tool-list-long-name');
    await preview.pressButton(/^Starter tools,/);
    await preview.inspect('coping-tool-library');
    await preview.pressButton('Add Ride out the urge');
    await preview.inspect('coping-tool-library-added');
};
