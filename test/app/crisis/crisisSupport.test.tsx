import { screen } from '@testing-library/react-native';
import { deleteClientRecords } from '@/database/clients';
import { createFakeDependencies } from '../../fakes/dependencies';
import {
    DEFAULT_CLIENT_ID,
    insertTestClient,
    insertTestCopingTool,
    insertTestWrapEntry,
    insertTestWrapPlan,
} from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateReadFailure } from '../../support/database';
import { pressButton } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

function insertFullPlan(database) {
    insertTestWrapPlan(database);
    insertTestWrapEntry(database, { section: 'breakingDown', text: 'I stop answering.' });
    insertTestWrapEntry(database, { section: 'crisisPlan', text: 'Call Dana first.' });
    insertTestWrapEntry(database, { section: 'triggers', text: 'Payday.' });
    insertTestCopingTool(database, { name: 'Box breathing', howTo: 'Count to four.', favorite: true });
    insertTestCopingTool(database, { name: 'Cold water', howTo: 'Run the tap.' });
}

async function openHub(insertRecords = insertFullPlan) {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    insertRecords(dependencies.database);
    await openClient(dependencies);
    return dependencies;
}

async function openCrisisSupport(insertRecords = insertFullPlan) {
    const dependencies = await openHub(insertRecords);
    await pressButton(/^Crisis support/);
    return dependencies;
}

test('it shows the Crisis Plan, When Things Are Breaking Down and favorite tools, and no other records', async () => {
    await openCrisisSupport();

    const texts = screen.getAllByText(/^(Call Dana|I stop|Payday|Count to|Run the)/);

    expect(texts.map((node) => node.props.children)).toEqual([
        'Call Dana first.',
        'I stop answering.',
        'Count to four.',
    ]);
});

test('the lines are labeled as United States lines, with accessible controls', async () => {
    await openCrisisSupport();

    expect(screen.getByRole('heading', { name: 'United States lines' })).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('opening the screen dials nothing', async () => {
    const { links } = await openCrisisSupport();

    expect(links.openUrl).not.toHaveBeenCalled();
});

test.each([
    ['Call 988', 'tel:988'],
    ['Text 988', 'sms:988'],
    ['Call 911', 'tel:911'],
])('%s opens %s', async (buttonName, expectedUrl) => {
    const { links } = await openCrisisSupport();

    await pressButton(buttonName);

    expect(links.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test.each([
    ['Call 911', 'Could not start the call. Dial 911 on any phone.'],
    ['Text 988', 'Could not open messages. Text 988 from any phone.'],
])('when %s fails, the message names the number', async (buttonName, expectedMessage) => {
    const { links } = await openCrisisSupport();
    links.openUrl.mockRejectedValue(new Error('No app handles the URL'));

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the empty state has accessible controls and leads to the WRAP', async () => {
    await openCrisisSupport(() => {});
    expect(findInaccessibleControls()).toEqual([]);

    await pressButton('Open WRAP');

    expect(screen.getByRole('button', { name: 'Crisis Plan, 0 entries' })).toBeOnTheScreen();
});

test('an empty section says so beside the filled ones', async () => {
    await openCrisisSupport((database) => insertTestCopingTool(database, { favorite: true }));

    expect(screen.getAllByText('Nothing here yet. Add it in the WRAP.')).toHaveLength(2);
});

test('after a failed read the lines still work, with accessible controls', async () => {
    const { database, links } = await openHub();
    simulateReadFailure(database);
    await pressButton(/^Crisis support/);

    await pressButton('Call 988');

    expect(links.openUrl).toHaveBeenCalledWith('tel:988');
    expect(findInaccessibleControls()).toEqual([]);
});

test('Retry loads the plan after a failed read', async () => {
    const { database } = await openHub();
    const endFailure = simulateReadFailure(database);
    await pressButton(/^Crisis support/);
    endFailure();

    await pressButton('Retry');

    expect(screen.getByText('Call Dana first.')).toBeOnTheScreen();
});

test('the lines remain when the client is gone', async () => {
    const { database } = await openHub();
    deleteClientRecords(database, DEFAULT_CLIENT_ID);

    await pressButton(/^Crisis support/);

    expect(screen.getByText('This client was deleted from this phone.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});
