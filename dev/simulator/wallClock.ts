import type { Instant, LocalMinute } from '../../src/types/time';
import { isLocalDate, MINUTE_MS, startOfDate, toLocal } from '../../src/utils/localTime';
import { offsetIn } from '../../test/standIns/zones';

export const localIn = (zone: string, now: Instant): LocalMinute =>
    toLocal({ now, offsetAt: instant => offsetIn(zone, instant) });

/** Reads "2030-01-07T10:00". Null for anything else. */
export const parseLocal = (text: string): LocalMinute | null => {
    const [, date = '', hours, minutes] = /^(.+)T([01]\d|2[0-3]):([0-5]\d)$/.exec(text) ?? [];
    return isLocalDate(date) ? startOfDate(date) + Number(hours) * 60 + Number(minutes) : null;
};

/** Null for a time that the clocks skip. */
export const instantIn = (zone: string, local: LocalMinute): Instant | null => {
    const usingOffsetAt = (instant: Instant) => (local - offsetIn(zone, instant)) * MINUTE_MS;
    const instant = usingOffsetAt(usingOffsetAt(local * MINUTE_MS));
    return localIn(zone, instant) === local ? instant : null;
};
