import { screen } from '@testing-library/react-native';
import { listAppointments } from '@/database/appointments';
import { getClient } from '@/database/clients';
import {
    createDependenciesWithClient,
    getInstantInHours,
    insertAppointmentWithEvent,
    listTitles,
} from '../../fixtures/appointments';
import {
    DEFAULT_CLIENT_ID,
    insertTestAppointment,
    insertTestClient,
    insertTestGoal,
    insertTestNote,
} from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { countRows } from '../../support/database';
import { pickOption, pressButton } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

async function openClientForm(dependencies = createDependenciesWithClient()) {
    insertAppointmentWithEvent(dependencies, { title: 'Intake', startsAt: getInstantInHours(-24) });
    insertAppointmentWithEvent(dependencies);
    await openClient(dependencies, 'Edit');
    return dependencies;
}

async function deleteClient() {
    await pressButton('Delete client');
    await pressButton('Delete client');
}

async function saveClosedStatus() {
    await pickOption('Status', 'closed');
    await pressButton('Save client');
}

test('acceptance check 10, cascade delete: the client’s records are gone and their reminders are cancelled', async () => {
    const dependencies = createDependenciesWithClient();
    insertTestGoal(dependencies.database);
    insertTestNote(dependencies.database);
    const { database, reminders } = await openClientForm(dependencies);
    expect(reminders.pending).toHaveLength(1);

    await deleteClient();

    expect(['clients', 'goals', 'notes', 'appointments'].map((table) => countRows(database, table))).toEqual([
        0, 0, 0, 0,
    ]);
    expect(reminders.pending).toEqual([]);
});

test('deleting a client removes their past and future events', async () => {
    const { calendar } = await openClientForm();

    await deleteClient();

    expect(calendar.events.size).toBe(0);
});

test('deleting a client keeps another client’s reminder', async () => {
    const dependencies = createDependenciesWithClient();
    insertTestClient(dependencies.database, { id: 'other', displayName: 'Jo P.' });
    insertTestAppointment(dependencies.database, { id: 'kept', clientId: 'other', reminderLead: '1h' });
    const { reminders } = await openClientForm(dependencies);

    await deleteClient();

    expect(reminders.pending).toMatchObject([{ appointmentId: 'kept' }]);
});

test('a deleted client’s events that cannot be removed are named', async () => {
    const { calendar } = await openClientForm();
    calendar.permission.status = 'denied';

    await deleteClient();

    expect(screen.getByText('2 events are still in your calendar')).toBeOnTheScreen();
});

test('closing can delete the upcoming appointments, with their reminders and events', async () => {
    const { database, reminders, calendar } = await openClientForm();
    await saveClosedStatus();

    await pressButton('Delete appointment');

    expect(listTitles(listAppointments(database, DEFAULT_CLIENT_ID))).toEqual(['Intake']);
    expect([reminders.pending.length, calendar.events.size]).toEqual([0, 1]);
});

test('closing can keep the upcoming appointments', async () => {
    const { database } = await openClientForm();
    await saveClosedStatus();

    await pressButton('Keep appointment');

    expect(getClient(database, DEFAULT_CLIENT_ID).status).toBe('closed');
    expect(countRows(database, 'appointments')).toBe(2);
});

test('cancelling the offer leaves the client active', async () => {
    const { database } = await openClientForm();
    await saveClosedStatus();

    await pressButton('Cancel');

    expect(getClient(database, DEFAULT_CLIENT_ID).status).toBe('active');
});

test('"Close client instead" makes the same offer', async () => {
    await openClientForm();
    await pressButton('Delete client');

    await pressButton('Close client instead');

    expect(screen.getByText('Delete 1 upcoming appointment?')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});
