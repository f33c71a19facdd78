import { AUTHORIZATION_SETTLE_MS } from '../constants/limits';
import type { Blocker } from '../types/blocker';
import type { Leftover } from '../types/outcome';
import type { ServicePorts, Unsubscribe } from '../types/ports';
import { catchUp } from './catchUp';
import { createPermission } from './permission';
import { createPreferenceActions } from './preferences';
import { createPurchases } from './purchases';
import { removeAll } from './removeAll';
import { createScheduleActions } from './schedules';
import { createTurns } from './turns';
import { createWorkspace } from './workspace';

/** How long `removeAll` waits for StoreKit. A later answer is still applied. */
const OWNERSHIP_TIMEOUT_MS = 1_000;

export const createBlocker = (ports: ServicePorts): Blocker => {
    const { screenTime, billing, clock, device } = ports;
    const space = createWorkspace(ports);
    const turns = createTurns(space);
    const permission = createPermission(space, turns);
    const purchases = createPurchases(space, turns);
    let subscriptions: Unsubscribe[] = [];

    return {
        ...createScheduleActions(space, turns),
        ...createPreferenceActions(space, turns),
        ...purchases.actions,
        getSnapshot: turns.getSnapshot,
        subscribe: turns.subscribe,
        refresh: turns.refresh,
        requestPermission: permission.request,

        async start() {
            subscriptions = [
                turns.followClock(),
                clock.onChange(turns.refresh),
                clock.at(clock.now() + AUTHORIZATION_SETTLE_MS, permission.settleAfterLaunch),
                device.onForeground(permission.recheck),
                screenTime.onAuthorizationChange(permission.recheck),
                billing.onOwnershipChange(purchases.follow),
            ];
            await turns.refresh();
            await purchases.checkOwnership();
        },

        stop: () => subscriptions.splice(0).forEach(unsubscribe => unsubscribe()),

        async repair() {
            await turns.take(() => catchUp(space, 'repair'), undefined);
            const after = turns.getSnapshot();
            return after?.status.mismatches.length === 0 && !after.troubles.systemSilent && !after.troubles.unreadable;
        },

        async removeAll() {
            const before = turns.getSnapshot();
            const leftovers = await turns.take<Leftover[]>(() => removeAll(space), ['unconfirmed']);
            // An unreadable record of the purchase may have gone with the rest.
            if (before?.troubles.unreadable || before?.pro !== turns.getSnapshot()?.pro) {
                const timeout = new Promise<void>(resolve => clock.at(clock.now() + OWNERSHIP_TIMEOUT_MS, resolve));
                await Promise.race([purchases.checkOwnership(), timeout]);
            }
            return leftovers;
        },
    };
};
