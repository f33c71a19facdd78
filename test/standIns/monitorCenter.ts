import type { Clock, Refusal } from '../../src/types/ports';
import { DAY_MINUTES, MINUTE_MS, minuteOfDay, WEEK_MINUTES } from '../../src/utils/localTime';
import { type Interval, MonitorRefused } from './core/contract';
import { unlessClocksChange } from './zones';

// iOS's own figures, apart from the app's constants so that a wrong one there is caught.
const MOST_MONITORS = 20;
const SHORTEST_MINUTES = 15;

export interface Callback {
    name: string;
    kind: 'start' | 'end';
}

export interface MonitorCenterState {
    /** `running` tells apart the runs of an interval, and is null unless a start has been sent and its end has not. */
    monitors: Record<string, { interval: Interval; running: number | null }>;
    queued: (Callback & { dueAt: number })[];
    callbacksToLose: number;
    refusing: boolean;
}

export interface Mischief {
    /** Each delivery of a callback, as a delay in ms: [] loses it, [0, 0] repeats it, and unequal delays reorder. */
    deliveries(callback: Callback): number[];
    earlyMs: number;
}

const minutesIn = (interval: Interval): number =>
    'endsAt' in interval
        ? (interval.endsAt - interval.startsAt) / MINUTE_MS
        : minuteOfDay(interval.endMin - interval.startMin);

/** DeviceActivity. It notices intervals only when asked, which the phone does only while it is in use. */
export const createMonitorCenter = (state: MonitorCenterState, clock: Clock, isAuthorized: () => boolean) => {
    const mischief: Mischief = { deliveries: () => [0], earlyMs: 0 };
    const judgedAt = () => clock.now() + mischief.earlyMs;
    const localAt = (instant: number) => Math.floor(instant / MINUTE_MS) + clock.offsetAt(instant);

    const send = (callback: Callback) => {
        if (state.callbacksToLose > 0) {
            state.callbacksToLose -= 1;
        } else {
            state.queued.push(...mischief.deliveries(callback).map(ms => ({ ...callback, dueAt: clock.now() + ms })));
        }
    };

    const runOf = (interval: Interval, instant: number, local: number): number | null => {
        if ('endsAt' in interval) {
            return interval.startsAt <= instant && instant < interval.endsAt ? 0 : null;
        }
        const sinceStart = local - interval.startMin;
        return minuteOfDay(sinceStart) < minutesIn(interval) ? Math.floor(sinceStart / DAY_MINUTES) : null;
    };

    const refusalOf = (name: string, interval: Interval): Refusal | undefined => {
        const faults: [Refusal, boolean][] = [
            ['unauthorized', !isAuthorized()],
            ['badInterval', minutesIn(interval) < SHORTEST_MINUTES || minutesIn(interval) > WEEK_MINUTES],
            ['tooMany', !(name in state.monitors) && Object.keys(state.monitors).length >= MOST_MONITORS],
            ['unknown', state.refusing],
        ];
        return faults.find(([, applies]) => applies)?.[0];
    };

    const stop = (names: string[]) => {
        for (const name of names.length > 0 ? names : Object.keys(state.monitors)) {
            if ((state.monitors[name]?.running ?? null) !== null) {
                send({ name, kind: 'end' });
            }
            delete state.monitors[name];
        }
    };

    return {
        mischief,
        stop,
        list: () => Object.fromEntries(Object.entries(state.monitors).map(([name, { interval }]) => [name, interval])),

        start(name: string, interval: Interval): void {
            const refusal = refusalOf(name, interval);
            if (refusal) {
                throw new MonitorRefused(refusal);
            }
            stop([name]);
            state.monitors[name] = { interval, running: null };
        },

        /** As when iOS loses them: no end is sent. */
        forgetAll(): void {
            state.monitors = {};
            state.queued = [];
        },

        takeDue(): Callback[] {
            const instant = judgedAt();
            const local = localAt(instant);
            for (const [name, monitor] of Object.entries(state.monitors)) {
                const run = runOf(monitor.interval, instant, local);
                if (run !== monitor.running && monitor.running !== null) {
                    send({ name, kind: 'end' });
                }
                if (run !== monitor.running && run !== null) {
                    send({ name, kind: 'start' });
                }
                monitor.running = run;
            }
            const due = state.queued.filter(({ dueAt }) => dueAt <= clock.now());
            state.queued = state.queued.filter(callback => !due.includes(callback));
            return due.sort((a, b) => a.dueAt - b.dueAt);
        },

        /** No callback falls due before this. */
        nextDue(): number {
            const instant = judgedAt();
            const local = localAt(instant);
            const nextTimeOfDay = (minute: number) =>
                (Math.floor(instant / MINUTE_MS) + minuteOfDay(minute - local - 1) + 1) * MINUTE_MS;
            let edge = Infinity;
            for (const { interval } of Object.values(state.monitors)) {
                edge =
                    'endsAt' in interval
                        ? Math.min(edge, ...[interval.startsAt, interval.endsAt].filter(at => at > instant))
                        : Math.min(edge, nextTimeOfDay(interval.startMin), nextTimeOfDay(interval.endMin));
            }
            const noticedAt = unlessClocksChange(clock.zone(), instant, edge) - mischief.earlyMs;
            return Math.min(noticedAt, ...state.queued.map(({ dueAt }) => dueAt));
        },
    };
};
