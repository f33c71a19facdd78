import { useCallback, useEffect, useState } from 'react';
import { useBlocker } from '../context/BlockerContext';

/** StoreKit can take a minute to time out on a poor connection, which must not block free use. */
const PRICE_TIMEOUT_MS = 5_000;

/** `price` is undefined while loading, and null when the App Store is unreachable. */
export const usePrice = () => {
    const blocker = useBlocker();
    const [price, setPrice] = useState<string | null>();
    const loadPrice = useCallback(async () => setPrice(await blocker.getPrice()), [blocker]);

    useEffect(() => {
        loadPrice();
        const timer = setTimeout(() => setPrice(loadedPrice => loadedPrice ?? null), PRICE_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [loadPrice]);

    return { price, loadPrice };
};
