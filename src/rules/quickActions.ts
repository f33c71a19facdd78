import * as v from 'valibot';
import { PAUSE_MAX_DAYS, START_NOW_MINUTES } from '../constants/limits';
import { INVALID } from '../constants/strings';
import type { Schedule } from '../types/schedule';
import type { LocalDate } from '../types/time';
import { addDays, dateOf, isLocalDate, MINUTE_MS, toLocal } from '../utils/localTime';
import { endBreak } from './breaks';
import { wholeNumber } from './draft';
import { enforceOne, ifRunning } from './enforcement';
import { mayRun, proFeaturesIn } from './tiers';
import { accept, admit, refusalIfLocked, type Situation, type Verdict } from './verdict';
import { runningWindow } from './windows';

const startNowLength = wholeNumber(START_NOW_MINUTES.min, START_NOW_MINUTES.max);

export const judgeStartNow = (situation: Situation, stored: Schedule, minutes: number): Verdict => {
    if (!v.is(startNowLength, minutes)) {
        return { kind: 'invalid', message: INVALID.startNowLength };
    }
    const { now } = situation.moment;
    // Monitors count in whole seconds.
    const from = Math.floor(now / 1000) * 1000;
    const startedNow = { from, until: from + minutes * MINUTE_MS };
    const started = { ...stored, startedNow };

    const shortens = startedNow.until < (ifRunning(stored.startedNow, now)?.until ?? 0);
    const extendsRefundedLock = !situation.pro && ifRunning(stored.refundGrace, now);
    const refusal = (shortens || extendsRefundedLock) && refusalIfLocked(situation, stored);
    if (refusal) {
        return refusal;
    }
    if (!ifRunning(enforceOne(situation, started).override, now)) {
        return { kind: 'paywall', feature: mayRun(situation, stored.id) ? proFeaturesIn(stored)[0] : 'schedules' };
    }
    return situation.permitted ? admit(situation, stored, started) : { kind: 'refused', refusal: 'unauthorized' };
};

export const judgeStopNow = (situation: Situation, stored: Schedule): Verdict =>
    refusalIfLocked(situation, stored) ?? accept(situation, { ...stored, startedNow: null });

const pauseDateFault = ({ moment }: Situation, stored: Schedule, through: LocalDate): string | null => {
    const local = toLocal(moment);
    if (!isLocalDate(through)) {
        return INVALID.notADate;
    }
    // After midnight, the running night still belongs to yesterday.
    if (through < dateOf(runningWindow(stored, local)?.start ?? local)) {
        return INVALID.dateInPast;
    }
    return through > addDays(dateOf(local), PAUSE_MAX_DAYS) ? INVALID.dateTooFar : null;
};

export const judgePause = (situation: Situation, stored: Schedule, through: LocalDate): Verdict => {
    const message = pauseDateFault(situation, stored, through);
    if (message) {
        return { kind: 'invalid', message };
    }
    const paused = { ...stored, pausedThrough: through };
    const endsSooner = through < (stored.pausedThrough ?? '');
    return (
        refusalIfLocked(situation, stored) ??
        (endsSooner ? admit(situation, stored, paused) : accept(situation, paused))
    );
};

export const judgeResume = (situation: Situation, stored: Schedule): Verdict =>
    admit(situation, stored, { ...stored, pausedThrough: null });

export const judgeEndBreak = (situation: Situation, stored: Schedule): Verdict =>
    situation.ledger
        ? accept(situation, endBreak(stored, situation.ledger, situation.moment.now))
        : { kind: 'storageFailed' };
