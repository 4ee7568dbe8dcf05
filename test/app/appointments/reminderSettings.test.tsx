import { screen } from '@testing-library/react-native';
import {
    createDependenciesWithClient,
    getInstantInHours,
    insertAppointmentWithEvent,
    listTitles,
} from '../../fixtures/appointments';
import { findInaccessibleControls } from '../../support/accessibility';
import { pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function openSettings(configureReminders = (_reminders) => {}) {
    const dependencies = createDependenciesWithClient();
    insertAppointmentWithEvent(dependencies, { title: 'Intake', startsAt: getInstantInHours(-24) });
    insertAppointmentWithEvent(dependencies);
    configureReminders(dependencies.reminders);
    await renderApp(dependencies);
    await pressButton('Settings');
    return dependencies;
}

test('showing titles rewrites the reminders and the future events', async () => {
    const { reminders, calendar } = await openSettings();

    await pressControl('switch', 'Show appointment titles');

    expect(listTitles(reminders.pending)).toEqual(['Appointment at 2:00 PM: Weekly visit']);
    expect(listTitles(calendar.events.values())).toEqual(['Appointment', 'Appointment: Weekly visit']);
});

test('hiding titles again removes them from both', async () => {
    const { reminders, calendar } = await openSettings();
    await pressControl('switch', 'Show appointment titles');

    await pressControl('switch', 'Show appointment titles');

    expect(listTitles(reminders.pending)).toEqual(['Appointment at 2:00 PM']);
    expect(listTitles(calendar.events.values())).toEqual(['Appointment', 'Appointment']);
});

test('allowing notifications schedules what was missed', async () => {
    const { reminders } = await openSettings((reminders) => (reminders.permission.status = 'undetermined'));

    await pressButton(/^Notifications, .*Off$/);

    expect(reminders.pending).toHaveLength(1);
    expect(screen.getByRole('button', { name: /^Notifications, .*On$/ })).toBeOnTheScreen();
});

test('after a refusal, the row opens the phone’s settings', async () => {
    const { links } = await openSettings((reminders) => (reminders.permission.status = 'denied'));

    await pressButton(/^Notifications, .*Off$/);

    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
});

test('a phone with an exact-alarm setting has a row that opens it', async () => {
    const { reminders } = await openSettings(
        (reminders) => (reminders.openExactAlarmSettings = jest.fn(async () => {})),
    );

    await pressButton(/^On-time reminders/);

    expect(reminders.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(findInaccessibleControls()).toEqual([]);
});

test('a phone without that setting has no such row', async () => {
    await openSettings();

    expect(screen.queryByText('On-time reminders')).toBeNull();
});
