import { fireEvent, screen } from '@testing-library/react-native';
import { listAppointments } from '@/database/appointments';
import { updateSettings } from '@/database/settings';
import { createDependenciesWithClient, getInstantInHours, listTitles } from '../../fixtures/appointments';
import { DEFAULT_CLIENT_ID } from '../../fixtures/records';
import { HOUR_MS, MINUTE_MS } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { countRows, simulateFullDisk } from '../../support/database';
import {
    applyExternalChange,
    enterText,
    flushUpdates,
    goBack,
    pickDateTime,
    pickOption,
    pressButton,
    pressControl,
} from '../../support/interactions';
import { openClient } from '../../support/renderApp';

async function enterNewAppointment(dependencies = createDependenciesWithClient()) {
    await openClient(dependencies, 'Appointments');
    await pressButton('Add Appointment');
    await enterText('Title', 'Housing interview');
    return dependencies;
}

async function saveWithNotificationsDenied() {
    const dependencies = await enterNewAppointment();
    Object.assign(dependencies.reminders.permission, { status: 'undetermined', promptResponse: 'denied' });
    await pressButton('Save appointment');
    return dependencies;
}

test('acceptance check 7, reminder: a 1-hour lead notifies an hour before an appointment 2 hours ahead', async () => {
    const { clock, reminders } = await enterNewAppointment();
    await pickDateTime('Time', '11:00');
    await pickOption('Reminder', '1h');
    await pressButton('Save appointment');

    await applyExternalChange(() => clock.advance(HOUR_MS - MINUTE_MS));
    expect(reminders.delivered).toEqual([]);
    await applyExternalChange(() => clock.advance(MINUTE_MS));

    expect(listTitles(reminders.delivered)).toEqual(['Appointment at 11:00 AM']);
});

test('acceptance check 8, denied permission: the appointment is saved and a banner links to settings', async () => {
    const { database, links } = await saveWithNotificationsDenied();

    await pressButton('Open phone settings');

    expect(countRows(database, 'appointments')).toBe(1);
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
});

test('the denied banner is announced once', async () => {
    const { accessibility } = await saveWithNotificationsDenied();

    expect(
        accessibility.announcements.filter((message) => message.startsWith('Notifications are off')),
    ).toHaveLength(1);
});

test('returning with permission granted schedules the missed reminder and removes the banner', async () => {
    const { reminders, appLifecycle } = await saveWithNotificationsDenied();

    reminders.permission.status = 'granted';
    await applyExternalChange(() => appLifecycle.emit('active'));

    expect(reminders.pending).toHaveLength(1);
    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test('a reminder time that has passed has a banner', async () => {
    await enterNewAppointment();
    await pickOption('Reminder', '1d');

    await pressButton('Save appointment');

    expect(screen.getByText(/already passed, so no reminder was set/)).toBeOnTheScreen();
});

test.each([
    [/calendar access is off/, (calendar) => (calendar.permission.status = 'denied')],
    [/no calendar that accepts new events/, (calendar) => (calendar.hasWritableCalendar = false)],
])('a refused event has the banner %s', async (expectedMessage, configureCalendar) => {
    const { calendar } = await enterNewAppointment();
    configureCalendar(calendar);
    await pressControl('switch', 'Add to device calendar');

    await pressButton('Save appointment');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('every field is stored', async () => {
    const { database } = await enterNewAppointment();
    await pickDateTime('Date', '2027-01-13');
    await pickDateTime('Time', '10:00');
    await enterText('Location', ' Harbor House ');
    await enterText('Notes', 'Bring ID');
    await pickOption('Reminder', '15m');

    await pressButton('Save appointment');

    expect(listAppointments(database, DEFAULT_CLIENT_ID)).toMatchObject([
        {
            title: 'Housing interview',
            startsAt: getInstantInHours(25),
            location: 'Harbor House',
            notes: 'Bring ID',
            reminderLead: '15m',
        },
    ]);
});

test.each([
    [false, /“Appointment at 11:00 AM”/, /“Appointment”/],
    [true, /“Appointment at 11:00 AM: Housing interview”/, /“Appointment: Housing interview”/],
])(
    'with showAppointmentDetails %s the form quotes the reminder and the event',
    async (showAppointmentDetails, reminderText, eventText) => {
        const dependencies = createDependenciesWithClient();
        updateSettings(dependencies.database, { showAppointmentDetails });

        await enterNewAppointment(dependencies);

        expect(screen.getByText(reminderText)).toBeOnTheScreen();
        expect(screen.getByText(eventText)).toBeOnTheScreen();
    },
);

test('a blank title shows an error and saves nothing', async () => {
    const { database } = await enterNewAppointment();
    await enterText('Title', ' ');

    await pressButton('Save appointment');

    expect(screen.getByText('Title is missing')).toBeOnTheScreen();
    expect(countRows(database, 'appointments')).toBe(0);
    expect(findInaccessibleControls()).toEqual([]);
});

test('a double tap on Save adds one appointment and one event', async () => {
    const { database, calendar } = await enterNewAppointment();
    await pressControl('switch', 'Add to device calendar');
    const saveButton = screen.getByRole('button', { name: 'Save appointment' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect([countRows(database, 'appointments'), calendar.events.size]).toEqual([1, 1]);
});

test('on a full disk the form names the cause and keeps what was typed', async () => {
    const { database } = await enterNewAppointment();
    simulateFullDisk(database);

    await pressButton('Save appointment');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Housing interview');
});

test('Back with unsaved changes asks first', async () => {
    await enterNewAppointment();

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back in the middle of a save still says that the reminder will not arrive', async () => {
    const { reminders } = await enterNewAppointment();
    reminders.permission.status = 'denied';
    let resolveCanRequest;
    jest.spyOn(reminders, 'canRequestPermission').mockReturnValueOnce(
        new Promise((resolve) => (resolveCanRequest = resolve)),
    );
    await pressButton('Save appointment');

    await goBack();
    await applyExternalChange(() => resolveCanRequest(false));

    expect(screen.getByText(/^Appointment saved\. Notifications are off/)).toBeOnTheScreen();
});

test('Back after a save shows the appointment in the list', async () => {
    await enterNewAppointment();
    await pressButton('Save appointment');

    await goBack();

    expect(screen.getByRole('button', { name: 'Housing interview, Today, 11:00 AM' })).toBeOnTheScreen();
});
