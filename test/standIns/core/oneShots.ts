import type { Refusal } from '../../../src/types/ports';
import { MINUTE_MS } from '../../../src/utils/localTime';
import { type CoreHost, type Interval, MonitorRefused } from './contract';
import { deadlines } from './holds';
import type { Stored } from './stored';

export const ONE_SHOT_SLOTS = ['once.0', 'once.1', 'once.2', 'once.3'];

const BACKDATE_MS = 16 * MINUTE_MS;
const BACKUP_DELAY_MS = MINUTE_MS;
const BACKUP_LENGTH_MS = 12 * 60 * MINUTE_MS;

export const tryStart = (host: CoreHost, name: string, interval: Interval): Refusal | null => {
    try {
        host.startMonitor(name, interval);
        return null;
    } catch (error) {
        return error instanceof MonitorRefused ? error.refusal : 'unknown';
    }
};

/** Gives each deadline a monitor that ends on it and, while slots are left, a backup that starts just after it. */
export const armOneShots = (host: CoreHost, stored: Stored, restart: boolean): Refusal | null => {
    const now = host.now();
    const ends = deadlines(stored, now);
    const startNowEnds = ends.filter(end => stored.plan.wakeAt.includes(end));
    const backedUp = startNowEnds.length > 1 ? ends.filter(end => !startNowEnds.includes(end)) : ends;
    const wanted = [
        ...ends.map(endsAt => ({ required: true, startsAt: Math.floor(now / 1000) * 1000 - BACKDATE_MS, endsAt })),
        ...backedUp.map(end => ({ required: false, startsAt: end + BACKUP_DELAY_MS, endsAt: end + BACKUP_LENGTH_MS })),
    ].slice(0, ONE_SHOT_SLOTS.length);

    const listed = host.listMonitors();
    const slotsHeld = wanted.map(shot =>
        ONE_SHOT_SLOTS.find(slot => {
            const armed = listed[slot];
            return (
                armed &&
                'endsAt' in armed &&
                armed.endsAt === shot.endsAt &&
                (shot.required ? armed.startsAt <= now : armed.startsAt === shot.startsAt)
            );
        }),
    );
    const free = ONE_SHOT_SLOTS.filter(slot => !slotsHeld.includes(slot));

    for (const [index, { required, ...interval }] of wanted.entries()) {
        const slot = slotsHeld[index] ?? free.shift();
        const refusal = slot && (restart || !slotsHeld[index]) ? tryStart(host, slot, interval) : null;
        if (refusal && required) {
            return refusal;
        }
    }
    const spent = free.filter(slot => slot in listed);
    if (spent.length > 0) {
        host.stopMonitors(spent);
    }
    return ends.length > ONE_SHOT_SLOTS.length ? 'tooMany' : null;
};
