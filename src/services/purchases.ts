import type { PurchaseActions } from '../types/blocker';
import type { Ownership, PurchaseResult, RestoreResult } from '../types/ports';
import { catchUp } from './catchUp';
import { succeeds } from './succeeds';
import type { Turns } from './turns';
import type { Workspace } from './workspace';

const recordOwnership = async (space: Workspace, pro: boolean): Promise<boolean> => {
    const { storage, billing, clock } = space;
    const { value: known, unreadable } = await storage.entitlement.load();
    if (unreadable) {
        return false;
    }
    if (known.pro !== pro) {
        await storage.entitlement.save({
            ...known,
            pro,
            productId: billing.productId,
            verifiedAt: new Date(clock.now()).toISOString(),
            refunds: pro ? known.refunds : known.refunds + 1,
        });
        // The tier is stored, so a later refresh finishes this if it fails now.
        await succeeds(catchUp(space, 'entitlement'));
    }
    return true;
};

export const createPurchases = (space: Workspace, turns: Turns) => {
    const { billing } = space;

    /** Only a verified answer changes the tier: never an error, being offline or an empty history. */
    const follow = async (ownership: Ownership): Promise<boolean> =>
        ownership !== 'unknown' && turns.take(() => recordOwnership(space, ownership === 'owned'), false);

    const settle = async <Result extends PurchaseResult | RestoreResult>(attempt: Promise<Result>) => {
        const result = await attempt.catch(() => 'failed' as const);
        return result === 'purchased' && !(await follow('owned')) ? 'failed' : result;
    };

    const actions: PurchaseActions = {
        getPrice: () => billing.getPrice().catch(() => null),
        buy: () => settle(billing.buy()),
        restore: () => settle(billing.restore()),
    };

    return {
        actions,
        follow,
        checkOwnership: async () => follow(await billing.readOwnership().catch(() => 'unknown' as const)),
    };
};
