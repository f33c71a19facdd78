import type { Outcome } from '../types/outcome';
import type { Schedule, Setup } from '../types/schedule';
import type { LocalMinute, Moment } from '../types/time';
import type { Ledger } from './breaks';
import { fitsOneShots, limitPassed } from './capacity';
import { enforceOne } from './enforcement';
import { lockedUntil } from './strictLock';

/** What a change is judged against: the stored state, at the moment that it is committed. */
export interface Situation extends Setup {
    ledger: Ledger;
    moment: Moment;
    permitted: boolean;
    /** The user has agreed to the lock that this change brings. */
    confirmed: boolean;
}

export type Verdict = Exclude<Outcome, { kind: 'ok' }> | { kind: 'ok'; schedules: Schedule[] };

export const lockOn = (situation: Setup & { moment: Moment }, schedule: Schedule): LocalMinute | null =>
    lockedUntil(enforceOne(situation, schedule), situation.moment);

export const refusalIfLocked = (situation: Situation, schedule: Schedule): Verdict | null => {
    const until = lockOn(situation, schedule);
    return until === null ? null : { kind: 'strict', until };
};

export const accept = ({ schedules }: Setup, changed: Schedule): Verdict & { kind: 'ok' } => ({
    kind: 'ok',
    schedules: schedules.some(({ id }) => id === changed.id)
        ? schedules.map(schedule => (schedule.id === changed.id ? changed : schedule))
        : [...schedules, changed],
});

/** For a change that may shield more: it must fit iOS's caps, and the user must agree to any longer lock. */
export const admit = (situation: Situation, stored: Schedule | undefined, changed: Schedule): Verdict => {
    const accepted = accept(situation, changed);
    const limit = limitPassed(situation.schedules, accepted.schedules, changed, situation.moment);
    if (limit) {
        return { kind: 'limit', limit };
    }
    if (!fitsOneShots({ ...situation, schedules: accepted.schedules }, situation.ledger, situation.moment.now)) {
        return { kind: 'refused', refusal: 'tooMany' };
    }
    const until = lockOn(situation, changed);
    const locksLonger = until !== null && until > ((stored && lockOn(situation, stored)) ?? -Infinity);
    return locksLonger && !situation.confirmed ? { kind: 'confirm', until } : accepted;
};
