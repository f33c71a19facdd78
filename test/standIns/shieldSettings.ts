import type { Selection } from '../../src/types/schedule';
import { byKind, hasItems, NO_ITEMS } from '../../src/utils/selection';

const MOST_TOKENS = 50;

/** Something that a person opens, by its token. */
export type Target = { app: string } | { site: string };

export interface ShieldSettingsState {
    shields: Selection;
    /** Category token to the app and site tokens in it. Only the system knows this. */
    categories: Record<string, string[]>;
}

/** ManagedSettings. It knows nothing of schedules: shields change only when they are written. */
export const createShieldSettings = (state: ShieldSettingsState, isAuthorized: () => boolean, changed: () => void) => {
    const ownToken = (target: Target): Selection => ({
        ...NO_ITEMS,
        ...('app' in target ? { appTokens: [target.app] } : { webDomainTokens: [target.site] }),
    });
    const isShieldedByName = (target: Target) =>
        hasItems(byKind(kind => ownToken(target)[kind].filter(token => state.shields[kind].includes(token))));
    const shieldedCategories = (target: Target) =>
        Object.entries(state.categories)
            .filter(([, members]) => members.includes('app' in target ? target.app : target.site))
            .map(([category]) => category)
            .filter(category => state.shields.categoryTokens.includes(category));

    return {
        read: (): Selection => state.shields,

        /** Past the cap a kind shields nothing, and says nothing of it. */
        write(shields: Selection): void {
            state.shields = byKind(kind => (shields[kind].length > MOST_TOKENS ? [] : shields[kind]));
            changed();
        },

        isShielded: (target: Target): boolean =>
            isAuthorized() && (isShieldedByName(target) || shieldedCategories(target).length > 0),

        tokensForLook: (target: Target): Selection => ({
            ...ownToken(target),
            categoryTokens: shieldedCategories(target).slice(0, 1),
        }),

        tokensForTap(target: Target): Selection {
            const [category] = shieldedCategories(target);
            return category === undefined || isShieldedByName(target)
                ? ownToken(target)
                : { ...NO_ITEMS, categoryTokens: [category] };
        },
    };
};
