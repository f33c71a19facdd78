import type { ScheduleView } from '../types/snapshot';
import type { Instant, Moment } from '../types/time';
import { DAY_MINUTES, startOfDay, toLocal, whenClockReaches } from '../utils/localTime';
import { nextWindow, runningWindow } from './windows';

/** When something that Home shows will next change by the clock alone. Midnight counts, as it refills the breaks. */
export const nextChange = (cards: ScheduleView[], moment: Moment): Instant => {
    const local = toLocal(moment);
    const edges = cards
        .filter(({ schedule }) => schedule.enabled)
        .map(({ schedule }) => runningWindow(schedule, local)?.end ?? nextWindow(schedule, local)?.start ?? Infinity);
    const ends = cards
        .flatMap(({ schedule, runningBreak }) => [runningBreak, schedule.startedNow, schedule.refundGrace])
        .flatMap(period => (period && period.until > moment.now ? period.until : []));
    return Math.min(whenClockReaches(moment, Math.min(startOfDay(local) + DAY_MINUTES, ...edges)), ...ends);
};
