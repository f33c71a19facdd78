import type { Store } from '../../src/types/ports';

/** The App Group's UserDefaults. The app reaches it through `port`, and the extensions directly. */
export const createMemoryStore = (values: Record<string, string>, changed: () => void) => {
    const direct = {
        read: (key: string): string | null => values[key] ?? null,
        write(key: string, value: string): void {
            values[key] = value;
            changed();
        },
        remove(key: string): void {
            delete values[key];
            changed();
        },
    };
    const port: Store = {
        read: async key => direct.read(key),
        write: async (key, value) => direct.write(key, value),
        remove: async key => direct.remove(key),
    };
    return {
        ...direct,
        port,
        /** Cuts every value off halfway. */
        corrupt: () =>
            Object.entries(values).forEach(([key, text]) => direct.write(key, text.slice(0, text.length / 2))),
        erase: () => Object.keys(values).forEach(direct.remove),
    };
};
