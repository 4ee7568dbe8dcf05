import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { nativeCalendar } from '@/native/calendar';

jest.mock('expo-calendar/legacy', () => ({
    EntityTypes: { EVENT: 'event' },
    createEventAsync: jest.fn(),
    deleteEventAsync: jest.fn(),
    getCalendarsAsync: jest.fn(),
    getDefaultCalendarAsync: jest.fn(),
    getEventAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
}));

const library = ExpoCalendar as unknown as Record<keyof typeof ExpoCalendar, jest.Mock>;
const EVENT = {
    title: 'Appointment',
    startsAt: '2027-01-12T22:00:00.000Z',
    endsAt: '2027-01-12T23:00:00.000Z',
};
const READ_ONLY_CALENDAR = {
    id: 'holidays',
    allowsModifications: false,
    isVisible: true,
    isSynced: true,
    isPrimary: true,
};

function setWritableCalendars(...calendars) {
    library.getCalendarsAsync.mockResolvedValue([
        READ_ONLY_CALENDAR,
        ...calendars.map((calendar) => ({ allowsModifications: true, ...calendar })),
    ]);
}

function createCodedError(code) {
    return Object.assign(new Error(code), { code });
}

beforeEach(() => {
    Object.values(library)
        .filter(jest.isMockFunction)
        .forEach((mock) => mock.mockReset());
    library.getDefaultCalendarAsync.mockRejectedValue(createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND'));
});
afterEach(() => jest.restoreAllMocks());

test('an event has both instants, and no time zone, alarm, location or notes', async () => {
    setWritableCalendars({ id: 'work' });
    library.createEventAsync.mockResolvedValue('42');

    expect(await nativeCalendar.createEvent(EVENT)).toBe('42');
    expect(library.createEventAsync).toHaveBeenCalledWith('work', {
        title: 'Appointment',
        startDate: new Date(EVENT.startsAt),
        endDate: new Date(EVENT.endsAt),
        alarms: [],
    });
});

test('without a writable calendar, createEvent returns null', async () => {
    setWritableCalendars();

    expect(await nativeCalendar.createEvent(EVENT)).toBeNull();
});

describe('on iOS', () => {
    beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

    test('"Add Events Only" reads as denied', async () => {
        library.requestCalendarPermissionsAsync.mockResolvedValue({
            status: 'denied',
            granted: false,
            canAskAgain: false,
        });

        expect(await nativeCalendar.requestPermission()).toBe('denied');
    });

    test('only event calendars are listed, so that Reminders access is not needed', async () => {
        setWritableCalendars();

        await nativeCalendar.createEvent(EVENT);

        expect(library.getCalendarsAsync).toHaveBeenCalledWith('event');
    });

    test('the default calendar receives the event', async () => {
        setWritableCalendars({ id: 'family' }, { id: 'work' });
        library.getDefaultCalendarAsync.mockResolvedValue({ id: 'work' });

        await nativeCalendar.createEvent(EVENT);

        expect(library.createEventAsync.mock.calls[0][0]).toBe('work');
    });

    test('a failed removal rejects', async () => {
        library.deleteEventAsync.mockRejectedValue(createCodedError('ERR_PERMISSIONS'));

        await expect(nativeCalendar.removeEvent('42')).rejects.toThrow();
    });
});

describe('on Android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        library.deleteEventAsync.mockRejectedValue(createCodedError('E_EVENT_NOT_DELETED'));
    });

    test('the visible, synced, primary calendar receives the event', async () => {
        setWritableCalendars(
            { id: 'hidden', isVisible: false, isSynced: true, isPrimary: true },
            { id: 'shared', isVisible: true, isSynced: true, isPrimary: false },
            { id: 'primary', isVisible: true, isSynced: true, isPrimary: true },
        );

        await nativeCalendar.createEvent(EVENT);

        expect(library.createEventAsync.mock.calls[0][0]).toBe('primary');
    });

    test('removing an event that the user already removed succeeds', async () => {
        library.getEventAsync.mockRejectedValue(createCodedError('E_EVENT_NOT_FOUND'));

        await expect(nativeCalendar.removeEvent('42')).resolves.toBeUndefined();
    });

    test('a removal that leaves the event rejects', async () => {
        library.getEventAsync.mockResolvedValue({ id: '42' });

        await expect(nativeCalendar.removeEvent('42')).rejects.toThrow('E_EVENT_NOT_DELETED');
    });

    test('a removal rejects when the event cannot be looked up', async () => {
        library.getEventAsync.mockRejectedValue(createCodedError('E_MISSING_PERMISSIONS'));

        await expect(nativeCalendar.removeEvent('42')).rejects.toThrow('E_EVENT_NOT_DELETED');
    });
});
