import { useRef, useState } from 'react';

/** Wraps an action so that a second tap is ignored until the first has finished. */
export const useBusy = <Args extends unknown[]>(action: (...args: Args) => unknown) => {
    const [busy, setBusy] = useState(false);
    const running = useRef(false);

    const run = (...args: Args): void => {
        const result = running.current ? undefined : action(...args);
        if (result instanceof Promise) {
            running.current = true;
            setBusy(true);
            result.finally(() => {
                running.current = false;
                setBusy(false);
            });
        }
    };

    return [busy, run] as const;
};
