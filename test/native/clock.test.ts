import { systemClock } from '@/native/clock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T23:59:45Z') }));
afterEach(() => jest.useRealTimers());

test('listeners are called at the start of each minute', () => {
    const tickInstants = [];
    systemClock.subscribe(() => tickInstants.push(systemClock.getNow().toISOString()));

    jest.advanceTimersByTime(90_000);

    expect(tickInstants).toEqual(['2027-01-13T00:00:00.000Z', '2027-01-13T00:01:00.000Z']);
});

test('unsubscribing stops the ticks', () => {
    const listener = jest.fn();
    const unsubscribe = systemClock.subscribe(listener);

    unsubscribe();
    jest.advanceTimersByTime(90_000);

    expect(listener).not.toHaveBeenCalled();
});
