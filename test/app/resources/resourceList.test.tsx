import { screen } from '@testing-library/react-native';
import { updateDeviceState } from '@/database/settings';
import { createFakeDependencies } from '../../fakes/dependencies';
import {
    DEFAULT_CLIENT_ID,
    insertTestActionStep,
    insertTestClient,
    insertTestGoal,
    insertTestResource,
} from '../../fixtures/records';
import { TEST_TODAY, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateReadFailure } from '../../support/database';
import { pressButton } from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';

let dependencies;

beforeEach(() => {
    dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
});

async function openResourceList(...resources) {
    resources.forEach((resource) => insertTestResource(dependencies.database, resource));
    await openClient(dependencies, 'Resources');
}

test('resources are grouped by need area, with closed ones last', async () => {
    await openResourceList(
        { needArea: 'food', provider: 'Provider A' },
        { provider: 'Provider B', status: 'closed' },
        { provider: 'Provider C' },
    );

    const texts = screen.getAllByText(/^(Housing|Food|Provider .)$/).map((node) => node.props.children);

    expect(texts).toEqual(['Housing', 'Provider C', 'Provider B', 'Food', 'Provider A']);
});

test.each([
    ['referred', TEST_YESTERDAY, 'Harbor Housing, Referred, Overdue since yesterday'],
    ['connected', TEST_YESTERDAY, 'Harbor Housing, Connected, Overdue since yesterday'],
    ['identified', TEST_TODAY, 'Harbor Housing, Identified, Follow up today'],
    ['closed', TEST_YESTERDAY, 'Harbor Housing, Closed'],
])(
    'a resource with status %s and follow-up date %s reads "%s"',
    async (status, followUpDate, expectedName) => {
        await openResourceList({ status, followUpDate });

        expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
    },
);

test('the caseload’s overdue badge counts an overdue resource together with an overdue step', async () => {
    insertTestResource(dependencies.database, { followUpDate: TEST_YESTERDAY });
    insertTestGoal(dependencies.database);
    insertTestActionStep(dependencies.database, { dueDate: TEST_YESTERDAY });

    await renderApp(dependencies);

    expect(screen.getByRole('button', { name: /^Marcus T\.,.*2 overdue/ })).toBeOnTheScreen();
});

test('calling dials the chosen number without its extension', async () => {
    await openResourceList({ contact: 'Call 211, or Lena at 510-555-0142 x12' });

    await pressButton('Call (510) 555-0142, ext. 12, Harbor Housing');

    expect(dependencies.links.openUrl.mock.calls).toEqual([['tel:5105550142']]);
});

test('a multi-line contact keeps its line breaks', async () => {
    await openResourceList({ contact: '510-555-0142\n88 Alder St' });

    expect(screen.getByText(/88 Alder St/).props.children).toBe('510-555-0142\n88 Alder St');
});

test('a contact without a phone number offers no call', async () => {
    await openResourceList({ contact: '211 Main St, 94612' });

    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('a call that cannot start says which number to dial', async () => {
    dependencies.links.openUrl.mockRejectedValue(new Error('No activity handles the URL'));
    await openResourceList({ contact: '211' });

    await pressButton(/^Call 211/);

    expect(screen.getByText(/Dial 211 on any phone/)).toBeOnTheScreen();
});

test('client view offers no sharing', async () => {
    insertTestResource(dependencies.database);
    updateDeviceState(dependencies.database, { clientViewClientId: DEFAULT_CLIENT_ID });
    await renderApp(dependencies);

    await pressButton(/^Resources/);

    expect(screen.getByRole('button', { name: 'Add Resource' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('every control has a role and a name', async () => {
    await openResourceList({ contact: '510-555-0142', nextStep: 'Apply', followUpDate: TEST_YESTERDAY });

    expect(findInaccessibleControls()).toEqual([]);
});

test('a client without resources has an accessible empty state', async () => {
    await openResourceList();

    expect(screen.getByText('No resources yet')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('a failed read has an accessible error state', async () => {
    await openClient(dependencies);
    simulateReadFailure(dependencies.database);

    await pressButton(/^Resources/);

    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});
