import { FREE_APP_COUNT, FREE_BREAK_RULE } from '../constants/limits';
import type { BreakRule, ProFeature, ScheduleDraft, Setup, Terms } from '../types/schedule';
import { NO_ITEMS, without } from '../utils/selection';

export const BREAK_FIELDS = Object.keys(FREE_BREAK_RULE) as (keyof BreakRule)[];
const BLANK_TERMS: Terms = { ...NO_ITEMS, ...FREE_BREAK_RULE, strict: false };

export const freeTerms = ({ appTokens }: Terms): Terms => ({
    ...BLANK_TERMS,
    appTokens: appTokens.slice(0, FREE_APP_COUNT),
});

export const proTerms = (terms: Terms): Terms => (terms.strict ? { ...terms, breaksPerDay: 0 } : terms);

/** The Pro features in `terms`, leaving out whatever `kept` already had. */
export const proFeaturesIn = (terms: Terms, kept: Terms = BLANK_TERMS): ProFeature[] => {
    const added = without(terms, kept);
    const uses: [ProFeature, boolean][] = [
        ['apps', terms.appTokens.length > FREE_APP_COUNT && added.appTokens.length > 0],
        ['categories', added.categoryTokens.length > 0],
        ['sites', added.webDomainTokens.length > 0],
        ['strict', terms.strict && !kept.strict],
        ['breakRule', BREAK_FIELDS.some(field => ![FREE_BREAK_RULE[field], kept[field]].includes(terms[field]))],
    ];
    return uses.filter(([, used]) => used).map(([feature]) => feature);
};

/** The free tier runs the oldest schedule alone. */
export const mayRun = ({ pro, schedules }: Setup, id: string): boolean => pro || (schedules[0]?.id ?? id) === id;

export const proNeededFor = (setup: Setup, draft: ScheduleDraft & { enabled?: boolean }): ProFeature | null => {
    if (setup.pro) {
        return null;
    }
    const stored = setup.schedules.find(({ id }) => id === draft.id);
    if (!mayRun(setup, draft.id) && (!stored || draft.enabled)) {
        return 'schedules';
    }
    return proFeaturesIn(draft, stored)[0] ?? null;
};
