import { STORE_KEYS } from '../constants/storeKeys';
import { dropIdleOverrides, enforce } from '../rules/enforcement';
import { planText } from '../rules/plan';
import { compareWithSystem } from '../rules/readBack';
import type { ScheduleBook } from '../rules/storedSchedules';
import { planMonitors, spansToWatch } from '../rules/wakeUps';
import type { Refusal } from '../types/ports';
import type { Schedule, Setup } from '../types/schedule';
import { momentOf } from '../utils/localTime';
import { succeeds } from './succeeds';
import type { Survey, Workspace } from './workspace';

/** Rejects with the registration still pending, so that the next refresh tries again. */
const registerSetup = async (space: Workspace, survey: Survey, setup: Setup, restart: boolean) => {
    const { screenTime, clock, storage, system } = space;
    const { registration, ledger } = survey;
    const settled = { ...registration, pending: false, zone: clock.zone(), refusal: null, refusedIds: [] };
    if (survey.reading.authorization !== 'approved') {
        await storage.registration.save({ ...settled, granted: false });
        return null;
    }

    const moment = momentOf(clock);
    const enforced = enforce(setup);
    const monitors = planMonitors(enforced.flatMap(one => spansToWatch(one, moment)));
    // A dead monitor can stay listed, so anything that may have killed one restarts them all.
    const afresh = restart || !registration.granted || registration.zone !== settled.zone;
    const refusal = await screenTime.register(monitors, afresh);
    if (refusal && survey.reading.assumed) {
        return refusal;
    }
    system.setRefusedAsUnauthorized(refusal === 'unauthorized');

    const reading = await screenTime.readStatus();
    if (refusal) {
        // The old monitors stay, since they may still be serving the schedules that did not change.
        const refusedIds = compareWithSystem(enforced, ledger, reading, moment)
            .status.mismatches.filter(({ reason }) => reason === 'notRegistered')
            .map(({ scheduleId }) => scheduleId);
        await storage.registration.save({ ...settled, granted: true, refusal, refusedIds });
    } else {
        await screenTime.unregister(reading.monitors.filter(listed => !monitors.some(({ name }) => name === listed)));
        await storage.registration.save({ ...settled, granted: true });
    }
    return refusal;
};

/**
 * Stores the schedules, compiles their plan and brings iOS into line. It rejects only when a write failed, and then
 * the stored schedules are as they were. If the app dies part-way, the next launch finds it pending and finishes it.
 */
export const commit = async (
    space: Workspace,
    survey: Survey,
    book: ScheduleBook,
    { restart = false } = {},
): Promise<Refusal | null> => {
    const { store, storage, clock } = space;
    const revoked = survey.registration.granted && survey.reading.authorization !== 'approved';
    const tidy = (schedule: Schedule) =>
        dropIdleOverrides(revoked ? { ...schedule, needsRepick: true } : schedule, clock.now());
    const setup = { schedules: book.schedules.map(tidy), pro: survey.entitlement.pro };

    await storage.registration.save({ ...survey.registration, pending: true });
    await storage.book.save({ ...book, schedules: setup.schedules });
    try {
        await store.write(STORE_KEYS.plan, planText(setup, clock.uses24Hours()));
    } catch (error) {
        if (await succeeds(storage.book.save(survey.book))) {
            throw error;
        }
        // It can't be undone either, so it stands as a change cut short.
        return 'unknown';
    }
    const refusal = await registerSetup(space, survey, setup, restart).catch(async () => {
        const refusedIds = setup.schedules.map(({ id }) => id);
        await succeeds(
            storage.registration.save({ ...survey.registration, pending: true, refusal: 'unknown', refusedIds }),
        );
        return 'unknown' as const;
    });
    if (refusal === 'unauthorized' && !survey.reading.assumed) {
        // The refusal has given a revocation away, which is stored like any other.
        await succeeds(commit(space, { ...survey, reading: { ...survey.reading, authorization: 'denied' } }, book));
    }
    return refusal;
};
