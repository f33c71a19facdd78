import { useSnapshot } from '../context/BlockerContext';
import type { ScheduleView, Snapshot } from '../types/snapshot';

/** Undefined for a schedule that is not saved yet, or is gone. */
export const findCard = ({ cards }: Snapshot, id: string): ScheduleView | undefined =>
    cards.find(({ schedule }) => schedule.id === id);

export const useCard = (id: string) => useSnapshot(snapshot => findCard(snapshot, id));
