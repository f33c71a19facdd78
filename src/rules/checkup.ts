import type { Snapshot } from '../types/snapshot';
import type { LocalMinute } from '../types/time';
import { runningWindow } from './windows';

/** Long enough for the first echo to have come too. */
const WAKE_UP_DUE_MINUTES = 2;

export interface Check {
    subject: 'permission' | 'monitors' | 'shields' | 'wakeUp';
    result: 'passed' | 'failed' | 'unknown';
}

/** Each link between a schedule and its shield, in the order that they depend on each other. */
export const runCheckup = ({ status, troubles, cards, lastWakeUp }: Snapshot, local: LocalMinute): Check[] => {
    const permitted = status.authorization === 'approved';
    const checkable = permitted && !troubles.unreadable && !troubles.systemSilent;
    const unless = (fault: boolean) => (!checkable ? 'unknown' : fault ? 'failed' : 'passed');
    const overdue = cards.some(({ schedule, endsAt }) => {
        const start = (schedule.enabled && endsAt !== null && runningWindow(schedule, local)?.start) || local;
        return local - start >= WAKE_UP_DUE_MINUTES && (lastWakeUp ?? -Infinity) < start - 1;
    });
    return [
        { subject: 'permission', result: permitted ? 'passed' : 'failed' },
        { subject: 'monitors', result: unless(status.mismatches.some(({ reason }) => reason === 'notRegistered')) },
        { subject: 'shields', result: unless(status.mismatches.some(({ reason }) => reason !== 'notRegistered')) },
        { subject: 'wakeUp', result: unless(overdue) },
    ];
};
