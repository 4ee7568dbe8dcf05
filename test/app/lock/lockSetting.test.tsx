import { screen } from '@testing-library/react-native';
import { getSettings } from '@/database/settings';
import { createFakeDependencies } from '../../fakes/dependencies';
import { enterText, goBack, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function openSettings() {
    const dependencies = createFakeDependencies();
    await renderApp(dependencies);
    await pressButton('Settings');
    return dependencies;
}

async function addFirstClient() {
    const dependencies = createFakeDependencies();
    await renderApp(dependencies);
    await pressButton('Add Client');
    await enterText('Display name', 'Jo P.');
    await pressButton('Save client');
    return dependencies;
}

test('one successful unlock turns the lock on', async () => {
    const { database, authentication } = await openSettings();

    await pressControl('switch', 'App lock');

    expect(getSettings(database).lockEnabled).toBe(true);
    expect(authentication.promptMessages).toEqual(['Turn on app lock']);
});

test('a failed unlock leaves the lock off', async () => {
    const { database, authentication } = await openSettings();
    authentication.isUnlockAccepted = false;

    await pressControl('switch', 'App lock');

    expect(getSettings(database).lockEnabled).toBe(false);
});

test('without a passcode the lock stays off and the worker is told why', async () => {
    const { database, authentication } = await openSettings();
    authentication.isPasscodeSet = false;

    await pressControl('switch', 'App lock');

    expect(screen.getByText('Set a phone passcode first')).toBeOnTheScreen();
    expect(getSettings(database).lockEnabled).toBe(false);
});

test.each([true, false])('turning the lock off follows an unlock result of %s', async (isUnlockAccepted) => {
    const { database, authentication } = await openSettings();
    await pressControl('switch', 'App lock');
    authentication.isUnlockAccepted = isUnlockAccepted;

    await pressControl('switch', 'App lock');

    expect(getSettings(database).lockEnabled).toBe(!isUnlockAccepted);
});

test('the offer after the first client turns the lock on', async () => {
    const { database } = await addFirstClient();

    await pressButton('Turn on app lock');

    expect(getSettings(database).lockEnabled).toBe(true);
});

test('the lock is offered only once', async () => {
    await addFirstClient();
    await goBack();

    await pressButton(/^Jo P\./);

    expect(screen.queryByText('Turn on app lock')).toBeNull();
});
