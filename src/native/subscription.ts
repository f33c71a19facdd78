import type { Unsubscribe } from '../types/ports';

export const toUnsubscribe =
    (subscription: { remove(): void }): Unsubscribe =>
    () =>
        subscription.remove();
