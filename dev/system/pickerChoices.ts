import type { Selection, TokenKind } from '../../src/types/schedule';
import { NO_ITEMS, unite, without } from '../../src/utils/selection';
import { APPS, type Category, namesIn, SITES } from '../simulator/catalog';

/** One line of the app picker. */
export interface Choice {
    kind: TokenKind;
    name: string;
    category: Category;
}

const only = (kind: TokenKind, token: string): Selection => ({ ...NO_ITEMS, [kind]: [token] });

const membersOf = (category: Category): Selection => ({
    ...NO_ITEMS,
    appTokens: namesIn(APPS, category),
    webDomainTokens: namesIn(SITES, category),
});

export const isTicked = (selection: Selection, { kind, name, category }: Choice): boolean =>
    selection[kind].includes(name) || selection.categoryTokens.includes(category);

/** A category's token replaces those of its members, and unticking a member turns it back into the rest. */
export const afterTap = (selection: Selection, choice: Choice): Selection => {
    const { kind, name, category } = choice;
    if (!isTicked(selection, choice)) {
        const replaced = kind === 'categoryTokens' ? membersOf(category) : NO_ITEMS;
        return unite([without(selection, replaced), only(kind, name)]);
    }
    const splitsCategory = kind !== 'categoryTokens' && selection.categoryTokens.includes(category);
    return without(
        unite([selection, splitsCategory ? membersOf(category) : NO_ITEMS]),
        unite([only(kind, name), only('categoryTokens', category)]),
    );
};
