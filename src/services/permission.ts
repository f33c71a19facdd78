import type { Authorization } from '../types/ports';
import type { Turns } from './turns';
import type { Workspace } from './workspace';

export const createPermission = (space: Workspace, turns: Turns) => {
    const { screenTime, system } = space;

    /** For whenever access may have changed. */
    const recheck = (): Promise<void> => {
        system.setRefusedAsUnauthorized(false);
        return turns.refresh();
    };

    const request = async (): Promise<Authorization> => {
        const answer = await screenTime.requestAuthorization().catch(() => 'notDetermined' as const);
        // `notDetermined` means that the request failed, for example offline, which is no evidence of a revocation.
        if (answer !== 'notDetermined') {
            system.endLaunch();
        }
        await recheck();
        return answer;
    };

    /** If iOS still has not confirmed an earlier grant, asking again makes it, with no prompt while the grant holds. */
    const settleAfterLaunch = async (): Promise<void> => {
        if ((await space.survey()).reading.assumed) {
            await request();
        } else {
            system.endLaunch();
        }
    };

    return { recheck, request, settleAfterLaunch };
};
