import { STORE_KEYS } from '../constants/storeKeys';
import { closeSpentBreak } from '../rules/breaks';
import { hasOverrideAhead } from '../rules/enforcement';
import { planText } from '../rules/plan';
import { applyRefund } from '../rules/refund';
import type { ScheduleBook } from '../rules/storedSchedules';
import type { Moment } from '../types/time';
import { momentOf } from '../utils/localTime';
import { commit } from './commit';
import { finishInterruptedRemoval } from './removeAll';
import type { Survey, Workspace } from './workspace';

/** The stored schedules, once any refund that they have not yet followed is applied. */
export const bookAfterRefund = ({ book, entitlement }: Survey, moment: Moment): ScheduleBook => {
    if (book.refundsApplied === entitlement.refunds) {
        return book;
    }
    const schedules = entitlement.pro ? book.schedules : applyRefund(book.schedules, moment);
    return { ...book, schedules, refundsApplied: entitlement.refunds };
};

/**
 * Registers again where there is a known cause to. A disagreement with no known cause is left for Home to show, since
 * mending it unasked would hide from the user that iOS let them down.
 */
export const catchUp = async (space: Workspace, cause?: 'repair' | 'entitlement'): Promise<void> => {
    const { store, clock } = space;
    await finishInterruptedRemoval(space);
    const survey = await space.survey();
    const { registration, reading, entitlement } = survey;
    if (survey.unreadable || (reading.silent && !cause)) {
        return;
    }

    const book = bookAfterRefund(survey, momentOf(clock));
    const schedules = book.schedules.map(schedule => closeSpentBreak(schedule, survey.ledger, clock.now()));
    const hasCause =
        cause !== undefined ||
        book !== survey.book ||
        schedules.some((schedule, index) => schedule !== book.schedules[index]) ||
        schedules.some(schedule => hasOverrideAhead(schedule, clock.now())) ||
        registration.pending ||
        registration.zone !== clock.zone() ||
        registration.granted !== (reading.authorization === 'approved') ||
        (await store.read(STORE_KEYS.plan)) !== planText({ schedules, pro: entitlement.pro }, clock.uses24Hours());
    if (hasCause) {
        await commit(space, survey, { ...book, schedules }, { restart: cause === 'repair' });
    }
};
