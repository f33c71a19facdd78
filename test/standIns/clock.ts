import type { Clock } from '../../src/types/ports';
import { createSignal } from './signal';
import { offsetIn } from './zones';

export interface ClockState {
    now: number;
    zone: string;
    uses24Hours: boolean;
}

/** Time stands still unless the phone moves it. */
export const createClock = (state: ClockState) => {
    const timers = new Set<{ instant: number; listener: () => unknown }>();
    const changes = createSignal();
    const port: Clock = {
        now: () => state.now,
        offsetAt: instant => offsetIn(state.zone, instant),
        zone: () => state.zone,
        uses24Hours: () => state.uses24Hours,
        at(instant, listener) {
            const timer = { instant, listener };
            timers.add(timer);
            return () => timers.delete(timer);
        },
        onChange: changes.on,
    };
    return {
        port,
        announceChange: changes.emit,
        nextTimer: () => Math.min(...[...timers].map(({ instant }) => instant)),
        async fireTimers(): Promise<void> {
            for (const timer of [...timers]) {
                if (timer.instant <= state.now && timers.delete(timer)) {
                    await timer.listener();
                }
            }
        },
    };
};
