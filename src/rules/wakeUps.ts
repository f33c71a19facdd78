import { IOS_CAPS, TIME_STEP_MINUTES } from '../constants/limits';
import type { DailyMonitor } from '../types/ports';
import type { DailySpan, Moment } from '../types/time';
import { DAY_MINUTES, minuteOfDay, toLocal } from '../utils/localTime';
import { type Enforced, ifRunning } from './enforcement';
import { spanOf } from './windows';

/**
 * Minutes, in the order that spare slots are assigned. The first two recover from a lost callback, and the rest from
 * an outage. Some are hours long, since the callbacks of a whole night arrive together at the first pick-up.
 */
const ECHO_DELAYS = [1, 5, 60, 180, 30, 360, 120, 480];
const PADDED_LENGTH = IOS_CAPS.shortestMonitorMinutes + 1;
const FEWEST_PACKED_TIMES = 8;

const between = (start: number, end: number): DailySpan => ({
    start: minuteOfDay(start),
    length: minuteOfDay(end - start),
});

const endOf = ({ start, length }: DailySpan): number => minuteOfDay(start + length);

const distinct = (spans: DailySpan[]): DailySpan[] => [
    ...new Map(spans.map(span => [`${span.start}+${span.length}`, span])).values(),
];

/** The stretches of the day at whose edges this schedule needs the monitor woken. */
export const spansToWatch = ({ schedule, weekly }: Enforced, moment: Moment): DailySpan[] => {
    const spans = weekly ? [spanOf(schedule)] : [];
    const grace = ifRunning(schedule.refundGrace, moment.now);
    // Any number of strict windows may be finishing after a refund, so they can't use the few one-shots.
    if (grace && grace.until !== schedule.startedNow?.until) {
        const end = toLocal(moment, grace.until);
        const length = Math.min(DAY_MINUTES, Math.max(TIME_STEP_MINUTES, end - toLocal(moment, grace.from)));
        spans.push({ start: minuteOfDay(end - length), length });
    }
    return spans;
};

export const distinctTimes = (spans: DailySpan[]): number[] =>
    [...new Set(spans.flatMap(span => [span.start, endOf(span)]))].sort((a, b) => a - b);

const ownMonitors = (span: DailySpan): DailySpan[] => {
    const end = span.start + span.length;
    if (span.length === DAY_MINUTES) {
        const halfway = span.start + DAY_MINUTES / 2;
        return [between(span.start, halfway), between(halfway, end)];
    }
    return span.length < IOS_CAPS.shortestMonitorMinutes
        ? [between(span.start, span.start + PADDED_LENGTH), between(end - PADDED_LENGTH, end)]
        : [span];
};

const withFillers = (times: number[]): number[] => {
    const filled = new Set(times.slice(0, IOS_CAPS.distinctTimes));
    for (let filler = 0; filled.size < FEWEST_PACKED_TIMES || filled.size % 2 === 1; filler += TIME_STEP_MINUTES) {
        filled.add(filler);
    }
    return [...filled].sort((a, b) => a - b);
};

/**
 * Pairs each time with the one halfway round the list, so every stretch between two times lies in a different set of
 * monitors and no sleep can hide a change. Reversing one pair leaves no stretch outside them all.
 */
const packedMonitors = (spans: DailySpan[]): DailySpan[] => {
    const times = withFillers(distinctTimes(spans));
    const half = times.length / 2;
    return times
        .slice(0, half)
        .map((time, index) => (index === 1 ? between(times[index + half], time) : between(time, times[index + half])));
};

export const planMonitors = (spans: DailySpan[]): DailyMonitor[] => {
    const own = distinct(spans.flatMap(ownMonitors));
    const needed = own.length <= IOS_CAPS.dailyMonitors ? own : packedMonitors(spans);
    const echoes = ECHO_DELAYS.flatMap(delay => needed.map(span => between(span.start + delay, endOf(span) + delay)));
    return distinct([...needed, ...echoes])
        .slice(0, IOS_CAPS.dailyMonitors)
        .map((span, index) => {
            const required = index < needed.length;
            const [startMin, endMin] = [span.start, endOf(span)];
            return { name: `${required ? 'window' : 'echo'}.${startMin}.${endMin}`, startMin, endMin, required };
        });
};

export const spansNamed = (names: string[]): DailySpan[] =>
    names.flatMap(name => {
        const times = /^(?:window|echo)\.(\d+)\.(\d+)$/.exec(name);
        return times ? [between(Number(times[1]), Number(times[2]))] : [];
    });
