import * as v from 'valibot';
import type { PickOutcome } from '../types/outcome';
import type { Schedule, ScheduleDraft, Selection } from '../types/schedule';
import { hasItems, NO_ITEMS, unite, without } from '../utils/selection';
import { draftSchema } from './draft';
import { lockedItems, loosens } from './strictLock';
import { proNeededFor } from './tiers';
import { admit, lockOn, refusalIfLocked, type Situation, type Verdict } from './verdict';

export const judgeSave = (situation: Situation, input: ScheduleDraft & { enabled?: boolean }): Verdict => {
    const draft = v.safeParse(draftSchema, input);
    if (!draft.success) {
        return { kind: 'invalid', message: draft.issues[0].message };
    }
    const { schedules, moment, permitted } = situation;
    const stored = schedules.find(({ id }) => id === input.id);
    const savedAt = new Date(moment.now).toISOString();
    const edited: Schedule = {
        createdAt: savedAt,
        pausedThrough: null,
        startedNow: null,
        refundGrace: null,
        breakEndedAt: null,
        ...stored,
        ...draft.output,
        enabled: input.enabled ?? stored?.enabled ?? true,
        updatedAt: savedAt,
    };
    // Access may have been revoked while the editor was open, and no pick counts until it is back.
    edited.needsRepick ||= !!stored?.needsRepick && !permitted;

    const refusal = stored && loosens(stored, edited, moment, permitted) && refusalIfLocked(situation, stored);
    if (refusal) {
        return refusal;
    }
    const feature = proNeededFor(situation, edited);
    return feature ? { kind: 'paywall', feature } : admit(situation, stored, edited);
};

export const judgeRemove = (situation: Situation, stored: Schedule): Verdict =>
    refusalIfLocked(situation, stored) ?? {
        kind: 'ok',
        schedules: situation.schedules.filter(schedule => schedule !== stored),
    };

export const judgePick = (
    situation: Omit<Situation, 'ledger' | 'confirmed'>,
    draft: ScheduleDraft,
    picked: Selection,
): PickOutcome => {
    const stored = situation.schedules.find(({ id }) => id === draft.id);
    const lock = stored ? lockOn(situation, stored) : null;
    const putBack = stored && lock !== null ? without(lockedItems(stored, situation.permitted), picked) : NO_ITEMS;
    const requested = unite([putBack, picked]);
    // The picker returns sets. Earlier items keep their order, since a refund applies the first three.
    const selection = unite([without(draft, without(draft, requested)), requested]);
    return {
        kind: 'picked',
        selection,
        keptUntil: hasItems(putBack) ? lock : null,
    };
};
