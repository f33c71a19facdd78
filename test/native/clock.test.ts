import { clock } from '../../src/native/clock';
import NativeWallClock from '../../src/native/specs/NativeWallClock';
import { createEmitter } from './emitter';

const mockChange = createEmitter();
const mockForeground = createEmitter();

jest.mock('../../src/native/specs/NativeWallClock', () => ({
    offsetAt: jest.fn(),
    zoneId: jest.fn(),
    uses24Hours: jest.fn(),
    onChange: (listener: () => void) => mockChange.subscribe(listener),
}));
jest.mock('../../src/native/device', () => ({
    device: { onForeground: (listener: () => void) => mockForeground.subscribe(listener).remove },
}));

const START = Date.parse('2026-03-02T09:00:00Z');
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

const listener = jest.fn();

beforeEach(() => {
    jest.useFakeTimers({ now: START });
    listener.mockClear();
});

afterEach(() => jest.useRealTimers());

describe('the clock', () => {
    it('answers from the phone each time, before any event has told of a change', () => {
        const native = jest.mocked(NativeWallClock);
        native.offsetAt.mockReturnValueOnce(60).mockReturnValueOnce(-300);
        native.zoneId.mockReturnValueOnce('Europe/Berlin').mockReturnValueOnce('America/New_York');
        native.uses24Hours.mockReturnValueOnce(true).mockReturnValueOnce(false);
        const read = () => [clock.offsetAt(clock.now()), clock.zone(), clock.uses24Hours()];

        expect(read()).toEqual([60, 'Europe/Berlin', true]);
        expect(read()).toEqual([-300, 'America/New_York', false]);
        expect(native.offsetAt).toHaveBeenCalledWith(START);
    });
});

describe('waiting for an instant', () => {
    it.each([1, 5 * MINUTE, 730 * DAY])('calls back once, and not early, after %d ms', delay => {
        clock.at(START + delay, listener);
        jest.advanceTimersByTime(delay - 1);
        expect(listener).not.toHaveBeenCalled();

        jest.advanceTimersByTime(1);
        expect(listener).toHaveBeenCalledTimes(1);
        expect([jest.getTimerCount(), mockChange.listeners.size, mockForeground.listeners.size]).toEqual([0, 0, 0]);
    });

    it('calls back for a past instant, but only after returning', () => {
        clock.at(START - DAY, listener);
        expect(listener).not.toHaveBeenCalled();
        jest.advanceTimersByTime(0);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('waits longer when the clock was set back', () => {
        clock.at(START + MINUTE, listener);
        jest.setSystemTime(START - DAY);
        jest.advanceTimersByTime(DAY);
        expect(listener).not.toHaveBeenCalled();
        jest.advanceTimersByTime(MINUTE);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['the clock is set forward', mockChange],
        ['the app wakes', mockForeground],
    ])('catches up when %s', (_, event) => {
        clock.at(START + DAY, listener);
        jest.setSystemTime(START + DAY);
        event.emit();
        jest.advanceTimersByTime(0);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('stays cancelled, even when an event was already on its way', () => {
        const cancel = clock.at(START + MINUTE, listener);
        const [deliverLate] = mockChange.listeners;
        cancel();
        deliverLate();
        jest.advanceTimersByTime(DAY);
        expect(listener).not.toHaveBeenCalled();
    });
});
