import { useSnapshot } from '../context/BlockerContext';
import { useAttempt } from './useAttempt';
import { findCard } from './useCard';

/** Lets a control say "Strict until" at the tap, rather than after a question that could lead nowhere. */
export const useStrictLock = (id: string) => {
    const attempt = useAttempt();
    const until = useSnapshot(snapshot => findCard(snapshot, id)?.lockedUntil ?? null);
    return {
        lockedUntil: until,
        locked: until !== null,
        unlessLocked: (action: () => unknown) =>
            until === null ? action : () => attempt(() => ({ kind: 'strict', until })),
    };
};
