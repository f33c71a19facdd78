import type { PlanWeekly } from '../../src/types/plan';
import type { Instant, LocalMinute } from '../../src/types/time';
import * as time from '../../src/utils/localTime';
import { deadlines, holdsAt } from '../../test/standIns/core/holds';
import type { Phone } from '../../test/standIns/phone';
import { storedPlan } from './storedPlan';

const comingStarts = ({ starts, pausedThrough }: PlanWeekly, local: LocalMinute): LocalMinute[] => {
    const from = Math.max(local + 1, pausedThrough ? time.startOfDate(time.addDays(pausedThrough, 1)) : 0);
    const sunday = time.startOfDay(from) - time.weekdayOf(from) * time.DAY_MINUTES;
    return starts.map(start => from + time.wrap(sunday + start - from, time.WEEK_MINUTES));
};

/** When a window next starts or ends, or a break or a Start now runs out. Null when nothing lies ahead. */
export const nextBoundary = (phone: Phone): Instant | null => {
    const stored = storedPlan(phone);
    if (!stored) {
        return null;
    }
    const moment = time.momentOf(phone.ports.clock);
    const windowEdges = [
        // Without the ledger, so that a window on a break still gives its end.
        ...holdsAt({ ...stored, ledger: [] }, moment).map(({ endsAt }) => endsAt),
        ...stored.plan.entries.flatMap(({ weekly }) => (weekly ? comingStarts(weekly, time.toLocal(moment)) : [])),
    ];
    const edges = [...windowEdges.map(edge => time.whenClockReaches(moment, edge)), ...deadlines(stored, moment.now)];
    const ahead = edges.filter(edge => edge > moment.now);
    return ahead.length > 0 ? Math.min(...ahead) : null;
};
