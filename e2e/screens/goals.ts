import type { Preview, Tour } from '../support/preview';

const LONG_TITLE =
    'Cook dinner for everyone in the house twice a week, starting with my grandmother’s recipes';

async function inspectStoredGoal(preview: Preview) {
    await preview.openClient('Marcus T.', 'Goals');
    await preview.inspect('goal-list');
    await preview.pressButton(/^Get my state ID/);
    await preview.inspect('goal-editor');
    await preview.scrollTo(preview.getControl('button', 'Add step'));
    await preview.inspect('goal-editor-steps');
    await preview.pressButton(/^Edit Go to the DMV/);
    await preview.inspect('step-form');
    await preview.pressButton('Delete step');
    await preview.inspect('step-delete-dialog');
    await preview.pressButton('Cancel');
    await preview.pressButton('Delete goal');
    await preview.inspect('goal-delete-dialog');
    await preview.pressButton('Cancel');
    await preview.pressControl('radio', 'Dropped');
    await preview.pressButton('Save goal');
    await preview.inspect('goal-clear-dates-dialog');
    await preview.pressButton('Keep dates');
    await preview.scrollTo(preview.getControl('button', /^Get my state ID/));
    await preview.inspect('goal-list-dropped');
}

async function inspectNewGoal(preview: Preview) {
    await preview.openClient('Jo P.', 'Goals');
    await preview.inspect('goal-list-empty');
    await preview.pressButton('Add Goal');
    await preview.inspect('goal-editor-empty');
    await preview.enterText('Title', LONG_TITLE);
    await preview.pressControl('radio', 'Active');
    await preview.inspect('goal-editor-blocked');
    await preview.pressButton('Add step');
    await preview.pressButton('Save step');
    await preview.inspect('step-form-error');
    await preview.enterText('Step', 'Write a shopping list');
    await preview.pressButton('Save step');
    await preview.pressButton('Save goal');
    await preview.inspect('goal-list-draft');
    await preview.pressControl('checkbox', 'Write a shopping list');
    await preview.inspect('goal-achieved-dialog');
    await preview.pressButton('Mark achieved');
}

export const goalsTour: Tour = async (preview) => {
    await inspectStoredGoal(preview);
    await preview.open();
    await inspectNewGoal(preview);
};
