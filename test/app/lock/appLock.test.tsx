import { render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { App } from '@/app/App';
import { updateSettings } from '@/database/settings';
import { createFakeDependencies } from '../../fakes/dependencies';
import { insertTestClient } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { applyExternalChange, enterText, flushUpdates, pressButton } from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';

function createLockedPhone() {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    updateSettings(dependencies.database, { lockEnabled: true });
    return dependencies;
}

async function renderLockScreen() {
    const dependencies = createLockedPhone();
    dependencies.authentication.isUnlockAccepted = false;
    await renderApp(dependencies);
    return dependencies;
}

/** Unlocks at launch, and rejects every later prompt. */
async function openUnlocked(controlName?) {
    const dependencies = createLockedPhone();
    await openClient(dependencies, controlName);
    dependencies.authentication.isUnlockAccepted = false;
    return dependencies;
}

async function returnFromBackground({ appLifecycle, clock }, seconds) {
    await applyExternalChange(() => appLifecycle.emit('background'));
    await applyExternalChange(() => clock.advance(seconds * 1000));
    await applyExternalChange(() => appLifecycle.emit('active'));
}

function queryLockScreen() {
    return screen.queryByRole('heading', { name: 'Evenstep is locked' });
}

afterEach(() => jest.restoreAllMocks());

test('a cold start is locked, with no record in the accessibility tree', async () => {
    await renderLockScreen();

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText(/Marcus/)).toBeNull();
});

test('Unlock opens the app after a cancelled prompt', async () => {
    const { authentication } = await renderLockScreen();
    authentication.isUnlockAccepted = true;

    await pressButton('Unlock');

    expect(screen.getByText('Marcus T.')).toBeOnTheScreen();
});

test('an authentication error leaves the app locked', async () => {
    const { authentication } = await renderLockScreen();
    jest.spyOn(authentication, 'authenticate').mockRejectedValue(new Error('Missing activity'));

    await pressButton('Unlock');

    expect(queryLockScreen()).toBeOnTheScreen();
});

test('59 seconds in the background do not lock', async () => {
    await returnFromBackground(await openUnlocked(), 59);

    expect(queryLockScreen()).toBeNull();
});

test('60 seconds in the background lock', async () => {
    await returnFromBackground(await openUnlocked(), 60);

    expect(queryLockScreen()).toBeOnTheScreen();
});

test('setting the clock back locks', async () => {
    const dependencies = await openUnlocked();
    await applyExternalChange(() => dependencies.appLifecycle.emit('background'));
    await applyExternalChange(() => dependencies.clock.setNow('2027-01-12T16:00:00.000Z'));

    await applyExternalChange(() => dependencies.appLifecycle.emit('active'));

    expect(queryLockScreen()).toBeOnTheScreen();
});

test('with the lock off, time in the background does not lock', async () => {
    const dependencies = createFakeDependencies();
    await renderApp(dependencies);

    await returnFromBackground(dependencies, 600);

    expect(queryLockScreen()).toBeNull();
});

test('returning from a cancelled prompt does not prompt again', async () => {
    const dependencies = await renderLockScreen();

    await returnFromBackground(dependencies, 90);

    expect(dependencies.authentication.promptMessages).toHaveLength(1);
});

test('a passcode entered after a minute in Android’s prompt does not lock again', async () => {
    const { appLifecycle, authentication, clock } = await renderLockScreen();
    jest.spyOn(authentication, 'authenticate')
        .mockResolvedValue(false)
        .mockImplementationOnce(async () => {
            appLifecycle.emit('background');
            clock.advance(90_000);
            return true;
        });
    await pressButton('Unlock');

    await applyExternalChange(() => appLifecycle.emit('active'));

    expect(queryLockScreen()).toBeNull();
});

test('a half-written form survives the lock', async () => {
    const dependencies = await openUnlocked('Edit');
    await enterText('Pronouns', 'he/h');
    await returnFromBackground(dependencies, 60);
    dependencies.authentication.isUnlockAccepted = true;

    await pressButton('Unlock');

    expect(screen.getByLabelText('Pronouns')).toHaveDisplayValue('he/h');
});

test('an open dialog is hidden while locked', async () => {
    const dependencies = await openUnlocked('Edit');
    await pressButton('Delete client');

    await returnFromBackground(dependencies, 60);

    expect(screen.queryByText('Delete Marcus T.?')).toBeNull();
    expect(screen.getByText('Delete Marcus T.?', { includeHiddenElements: true })).toBeTruthy();
});

test('locking closes an open date picker', async () => {
    const dependencies = await openUnlocked('Edit');
    await pressButton(/, Intake date$/);

    await returnFromBackground(dependencies, 60);

    expect(screen.queryByLabelText('Intake date picker', { includeHiddenElements: true })).toBeNull();
});

test('locking dismisses the keyboard', async () => {
    const dependencies = await openUnlocked('Edit');
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await returnFromBackground(dependencies, 60);

    expect(dismissSpy).toHaveBeenCalled();
});

test('while locked, the newest Android Back handler consumes the press without navigating', async () => {
    const dependencies = await openUnlocked();
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await returnFromBackground(dependencies, 60);

    const isHandled = listenerSpy.mock.lastCall[1]();

    expect(isHandled).toBe(true);
    expect(screen.getByText('New Note', { includeHiddenElements: true })).toBeTruthy();
});

test('an inactive app hides its records from the app switcher', async () => {
    const { appLifecycle, screenPrivacy } = await openUnlocked();

    await applyExternalChange(() => appLifecycle.emit('inactive'));

    expect(screen.queryByText('Marcus T.')).toBeNull();
    expect(screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
});

test.each(['988', '911'])('the lock screen calls %s', async (phoneNumber) => {
    const { links } = await renderLockScreen();

    await pressButton(new RegExp(`^Call ${phoneNumber}`));

    expect(links.openUrl).toHaveBeenCalledWith(`tel:${phoneNumber}`);
});

test('the lock screen says when a call cannot start', async () => {
    const { links } = await renderLockScreen();
    links.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton(/^Call 988/);

    expect(screen.getByText(/Could not start the call/)).toBeOnTheScreen();
});

test('after the phone’s passcode is removed, a notice replaces the lock screen', async () => {
    const dependencies = createLockedPhone();
    dependencies.authentication.isPasscodeSet = false;

    await renderApp(dependencies);

    expect(screen.getByText(/This phone no longer has a passcode/)).toBeOnTheScreen();
    expect(queryLockScreen()).toBeNull();
});

test('the notice about the removed passcode leads to the records', async () => {
    const dependencies = createLockedPhone();
    dependencies.authentication.isPasscodeSet = false;
    await renderApp(dependencies);

    await pressButton('Open Evenstep');

    expect(screen.getByText('Marcus T.')).toBeOnTheScreen();
});

test('an activity that Android recreates in the background shows the records after the unlock', async () => {
    const dependencies = createLockedPhone();
    await renderApp(dependencies);
    await applyExternalChange(() => dependencies.appLifecycle.emit('background'));
    screen.unmount();

    render(<App dependencies={dependencies} />);
    await flushUpdates();

    expect(await screen.findByText('Marcus T.')).toBeOnTheScreen();
});

test('every control of the lock screen has a role and a name', async () => {
    await renderLockScreen();

    expect(findInaccessibleControls()).toEqual([]);
});
