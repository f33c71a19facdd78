import type { ScreenTime, SystemReading } from '../types/ports';
import { NO_ITEMS } from '../utils/selection';

export interface Reading extends SystemReading {
    /** An earlier grant is being assumed, because iOS has not confirmed it since launch. */
    assumed: boolean;
    /** iOS did not answer, so nothing is listed. */
    silent: boolean;
}

/** Reads iOS back, allowing for the two ways in which its authorization status misleads. */
export const createSystemReader = (screenTime: ScreenTime) => {
    let justLaunched = true;
    let refusedAsUnauthorized = false;

    return {
        async read(grantedBefore: boolean): Promise<Reading> {
            const raw = await screenTime.readStatus().catch(() => null);
            const reported = raw?.authorization ?? 'notDetermined';
            const assumed = grantedBefore && reported === 'notDetermined' && (justLaunched || !raw);
            const authorization = assumed ? 'approved' : reported;
            return {
                ...(raw ?? { monitors: [], oneShotEnds: [], shields: NO_ITEMS }),
                authorization: refusedAsUnauthorized ? 'denied' : authorization,
                assumed,
                silent: !raw,
            };
        },

        /** The status reads `notDetermined` for a moment after every launch. From now on it is believed. */
        endLaunch(): void {
            justLaunched = false;
        },

        /** A running app goes on reading `approved` after access is revoked; a refused monitor gives it away. */
        setRefusedAsUnauthorized(refused: boolean): void {
            refusedAsUnauthorized = refused;
        },
    };
};

export type SystemReader = ReturnType<typeof createSystemReader>;
