import { v4 as uuid } from 'uuid';
import { PRESET_WINDOWS } from '../constants/presets';
import { DRAFT_NAMES, INVALID, PRESET_NAMES } from '../constants/strings';
import { blankDraft, draftOf } from '../rules/draft';
import { judgePick, judgeRemove, judgeSave } from '../rules/edits';
import { startNowEnds } from '../rules/plan';
import { judgeEndBreak, judgePause, judgeResume, judgeStartNow, judgeStopNow } from '../rules/quickActions';
import { unusedName } from '../rules/scheduleName';
import { proNeededFor } from '../rules/tiers';
import type { Situation, Verdict } from '../rules/verdict';
import type { ScheduleActions } from '../types/blocker';
import type { Outcome } from '../types/outcome';
import type { Schedule, Setup } from '../types/schedule';
import { momentOf } from '../utils/localTime';
import { byKind, NO_ITEMS } from '../utils/selection';
import { bookAfterRefund } from './catchUp';
import { commit } from './commit';
import { finishInterruptedRemoval } from './removeAll';
import { succeeds } from './succeeds';
import type { Turns } from './turns';
import type { Workspace } from './workspace';

const applyChange = async (
    space: Workspace,
    judge: (situation: Situation) => Verdict,
    confirmed: boolean,
): Promise<Outcome> => {
    await finishInterruptedRemoval(space);
    const survey = await space.survey();
    if (survey.unreadable) {
        return { kind: 'storageFailed' };
    }
    const moment = momentOf(space.clock);
    const book = bookAfterRefund(survey, moment);
    const verdict = judge({
        schedules: book.schedules,
        pro: survey.entitlement.pro,
        ledger: survey.ledger,
        permitted: survey.reading.authorization === 'approved',
        moment,
        confirmed,
    });
    if (verdict.kind !== 'ok') {
        return verdict;
    }

    const changed = { ...book, schedules: verdict.schedules };
    const refusal = await commit(space, survey, changed);
    const endsBefore = startNowEnds(book.schedules);
    const newEnd = startNowEnds(verdict.schedules).find(end => !endsBefore.includes(end));
    if (refusal && newEnd) {
        const { reading } = await space.survey();
        const started = { ...survey, book: changed, reading };
        // A schedule that iOS refuses is kept for Repair, but a Start now that could not end is taken back.
        if (!reading.oneShotEnds.includes(newEnd) && (await succeeds(commit(space, started, book)))) {
            return { kind: 'refused', refusal };
        }
    }
    return { kind: 'ok' };
};

export const createScheduleActions = (space: Workspace, turns: Turns): ScheduleActions => {
    const change = (judge: (situation: Situation) => Verdict, confirmed = false) =>
        turns.take(() => applyChange(space, judge, confirmed), { kind: 'storageFailed' });

    const changeStored = (id: string, judge: (situation: Situation, stored: Schedule) => Verdict, confirmed = false) =>
        change(situation => {
            const stored = situation.schedules.find(schedule => schedule.id === id);
            return stored ? judge(situation, stored) : { kind: 'invalid', message: INVALID.scheduleGone };
        }, confirmed);

    const shownSetup = (): Setup => {
        const snapshot = turns.getSnapshot();
        return { schedules: snapshot?.cards.map(({ schedule }) => schedule) ?? [], pro: snapshot?.pro ?? false };
    };

    const takenNames = () => shownSetup().schedules.map(({ name }) => name);

    return {
        newDraft: () => blankDraft(uuid(), unusedName(takenNames(), DRAFT_NAMES.first)),

        duplicateDraft: source => ({
            ...draftOf(source),
            id: uuid(),
            name: unusedName(takenNames(), source.name, DRAFT_NAMES.copySuffix),
        }),

        presetFields: preset => ({ ...PRESET_WINDOWS[preset], name: unusedName(takenNames(), PRESET_NAMES[preset]) }),

        proNeededFor: draft => proNeededFor(shownSetup(), draft),

        async pickItems(draft) {
            try {
                // Void tokens would show as nothing in the picker, and so could never be unticked.
                const picked = await space.screenTime.presentPicker(
                    draft.needsRepick ? NO_ITEMS : byKind(kind => draft[kind]),
                );
                const permitted = turns.getSnapshot()?.status.authorization === 'approved';
                const situation = { ...shownSetup(), moment: momentOf(space.clock), permitted };
                return picked ? judgePick(situation, draft, picked) : { kind: 'cancelled' };
            } catch {
                return { kind: 'failed' };
            }
        },

        save: (draft, confirmed) => change(situation => judgeSave(situation, draft), confirmed),
        setEnabled: (id, enabled, confirmed) =>
            changeStored(id, (situation, stored) => judgeSave(situation, { ...stored, enabled }), confirmed),
        remove: id => changeStored(id, judgeRemove),
        startNow: (id, minutes, confirmed) =>
            changeStored(id, (situation, stored) => judgeStartNow(situation, stored, minutes), confirmed),
        stopNow: id => changeStored(id, judgeStopNow),
        pause: (id, through) => changeStored(id, (situation, stored) => judgePause(situation, stored, through)),
        resume: (id, confirmed) => changeStored(id, judgeResume, confirmed),
        endBreak: id => changeStored(id, judgeEndBreak),
    };
};
