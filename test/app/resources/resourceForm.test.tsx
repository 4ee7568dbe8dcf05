import { screen } from '@testing-library/react-native';
import { deleteResource } from '@/database/resources';
import { createFakeDependencies } from '../../fakes/dependencies';
import { insertTestClient, insertTestResource } from '../../fixtures/records';
import { TEST_TOMORROW } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateFullDisk } from '../../support/database';
import { enterText, goBack, pickDateTime, pickOption, pressButton } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

let dependencies;

beforeEach(() => {
    dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
});

async function openNewResourceForm() {
    await openClient(dependencies, 'Resources');
    await pressButton('Add Resource');
}

async function openResourceForm(overrides = {}) {
    insertTestResource(dependencies.database, overrides);
    await openClient(dependencies, 'Resources');
    await pressButton(/^Harbor Housing/);
}

function listStoredResources() {
    return dependencies.database.getAllSync('SELECT * FROM resources', []);
}

test('a new resource is stored with every field', async () => {
    await openNewResourceForm();
    await pickOption('Need area', 'legal');
    await enterText('Provider', ' Legal Aid ');
    await enterText('Contact', '510-555-0142');
    await enterText('Next step', 'Bring the letter');
    await pickOption('Status', 'referred');
    await pickDateTime('Follow-up date', TEST_TOMORROW);

    await pressButton('Save resource');

    expect(listStoredResources()).toMatchObject([
        {
            needArea: 'legal',
            provider: 'Legal Aid',
            contact: '510-555-0142',
            nextStep: 'Bring the letter',
            status: 'referred',
            followUpDate: TEST_TOMORROW,
        },
    ]);
});

test('a blank provider is named as missing and nothing is saved', async () => {
    await openNewResourceForm();
    await enterText('Provider', '  ');

    await pressButton('Save resource');

    expect(screen.getByText('Provider is missing')).toBeOnTheScreen();
    expect(listStoredResources()).toEqual([]);
});

test('the list shows an edit in place of the old values', async () => {
    await openResourceForm();
    await enterText('Provider', 'Bay Housing');

    await pressButton('Save resource');

    expect(screen.getByRole('button', { name: 'Bay Housing, Referred' })).toBeOnTheScreen();
    expect(screen.queryByText('Harbor Housing')).toBeNull();
});

test.each([
    ['Clear date', null],
    ['Keep date', TEST_TOMORROW],
])('moving to Connected and choosing %s stores followUpDate %p', async (buttonName, expectedDate) => {
    await openResourceForm({ followUpDate: TEST_TOMORROW });
    await pickOption('Status', 'connected');
    await pressButton(buttonName);

    await pressButton('Save resource');

    expect(listStoredResources()).toMatchObject([{ status: 'connected', followUpDate: expectedDate }]);
});

test.each([
    ['referred', 'connected', null],
    ['connected', 'connected', TEST_TOMORROW],
    ['identified', 'referred', TEST_TOMORROW],
])('moving from %s to %s with followUpDate %p asks nothing', async (status, newStatus, followUpDate) => {
    await openResourceForm({ status, followUpDate });

    await pickOption('Status', newStatus);

    expect(screen.queryByText('Clear the follow-up date?')).toBeNull();
});

test('confirming a delete returns to the list without the resource', async () => {
    await openResourceForm();
    await pressButton('Delete resource');

    await pressButton('Delete');

    expect(screen.getByText('No resources yet')).toBeOnTheScreen();
});

test('cancelling a delete keeps the resource', async () => {
    await openResourceForm();
    await pressButton('Delete resource');

    await pressButton('Cancel');

    expect(listStoredResources()).toHaveLength(1);
});

test('Back asks before discarding what was typed', async () => {
    await openNewResourceForm();
    await enterText('Provider', 'Legal Aid');

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('on a full disk the form names the cause and keeps what was typed', async () => {
    await openNewResourceForm();
    await enterText('Provider', 'Legal Aid');
    simulateFullDisk(dependencies.database);

    await pressButton('Save resource');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Legal Aid');
});

test('opening a deleted resource says that it is gone', async () => {
    const resource = insertTestResource(dependencies.database);
    await openClient(dependencies, 'Resources');
    deleteResource(dependencies.database, resource.id);

    await pressButton(/^Harbor Housing/);

    expect(screen.getByText('This resource is gone')).toBeOnTheScreen();
});

test.each([
    ['a filled form', async () => {}],
    ['a form with an error', () => enterText('Provider', '').then(() => pressButton('Save resource'))],
    ['the follow-up dialog', () => pickOption('Status', 'connected')],
    ['the delete dialog', () => pressButton('Delete resource')],
])('every control of %s has a role and a name', async (_stateName, reachState) => {
    await openResourceForm({ followUpDate: TEST_TOMORROW });

    await reachState();

    expect(findInaccessibleControls()).toEqual([]);
});
