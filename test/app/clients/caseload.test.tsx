import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../fakes/dependencies';
import {
    insertTestActionStep,
    insertTestAppointment,
    insertTestClient,
    insertTestGoal,
    insertTestResource,
} from '../../fixtures/records';
import { HOUR_MS, MINUTE_MS, TEST_TODAY, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { applyExternalChange, enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function createCaseloadWithStep(dueDate, now?) {
    const dependencies = createFakeDependencies(now);
    insertTestClient(dependencies.database);
    insertTestGoal(dependencies.database);
    insertTestActionStep(dependencies.database, { dueDate });
    return dependencies;
}

async function renderClients(...clients) {
    const dependencies = createFakeDependencies();
    clients.forEach((client, index) =>
        insertTestClient(dependencies.database, { id: `client-${index}`, ...client }),
    );
    await renderApp(dependencies);
}

function listRowLabels() {
    return screen.queryAllByRole('button', { name: /open step/ }).map((row) => row.props.accessibilityLabel);
}

test('acceptance check 1, fresh install: the caseload shows "No clients yet" and Add Client', async () => {
    await renderApp(createFakeDependencies());

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Client' })).toBeOnTheScreen();
});

test('acceptance check 5, overdue badge: a step due yesterday shows an icon and text', async () => {
    await renderApp(createCaseloadWithStep(TEST_YESTERDAY));

    const row = screen.getByRole('button', { name: /^Marcus T\..*1 overdue$/ });
    expect(row).toHaveTextContent(/1 overdue/);
    expect(row.findAll((node) => /^RNSVGSvgView/.test(node.type))).toHaveLength(1);
});

test('the badge counts a late resource together with a late step', async () => {
    const dependencies = createCaseloadWithStep(TEST_YESTERDAY);
    insertTestResource(dependencies.database, { followUpDate: TEST_YESTERDAY });

    await renderApp(dependencies);

    expect(listRowLabels()).toEqual(['Marcus T., No appointment, 1 open step, 2 overdue']);
});

describe('a step due today, at 20:25 in Los Angeles', () => {
    const EVENING = '2027-01-13T04:25:00.000Z';

    test('is not overdue', async () => {
        await renderApp(createCaseloadWithStep(TEST_TODAY, EVENING));

        expect(listRowLabels()).toEqual(['Marcus T., No appointment, 1 open step']);
    });

    test('becomes overdue at midnight without a restart', async () => {
        const dependencies = createCaseloadWithStep(TEST_TODAY, EVENING);
        await renderApp(dependencies);

        await applyExternalChange(() => dependencies.clock.advance(3 * HOUR_MS + 35 * MINUTE_MS));

        expect(listRowLabels()).toEqual(['Marcus T., No appointment, 1 open step, 1 overdue']);
    });
});

test('a row shows the next appointment in the phone’s 24-hour format', async () => {
    const dependencies = createCaseloadWithStep(null);
    dependencies.clock.is24Hour = true;
    insertTestAppointment(dependencies.database, { startsAt: '2027-01-12T22:00:00.000Z' });

    await renderApp(dependencies);

    expect(listRowLabels()).toEqual(['Marcus T., Today 14:00, 1 open step']);
});

test('only active clients are listed at first', async () => {
    await renderClients({ displayName: 'Ann' }, { displayName: 'Bo', status: 'paused' });

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Ann,/)]);
});

test('the Paused filter lists paused clients', async () => {
    await renderClients({ displayName: 'Ann' }, { displayName: 'Bo', status: 'paused' });

    await pressControl('radio', 'Paused 1');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Bo,/)]);
});

test('a search leads to its matches under another filter', async () => {
    await renderClients({ displayName: 'Ann' }, { displayName: 'Renée', status: 'closed' });
    await enterText('Search by name', 'renee');

    await pressButton('1 match under Closed');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Renée,/)]);
});

test('a search without matches names what was searched', async () => {
    await renderClients({ displayName: 'Ann' });

    await enterText('Search by name', 'zed');

    expect(screen.getByText('No active client’s name includes “zed”.')).toBeOnTheScreen();
});

test('two clients with one name are told apart by intake date', async () => {
    await renderClients({ intakeDate: '2026-03-01' }, { intakeDate: '2026-10-05' });

    expect(listRowLabels()).toEqual([
        expect.stringContaining('Intake Mar 1, 2026'),
        expect.stringContaining('Intake Oct 5, 2026'),
    ]);
});

test('a caseload of 1,000 clients mounts only a window of rows', async () => {
    await renderClients(...Array.from({ length: 1000 }, (_, index) => ({ displayName: `Client ${index}` })));

    expect(listRowLabels().length).toBeLessThan(50);
});

test.each([
    ['empty', []],
    ['full', [{ displayName: 'Ann' }]],
])('every control of the %s caseload has a role and a name', async (_state, clients) => {
    await renderClients(...clients);

    expect(findInaccessibleControls()).toEqual([]);
});
