import type { ScheduleView } from '../types/snapshot';
import type { Instant, Moment } from '../types/time';
import { DAY_MINUTES, minuteOfDay, startOfDay, toLocal, whenClockReaches } from '../utils/localTime';
import { distinctTimes, spansNamed } from './wakeUps';
import { nextWindow, runningWindow, unpaused } from './windows';

/** When something that Home shows will next change by the clock alone. Midnight counts, as it refills the breaks. */
export const nextChange = (cards: ScheduleView[], moment: Moment): Instant => {
    const local = toLocal(moment);
    const edges = cards
        .filter(({ schedule }) => schedule.enabled)
        .map(({ schedule }) => runningWindow(unpaused(schedule), local)?.end ?? nextWindow(schedule, local)?.start)
        .filter(edge => edge !== undefined);
    const ends = cards
        .flatMap(({ schedule, runningBreak }) => [runningBreak, schedule.startedNow, schedule.refundGrace])
        .flatMap(period => (period && period.until > moment.now ? period.until : []));
    return Math.min(whenClockReaches(moment, Math.min(startOfDay(local) + DAY_MINUTES, ...edges)), ...ends);
};

/** When one of these daily monitors is next due to call back, or in a day if there are none. */
export const nextWakeUp = (monitors: string[], moment: Moment): Instant => {
    const soonest = toLocal(moment) + 1;
    const waits = distinctTimes(spansNamed(monitors)).map(time => minuteOfDay(time - soonest));
    return whenClockReaches(moment, soonest + Math.min(DAY_MINUTES, ...waits));
};
