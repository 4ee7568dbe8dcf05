import { screen } from '@testing-library/react-native';
import { listCopingTools } from '@/database/copingTools';
import { DEFAULT_CLIENT_ID, insertTestCheckIn, insertTestCopingTool } from '../../fixtures/records';
import { TEST_TODAY, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { createDependenciesWithClient } from '../../support/checkIns';
import { countRows, simulateFullDisk } from '../../support/database';
import { enterText, goBack, pickOption, pressButton, pressControl } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

async function openNewForm() {
    const dependencies = createDependenciesWithClient();
    await openClient(dependencies, 'Coping Tools');
    await pressButton('Add Tool');
    return dependencies;
}

async function openUsedToolForm() {
    const dependencies = createDependenciesWithClient();
    insertTestCopingTool(dependencies.database, { id: 'tool', name: 'Walk' });
    [TEST_YESTERDAY, TEST_TODAY].forEach((date) =>
        insertTestCheckIn(dependencies.database, { date, copingToolIds: ['tool'] }),
    );
    await openClient(dependencies, 'Coping Tools');
    await pressButton(/^Walk,/);
    return dependencies;
}

test('a new tool is stored with all four fields', async () => {
    const { database } = await openNewForm();
    await enterText('Name', ' Call Andre ');
    await pickOption('Category', 'social');
    await enterText('How to do it', '<b>5 & "six"</b>');
    await pressControl('switch', 'Favorite');

    await pressButton('Save tool');

    expect(listCopingTools(database, DEFAULT_CLIENT_ID)).toMatchObject([
        { name: 'Call Andre', category: 'social', howTo: '<b>5 & "six"</b>', favorite: true },
    ]);
});

test('a blank name shows an error and saves nothing', async () => {
    const { database } = await openNewForm();
    await enterText('Name', '  ');

    await pressButton('Save tool');

    expect(screen.getByText('Name is missing')).toBeOnTheScreen();
    expect(countRows(database, 'copingTools')).toBe(0);
});

test('a renamed tool keeps its check-ins', async () => {
    await openUsedToolForm();
    await enterText('Name', 'Long walk');

    await pressButton('Save tool');

    expect(
        screen.getByRole('button', { name: /^Long walk, Calming, Used in 2 check-ins/ }),
    ).toBeOnTheScreen();
});

test('on a full disk the form names the cause and keeps what was typed', async () => {
    const { database } = await openNewForm();
    await enterText('Name', 'Tea');
    simulateFullDisk(database);

    await pressButton('Save tool');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
});

test('Back asks before discarding a change', async () => {
    await openNewForm();
    await enterText('Name', 'Tea');

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the delete confirmation says how many check-ins list the tool', async () => {
    await openUsedToolForm();

    await pressButton('Delete tool');

    expect(screen.getByText(/It will be removed from 2 check-ins/)).toBeOnTheScreen();
});

test('deleting the tool returns to the list without it and keeps the check-ins', async () => {
    const { database } = await openUsedToolForm();
    await pressButton('Delete tool');

    await pressButton('Delete tool');

    expect(screen.getByText('No coping tools yet')).toBeOnTheScreen();
    expect(countRows(database, 'checkIns')).toBe(2);
});

describe('every control has a role and a name', () => {
    test('on a new form with an error', async () => {
        await openNewForm();
        await pressButton('Save tool');

        expect(findInaccessibleControls()).toEqual([]);
    });

    test('on a saved tool', async () => {
        await openUsedToolForm();

        expect(findInaccessibleControls()).toEqual([]);
    });

    test('in the delete dialog', async () => {
        await openUsedToolForm();
        await pressButton('Delete tool');

        expect(findInaccessibleControls()).toEqual([]);
    });
});
