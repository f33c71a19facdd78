import { COMMON, LIMITS, NOTICES, REFUSALS } from '../constants/strings';
import type { Limit, Outcome } from '../types/outcome';
import { namesText } from './scheduleText';
import { timeText } from './timeText';

const limitText = (limit: Limit): string => {
    switch (limit.cap) {
        case 'items':
            return LIMITS.items(limit.count, LIMITS.tokenKinds[limit.tokenKind], namesText(limit.names));
        case 'times':
            return LIMITS.times(limit.count);
        default:
            return LIMITS[limit.cap];
    }
};

/** Why a change was turned down. */
export const outcomeText = (
    outcome: Exclude<Outcome, { kind: 'ok' | 'paywall' | 'confirm' }>,
    uses24Hours: boolean,
): string => {
    switch (outcome.kind) {
        case 'invalid':
            return outcome.message;
        case 'strict':
            return COMMON.strictUntil(timeText(outcome.until, uses24Hours));
        case 'limit':
            return limitText(outcome.limit);
        case 'refused':
            return NOTICES.notStarted(REFUSALS[outcome.refusal]);
        case 'storageFailed':
            return NOTICES.storageFailed;
    }
};
