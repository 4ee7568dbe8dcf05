import { screen } from '@testing-library/react-native';
import { updateDeviceState, updateSettings } from '@/database/settings';
import { createDependenciesWithClient, listTitles } from '../../fixtures/appointments';
import { DEFAULT_CLIENT_ID, insertTestAppointment } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { applyExternalChange, enterText, goBack, pressButton } from '../../support/interactions';
import { openClient, renderApp } from '../../support/renderApp';

function createDependencies() {
    const dependencies = createDependenciesWithClient();
    insertTestAppointment(dependencies.database, { id: 'visit', reminderLead: '1h' });
    updateSettings(dependencies.database, { showAppointmentDetails: true });
    return dependencies;
}

async function renderClientView() {
    const dependencies = createDependencies();
    updateDeviceState(dependencies.database, { clientViewClientId: DEFAULT_CLIENT_ID });
    await renderApp(dependencies);
    return dependencies;
}

function queryAppointmentHeading() {
    return screen.queryByRole('heading', { name: 'Weekly visit', includeHiddenElements: true });
}

test('a launch schedules the stored reminders', async () => {
    const dependencies = createDependencies();

    await renderApp(dependencies);

    expect(listTitles(dependencies.reminders.pending)).toEqual(['Appointment at 2:00 PM: Weekly visit']);
});

test('a tap that starts the app opens its appointment', async () => {
    const dependencies = createDependencies();
    dependencies.reminders.tap('visit');

    await renderApp(dependencies);

    expect(queryAppointmentHeading()).toBeOnTheScreen();
});

test('a second tap opens the appointment again', async () => {
    const dependencies = createDependencies();
    await renderApp(dependencies);
    await applyExternalChange(() => dependencies.reminders.tap('visit'));
    await goBack();

    await applyExternalChange(() => dependencies.reminders.tap('visit'));

    expect(queryAppointmentHeading()).toBeOnTheScreen();
});

test('a tap for a deleted appointment says that it is gone', async () => {
    const dependencies = createDependencies();
    await renderApp(dependencies);

    await applyExternalChange(() => dependencies.reminders.tap('deleted'));

    expect(screen.getByText('This appointment is gone')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('a half-written form survives a tap', async () => {
    const dependencies = createDependencies();
    await openClient(dependencies, 'Edit');
    await enterText('Pronouns', 'he/him');
    await applyExternalChange(() => dependencies.reminders.tap('visit'));

    await goBack();

    expect(screen.getByLabelText('Pronouns')).toHaveDisplayValue('he/him');
});

test('a tap waits for the unlock', async () => {
    const dependencies = createDependencies();
    updateSettings(dependencies.database, { lockEnabled: true });
    dependencies.authentication.isUnlockAccepted = false;
    dependencies.reminders.tap('visit');
    await renderApp(dependencies);
    expect(queryAppointmentHeading()).toBeNull();

    dependencies.authentication.isUnlockAccepted = true;
    await pressButton('Unlock');

    expect(queryAppointmentHeading()).toBeOnTheScreen();
});

test('a tap in client view is dropped, and opens nothing after leaving either', async () => {
    const { reminders } = await renderClientView();
    await applyExternalChange(() => reminders.tap('visit'));

    await pressButton('Hand back to worker');

    expect(queryAppointmentHeading()).toBeNull();
});

test('entering client view removes the titles', async () => {
    const dependencies = createDependencies();
    await openClient(dependencies, 'Hand to client');

    await pressButton('Start client view');

    expect(listTitles(dependencies.reminders.pending)).toEqual(['Appointment at 2:00 PM']);
});

test('leaving client view restores the titles', async () => {
    const { reminders } = await renderClientView();

    await pressButton('Hand back to worker');

    expect(listTitles(reminders.pending)).toEqual(['Appointment at 2:00 PM: Weekly visit']);
});
