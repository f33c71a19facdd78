import type { Billing, Ownership, PurchaseResult } from '../src/types/ports';
import { createSignal } from '../test/standIns/signal';

export const LOCAL_PRICE = '$14.99';

export interface BillingState {
    /** How the store answers from now on. `unavailable` also takes the price away. */
    outcome: PurchaseResult;
    /** What the store knows. It outlives a reinstall. */
    account: Ownership;
    /** The phone's own copy of that. */
    history: Ownership;
    awaitingApproval: boolean;
}

export const freshBillingState = (): BillingState => ({
    outcome: 'purchased',
    account: 'unknown',
    history: 'unknown',
    awaitingApproval: false,
});

/** A store that charges nothing. */
export const createLocalBilling = (state: BillingState, confirmPurchase: () => Promise<boolean>) => {
    const updates = createSignal<[Ownership]>();

    const record = (ownership: Ownership) => {
        state.account = ownership;
        state.history = ownership;
        state.awaitingApproval &&= ownership !== 'owned';
    };

    const announce = (ownership: Ownership) => {
        record(ownership);
        return updates.emit(ownership);
    };

    const port: Billing = {
        productId: 'local.pro',
        getPrice: async () => (state.outcome === 'unavailable' ? null : LOCAL_PRICE),

        async buy() {
            if (state.outcome !== 'unavailable' && !(await confirmPurchase())) {
                return 'cancelled';
            }
            if (state.outcome === 'purchased') {
                record('owned');
            }
            state.awaitingApproval ||= state.outcome === 'pending';
            return state.outcome;
        },

        async restore() {
            if (state.outcome !== 'purchased' && state.outcome !== 'pending') {
                return state.outcome;
            }
            record(state.account);
            return state.account === 'owned' ? 'purchased' : 'nothingFound';
        },

        readOwnership: async () => state.history,
        onOwnershipChange: updates.on,
    };

    return {
        port,
        refund: () => announce('revoked'),
        /** As when a parent approves a purchase that was waiting. */
        approve: () => announce('owned'),
        forgetHistory(): void {
            state.history = 'unknown';
        },
    };
};
