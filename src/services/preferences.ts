import type { AppState } from '../rules/storedShapes';
import type { PreferenceActions } from '../types/blocker';
import type { Outcome } from '../types/outcome';
import type { StoredState } from './storage';
import type { Turns } from './turns';
import type { Workspace } from './workspace';

const FAILED: Outcome = { kind: 'storageFailed' };

export const createPreferenceActions = ({ storage }: Workspace, turns: Turns): PreferenceActions => {
    const update = (changesTo: (stored: StoredState) => Partial<AppState>) =>
        turns.take<Outcome>(async () => {
            const stored = await storage.load();
            if (stored.appStateUnreadable) {
                return FAILED;
            }
            await storage.appState.save({ ...stored.appState, ...changesTo(stored) });
            return { kind: 'ok' };
        }, FAILED);

    return {
        finishOnboarding: () => update(() => ({ onboarded: true })),
        setAppearance: appearance => update(() => ({ appearance })),
        dismissRefundNotice: () => update(({ entitlement }) => ({ refundsNoticed: entitlement.refunds })),
    };
};
