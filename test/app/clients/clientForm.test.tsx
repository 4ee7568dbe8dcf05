import { fireEvent, screen } from '@testing-library/react-native';
import { getClient } from '@/database/clients';
import { createFakeDependencies } from '../../fakes/dependencies';
import { insertTestClient, insertTestGoal, insertTestNote } from '../../fixtures/records';
import { TEST_TODAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { countRows, simulateFullDisk } from '../../support/database';
import {
    enterText,
    flushUpdates,
    goBack,
    pickDateTime,
    pickOption,
    pressButton,
} from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';

async function openNewClientForm() {
    const dependencies = createFakeDependencies();
    await renderApp(dependencies);
    await pressButton('Add Client');
    return dependencies;
}

async function openClientForm() {
    const dependencies = createFakeDependencies();
    const client = insertTestClient(dependencies.database);
    insertTestGoal(dependencies.database);
    insertTestNote(dependencies.database);
    insertTestNote(dependencies.database);
    await openClient(dependencies, 'Edit');
    return { ...dependencies, client };
}

function getOnlyClient(database) {
    return database.getFirstSync('SELECT * FROM clients', []);
}

test('acceptance check 2, client name validation: an empty name shows an error and saves nothing', async () => {
    const { database } = await openNewClientForm();

    await pressButton('Save client');

    expect(screen.getByText('Display name is missing')).toBeOnTheScreen();
    expect(countRows(database, 'clients')).toBe(0);
});

test('a blank name is announced as missing, once', async () => {
    const { accessibility } = await openNewClientForm();
    await enterText('Display name', '   ');

    await pressButton('Save client');

    expect(accessibility.announcements).toEqual(['Display name is missing']);
});

test('a name of 61 characters is refused and kept in the field', async () => {
    await openNewClientForm();
    await enterText('Display name', 'a'.repeat(61));

    await pressButton('Save client');

    expect(screen.getByText('Display name can be up to 60 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('a'.repeat(61));
});

test('a new client is stored with a trimmed name, null blanks and today as intake date', async () => {
    const { database } = await openNewClientForm();
    await enterText('Display name', '  Jo P. ');
    await enterText('Pronouns', ' ');

    await pressButton('Save client');

    expect(getOnlyClient(database)).toMatchObject({
        displayName: 'Jo P.',
        pronouns: null,
        intakeDate: TEST_TODAY,
    });
});

test('the picked program and intake date are stored', async () => {
    const { database } = await openNewClientForm();
    await enterText('Display name', 'Jo P.');
    await pickOption('Program', 'soberLiving');
    await pickDateTime('Intake date', '2026-12-01');

    await pressButton('Save client');

    expect(getOnlyClient(database)).toMatchObject({ program: 'soberLiving', intakeDate: '2026-12-01' });
});

test('saving a new client opens their hub', async () => {
    await openNewClientForm();
    await enterText('Display name', 'Jo P.');

    await pressButton('Save client');

    expect(screen.getByRole('heading', { name: 'Jo P.' })).toBeOnTheScreen();
});

test('a double tap on Save adds one client', async () => {
    const { database } = await openNewClientForm();
    await enterText('Display name', 'Jo P.');
    const saveButton = screen.getByRole('button', { name: 'Save client' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(countRows(database, 'clients')).toBe(1);
});

test('on a full disk the form names the cause and keeps what was typed', async () => {
    const { database } = await openNewClientForm();
    await enterText('Display name', 'Jo P.');
    simulateFullDisk(database);

    await pressButton('Save client');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Jo P.');
});

test('declining to discard after Back keeps what was typed', async () => {
    await openNewClientForm();
    await enterText('Display name', 'Jo P.');

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Jo P.');
});

test('discarding after Back returns to the caseload', async () => {
    await openNewClientForm();
    await enterText('Display name', 'Jo P.');

    await goBack();
    await pressButton('Discard');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
});

test('the hub shows an edited name', async () => {
    await openClientForm();
    await enterText('Display name', 'Marcus V.');

    await pressButton('Save client');

    expect(screen.getByRole('heading', { name: 'Marcus V.' })).toBeOnTheScreen();
});

test('the delete confirmation names what goes with the client', async () => {
    await openClientForm();

    await pressButton('Delete client');

    expect(screen.getByText(/This also deletes 1 goal and 2 notes/)).toBeOnTheScreen();
});

test('closing instead of deleting keeps the records', async () => {
    const { database, client } = await openClientForm();
    await pressButton('Delete client');

    await pressButton('Close client instead');

    expect(getClient(database, client.id).status).toBe('closed');
    expect(countRows(database, 'notes')).toBe(2);
});

test('deleting the client returns to the caseload without them', async () => {
    await openClientForm();
    await pressButton('Delete client');

    await pressButton('Delete client');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
});

test('every control has a role and a name', async () => {
    await openClientForm();

    expect(findInaccessibleControls()).toEqual([]);
});
