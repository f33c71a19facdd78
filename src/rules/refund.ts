import type { Schedule } from '../types/schedule';
import type { Moment, Period } from '../types/time';
import { MINUTE_MS, toLocal, whenClockReaches } from '../utils/localTime';
import { enforce, type Enforced, ifRunning } from './enforcement';
import { runningWindow } from './windows';

const runningStrictBlock = ({ schedule, weekly, override }: Enforced, moment: Moment): Period | null => {
    const local = toLocal(moment);
    const window = weekly && runningWindow(schedule, local);
    const periods = [
        ifRunning(override, moment.now),
        window && {
            from: moment.now - (local - window.start) * MINUTE_MS,
            until: whenClockReaches(moment, window.end),
        },
    ].filter(period => period !== null);
    return schedule.strict && periods.length > 0
        ? { from: Math.min(...periods.map(({ from }) => from)), until: Math.max(...periods.map(({ until }) => until)) }
        : null;
};

/** Leaves the oldest schedule on, lets running strict blocks finish, and erases nothing. */
export const applyRefund = (schedules: Schedule[], moment: Moment): Schedule[] =>
    enforce({ schedules, pro: true }).map((enforced, index) => {
        const { schedule } = enforced;
        const refundGrace = runningStrictBlock(enforced, moment);
        const oldest = index === 0;
        return {
            ...schedule,
            enabled: oldest && schedule.enabled,
            startedNow: oldest || refundGrace ? schedule.startedNow : null,
            refundGrace,
        };
    });
