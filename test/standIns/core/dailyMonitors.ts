import { IOS_CAPS } from '../../../src/constants/limits';
import type { DailyMonitor, Refusal } from '../../../src/types/ports';
import type { CoreHost } from './contract';
import { ONE_SHOT_SLOTS, tryStart } from './oneShots';

/** Starts a monitor before stopping the one it displaces, so a refusal leaves what worked in place. */
export const startDailyMonitors = (host: CoreHost, wanted: DailyMonitor[], restart: boolean): Refusal | null => {
    const names = Object.keys(host.listMonitors());
    const daily = new Set(names.filter(name => !ONE_SHOT_SLOTS.includes(name)));
    const room = IOS_CAPS.dailyMonitors + ONE_SHOT_SLOTS.length - (names.length - daily.size);
    // By name, so echoes go before windows.
    const unwanted = [...daily].filter(name => !wanted.some(monitor => monitor.name === name)).sort();
    const trimTo = (size: number) => {
        const displaced = unwanted.splice(0, Math.max(0, daily.size - size));
        if (displaced.length > 0) {
            host.stopMonitors(displaced);
            displaced.forEach(name => daily.delete(name));
        }
    };

    let firstRefusal: Refusal | null = null;
    for (const { name, required, startMin, endMin } of wanted) {
        if ((daily.has(name) && !restart) || (firstRefusal && !required)) {
            continue;
        }
        if (!daily.has(name) && !firstRefusal) {
            trimTo(room - 1);
        }
        const refusal = tryStart(host, name, { startMin, endMin });
        if (!refusal) {
            daily.add(name);
            trimTo(IOS_CAPS.dailyMonitors);
        } else if (required) {
            firstRefusal ??= refusal;
        }
    }
    return firstRefusal;
};
