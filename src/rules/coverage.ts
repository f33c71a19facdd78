import type { DailySpan } from '../types/time';
import { DAY_MINUTES, minuteOfDay } from '../utils/localTime';
import { distinctTimes } from './wakeUps';

/** A span and the monitors that touch it all lie within these days. */
const DAYS_AROUND = [-2, -1, 0, 1, 2, 3];

/**
 * Tells whether these monitors are sure to wake the extension for a span, however the phone sleeps. iOS calls back only
 * when the set of running monitors differs from one use of the phone to the next, so no moment inside the span may
 * share that set with a moment outside it.
 */
export const coverageBy = (monitors: DailySpan[]): ((span: DailySpan) => boolean) => {
    const times = distinctTimes(monitors);
    const edges = DAYS_AROUND.flatMap(day => times.map(time => day * DAY_MINUTES + time));
    const runningAt = (minute: number) =>
        monitors
            .map(({ start, length }) =>
                minuteOfDay(minute - start) < length ? Math.floor((minute - start) / DAY_MINUTES) : '',
            )
            .join();

    const reaches = new Map<string, { first: number; last: number }>();
    const reachAfterEdge = edges.slice(1).map((end, index) => {
        const start = edges[index];
        const running = runningAt(start);
        const reach = reaches.get(running) ?? { first: start, last: end };
        reach.last = end;
        reaches.set(running, reach);
        return reach;
    });

    return ({ start, length }) => {
        const end = start + length;
        const startIndex = edges.indexOf(start);
        const endIndex = edges.indexOf(end);
        if (startIndex < 0 || endIndex < 0) {
            return false;
        }
        return reachAfterEdge.slice(startIndex, endIndex).every(({ first, last }) => first >= start && last <= end);
    };
};
