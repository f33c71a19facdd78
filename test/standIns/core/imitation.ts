import { NO_ITEMS } from '../../../src/utils/selection';
import type { CoreFactory } from './contract';
import { startDailyMonitors } from './dailyMonitors';
import { armOneShots, ONE_SHOT_SLOTS } from './oneShots';
import { reconcile } from './reconcile';
import { describeShield, LAST_RESORT_FACE, spendBreak } from './shield';
import { readStored } from './stored';

const orElse = async <T>(fallback: T, attempt: () => T): Promise<T> => {
    try {
        return attempt();
    } catch {
        return fallback;
    }
};

/** Does what the Swift core does, for where there is no Swift. The same timelines run against both. */
export const createImitationCore: CoreFactory = host => ({
    wake: () => orElse(undefined, () => reconcile(host, { stamp: true })),
    describeShield: tokens => orElse(LAST_RESORT_FACE, () => describeShield(host, tokens)),
    spendBreak: tokens => orElse('refused', () => spendBreak(host, tokens)),

    async register(monitors, restart) {
        reconcile(host);
        const oneShotRefusal = armOneShots(host, readStored(host), restart);
        return startDailyMonitors(host, monitors, restart) ?? oneShotRefusal;
    },

    async unregister(names) {
        if (names.length > 0) {
            host.stopMonitors(names);
        }
    },

    async readSystem() {
        const listed = host.listMonitors();
        return {
            monitors: Object.keys(listed)
                .filter(name => !ONE_SHOT_SLOTS.includes(name))
                .sort(),
            oneShotEnds: Object.values(listed)
                .flatMap(interval => ('endsAt' in interval ? [interval.endsAt] : []))
                .sort((a, b) => a - b),
            shields: host.readShields(),
        };
    },

    async clearAll() {
        try {
            host.stopMonitors([]);
        } finally {
            host.writeShields(NO_ITEMS);
        }
    },
});
