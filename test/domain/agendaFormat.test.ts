import { formatAgendaCard, formatDraftAge } from '@/domain/agendaFormat';
import { TEST_TODAY, TEST_TOMORROW, TEST_YESTERDAY } from '../fixtures/time';

const CONTEXT = { today: TEST_TODAY, is24Hour: false };
const TODAY_APPOINTMENT = { displayName: 'Marcus T.', startsAt: '2027-01-12T22:00:00.000Z' };
const THURSDAY_APPOINTMENT = { displayName: 'Devon W.', startsAt: '2027-01-14T17:00:00.000Z' };

test('with an appointment left today, the card leads with it', () => {
    const summary = { nextAppointment: TODAY_APPOINTMENT, todayAppointmentCount: 3, overdueCount: 4 };

    expect(formatAgendaCard(summary, CONTEXT)).toEqual({
        caption: 'Next today · 2:00 PM',
        headline: 'Marcus T.',
        detail: '3 appointments today · 4 overdue',
    });
});

test('the card follows the 24-hour setting', () => {
    const summary = { nextAppointment: TODAY_APPOINTMENT, todayAppointmentCount: 1, overdueCount: 0 };

    expect(formatAgendaCard(summary, { ...CONTEXT, is24Hour: true }).caption).toBe('Next today · 14:00');
});

test('after the last appointment of today, the card shows the next one and the overdue count', () => {
    const summary = { nextAppointment: THURSDAY_APPOINTMENT, todayAppointmentCount: 2, overdueCount: 1200 };

    expect(formatAgendaCard(summary, CONTEXT)).toEqual({
        caption: 'No more appointments today',
        headline: 'Next: Devon W.',
        detail: 'Thu 9:00 AM · 1,200 overdue',
    });
});

test('without appointments or overdue items, the card says so', () => {
    const summary = { nextAppointment: null, todayAppointmentCount: 0, overdueCount: 0 };

    expect(formatAgendaCard(summary, CONTEXT)).toEqual({
        caption: 'No appointments today',
        headline: 'Nothing scheduled',
        detail: 'Nothing overdue',
    });
});

test.each([
    [TEST_TOMORROW, 'New'],
    [TEST_TODAY, 'New'],
    [TEST_YESTERDAY, '1 day old'],
    ['2026-12-29', '14 days old'],
])('a draft with sessionDate %s reads %j', (sessionDate, expectedText) => {
    expect(formatDraftAge(sessionDate, TEST_TODAY)).toBe(expectedText);
});
