import type { Setup } from '../types/schedule';
import type { CardState, MismatchReason, Overview, ScheduleView, SystemStatus } from '../types/snapshot';
import type { Moment } from '../types/time';
import { dateOf, DAY_MINUTES, startOfDay, toLocal } from '../utils/localTime';
import { breaksLeft, breaksUsed, type Ledger, standingAt } from './breaks';
import { blockAt, type Enforced, ifRunning } from './enforcement';
import type { Registration } from './storedShapes';
import { lockedUntil } from './strictLock';
import { freeTerms, proFeaturesIn, proTerms } from './tiers';
import { isPaused, nextWindow, upcomingWindow } from './windows';

const HISTORY_DAYS = 7;

interface Facts extends Pick<Setup, 'pro'> {
    ledger: Ledger;
    registration: Registration;
    status: SystemStatus;
    moment: Moment;
}

export const viewSchedules = (enforced: Enforced[], facts: Facts): ScheduleView[] => {
    const { pro, ledger, registration, status, moment } = facts;
    const local = toLocal(moment);
    const datesBack = Array.from({ length: HISTORY_DAYS }, (_, back) => dateOf(local - back * DAY_MINUTES));
    const reasonsById = new Map<string, MismatchReason[]>();
    status.mismatches.forEach(({ scheduleId, reason }) =>
        reasonsById.set(scheduleId, [...(reasonsById.get(scheduleId) ?? []), reason]),
    );

    return enforced.map(one => {
        const { schedule, weekly } = one;
        const { block, runningBreak } = standingAt(one, ledger, moment);
        const terms = block?.terms ?? (pro ? proTerms(schedule) : freeTerms(schedule));
        const mismatches = reasonsById.get(schedule.id) ?? [];
        const permitted = status.authorization === 'approved';
        const refused =
            permitted && mismatches.includes('notRegistered') && registration.refusedIds.includes(schedule.id);

        const states: [CardState, boolean][] = [
            ['notRegistered', !permitted || refused],
            ['off', !schedule.enabled && !block],
            ['mismatch', mismatches.length > 0],
            ['shielding', !!block && !runningBreak],
        ];

        const idleUntil = toLocal(moment, runningBreak?.until);
        const returnsAfterBreak = runningBreak && blockAt(one, { ...moment, now: runningBreak.until });
        const upcoming = weekly && upcomingWindow(schedule, local);
        const startedNow = block && ifRunning(schedule.startedNow, moment.now);
        const paused = schedule.enabled && isPaused(schedule, local);
        return {
            schedule,
            state: states.find(([, applies]) => applies)?.[0] ?? 'next',
            mismatches,
            refusal: refused ? registration.refusal : null,
            endsAt: block?.endsAt ?? null,
            nextAt: returnsAfterBreak ? idleUntil : ((weekly && nextWindow(schedule, idleUntil)?.start) ?? null),
            lockedUntil: lockedUntil(one, moment),
            runningBreak,
            startedUntil: startedNow && toLocal(moment, startedNow.until),
            paused,
            resumesAt: paused && weekly ? (nextWindow(schedule, local)?.start ?? null) : null,
            skippableDate:
                upcoming && (datesBack[(startOfDay(local) - startOfDay(upcoming.start)) / DAY_MINUTES] ?? null),
            strict: terms.strict,
            breaksLeft: breaksLeft(schedule, terms, ledger, datesBack[0]),
            breakHistory: datesBack.map(date => breaksUsed(schedule, ledger, date)).reverse(),
            notApplied: pro || ifRunning(schedule.refundGrace, moment.now) ? [] : proFeaturesIn(schedule),
        };
    });
};

export const overviewOf = (cards: ScheduleView[]): Overview => {
    const running = cards.filter(({ endsAt }) => endsAt !== null);
    const ends = running.flatMap(({ endsAt, runningBreak }) => (runningBreak ? [] : (endsAt ?? [])));
    const [next = null] = cards
        .flatMap(({ schedule, nextAt }) => (nextAt === null ? [] : { name: schedule.name, at: nextAt }))
        .sort((a, b) => a.at - b.at);
    const counted = running.length > 0 ? running : cards.filter(({ nextAt }) => nextAt !== null);
    const left = counted.map(card => card.breaksLeft);
    return {
        shieldingUntil: ends.length > 0 ? Math.max(...ends) : null,
        next,
        breaksLeft: left.length > 0 ? { fewest: Math.min(...left), most: Math.max(...left) } : null,
    };
};
