import { PREVIEW_KEY } from './savedPreview';
import type { Simulator } from './simulator';

const SAVE_DELAY_MS = 2_000;

const unlessStorageRefuses = (change: () => void) => {
    try {
        change();
    } catch {
        // With storage full or switched off the preview still works, and starts afresh after a reload.
    }
};

/** Saves when the page is hidden or left, and soon after a change. Returns a way to stop and erase what was saved. */
export const startAutosave = ({ saved, subscribe }: Simulator): (() => void) => {
    const leaving = new AbortController();
    let timer: number | undefined;

    const save = () => {
        window.clearTimeout(timer);
        timer = undefined;
        unlessStorageRefuses(() => localStorage.setItem(PREVIEW_KEY, JSON.stringify(saved)));
    };

    const unsubscribe = subscribe(() => {
        timer ??= window.setTimeout(save, SAVE_DELAY_MS);
    });
    window.addEventListener('pagehide', save, { signal: leaving.signal });
    document.addEventListener('visibilitychange', save, { signal: leaving.signal });

    return () => {
        unsubscribe();
        leaving.abort();
        window.clearTimeout(timer);
        unlessStorageRefuses(() => localStorage.removeItem(PREVIEW_KEY));
    };
};
