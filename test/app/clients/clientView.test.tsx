import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../fakes/dependencies';
import { insertTestClient } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { getNavigation, pressButton } from '../../support/interactions';
import { openClient, restartApp } from '../../support/renderApp';

async function openHandoverDialog({ isPasscodeSet = true } = {}) {
    const dependencies = createFakeDependencies();
    dependencies.authentication.isPasscodeSet = isPasscodeSet;
    insertTestClient(dependencies.database, { preferredName: 'Marc' });
    await openClient(dependencies, 'Hand to client');
    return dependencies;
}

async function startClientView(options?) {
    const dependencies = await openHandoverDialog(options);
    await pressButton('Start client view');
    return dependencies;
}

function queryGreeting() {
    return screen.queryByRole('heading', { name: 'Hi, Marc' });
}

test('client view offers only today’s check-in, the client’s plans and crisis support', async () => {
    await startClientView();

    const names = screen
        .getAllByRole('button')
        .map((button) => button.props.accessibilityLabel.split(',')[0]);

    expect(names.sort()).toEqual([
        'Coping Tools',
        'Crisis support',
        'Goals',
        'Hand back to worker',
        'Leave client view',
        'Resources',
        'Today’s check-in',
        'WRAP',
    ]);
});

test('there is no screen to go back to', async () => {
    await startClientView();

    expect(getNavigation().canGoBack()).toBe(false);
});

test('the stack has no route to the worker’s screens', async () => {
    await startClientView();

    expect(getNavigation().getState().routeNames).toEqual([
        'ClientHome',
        'GoalList',
        'GoalEditor',
        'Wrap',
        'CheckInForm',
        'CopingToolList',
        'CopingToolForm',
        'CopingToolLibrary',
        'ResourceList',
        'ResourceForm',
        'CrisisSupport',
    ]);
});

test('a restart returns to client view', async () => {
    const dependencies = await startClientView();

    await restartApp(dependencies);

    expect(queryGreeting()).toBeOnTheScreen();
});

test('a failed unlock stays in client view', async () => {
    const { authentication } = await startClientView();
    authentication.isUnlockAccepted = false;

    await pressButton('Hand back to worker');

    expect(queryGreeting()).toBeOnTheScreen();
});

test('the device unlock returns to the client’s hub', async () => {
    await startClientView();

    await pressButton('Hand back to worker');

    expect(screen.getByRole('button', { name: 'New Note' })).toBeOnTheScreen();
});

test('without a passcode the worker is told before starting', async () => {
    await openHandoverDialog({ isPasscodeSet: false });

    expect(screen.getByText(/This phone has no passcode/)).toBeOnTheScreen();
});

test('without a passcode, leaving takes a confirmation', async () => {
    await startClientView({ isPasscodeSet: false });
    await pressButton('Hand back to worker');

    await pressButton('Leave client view');

    expect(screen.getByRole('button', { name: 'New Note' })).toBeOnTheScreen();
});

test('every control has a role and a name', async () => {
    await startClientView();

    expect(findInaccessibleControls()).toEqual([]);
});
