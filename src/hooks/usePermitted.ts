import { useSnapshot } from '../context/BlockerContext';

export const usePermitted = (): boolean => useSnapshot(({ status }) => status.authorization === 'approved');
