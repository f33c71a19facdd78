import { createContext, useContext, useSyncExternalStore } from 'react';
import type { LocalMinute } from '../../src/types/time';
import { momentOf, toLocal } from '../../src/utils/localTime';
import type { Simulator } from './simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

export const useSimulator = (): Simulator => {
    const simulator = useContext(SimulatorContext);
    if (!simulator) {
        throw new Error('useSimulator needs a SimulatorContext above it');
    }
    return simulator;
};

/** Renders again only when what `read` returns changes, so it must not build a new object. */
export const useSimulated = <Value>(read: (simulator: Simulator) => Value): Value => {
    const simulator = useSimulator();
    return useSyncExternalStore(simulator.subscribe, () => read(simulator));
};

export const useLocalMinute = (): LocalMinute => useSimulated(({ phone }) => toLocal(momentOf(phone.ports.clock)));

export const useUses24Hours = (): boolean => useSimulated(({ phone }) => phone.state.clock.uses24Hours);
