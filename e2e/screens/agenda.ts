import type { Tour } from '../support/preview';

export const agendaTour: Tour = async (preview) => {
    await preview.scrollTo(preview.getControl('button', 'Agenda'));
    await preview.inspect('agenda-card');
    await preview.pressButton('Agenda');
    await preview.inspect('agenda');
    await preview.pressControl('checkbox', /^Pick up the fee waiver form/);
    await preview.inspect('agenda-step-done');
    await preview.scrollTo(preview.getControl('button', /^Follow up with Harbor Housing/));
    await preview.inspect('agenda-overdue');
    await preview.pressControl('radio', /^Drafts/);
    await preview.inspect('agenda-drafts');

    await preview.open({ dataset: 'empty' });
    await preview.pressButton('Add Client');
    await preview.enterText('Display name', 'Jo P.');
    await preview.pressButton('Save client');
    await preview.getControl('button', 'New Note').waitFor();
    // A restart closes the one-time offer of the app lock.
    await preview.open({});
    await preview.inspect('agenda-card-empty');
    await preview.pressButton('Agenda');
    await preview.inspect('agenda-empty');
};
