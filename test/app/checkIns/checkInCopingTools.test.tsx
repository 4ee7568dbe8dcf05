import { screen } from '@testing-library/react-native';
import { getCheckInByDate } from '@/database/checkIns';
import { DEFAULT_CLIENT_ID, insertTestCheckIn, insertTestCopingTool } from '../../fixtures/records';
import { TEST_TODAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { createDependenciesWithClient, listCheckedRadioNames } from '../../support/checkIns';
import { enterText, goBack, pressButton, pressControl } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

/** Each tool's id is its name. */
async function openSavedForm(toolNames: string[], copingToolIds: string[] = []) {
    const dependencies = createDependenciesWithClient();
    toolNames.forEach((name) => insertTestCopingTool(dependencies.database, { id: name, name }));
    insertTestCheckIn(dependencies.database, { copingToolIds });
    await openClient(dependencies, 'New Check-in');
    return dependencies;
}

function getStoredToolIds(database) {
    return getCheckInByDate(database, DEFAULT_CLIENT_ID, TEST_TODAY).copingToolIds;
}

test('checked tools are stored and unchecked ones are removed', async () => {
    const { database } = await openSavedForm(['Walk', 'Music', 'Tea'], ['Walk', 'Tea']);
    await pressControl('checkbox', 'Music');
    await pressControl('checkbox', 'Walk');

    await pressButton('Save check-in');

    expect(getStoredToolIds(database)).toEqual(['Tea', 'Music']);
});

test('adding a first tool from the form lists it and keeps what was entered', async () => {
    await openClient(createDependenciesWithClient(), 'New Check-in');
    await pressControl('radio', '2 – low, Mood');
    await pressButton('Add a tool');
    await enterText('Name', 'Music');

    await pressButton('Save tool');

    expect(screen.getByRole('checkbox', { name: 'Music' })).toBeOnTheScreen();
    expect(listCheckedRadioNames()).toEqual(['2 – low, Mood']);
});

test('a checked tool that is deleted while the form is open is not stored', async () => {
    const { database } = await openSavedForm(['Longer out-breath', 'Walk']);
    await pressControl('checkbox', 'Longer out-breath');
    await pressControl('checkbox', 'Walk');
    await pressButton('Starter tools');
    await pressButton('Edit Longer out-breath');
    await pressButton('Delete tool');
    await pressButton('Delete tool');
    await goBack();

    await pressButton('Save check-in');

    expect(getStoredToolIds(database)).toEqual(['Walk']);
});

test('a long list of tools is shown 20 at a time', async () => {
    await openSavedForm(Array.from({ length: 45 }, (_, index) => `Tool ${index}`));

    await pressButton('Show more tools');

    expect(screen.getAllByRole('checkbox')).toHaveLength(40);
});

test('every tool control has a role and a name', async () => {
    await openSavedForm(['Walk', 'Music'], ['Walk']);

    expect(findInaccessibleControls()).toEqual([]);
});
