import type { Schedule, Selection } from '../types/schedule';
import type { LocalMinute, Moment } from '../types/time';
import { toLocal } from '../utils/localTime';
import { hasItems, NO_ITEMS, without } from '../utils/selection';
import { blockAt, type Enforced, ifRunning } from './enforcement';
import { runningWindow } from './windows';

export const lockedUntil = (enforced: Enforced, moment: Moment): LocalMinute | null => {
    const block = blockAt(enforced, moment);
    if (!block?.terms.strict) {
        return null;
    }
    // After a refund the shield may go on into a longer window, but the lock does not.
    return enforced.weekly?.strict ? block.endsAt : toLocal(moment, enforced.override?.until);
};

/** The items that a lock holds on to. Void tokens may be replaced as soon as the picker works again. */
export const lockedItems = (schedule: Schedule, permitted: boolean): Selection =>
    schedule.needsRepick && permitted ? NO_ITEMS : schedule;

const cutsRunningWindow = (stored: Schedule, edited: Schedule, moment: Moment): boolean => {
    const local = toLocal(moment);
    const before = (stored.enabled || ifRunning(stored.refundGrace, moment.now)) && runningWindow(stored, local);
    const after = runningWindow(edited, local);
    return !!before && (!after || after.start > before.start || after.end < before.end);
};

/** Whether an edit takes anything away from a schedule that is locked. */
export const loosens = (stored: Schedule, edited: Schedule, moment: Moment, permitted: boolean): boolean =>
    !edited.strict ||
    (stored.enabled && !edited.enabled) ||
    hasItems(without(lockedItems(stored, permitted), edited)) ||
    cutsRunningWindow(stored, edited, moment);
