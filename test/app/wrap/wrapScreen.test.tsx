import { screen } from '@testing-library/react-native';
import { getDeviceState, updateDeviceState } from '@/database/settings';
import { createFakeDependencies } from '../../fakes/dependencies';
import { DEFAULT_CLIENT_ID, insertTestClient } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { countRows, simulateReadFailure } from '../../support/database';
import { pressButton } from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';
import { createDependenciesWithTriggers, openTriggers } from '../../support/wrap';

async function openEmptyWrap() {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    await openClient(dependencies, 'WRAP');
    return dependencies;
}

test('an empty plan shows the seven sections in order', async () => {
    await openEmptyWrap();

    expect(
        screen.getAllByRole('button', { name: /, 0 entries$/ }).map((node) => node.props.accessibilityLabel),
    ).toEqual([
        'Wellness Toolbox, 0 entries',
        'Daily Maintenance, 0 entries',
        'Triggers, 0 entries',
        'Early Warning Signs, 0 entries',
        'When Things Are Breaking Down, 0 entries',
        'Crisis Plan, 0 entries',
        'Post-Crisis Plan, 0 entries',
    ]);
});

test('the empty state has accessible controls', async () => {
    await openEmptyWrap();

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('viewing an empty plan creates none', async () => {
    const { database } = await openEmptyWrap();

    await pressButton(/^Triggers,/);

    expect(countRows(database, 'wrapPlans')).toBe(0);
});

test('viewing keeps the version date', async () => {
    const { database } = await openTriggers();

    expect(screen.getByText('Marcus T. · Version of Jan 8, 2027')).toBeOnTheScreen();
    expect(getDeviceState(database).lastChangedAt).toBeNull();
});

test('an open section shows its guiding question', async () => {
    await openTriggers();

    expect(screen.getByText(/^What knocks you off balance/)).toBeOnTheScreen();
});

test('markup in an entry appears literally', async () => {
    await openTriggers(['<b>5 & "six"</b>']);

    expect(screen.getByText('<b>5 & "six"</b>')).toBeOnTheScreen();
});

test('a section with a selected entry has accessible controls', async () => {
    await openTriggers();

    await pressButton('Arguments');

    expect(findInaccessibleControls()).toEqual([]);
});

test('a failed read offers an accessible Retry that loads the plan', async () => {
    const dependencies = createDependenciesWithTriggers();
    await openClient(dependencies);
    const endFailure = simulateReadFailure(dependencies.database);
    await pressButton(/^WRAP/);
    expect(findInaccessibleControls()).toEqual([]);
    endFailure();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Triggers, 3 entries' })).toBeOnTheScreen();
});

test('client view offers no Delete, as a button or as an accessibility action', async () => {
    const dependencies = createDependenciesWithTriggers();
    updateDeviceState(dependencies.database, { clientViewClientId: DEFAULT_CLIENT_ID });
    await renderApp(dependencies);
    await pressButton(/^WRAP/);
    await pressButton(/^Triggers,/);

    await pressButton('Arguments');

    const { accessibilityActions } = screen.getByRole('button', { name: 'Arguments' }).props;
    expect(accessibilityActions.map((action) => action.label)).toEqual(['Edit', 'Move up', 'Move down']);
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
