import type { Schedule, Selection } from '../types/schedule';
import type { LocalMinute, Moment } from '../types/time';
import { toLocal } from '../utils/localTime';
import { hasItems, NO_ITEMS, without } from '../utils/selection';
import { type Enforced, ifRunning } from './enforcement';
import { runningWindow } from './windows';

/** A window that has not started is still editable, so it is excluded even when an override runs into it. */
export const lockedUntil = ({ schedule, weekly, override }: Enforced, moment: Moment): LocalMinute | null => {
    const endTimes: LocalMinute[] = [];
    const window = runningWindow(schedule, toLocal(moment));
    if (window && weekly?.strict) {
        endTimes.push(window.end);
    }
    if (override?.terms.strict && ifRunning(override, moment.now)) {
        endTimes.push(toLocal(moment, override.until));
    }
    return endTimes.length > 0 ? Math.max(...endTimes) : null;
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
