import { IOS_CAPS } from '../constants/limits';
import type { Limit } from '../types/outcome';
import type { Schedule, Setup, TokenKind } from '../types/schedule';
import type { Instant, Moment } from '../types/time';
import { DAY_MINUTES, toLocal, whenClockReaches } from '../utils/localTime';
import { hasItems, TOKEN_KINDS, unite, without } from '../utils/selection';
import { utf8Length } from '../utils/text';
import { breakUnderWay, type Ledger } from './breaks';
import { blockAt, enforce, type Enforced, isLive } from './enforcement';
import { compilePlan, planText, startNowEnds } from './plan';
import { distinctTimes, spansToWatch } from './wakeUps';
import { nextWindow, runningWindow, spanOf, unpaused } from './windows';

const ONE_SHOTS = 4;

/** Who runs together at each window's start in an ordinary week. Pauses end, so they are ignored. */
const weeklyCrowds = (enforced: Enforced[], changed: Schedule): Schedule[][] => {
    const windows = enforced.filter(({ weekly }) => weekly).map(({ schedule }) => unpaused(schedule));
    const ownWindow = unpaused(changed);
    return [...new Set(windows.map(window => spanOf(window).start))]
        .flatMap(start => Array.from({ length: 7 }, (_, day) => day * DAY_MINUTES + start))
        .filter(local => changed.enabled && runningWindow(ownWindow, local))
        .map(local => windows.filter(window => runningWindow(window, local)));
};

/** Who runs together from now until the last override ends. */
const datedCrowds = (enforced: Enforced[], changed: Schedule, moment: Moment): Schedule[][] => {
    const horizon = Math.max(...enforced.map(({ override }) => override?.until ?? 0));
    if (horizon <= moment.now) {
        return [];
    }
    const starts = new Set(enforced.flatMap(({ schedule }) => nextWindow(schedule, toLocal(moment))?.start ?? []));
    return [moment.now, ...[...starts].map(start => whenClockReaches(moment, start))]
        .filter(now => now < horizon)
        .map(now => enforced.filter(one => blockAt(one, { ...moment, now })).map(({ schedule }) => schedule))
        .filter(crowd => crowd.includes(changed));
};

const overflowIn = (crowd: Schedule[]): Limit | null => {
    const items = unite(crowd);
    const tokenKind = TOKEN_KINDS.find(kind => items[kind].length > IOS_CAPS.itemsAtOnce);
    const namesWith = (kind: TokenKind) => crowd.filter(schedule => schedule[kind].length > 0).map(({ name }) => name);
    return tokenKind ? { cap: 'items', tokenKind, count: items[tokenKind].length, names: namesWith(tokenKind) } : null;
};

const TIME_FIELDS = ['startMin', 'endMin', 'allDay', 'pausedThrough', 'startedNow'] as const;

const addsItemsOrTime = (stored: Schedule, changed: Schedule): boolean =>
    hasItems(without(changed, stored)) ||
    (changed.enabled && !stored.enabled) ||
    changed.days.some(day => !stored.days.includes(day)) ||
    TIME_FIELDS.some(field => changed[field] !== stored[field]);

const findItemLimit = (before: Schedule[], after: Schedule[], changed: Schedule, moment: Moment): Limit | null => {
    const stored = before.find(({ id }) => id === changed.id);
    // A zone change can put stored schedules over the cap, and edits that reduce them must still be accepted.
    if ((stored && !addsItemsOrTime(stored, changed)) || !overflowIn(after)) {
        return null;
    }
    const enforced = enforce({ schedules: after, pro: true });
    for (const concurrent of [...datedCrowds(enforced, changed, moment), ...weeklyCrowds(enforced, changed)]) {
        const limit = overflowIn(concurrent);
        if (limit) {
            return limit;
        }
    }
    return null;
};

/** Each end of a break or a Start now takes a one-shot monitor, and one too many would leave another with none. */
export const fitsOneShots = (setup: Setup, ledger: Ledger, now: Instant): boolean => {
    const breakEnds = enforce(setup)
        .filter(one => isLive(one, now))
        .flatMap(({ schedule }) => breakUnderWay(schedule, ledger, now)?.until ?? []);
    return new Set([...breakEnds, ...startNowEnds(setup.schedules).filter(end => end > now)]).size <= ONE_SHOTS;
};

/** Judges on Pro terms, since buying again brings kept items back with no Save to check them. */
export const limitPassed = (before: Schedule[], after: Schedule[], changed: Schedule, moment: Moment): Limit | null => {
    const timeCount = (schedules: Schedule[]) =>
        distinctTimes(enforce({ schedules, pro: true }).flatMap(one => spansToWatch(one, moment))).length;
    const planSize = (schedules: Schedule[]) => utf8Length(planText({ schedules, pro: true }, false));
    const countPlanEntries = (schedules: Schedule[]) => compilePlan({ schedules, pro: true }, false).entries.length;
    // A change that makes nothing worse always goes through.
    const growsPast = (cap: number, measure: (schedules: Schedule[]) => number) =>
        measure(after) > cap && measure(after) > measure(before);

    if (startNowEnds(after).filter(end => end > moment.now).length > IOS_CAPS.startNowEnds) {
        return { cap: 'startNow' };
    }
    if (growsPast(IOS_CAPS.distinctTimes, timeCount)) {
        return { cap: 'times', count: timeCount(after) };
    }
    const isPlanTooLarge = growsPast(IOS_CAPS.planBytes, planSize) || growsPast(IOS_CAPS.planEntries, countPlanEntries);
    return findItemLimit(before, after, changed, moment) ?? (isPlanTooLarge ? { cap: 'planSize' } : null);
};
