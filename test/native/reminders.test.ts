import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { nativeReminders } from '@/native/reminders';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { NONE: 2, HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const [foregroundHandler] = library.setNotificationHandler.mock.calls[0];
const FIRE_AT = '2027-01-12T18:00:00.000Z';
const REQUEST = {
    identifier: 'appointment-7',
    content: { title: 'Appointment at 11:00 AM', data: { appointmentId: '7', fireAt: FIRE_AT } },
};
const REMINDER = {
    id: 'appointment-7',
    appointmentId: '7',
    fireAt: FIRE_AT,
    title: 'Appointment at 11:00 AM',
};

function setPermission(status, { granted = status === 'granted', canAskAgain = false } = {}) {
    library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
}

function loadAdapter(apiLevel) {
    let adapter;
    jest.isolateModules(() => {
        const isolatedPlatform = { OS: 'android', Version: apiLevel };
        jest.doMock('react-native', () => ({ Platform: isolatedPlatform, Linking }));
        adapter = jest.requireActual('@/native/reminders').nativeReminders;
    });
    jest.dontMock('react-native');
    return adapter;
}

beforeEach(() =>
    Object.values(library)
        .filter(jest.isMockFunction)
        .forEach((mock) => mock.mockReset()),
);
afterEach(() => jest.restoreAllMocks());

test('a reminder shows as a banner with sound while the app is open', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
    });
});

test('a reminder has a date trigger and an identifier that derives from its appointment', async () => {
    await nativeReminders.schedule('7', FIRE_AT, 'Appointment at 11:00 AM');

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: REQUEST.identifier,
        content: { ...REQUEST.content, sound: true },
        trigger: { type: 'date', date: new Date(FIRE_AT), channelId: 'appointment-reminders' },
    });
});

test('a pending reminder has its fireAt when iOS reports an interval trigger', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
        { ...REQUEST, trigger: { type: 'timeInterval', seconds: 3600 } },
    ]);

    expect(await nativeReminders.listPending()).toEqual([REMINDER]);
});

test('the delivered list omits notifications that are not reminders', async () => {
    const groupSummary = { identifier: 'foreign', content: { title: null } };
    library.getPresentedNotificationsAsync.mockResolvedValue([
        { request: groupSummary },
        { request: REQUEST },
    ]);

    expect(await nativeReminders.listDelivered()).toEqual([REMINDER]);
});

test('removeAll covers pending and delivered reminders', async () => {
    await nativeReminders.removeAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that started the app is reported once', () => {
    library.getLastNotificationResponse.mockReturnValue({ notification: { request: REQUEST } });
    library.clearLastNotificationResponse.mockImplementation(() =>
        library.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    nativeReminders.subscribeToTaps(listener);
    nativeReminders.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['7']]);
});

test('two taps with one identifier are both reported', () => {
    const listener = jest.fn();
    nativeReminders.subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0];

    emitResponse({ notification: { request: REQUEST } });
    emitResponse({ notification: { request: REQUEST } });

    expect(listener.mock.calls).toEqual([['7'], ['7']]);
});

test('no prompt is requested after a final refusal', async () => {
    setPermission('denied');

    expect(await nativeReminders.requestPermission()).toBe('denied');
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

describe('on iOS', () => {
    beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

    test('an undetermined status reads as denied, without a prompt', async () => {
        setPermission('undetermined', { canAskAgain: true });

        expect(await nativeReminders.getPermission()).toBe('denied');
        expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test('the prompt asks for alerts and sound, not provisional delivery', async () => {
        setPermission('undetermined', { canAskAgain: true });
        library.requestPermissionsAsync.mockImplementation(() => setPermission('granted'));

        expect(await nativeReminders.requestPermission()).toBe('granted');
        expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
            ios: { allowAlert: true, allowSound: true },
        });
    });
});

describe('on Android', () => {
    beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

    test('a never-asked app that reports denied gets a high-importance channel and then the prompt', async () => {
        setPermission('denied', { canAskAgain: true });

        await nativeReminders.requestPermission();

        const { setNotificationChannelAsync: setChannel, requestPermissionsAsync: request } = library;
        expect(setChannel).toHaveBeenCalledWith(
            'appointment-reminders',
            expect.objectContaining({ importance: 6 }),
        );
        expect(setChannel.mock.invocationCallOrder[0]).toBeLessThan(request.mock.invocationCallOrder[0]);
    });

    test('notifications that are switched off read as denied although granted is true', async () => {
        setPermission('denied', { granted: true, canAskAgain: true });

        expect(await nativeReminders.getPermission()).toBe('denied');
        expect(await nativeReminders.canRequestPermission()).toBe(false);
    });

    test.each([
        [6, 'granted'],
        [2, 'denied'],
    ])('a channel of importance %i reads as %s', async (importance, expectedPermission) => {
        setPermission('granted');
        library.getNotificationChannelAsync.mockResolvedValue({ importance });

        expect(await nativeReminders.getPermission()).toBe(expectedPermission);
    });

    test('API level 30 has no exact-alarm setting', () => {
        expect(loadAdapter(30).openExactAlarmSettings).toBeNull();
    });

    test('the app’s settings open when no activity handles the exact-alarm intent', async () => {
        const sendIntent = jest.spyOn(Linking, 'sendIntent').mockRejectedValue(new Error('No activity'));
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

        await loadAdapter(31).openExactAlarmSettings();

        expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
        expect(openSettings).toHaveBeenCalled();
    });
});
