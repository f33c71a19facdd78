import { useAttempt } from './useAttempt';
import { useCard } from './useCard';

/** Lets a control say "Strict until" at the tap, rather than after a question that could lead nowhere. */
export const useStrictLock = (id: string) => {
    const attempt = useAttempt();
    const until = useCard(id)?.lockedUntil ?? null;
    return {
        locked: until !== null,
        unlessLocked: (action: () => unknown) =>
            until === null ? action : () => attempt(() => ({ kind: 'strict', until })),
    };
};
