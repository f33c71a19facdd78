import { useRef, useState } from 'react';

/** Wraps `action` so that a second tap is ignored until the first has finished. */
export const useBusy = <Args extends unknown[]>(action: (...args: Args) => unknown) => {
    const [busy, setBusy] = useState(false);
    const isRunning = useRef(false);

    const runAction = (...args: Args): void => {
        const result = isRunning.current ? undefined : action(...args);
        if (result instanceof Promise) {
            isRunning.current = true;
            setBusy(true);
            result.finally(() => {
                isRunning.current = false;
                setBusy(false);
            });
        }
    };

    return [busy, runAction] as const;
};
