import type { ServicePorts } from '../types/ports';
import { createStorage, type Storage, type StoredState } from './storage';
import { createSystemReader, type Reading, type SystemReader } from './systemReader';

/** What is stored and what iOS reports, read together. */
export interface Survey extends StoredState {
    reading: Reading;
}

/** What every service works with. */
export interface Workspace extends ServicePorts {
    storage: Storage;
    system: SystemReader;
    survey(): Promise<Survey>;
}

export const createWorkspace = (ports: ServicePorts): Workspace => {
    const storage = createStorage(ports);
    const system = createSystemReader(ports.screenTime);
    return {
        ...ports,
        storage,
        system,
        async survey() {
            const stored = await storage.load();
            return { ...stored, reading: await system.read(stored.registration.granted) };
        },
    };
};
