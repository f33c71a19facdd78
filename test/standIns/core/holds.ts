import type { BreakLedger, PlanEntry, PlanTerms } from '../../../src/types/plan';
import type { Moment } from '../../../src/types/time';
import * as time from '../../../src/utils/localTime';
import type { Stored } from './stored';

const LONGEST_BREAK_MS = 30 * time.MINUTE_MS;

/** An entry that is shielding. */
export interface Hold {
    entry: PlanEntry;
    terms: PlanTerms;
    /** A local minute. */
    endsAt: number;
    record?: BreakLedger;
}

const spanEnd = ({ weekly }: PlanEntry, local: number): number | null => {
    const ofWeek = time.weekdayOf(local) * time.DAY_MINUTES + time.minuteOfDay(local);
    for (const start of weekly?.starts ?? []) {
        const began = local - time.wrap(ofWeek - start, time.WEEK_MINUTES);
        if (weekly && local < began + weekly.length) {
            const skipped = weekly.pausedThrough !== null && time.dateOf(began) <= weekly.pausedThrough;
            return skipped ? null : began + weekly.length;
        }
    }
    return null;
};

/** When the latest break ended or will end. Null when there was none, or the clock has been set back since. */
export const breakEnd = (entry: PlanEntry, record: BreakLedger | undefined, now: number): number | null => {
    if (!record || record.activeUntil - now > LONGEST_BREAK_MS) {
        return null;
    }
    return entry.breakEndedAt !== null && entry.breakEndedAt >= record.startedAt
        ? Math.min(entry.breakEndedAt, record.activeUntil, now)
        : record.activeUntil;
};

const recordOf = ({ ledger }: Stored, entry: PlanEntry) => ledger?.find(record => record.scheduleId === entry.id);

export const holdsAt = (stored: Stored, moment: Moment): Hold[] =>
    stored.plan.entries.flatMap(entry => {
        const override = entry.override && time.isWithin(entry.override, moment.now) ? entry.override : null;
        const terms = (override ?? entry.weekly)?.terms;
        // An override that runs out inside a span goes on to that span's end.
        const local = time.toLocal(moment, override?.until);
        const endsAt = spanEnd(entry, local) ?? (override ? local : null);
        if (!terms || endsAt === null) {
            return [];
        }
        const record = recordOf(stored, entry);
        const onBreak = terms.breaksPerDay > 0 && (breakEnd(entry, record, moment.now) ?? 0) > moment.now;
        return onBreak ? [] : [{ entry, terms, endsAt, record }];
    });

/** The distinct instants ahead that each need a one-shot monitor, earliest first. */
export const deadlines = (stored: Stored, now: number): number[] => {
    const breakEnds = stored.plan.entries.map(entry => breakEnd(entry, recordOf(stored, entry), now) ?? 0);
    return [...new Set([...stored.plan.wakeAt, ...breakEnds])].filter(at => at > now).sort((a, b) => a - b);
};
