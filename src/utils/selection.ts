import type { ItemCounts, Selection, TokenKind } from '../types/schedule';

export const TOKEN_KINDS: TokenKind[] = ['appTokens', 'categoryTokens', 'webDomainTokens'];

export const byKind = <T>(valueFor: (kind: TokenKind) => T): Record<TokenKind, T> => ({
    appTokens: valueFor('appTokens'),
    categoryTokens: valueFor('categoryTokens'),
    webDomainTokens: valueFor('webDomainTokens'),
});

export const NO_ITEMS: Selection = byKind(() => []);

export const hasItems = (selection: Selection): boolean => TOKEN_KINDS.some(kind => selection[kind].length > 0);

export const countItems = (selection: Selection): ItemCounts => ({
    apps: selection.appTokens.length,
    categories: selection.categoryTokens.length,
    domains: selection.webDomainTokens.length,
});

export const unite = (selections: Selection[]): Selection =>
    byKind(kind => {
        const tokens = new Set<string>();
        selections.forEach(selection => selection[kind].forEach(token => tokens.add(token)));
        return [...tokens];
    });

export const without = (selection: Selection, removed: Selection): Selection =>
    byKind(kind => {
        const gone = new Set(removed[kind]);
        return selection[kind].filter(token => !gone.has(token));
    });

/** A test for membership that can be asked many times. */
export const memberOf = (selection: Selection): ((kind: TokenKind, token: string) => boolean) => {
    const sets = byKind(kind => new Set(selection[kind]));
    return (kind, token) => sets[kind].has(token);
};
