import { EDGE_GRACE_MS, LOOK_AHEAD_MS } from '../constants/limits';
import type { SystemReading } from '../types/ports';
import type { Selection, Terms } from '../types/schedule';
import type { Mismatch, MismatchReason, SystemStatus } from '../types/snapshot';
import type { Moment, Period } from '../types/time';
import { countItems, hasItems, memberOf, TOKEN_KINDS, unite, without } from '../utils/selection';
import { breakUnderWay, type Ledger, standingAt } from './breaks';
import { coverageBy } from './coverage';
import { type Enforced, ifRunning, isLive } from './enforcement';
import { spansNamed, spansToWatch } from './wakeUps';

export interface Comparison {
    status: SystemStatus;
    /** The shields differ from the schedules, but an edge is so near that iOS may yet catch up. */
    lagging: boolean;
}

const flag = (flagged: Enforced[], reason: MismatchReason): Mismatch[] =>
    flagged.map(({ schedule }) => ({ scheduleId: schedule.id, reason }));

const registeredAmong = (live: Enforced[], ledger: Ledger, reading: SystemReading, moment: Moment): Set<Enforced> => {
    const isCovered = coverageBy(spansNamed(reading.monitors));
    const isArmed = (period: Period | null) => !period || reading.oneShotEnds.includes(period.until);
    const isStartNowArmed = ({ override, schedule }: Enforced) =>
        !ifRunning(override, moment.now) || isArmed(ifRunning(schedule.startedNow, moment.now));
    const isBreakArmed = (one: Enforced) =>
        isArmed(breakUnderWay(one.schedule, ledger, moment.now)) || !standingAt(one, ledger, moment).runningBreak;
    return new Set(
        live.filter(one => spansToWatch(one, moment).every(isCovered) && isStartNowArmed(one) && isBreakArmed(one)),
    );
};

const compareShields = (enforced: Enforced[], ledger: Ledger, shields: Selection, moment: Moment) => {
    const shieldingAfter = (delay: number): (Terms | undefined)[] => {
        const then = { ...moment, now: moment.now + delay };
        return enforced.map(one => {
            const { block, runningBreak } = standingAt(one, ledger, then);
            return runningBreak ? undefined : block?.terms;
        });
    };
    const itemsOf = (terms: (Terms | undefined)[]) => unite([...new Set(terms)].filter(one => one !== undefined));
    const current = shieldingAfter(0);
    const expected = itemsOf(current);
    const extra = without(shields, expected);
    if (!hasItems(extra) && !hasItems(without(expected, shields))) {
        return { mismatches: [], lagging: false };
    }

    const [before, ahead] = [-EDGE_GRACE_MS, LOOK_AHEAD_MS].map(shieldingAfter);
    const isShielded = memberOf(shields);
    const isUp = (terms?: Terms) => TOKEN_KINDS.every(kind => (terms?.[kind] ?? []).every(t => isShielded(kind, t)));
    const missing = enforced.filter((_, index) => [before, current, ahead].every(terms => !isUp(terms[index])));

    const unexpected = hasItems(extra) ? without(extra, itemsOf([...before, ...ahead])) : extra;
    const isUnexpected = memberOf(unexpected);
    const stuck = (hasItems(unexpected) ? enforced : []).filter(
        ({ schedule, weekly }) => weekly && TOKEN_KINDS.some(kind => schedule[kind].some(t => isUnexpected(kind, t))),
    );
    const strays = without(unexpected, unite(stuck.map(({ schedule }) => schedule)));

    const mismatches = [...flag(missing, 'shieldMissing'), ...flag(stuck, 'unexpectedShield')];
    if (hasItems(strays)) {
        mismatches.push({ scheduleId: '', reason: 'unexpectedShield' });
    }
    const lagging =
        current.filter(terms => !isUp(terms)).length > missing.length || hasItems(without(extra, unexpected));
    return { mismatches, lagging };
};

/** Holds what iOS reports against what the schedules call for. */
export const compareWithSystem = (
    enforced: Enforced[],
    ledger: Ledger,
    reading: SystemReading,
    moment: Moment,
): Comparison => {
    const { authorization, shields } = reading;
    const live = enforced.filter(one => isLive(one, moment.now));
    if (authorization !== 'approved') {
        // Whatever iOS still lists, it enforces none of it.
        const shieldedNow = { apps: 0, categories: 0, domains: 0 };
        const mismatches = flag(live, 'notRegistered');
        return { status: { authorization, registeredIds: [], shieldedNow, mismatches }, lagging: false };
    }

    const registered = registeredAmong(live, ledger, reading, moment);
    const unregistered = live.filter(one => !registered.has(one));
    const { mismatches, lagging } = compareShields(enforced, ledger, shields, moment);
    return {
        status: {
            authorization,
            registeredIds: [...registered].map(({ schedule }) => schedule.id),
            shieldedNow: countItems(shields),
            mismatches: [...flag(unregistered, 'notRegistered'), ...mismatches],
        },
        lagging,
    };
};
