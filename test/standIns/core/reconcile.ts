import { IOS_CAPS, LOOK_AHEAD_MS } from '../../../src/constants/limits';
import { STORE_KEYS } from '../../../src/constants/storeKeys';
import { byKind } from '../../../src/utils/selection';
import type { CoreHost } from './contract';
import { holdsAt } from './holds';
import { collectPositions, decodeLedger, decodePlan } from './stored';

const MOST_PASSES = 4;

/** Throws, having changed nothing, when the plan is missing or unreadable. */
export const reconcile = (host: CoreHost, { stamp = false } = {}): void => {
    let planText = host.read(STORE_KEYS.plan);
    let ledgerText = host.read(STORE_KEYS.ledger);
    for (let pass = 0; pass < MOST_PASSES; pass++) {
        const plan = decodePlan(planText);
        const moment = { now: host.now() + LOOK_AHEAD_MS, offsetAt: host.offsetAt };
        const heldTerms = holdsAt({ plan, ledger: decodeLedger(ledgerText) }, moment).map(hold => hold.terms);
        host.writeShields(
            byKind(kind =>
                collectPositions(heldTerms, kind)
                    .sort((a, b) => a - b)
                    // Travel can make blocks meet that did not at Save, and one item too many would shield none.
                    .slice(0, IOS_CAPS.itemsAtOnce)
                    .map(position => plan.tokens[kind][position]),
            ),
        );
        if (stamp && plan.entries.length > 0) {
            host.write(STORE_KEYS.wakeUp, JSON.stringify({ version: 1, at: host.now() }));
        } else if (stamp) {
            host.remove(STORE_KEYS.wakeUp);
        }

        const [planUsed, ledgerUsed] = [planText, ledgerText];
        planText = host.read(STORE_KEYS.plan);
        ledgerText = host.read(STORE_KEYS.ledger);
        if (planText === planUsed && ledgerText === ledgerUsed) {
            return;
        }
    }
};
