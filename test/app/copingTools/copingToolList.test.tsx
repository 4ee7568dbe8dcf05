import { screen } from '@testing-library/react-native';
import { updateDeviceState } from '@/database/settings';
import { DEFAULT_CLIENT_ID, insertTestCheckIn, insertTestCopingTool } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { createDependenciesWithClient } from '../../support/checkIns';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';

function createDependenciesWithTools() {
    const dependencies = createDependenciesWithClient();
    const { database } = dependencies;
    insertTestCopingTool(database, { name: 'Box breathing', category: 'calming' });
    insertTestCopingTool(database, {
        id: 'walk',
        name: 'Walk',
        category: 'physical',
        howTo: 'Once around the block.',
    });
    insertTestCheckIn(database, { copingToolIds: ['walk'] });
    return dependencies;
}

function openList() {
    return openClient(createDependenciesWithTools(), 'Coping Tools');
}

function listToolNames() {
    return screen
        .queryAllByRole('checkbox')
        .map(({ props }) => props.accessibilityLabel.replace('Favorite, ', ''));
}

test('a tool reads as its name, category, usage and how-to text', async () => {
    await openList();

    const expectedName = 'Walk, Physical, Used in 1 check-in, Once around the block.';
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('the star marks a tool as a favorite', async () => {
    await openList();

    await pressControl('checkbox', 'Favorite, Walk');

    expect(screen.getByRole('checkbox', { name: 'Favorite, Walk' })).toBeChecked();
});

test('a toggled tool keeps its index, so that a second tap reverses the toggle', async () => {
    await openList();

    await pressControl('checkbox', 'Favorite, Walk');

    expect(listToolNames()).toEqual(['Box breathing', 'Walk']);
});

test('a favorite is listed first', async () => {
    const dependencies = createDependenciesWithTools();
    insertTestCopingTool(dependencies.database, { name: 'Yoga', favorite: true });

    await openClient(dependencies, 'Coping Tools');

    expect(listToolNames()).toEqual(['Yoga', 'Box breathing', 'Walk']);
});

test('the category filter shows only that category', async () => {
    await openList();

    await pressControl('radio', 'Physical');

    expect(listToolNames()).toEqual(['Walk']);
});

test('a filter without matches can be cleared', async () => {
    await openList();
    await pressControl('radio', 'Social');

    await pressButton('Show all tools');

    expect(listToolNames()).toEqual(['Box breathing', 'Walk']);
});

test('a tool that is added under another category’s filter is listed', async () => {
    await openList();
    await pressControl('radio', 'Physical');
    await pressButton('Add Tool');
    await enterText('Name', 'Tea');

    await pressButton('Save tool');

    expect(listToolNames()).toContain('Tea');
});

describe('in client view', () => {
    beforeEach(async () => {
        const dependencies = createDependenciesWithTools();
        updateDeviceState(dependencies.database, { clientViewClientId: DEFAULT_CLIENT_ID });
        await renderApp(dependencies);
        await pressButton(/^Coping Tools/);
    });

    test('the list offers no sharing', () => {
        expect(listToolNames()).toHaveLength(2);
        expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    });

    test('a tool cannot be deleted', async () => {
        await pressButton(/^Walk,/);

        expect(screen.getByRole('button', { name: 'Save tool' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Delete tool' })).toBeNull();
    });
});

describe('every control has a role and a name', () => {
    test('in the empty list', async () => {
        await openClient(createDependenciesWithClient(), 'Coping Tools');

        expect(screen.getByText('No coping tools yet')).toBeOnTheScreen();
        expect(findInaccessibleControls()).toEqual([]);
    });

    test.each(['All', 'Social'])('under the filter %s', async (filterLabel) => {
        await openList();
        await pressControl('radio', filterLabel);

        expect(findInaccessibleControls()).toEqual([]);
    });
});
