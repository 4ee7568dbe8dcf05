import { screen } from '@testing-library/react-native';
import { listAppointments } from '@/database/appointments';
import {
    createDependenciesWithClient,
    getInstantInHours,
    insertAppointmentWithEvent,
} from '../../fixtures/appointments';
import { DEFAULT_CLIENT_ID, insertTestAppointment } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { enterText, pressButton } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

async function openAppointment() {
    const dependencies = createDependenciesWithClient();
    insertAppointmentWithEvent(dependencies, { location: 'Harbor House', notes: 'Ask about the sponsor' });
    await openClient(dependencies, 'Appointments');
    await pressButton(/^Weekly visit,/);
    return dependencies;
}

test('an empty list offers to add an appointment', async () => {
    await openClient(createDependenciesWithClient(), 'Appointments');

    expect(screen.getByText('No appointments yet')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('the list shows upcoming appointments soonest first, then past ones latest first', async () => {
    const dependencies = createDependenciesWithClient();
    [-48, 48, 1, -1].forEach((hour) =>
        insertTestAppointment(dependencies.database, {
            title: `Visit ${hour}`,
            startsAt: getInstantInHours(hour),
        }),
    );

    await openClient(dependencies, 'Appointments');

    const texts = screen.getAllByText(/^(Upcoming|Past|Visit .*)$/).map((node) => node.props.children);
    expect(texts).toEqual(['Upcoming', 'Visit 1', 'Visit 48', 'Past', 'Visit -1', 'Visit -48']);
    expect(findInaccessibleControls()).toEqual([]);
});

test('every control of the detail screen has a role and a name', async () => {
    await openAppointment();

    expect(findInaccessibleControls()).toEqual([]);
});

test('an edit shows on the detail screen', async () => {
    await openAppointment();
    await pressButton('Edit');
    await enterText('Title', 'Court date');

    await pressButton('Save appointment');

    expect(screen.getByRole('heading', { name: 'Court date' })).toBeOnTheScreen();
});

test('Repeat next week adds an appointment with its own event, seven days later', async () => {
    const { database, calendar } = await openAppointment();
    await pressButton(/^Repeat next week/);

    await pressButton('Save appointment');

    expect(listAppointments(database, DEFAULT_CLIENT_ID)).toMatchObject([
        { startsAt: '2027-01-12T22:00:00.000Z' },
        { startsAt: '2027-01-19T22:00:00.000Z', title: 'Weekly visit', location: 'Harbor House' },
    ]);
    expect(calendar.events.size).toBe(2);
});

test('Write note opens the editor with the date, start time and location', async () => {
    await openAppointment();

    await pressButton(/^Write note/);

    const { route } = screen.UNSAFE_root.findAll((node) => node.props.route?.name === 'NoteEditor')[0].props;
    expect(route.params.initialDetails).toEqual({
        sessionDate: '2027-01-12',
        startTime: '14:00',
        location: 'Harbor House',
    });
});

test('the shared text has the title, full date and location, and no notes', async () => {
    const { shareSheet } = await openAppointment();

    await pressButton(/^Share with client/);

    expect(shareSheet.shareText).toHaveBeenCalledWith(
        'Weekly visit\nTuesday, Jan 12, 2027 at 2:00 PM\nHarbor House',
    );
});

test('the delete confirmation names the reminder and the event', async () => {
    await openAppointment();

    await pressButton('Delete appointment');

    expect(screen.getByText(/“Weekly visit”, its reminder and its calendar event/)).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('deleting removes the appointment, its reminder and its event', async () => {
    const { reminders, calendar } = await openAppointment();
    await pressButton('Delete appointment');

    await pressButton('Delete');

    expect(screen.getByText('No appointments yet')).toBeOnTheScreen();
    expect([reminders.pending.length, calendar.events.size]).toEqual([0, 0]);
});

test('an event that cannot be removed is named by its date and time', async () => {
    const { calendar } = await openAppointment();
    calendar.permission.status = 'denied';
    await pressButton('Delete appointment');

    await pressButton('Delete');

    expect(screen.getByText(/could not remove it.*Tuesday, Jan 12, 2027 at 2:00 PM/s)).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});
