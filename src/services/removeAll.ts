import { STORE_KEYS } from '../constants/storeKeys';
import { planText } from '../rules/plan';
import type { Leftover } from '../types/outcome';
import { hasItems } from '../utils/selection';
import { succeeds } from './succeeds';
import type { Workspace } from './workspace';

const UNDER_WAY = 'under way';

const recordRemoval = async ({ storage: { appState }, clock }: Workspace): Promise<void> => {
    const lastRemoveAllAt = new Date(clock.now()).toISOString();
    await appState.save({ ...(await appState.discardIfUnreadable()), onboarded: true, lastRemoveAllAt });
};

/** The rest of the note stays, since it tells the next launch that access was granted. */
const forgetRefusals = async ({ storage: { registration } }: Workspace): Promise<void> =>
    registration.save({ ...(await registration.discardIfUnreadable()), refusal: null, refusedIds: [] });

/** Tries every step whatever fails, and reports what remains. It needs no readable data and no permission. */
export const removeAll = async (space: Workspace): Promise<Leftover[]> => {
    const { store, storage, screenTime, clock } = space;
    await succeeds(store.write(STORE_KEYS.removal, UNDER_WAY));

    // An empty plan, not a missing one: to a callback that races this, a missing plan means "change nothing".
    const emptyPlan = planText({ schedules: [], pro: false }, clock.uses24Hours());
    const erased = [await succeeds(store.write(STORE_KEYS.plan, emptyPlan))];
    for (const key of [STORE_KEYS.schedules, STORE_KEYS.ledger, STORE_KEYS.wakeUp]) {
        erased.push(await succeeds(store.remove(key)));
    }
    // The App Store still knows of a purchase whose record can't be read.
    erased.push(await succeeds(storage.entitlement.discardIfUnreadable()));
    erased.push(await succeeds(forgetRefusals(space)));
    await succeeds(screenTime.clearAll());
    await succeeds(recordRemoval(space));

    const reading = await screenTime.readStatus().catch(() => null);
    const remains: [Leftover, boolean][] = [
        ['data', erased.includes(false)],
        ['monitors', !!reading && reading.monitors.length + reading.oneShotEnds.length > 0],
        ['shields', !!reading && hasItems(reading.shields)],
        ['unconfirmed', !reading],
    ];
    const leftovers = remains.filter(([, remaining]) => remaining).map(([leftover]) => leftover);
    if (leftovers.length === 0) {
        await succeeds(store.remove(STORE_KEYS.removal));
    }
    return leftovers;
};

/** Rejects while a removal is still marked as under way, since it would take a new schedule with it. */
export const finishInterruptedRemoval = async (space: Workspace): Promise<void> => {
    if ((await space.store.read(STORE_KEYS.removal)) !== UNDER_WAY) {
        return;
    }
    if ((await removeAll(space)).includes('data')) {
        throw new Error('Remove all could not erase the stored data');
    }
    await space.store.remove(STORE_KEYS.removal);
};
