import type { Tour } from '../support/preview';

export const checkInsTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'New Check-in');
    await preview.inspect('check-in-form-new');
    await preview.pressControl('radio', '4 – good, Mood');
    await preview.pressControl('radio', '1 – very poor, Sleep');
    await preview.pressControl('radio', '3 – moderate, Cravings/stress');
    await preview.enterText('Hours slept', '25.5');
    await preview.pressButton('Save check-in');
    await preview.inspect('check-in-form-error');
    await preview.pickDateTime('Check-in date', '2027-01-11');
    await preview.inspect('check-in-date-dialog');
    await preview.pressButton('Keep editing');
    await preview.pressControl('radio', '3 – okay, Energy');
    await preview.enterText('Hours slept', '10.5');
    await preview.pressControl('checkbox', 'Box breathing');
    await preview.inspect('check-in-form-tools');
    await preview.pressButton('Save check-in');

    await preview.pressButton(/^Check-ins/);
    await preview.inspect('check-in-history');
    await preview.pressControl('radio', 'Stress');
    await preview.scrollTo(preview.getControl('img', /^Cravings\/stress chart/));
    await preview.inspect('check-in-history-stress');
    await preview.pressButton(/^Yesterday, Mood/);
    await preview.inspect('check-in-form-saved');
    await preview.pressButton('Delete check-in');
    await preview.inspect('check-in-delete-dialog');

    await preview.open();
    await preview.openClient('Jo P.', 'Check-ins');
    await preview.inspect('check-in-history-empty');
    await preview.pressButton('New Check-in');
    for (const name of [
        '3 – okay, Mood',
        '3 – okay, Energy',
        '3 – okay, Sleep',
        '1 – none, Cravings/stress',
    ]) {
        await preview.pressControl('radio', name);
    }
    await preview.scrollTo(preview.getControl('button', 'Starter tools'));
    await preview.inspect('check-in-form-no-tools');
    await preview.pressButton('Save check-in');
    await preview.inspect('check-in-history-first');
};
