import type { Tour } from '../support/preview';

export const settingsTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'Hand to client');
    await preview.inspect('client-view-dialog');
    await preview.pressButton('Start client view');
    await preview.inspect('client-view');
    await preview.pressButton('Hand back to worker');
    await preview.pressButton('Accept passcode');
    await preview.getControl('heading', 'Marcus T.').waitFor();
    await preview.goBack();

    await preview.pressButton('Settings');
    await preview.inspect('settings');
    await preview.pressButton(/^About you/);
    await preview.enterText('Credential', 'C'.repeat(201));
    await preview.pressButton('Save');
    await preview.inspect('worker-profile-error');
    await preview.enterText('Credential', 'CPSS');
    await preview.pressButton('Save');

    await preview.pressControl('switch', 'App lock');
    await preview.pressButton('Accept passcode');
    await preview.page.getByText('App lock is on').first().waitFor();
    await preview.inspect('settings-lock-on');
    await preview.open({});
    await preview.pressButton('Reject passcode');
    await preview.inspect('lock-screen');
};
