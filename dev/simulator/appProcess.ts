import type { ServicePorts, Unsubscribe } from '../../src/types/ports';

/** Unlike `setTimeout`, a message has no minimum delay. */
const waitForNextTask = () =>
    new Promise(resolve => {
        const channel = new MessageChannel();
        channel.port1.onmessage = resolve;
        channel.port2.postMessage(null);
    });

/** One run of Stillhour. While it is suspended its timers and listeners wait, as they do on iOS. */
export const createAppProcess = (system: ServicePorts, id: number) => {
    const { clock, store, screenTime, billing } = system;
    let waiting: (() => unknown)[] | null = null;

    const whileRunning =
        <Args extends unknown[]>(subscribe: (listener: (...args: Args) => unknown) => Unsubscribe) =>
        (listener: (...args: Args) => unknown): Unsubscribe => {
            let wanted = true;
            const unsubscribe = subscribe((...args) =>
                waiting ? waiting.push(() => wanted && listener(...args)) : listener(...args),
            );
            return () => {
                wanted = false;
                unsubscribe();
            };
        };

    const ports: ServicePorts = {
        ...system,
        clock: {
            ...clock,
            at: (instant, listener) => whileRunning<[]>(due => clock.at(instant, due))(listener),
            onChange: whileRunning(clock.onChange),
        },
        store: {
            ...store,
            // Every action starts with a read. A native module answers in a later task, so the screen can paint first.
            read: key => waitForNextTask().then(() => store.read(key)),
        },
        screenTime: { ...screenTime, onAuthorizationChange: whileRunning(screenTime.onAuthorizationChange) },
        billing: { ...billing, onOwnershipChange: whileRunning(billing.onOwnershipChange) },
    };

    return {
        id,
        ports,

        suspend(): void {
            waiting ??= [];
        },

        resume(): void {
            const overdue = waiting ?? [];
            waiting = null;
            overdue.forEach(run => run());
        },
    };
};
