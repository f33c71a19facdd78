import { BREAK_RULE_RANGES } from '../constants/limits';
import type { BreakLedger } from '../types/plan';
import type { Schedule, Terms } from '../types/schedule';
import type { Instant, LocalDate, Moment, Period } from '../types/time';
import { MINUTE_MS } from '../utils/localTime';
import { type Block, blockAt, type Enforced } from './enforcement';

const LONGEST_BREAK_MS = BREAK_RULE_RANGES.breakMinutes.max * MINUTE_MS;

/** By schedule id. Null when the ledger can't be read, in which case shields offer no breaks. */
export type Ledger = ReadonlyMap<string, BreakLedger> | null;

/** The latest break, unless the app has marked it as ended. */
const unendedBreak = (schedule: Schedule, ledger: Ledger): Period | null => {
    const record = ledger?.get(schedule.id);
    return record && record.startedAt > (schedule.breakEndedAt ?? -1)
        ? { from: record.startedAt, until: record.activeUntil }
        : null;
};

export const breakUnderWay = (schedule: Schedule, ledger: Ledger, now: Instant): Period | null => {
    const latest = unendedBreak(schedule, ledger);
    const remaining = latest ? latest.until - now : 0;
    // More than the longest break is left only when the clock was set back.
    return remaining > 0 && remaining <= LONGEST_BREAK_MS ? latest : null;
};

/** A block, and the break that is lifting it. */
export const standingAt = (
    enforced: Enforced,
    ledger: Ledger,
    moment: Moment,
): { block: Block | null; runningBreak: Period | null } => {
    const block = blockAt(enforced, moment);
    const allowsBreaks = block && block.terms.breaksPerDay > 0;
    return { block, runningBreak: allowsBreaks ? breakUnderWay(enforced.schedule, ledger, moment.now) : null };
};

export const breaksUsed = (schedule: Schedule, ledger: Ledger, date: LocalDate): number =>
    ledger?.get(schedule.id)?.used[date] ?? 0;

export const breaksLeft = (schedule: Schedule, terms: Terms, ledger: Ledger, date: LocalDate): number =>
    ledger ? Math.max(0, terms.breaksPerDay - breaksUsed(schedule, ledger, date)) : 0;

export const endBreak = (schedule: Schedule, ledger: Ledger, now: Instant): Schedule => {
    const latest = unendedBreak(schedule, ledger);
    return latest ? { ...schedule, breakEndedAt: Math.max(latest.from, Math.min(now, latest.until)) } : schedule;
};

/** Marks a break that has run out, so that the app puts the shield back once in case iOS did not. */
export const closeSpentBreak = (schedule: Schedule, ledger: Ledger, now: Instant): Schedule =>
    (unendedBreak(schedule, ledger)?.until ?? Infinity) <= now ? endBreak(schedule, ledger, now) : schedule;
