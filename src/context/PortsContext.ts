import type { Ports } from '../types/ports';
import { createGuardedContext } from './guardedContext';

export const [PortsProvider, usePorts] = createGuardedContext<Ports>('PortsProvider');
