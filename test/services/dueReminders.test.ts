import { saveAppointment } from '@/database/appointments';
import { updateDeviceState, updateSettings } from '@/database/settings';
import { deleteAppointment } from '@/services/deleteAppointment';
import { syncReminders } from '@/services/syncReminders';
import { createDependenciesWithClient, getInstantInHours, listTitles } from '../fixtures/appointments';
import { DEFAULT_CLIENT_ID, insertTestAppointment } from '../fixtures/records';
import { HOUR_MS, MINUTE_MS } from '../fixtures/time';

/** Returns at 10:10, ten minutes after the reminder of an 11:00 appointment became due. */
async function createDueReminder({ isDelayed, showAppointmentDetails = false }) {
    const dependencies = createDependenciesWithClient();
    updateSettings(dependencies.database, { showAppointmentDetails });
    const appointment = insertTestAppointment(dependencies.database, {
        startsAt: getInstantInHours(2),
        reminderLead: '1h',
    });
    await syncReminders(dependencies);
    dependencies.reminders.isDeliveryDelayed = isDelayed;
    dependencies.clock.advance(70 * MINUTE_MS);
    return { ...dependencies, appointment };
}

describe('a delayed reminder', () => {
    test('stays pending before its appointment starts', async () => {
        const dependencies = await createDueReminder({ isDelayed: true });

        await syncReminders(dependencies);

        expect(dependencies.reminders.pending).toMatchObject([{ fireAt: getInstantInHours(1) }]);
    });

    test('is cancelled once its appointment has started', async () => {
        const dependencies = await createDueReminder({ isDelayed: true });
        dependencies.clock.advance(50 * MINUTE_MS);

        await syncReminders(dependencies);

        expect(dependencies.reminders.pending).toEqual([]);
    });

    test('moves with its appointment', async () => {
        const dependencies = await createDueReminder({ isDelayed: true });
        saveAppointment(dependencies.database, {
            ...dependencies.appointment,
            startsAt: getInstantInHours(26),
        });

        await syncReminders(dependencies);

        expect(dependencies.reminders.pending).toMatchObject([{ fireAt: getInstantInHours(25) }]);
    });
});

describe('a delivered reminder', () => {
    test('stays in the list and is not scheduled again', async () => {
        const dependencies = await createDueReminder({ isDelayed: false });

        await syncReminders(dependencies);

        expect(dependencies.reminders).toMatchObject({
            pending: [],
            delivered: [{ title: 'Appointment at 11:00 AM' }],
        });
    });

    test('stays when titles are turned on', async () => {
        const dependencies = await createDueReminder({ isDelayed: false });
        updateSettings(dependencies.database, { showAppointmentDetails: true });

        await syncReminders(dependencies);

        expect(dependencies.reminders.delivered).toHaveLength(1);
    });

    test('is dismissed when its appointment moves to another day', async () => {
        const dependencies = await createDueReminder({ isDelayed: false });
        saveAppointment(dependencies.database, {
            ...dependencies.appointment,
            startsAt: getInstantInHours(26),
        });

        await syncReminders(dependencies);

        expect(dependencies.reminders.delivered).toEqual([]);
    });

    test('is dismissed when its appointment is deleted', async () => {
        const dependencies = await createDueReminder({ isDelayed: false });

        await deleteAppointment(dependencies, dependencies.appointment.id);

        expect(dependencies.reminders.delivered).toEqual([]);
    });
});

describe.each([
    [
        'entering client view',
        (database) => updateDeviceState(database, { clientViewClientId: DEFAULT_CLIENT_ID }),
    ],
    ['turning titles off', (database) => updateSettings(database, { showAppointmentDetails: false })],
])('%s', (_name, hideTitles) => {
    test('dismisses a delivered reminder that has a title', async () => {
        const dependencies = await createDueReminder({ isDelayed: false, showAppointmentDetails: true });
        hideTitles(dependencies.database);

        await syncReminders(dependencies);

        expect(dependencies.reminders.delivered).toEqual([]);
    });

    test('makes a delayed reminder arrive without its title', async () => {
        const dependencies = await createDueReminder({ isDelayed: true, showAppointmentDetails: true });
        hideTitles(dependencies.database);

        await syncReminders(dependencies);
        dependencies.reminders.isDeliveryDelayed = false;
        dependencies.clock.advance(HOUR_MS / 2);

        expect(listTitles(dependencies.reminders.delivered)).toEqual(['Appointment at 11:00 AM']);
    });

    test('leaves no titled reminder when the replacement is refused', async () => {
        const dependencies = await createDueReminder({ isDelayed: true, showAppointmentDetails: true });
        hideTitles(dependencies.database);
        jest.spyOn(dependencies.reminders, 'schedule').mockRejectedValue(new Error('refused'));

        await syncReminders(dependencies);

        expect(dependencies.reminders.pending).toEqual([]);
    });
});
