import * as v from 'valibot';
import { FORMAT_VERSION } from '../rules/storedShapes';
import type { Store } from '../types/ports';
import type { Unreadable } from '../types/snapshot';

/** When `unreadable` is set, `value` is only the default and must not be written back. */
export interface Loaded<T> {
    value: T;
    unreadable: Unreadable | null;
}

export interface StoredRecord<T> {
    load(): Promise<Loaded<T>>;
    save(value: T): Promise<void>;
    /** Deletes text that can't be understood, and gives what then stands. Rejects if the store fails to answer. */
    discardIfUnreadable(): Promise<T>;
}

const json = v.pipe(v.string(), v.parseJson());
const fromNewerApp = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });

export const createRecord = <T>(
    store: Store,
    key: string,
    schema: v.GenericSchema<unknown, T>,
    initial: T,
    pack: (value: T) => unknown = value => value,
): StoredRecord<T> => {
    // Unchanged text gives the same objects again, with no parsing.
    let latest: { text: string; loaded: Loaded<T> } | undefined;

    const decode = (text: string): Loaded<T> => {
        const data = v.safeParse(json, text).output;
        const checked = v.safeParse(schema, data);
        return checked.success
            ? { value: checked.output, unreadable: null }
            : { value: initial, unreadable: v.is(fromNewerApp, data) ? 'newer' : 'damaged' };
    };

    const read = async (): Promise<Loaded<T>> => {
        const text = await store.read(key);
        if (text === null) {
            return { value: initial, unreadable: null };
        }
        if (latest?.text !== text) {
            latest = { text, loaded: decode(text) };
        }
        return latest.loaded;
    };

    return {
        load: () => read().catch(() => ({ value: initial, unreadable: 'damaged' })),

        async save(value) {
            const text = JSON.stringify(pack(value));
            await store.write(key, text);
            latest = { text, loaded: { value, unreadable: null } };
        },

        async discardIfUnreadable() {
            const { value, unreadable } = await read();
            if (unreadable) {
                await store.remove(key);
            }
            return value;
        },
    };
};
