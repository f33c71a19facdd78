type Container = Record<string, unknown>;

const isContainer = (value: unknown): value is Container => typeof value === 'object' && value !== null;

/** `next`, with each part that equals the same part of `previous` taken from there, so that React can skip it. */
export const keepUnchanged = <T>(previous: unknown, next: T): T => {
    if (previous === next || !isContainer(previous) || !isContainer(next)) {
        return next;
    }
    const keys = Object.keys(next);
    const parts = keys.map(key => keepUnchanged(previous[key], next[key]));
    const matches = (other: Container) => keys.every((key, index) => parts[index] === other[key]);
    if (keys.length === Object.keys(previous).length && matches(previous)) {
        return previous as T;
    }
    return (Array.isArray(next) ? parts : Object.fromEntries(keys.map((key, index) => [key, parts[index]]))) as T;
};

export const isDeepEqual = <T>(first: T, second: T): boolean => keepUnchanged(first, second) === first;
