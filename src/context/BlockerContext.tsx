import React, { useEffect, useMemo, useSyncExternalStore } from 'react';
import { createBlocker } from '../services/blocker';
import type { Blocker } from '../types/blocker';
import type { Snapshot } from '../types/snapshot';
import { createGuardedContext } from './guardedContext';
import { usePorts } from './PortsContext';

const [BlockerContext, useBlocker] = createGuardedContext<Blocker>('BlockerProvider');

interface BlockerProviderProps {
    whileLoading: React.ReactNode;
    children: React.ReactNode;
}

const BlockerProvider: React.FC<BlockerProviderProps> = ({ whileLoading, children }) => {
    const ports = usePorts();
    const blocker = useMemo(() => createBlocker(ports), [ports]);
    const loaded = useSyncExternalStore(blocker.subscribe, () => blocker.getSnapshot() !== null);

    useEffect(() => {
        blocker.start();
        return blocker.stop;
    }, [blocker]);

    return loaded ? <BlockerContext value={blocker}>{children}</BlockerContext> : whileLoading;
};

/** Renders again only when the selected part changes, so `select` must not build a new object. */
const useSnapshot = <Part,>(select: (snapshot: Snapshot) => Part): Part => {
    const { subscribe, getSnapshot } = useBlocker();
    // The provider holds its children back until there is a snapshot.
    return useSyncExternalStore(subscribe, () => select(getSnapshot() as Snapshot));
};

export { BlockerProvider, useBlocker, useSnapshot };
