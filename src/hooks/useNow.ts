import { useCallback, useSyncExternalStore } from 'react';
import { usePorts } from '../context/PortsContext';
import type { Moment } from '../types/time';

/** The time, rounded down to a step. The component renders again at each step and at no moment between. */
export const useNow = (stepMs: number): Moment => {
    const { clock, device } = usePorts();
    const stepped = useCallback(() => Math.floor(clock.now() / stepMs) * stepMs, [clock, stepMs]);

    const subscribe = useCallback(
        (notify: () => void) => {
            let cancelTimer = () => {};
            const tick = () => {
                cancelTimer();
                cancelTimer = clock.at(stepped() + stepMs, tick);
                notify();
            };
            tick();
            const subscriptions = [clock.onChange(tick), device.onForeground(tick), () => cancelTimer()];
            return () => subscriptions.forEach(unsubscribe => unsubscribe());
        },
        [clock, device, stepMs, stepped],
    );

    // A new zone moves the wall clock without moving the instant.
    useSyncExternalStore(clock.onChange, clock.zone);
    return { now: useSyncExternalStore(subscribe, stepped), offsetAt: clock.offsetAt };
};
