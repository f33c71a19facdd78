import { MINUTE_MS } from '../../src/utils/localTime';

/** Every zone changes its offset on a quarter hour. */
const QUARTER_MS = 15 * MINUTE_MS;

const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>();

/** Minutes east of UTC. Throws a RangeError for an unknown zone. */
export const offsetIn = (timeZone: string, instant: number): number => {
    const zone = zones.get(timeZone) ?? {
        format: new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
        offsets: new Map<number, number>(),
    };
    zones.set(timeZone, zone);
    const quarter = Math.floor(instant / QUARTER_MS);
    let offset = zone.offsets.get(quarter);
    if (offset === undefined) {
        const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(zone.format.format(instant)) ?? [];
        offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
        zone.offsets.set(quarter, offset);
    }
    return offset;
};

/** `until`, or the moment before it at which the clocks go forward or back. The two lie at most days apart. */
export const unlessClocksChange = (timeZone: string, from: number, until: number): number => {
    const offset = offsetIn(timeZone, from);
    if (until === Infinity || offsetIn(timeZone, until) === offset) {
        return until;
    }
    let instant = Math.floor(from / QUARTER_MS) * QUARTER_MS;
    while (offsetIn(timeZone, instant) === offset) {
        instant += QUARTER_MS;
    }
    return instant;
};
