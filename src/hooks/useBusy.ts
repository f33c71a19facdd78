import { useRef, useState } from 'react';

/** An action that finishes sooner shows no spinner, which would only flicker. */
const SPINNER_DELAY_MS = 80;

/** Wraps `action` so that a second tap is ignored until the first has finished. */
export const useBusy = <Args extends unknown[]>(action: (...args: Args) => unknown) => {
    const [busy, setBusy] = useState(false);
    const isRunning = useRef(false);

    const runAction = (...args: Args): void => {
        const result = isRunning.current ? undefined : action(...args);
        if (result instanceof Promise) {
            isRunning.current = true;
            const spinnerTimer = setTimeout(() => setBusy(true), SPINNER_DELAY_MS);
            result.finally(() => {
                clearTimeout(spinnerTimer);
                isRunning.current = false;
                setBusy(false);
            });
        }
    };

    return [busy, runAction] as const;
};
