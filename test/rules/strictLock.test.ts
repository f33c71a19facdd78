import fc from 'fast-check';
import { judgeRemove, judgeSave } from '../../src/rules/edits';
import { judgePause } from '../../src/rules/quickActions';
import type { Schedule } from '../../src/types/schedule';
import { TOKEN_KINDS, unite } from '../../src/utils/selection';
import { windowAround } from '../scenario/oracle/wallClock';
import { assertProperty, createWindowArb, daysArb, momentArb, scheduleArb, selectionArb } from './arbitraries';
import { createSituation, getWallTime, MINUTE } from './samples';

/** A strict schedule at a moment inside its window. */
const lockedArb = fc
    .tuple(scheduleArb, momentArb)
    .filter(([schedule, moment]) => windowAround(schedule, getWallTime(moment)) !== undefined)
    .map(([schedule, moment]) => {
        const stored = { ...schedule, strict: true, enabled: true, pausedThrough: null };
        const situation = createSituation([stored], moment);
        const wallTime = getWallTime(moment);
        const running = windowAround(stored, wallTime)!;
        return {
            stored,
            situation,
            wallTime,
            running,
            refusal: { kind: 'strict', until: running.end / MINUTE },
            saveEdit: (edit: Partial<Schedule>, confirmed = true) =>
                judgeSave({ ...situation, confirmed }, { ...stored, ...edit }),
        };
    });

const ACCEPTED = { kind: 'ok' };

describe('while a strict window runs', () => {
    test.each([{ enabled: false }, { strict: false }])('saving %j is refused until it ends', edit => {
        assertProperty(fc.property(lockedArb, ({ saveEdit, refusal }) => expect(saveEdit(edit)).toEqual(refusal)));
    });

    test('deleting is refused', () => {
        assertProperty(
            fc.property(lockedArb, ({ situation, stored, refusal }) => {
                expect(judgeRemove(situation, stored)).toEqual(refusal);
            }),
        );
    });

    test('pausing is refused', () => {
        assertProperty(
            fc.property(lockedArb, ({ situation, stored, refusal }) => {
                expect(judgePause(situation, stored, '2027-02-20')).toEqual(refusal);
            }),
        );
    });

    test('a new selection is accepted only if it contains every stored item', () => {
        assertProperty(
            fc.property(lockedArb, selectionArb, ({ stored, saveEdit, refusal }, selection) => {
                const keepsAll = TOKEN_KINDS.every(kind => stored[kind].every(item => selection[kind].includes(item)));
                expect(saveEdit(selection)).toMatchObject(keepsAll ? ACCEPTED : refusal);
            }),
        );
    });

    test('adding items and renaming need no confirmation', () => {
        assertProperty(
            fc.property(lockedArb, selectionArb, ({ stored, saveEdit }, added) => {
                expect(saveEdit({ ...unite([added, stored]), name: 'Renamed' }, false)).toMatchObject(ACCEPTED);
            }),
        );
    });

    test('a new window is accepted only if it contains the running one', () => {
        assertProperty(
            fc.property(lockedArb, createWindowArb(), ({ wallTime, running, saveEdit, refusal }, window) => {
                const edited = windowAround(window, wallTime);
                const contains = edited && edited.start <= running.start && edited.end >= running.end;
                expect(saveEdit(window)).toMatchObject(contains ? ACCEPTED : refusal);
            }),
            1000,
        );
    });

    test('any day can be unticked but the one on which the running window started', () => {
        assertProperty(
            fc.property(lockedArb, daysArb, ({ running, saveEdit, refusal }, days) => {
                const keepsStartDay = days.includes(new Date(running.start).getUTCDay());
                expect(saveEdit({ days })).toMatchObject(keepsStartDay ? ACCEPTED : refusal);
            }),
        );
    });

    test('a later end asks for confirmation and names that end', () => {
        assertProperty(
            fc.property(lockedArb, ({ stored, running, saveEdit }) => {
                const endMin = (stored.endMin + 5) % 1440;
                fc.pre(!stored.allDay && endMin !== stored.startMin);
                expect(saveEdit({ endMin }, false)).toEqual({ kind: 'confirm', until: running.end / MINUTE + 5 });
            }),
        );
    });
});

test('a schedule that is not strict, is off or is outside its window accepts any edit and can be deleted', () => {
    assertProperty(
        fc.property(scheduleArb, scheduleArb, momentArb, (stored, edited, moment) => {
            fc.pre(!(stored.strict && stored.enabled && windowAround(stored, getWallTime(moment))));
            const situation = createSituation([stored], moment);
            expect([judgeSave(situation, edited), judgeRemove(situation, stored)]).toMatchObject([ACCEPTED, ACCEPTED]);
        }),
    );
});
