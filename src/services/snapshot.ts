import { EDGE_GRACE_MS } from '../constants/limits';
import { enforce } from '../rules/enforcement';
import { nextChange, nextWakeUp } from '../rules/nextChange';
import { compareWithSystem, type Comparison } from '../rules/readBack';
import { overviewOf, viewSchedules } from '../rules/scheduleViews';
import type { Clock } from '../types/ports';
import type { Snapshot } from '../types/snapshot';
import type { Instant, Moment } from '../types/time';
import { dateOf, momentOf, toLocal } from '../utils/localTime';
import type { Survey } from './workspace';

/** How soon to look again while iOS lags behind an edge. */
const LAG_RECHECK_MS = 2_000;

/** When iOS may have put the shields right by itself. */
const recheckAt = ({ lagging, status }: Comparison, monitors: string[], moment: Moment): Instant => {
    if (lagging) {
        return moment.now + LAG_RECHECK_MS;
    }
    const shieldsDiffer = status.mismatches.some(({ reason }) => reason !== 'notRegistered');
    return shieldsDiffer ? nextWakeUp(monitors, moment) + EDGE_GRACE_MS : Infinity;
};

export const takeSnapshot = (survey: Survey, clock: Clock): { snapshot: Snapshot; staleAt: Instant } => {
    const { book, entitlement, appState, registration, ledger, reading, unreadable, lastWakeUp } = survey;
    const { pro } = entitlement;
    const moment = momentOf(clock);
    const enforced = unreadable ? [] : enforce({ schedules: book.schedules, pro });
    const comparison = compareWithSystem(enforced, ledger, reading, moment);
    // With the schedules unknown, no shield can be called unexpected.
    const status = unreadable ? { ...comparison.status, mismatches: [] } : comparison.status;
    const cards = viewSchedules(enforced, { pro, ledger, registration, status, moment });
    return {
        snapshot: {
            today: dateOf(toLocal(moment)),
            uses24Hours: clock.uses24Hours(),
            onboarded: appState.onboarded || survey.appStateUnreadable,
            appearance: appState.appearance,
            pro,
            refundNotice: !pro && entitlement.refunds > appState.refundsNoticed,
            cards,
            overview: overviewOf(cards),
            status,
            troubles: {
                unreadable,
                damagedSchedules: book.damaged.length,
                ledgerUnreadable: ledger === null,
                preferencesUnreadable: survey.appStateUnreadable,
                systemSilent: reading.silent,
                strayShield: status.mismatches.some(({ scheduleId }) => scheduleId === ''),
            },
            lastWakeUp: lastWakeUp === null ? null : toLocal(moment, lastWakeUp),
        },
        staleAt: Math.min(nextChange(cards, moment), recheckAt(comparison, reading.monitors, moment)),
    };
};
