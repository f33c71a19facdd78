import type { Unsubscribe } from '../types/ports';
import type { Snapshot } from '../types/snapshot';
import { keepUnchanged } from '../utils/keepUnchanged';
import { catchUp } from './catchUp';
import { takeSnapshot } from './snapshot';
import type { Workspace } from './workspace';

/** Runs effects one at a time, and publishes a fresh snapshot after each and whenever the clock outdates it. */
export const createTurns = (space: Workspace) => {
    const listeners = new Set<() => void>();
    let snapshot: Snapshot | null = null;
    let queue: Promise<unknown> = Promise.resolve();
    let following = false;
    let cancelTimer: Unsubscribe | undefined;

    const publish = async (): Promise<void> => {
        const taken = takeSnapshot(await space.survey(), space.clock);
        const previous = snapshot;
        snapshot = keepUnchanged(previous, taken.snapshot);
        cancelTimer?.();
        cancelTimer = following ? space.clock.at(taken.staleAt, refresh) : undefined;
        if (snapshot !== previous) {
            listeners.forEach(listener => listener());
        }
    };

    /** Resolves to `ifItFails` when the effect rejects. */
    const take = <T>(effect: () => Promise<T>, ifItFails: T): Promise<T> => {
        const turn = queue.then(async () => {
            const result = await effect().catch(() => ifItFails);
            await publish();
            return result;
        });
        queue = Promise.allSettled([turn]);
        return turn;
    };

    // What a failed catch-up left undone shows in the snapshot, and is tried again at the next.
    const refresh = (): Promise<void> => take(() => catchUp(space), undefined);

    return {
        take,
        refresh,
        getSnapshot: (): Snapshot | null => snapshot,

        subscribe(listener: () => void): Unsubscribe {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        followClock(): Unsubscribe {
            following = true;
            return () => {
                following = false;
                cancelTimer?.();
            };
        },
    };
};

export type Turns = ReturnType<typeof createTurns>;
