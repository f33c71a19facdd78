import type { Clock } from '../types/ports';
import { MINUTE_MS } from '../utils/localTime';
import { device } from './device';
import NativeWallClock from './specs/NativeWallClock';
import { toUnsubscribe } from './subscription';

// A delay past 24 days overflows a timer.
const LONGEST_WAIT_MS = 60 * MINUTE_MS;

const onChange: Clock['onChange'] = listener => toUnsubscribe(NativeWallClock.onChange(listener));

// A timer counts elapsed time, which parts from the clock when the clock is set or the phone sleeps.
const at: Clock['at'] = (instant, listener) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A native event that is already on its way still arrives after unsubscribing.
    let isWaiting = true;

    const arm = () => {
        clearTimeout(timer);
        if (isWaiting) {
            timer = setTimeout(check, Math.min(Math.max(instant - Date.now(), 0), LONGEST_WAIT_MS));
        }
    };
    const subscriptions = [onChange(arm), device.onForeground(arm)];
    const cancel = () => {
        isWaiting = false;
        clearTimeout(timer);
        subscriptions.forEach(unsubscribe => unsubscribe());
    };
    const check = () => {
        if (Date.now() < instant) {
            arm();
        } else {
            cancel();
            listener();
        }
    };

    arm();
    return cancel;
};

// The getters are synchronous native calls. Nothing is cached, so nothing outlives a change of zone.
export const clock: Clock = {
    now: () => Date.now(),
    offsetAt: instant => NativeWallClock.offsetAt(instant),
    zone: () => NativeWallClock.zoneId(),
    uses24Hours: () => NativeWallClock.uses24Hours(),
    at,
    onChange,
};
