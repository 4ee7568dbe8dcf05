import { screen } from '@testing-library/react-native';
import { deleteClientRecords } from '@/database/clients';
import { createFakeDependencies } from '../../fakes/dependencies';
import {
    DEFAULT_CLIENT_ID,
    insertTestAppointment,
    insertTestCheckIn,
    insertTestClient,
    insertTestCopingTool,
    insertTestGoal,
    insertTestNote,
    insertTestResource,
    insertTestWrapEntry,
    insertTestWrapPlan,
} from '../../fixtures/records';
import { TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateReadFailure } from '../../support/database';
import { pressButton } from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';

function createClientWithRecords() {
    const dependencies = createFakeDependencies();
    const { database } = dependencies;
    insertTestClient(database);
    insertTestGoal(database);
    insertTestGoal(database, { id: 'older', title: 'Walk more', updatedAt: '2026-12-01T00:00:00.000Z' });
    insertTestWrapPlan(database);
    insertTestWrapEntry(database, { text: 'Call Andre' });
    insertTestCheckIn(database, { date: TEST_YESTERDAY });
    insertTestCopingTool(database);
    insertTestResource(database, { followUpDate: TEST_YESTERDAY });
    insertTestAppointment(database);
    insertTestNote(database, { sessionDate: '2027-01-05', format: 'dap', state: 'final' });
    return dependencies;
}

test.each([
    'Goals, Get my state ID, 2 goals',
    'WRAP, Call Andre, 1 WRAP entry',
    'Check-ins, Yesterday, Mood 4 – good, 1 check-in',
    'Coping Tools, Box breathing, 1 coping tool',
    'Resources, Harbor Housing, 1 overdue, 1 resource',
    'Appointments, Today 2:00 PM, Weekly visit, 1 appointment',
    'Notes, Jan 5, DAP, Final, 1 note',
])('a section reads "%s"', async (expectedName) => {
    await openClient(createClientWithRecords());

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('the hub of a deleted client says that they are gone', async () => {
    const dependencies = createClientWithRecords();
    await renderApp(dependencies);
    deleteClientRecords(dependencies.database, DEFAULT_CLIENT_ID);

    await pressButton(/^Marcus T\./);

    expect(screen.getByText('This client is gone')).toBeOnTheScreen();
});

test('Retry shows the hub after a failed read', async () => {
    const dependencies = createClientWithRecords();
    await renderApp(dependencies);
    const endFailure = simulateReadFailure(dependencies.database);
    await pressButton(/^Marcus T\./);
    endFailure();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Marcus T.' })).toBeOnTheScreen();
});

test('every control has a role and a name', async () => {
    await openClient(createClientWithRecords());

    expect(findInaccessibleControls()).toEqual([]);
});
