import { useSnapshot } from '../context/BlockerContext';
import type { ScheduleView } from '../types/snapshot';

/** Undefined for a schedule that is not saved yet, or is gone. */
export const useCard = (id: string): ScheduleView | undefined =>
    useSnapshot(({ cards }) => cards.find(({ schedule }) => schedule.id === id));
