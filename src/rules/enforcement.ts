import type { Schedule, Setup, Terms } from '../types/schedule';
import type { Instant, LocalMinute, Moment, Period } from '../types/time';
import { isWithin, toLocal } from '../utils/localTime';
import { hasItems } from '../utils/selection';
import { freeTerms, mayRun, proTerms } from './tiers';
import { runningWindow } from './windows';

/** A schedule as it runs under the tier. */
export interface Enforced {
    schedule: Schedule;
    /** Null when its windows shield nothing. */
    weekly: Terms | null;
    override: (Period & { terms: Terms }) | null;
}

/** A window or an override that is running, whether or not a break has lifted it. */
export interface Block {
    terms: Terms;
    endsAt: LocalMinute;
}

export const enforceOne = (setup: Setup, schedule: Schedule): Enforced => {
    const { enabled, startedNow, refundGrace } = schedule;
    const terms = setup.pro ? proTerms(schedule) : freeTerms(schedule);
    const applies = mayRun(setup, schedule.id) && hasItems(terms);
    const weekly = enabled && applies ? terms : null;
    if (refundGrace && refundGrace.until >= (startedNow?.until ?? 0)) {
        return { schedule, weekly, override: { ...refundGrace, terms: proTerms(schedule) } };
    }
    return { schedule, weekly, override: startedNow && applies ? { ...startedNow, terms } : null };
};

export const enforce = (setup: Setup): Enforced[] => setup.schedules.map(schedule => enforceOne(setup, schedule));

export const ifRunning = <P extends Period>(period: P | null, now: Instant): P | null =>
    period && isWithin(period, now) ? period : null;

/** Whether it shields now or will later. */
export const isLive = ({ weekly, override }: Enforced, now: Instant): boolean => !!(weekly || ifRunning(override, now));

export const blockAt = ({ schedule, weekly, override }: Enforced, moment: Moment): Block | null => {
    const running = ifRunning(override, moment.now);
    // An override that runs out inside a window goes on to that window's end.
    const local = toLocal(moment, running?.until);
    const window = weekly && runningWindow(schedule, local);
    if (running) {
        return { terms: running.terms, endsAt: window?.end ?? local };
    }
    return weekly && window ? { terms: weekly, endsAt: window.end } : null;
};

/** Overrides begin at once, so one lies ahead only when the clock has been set back. */
export const hasOverrideAhead = ({ startedNow, refundGrace }: Schedule, now: Instant): boolean =>
    [startedNow, refundGrace].some(period => period && period.from > now);

export const dropIdleOverrides = (schedule: Schedule, now: Instant): Schedule => {
    const startedNow = ifRunning(schedule.startedNow, now);
    const refundGrace = ifRunning(schedule.refundGrace, now);
    return startedNow === schedule.startedNow && refundGrace === schedule.refundGrace
        ? schedule
        : { ...schedule, startedNow, refundGrace };
};
