import { useCallback, useEffect, useState } from 'react';
import { useBlocker } from '../context/BlockerContext';

/** On a poor connection the store can take a minute to give up, and free use must not wait for it. */
const PATIENCE_MS = 5_000;

/** `price` is undefined while the store is being asked, and null when it can't be reached. */
export const usePrice = () => {
    const blocker = useBlocker();
    const [price, setPrice] = useState<string | null>();
    const askAgain = useCallback(async () => setPrice(await blocker.getPrice()), [blocker]);

    useEffect(() => {
        askAgain();
        const timer = setTimeout(() => setPrice(known => known ?? null), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, [askAgain]);

    return { price, askAgain };
};
