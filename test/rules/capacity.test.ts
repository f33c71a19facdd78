import fc from 'fast-check';
import { judgeSave } from '../../src/rules/edits';
import { judgeResume, judgeStartNow } from '../../src/rules/quickActions';
import type { Schedule } from '../../src/types/schedule';
import { byKind, NO_ITEMS, TOKEN_KINDS } from '../../src/utils/selection';
import { windowAround } from '../scenario/oracle/wallClock';
import { assertProperty, assignIds, createWindowArb, pausedThroughArb } from './arbitraries';
import { at, createSituation, hours, inUtc, MINUTE, range, scheduleWith, tokens } from './samples';

/** Every edge in these properties is a multiple of this, so checking each step checks every moment. */
const STEP_MINUTES = 120;
const NOW = at('Tue 20:00');
const TWO_WEEKS_OF_STEPS = range((14 * 1440) / STEP_MINUTES).map(step => NOW + step * STEP_MINUTES * MINUTE);

const ACCEPTED = { kind: 'ok' };
const TOO_MANY_ITEMS = { kind: 'limit', limit: { cap: 'items' } };

const createSituationNow = (schedules: Schedule[]) => createSituation(schedules, inUtc(NOW));

const isShielding = (schedule: Schedule, instant: number) =>
    instant < (schedule.startedNow?.until ?? 0) || (schedule.enabled && windowAround(schedule, instant));

/** The second week has no pauses. */
const everExceedsCap = (schedules: Schedule[]) =>
    TWO_WEEKS_OF_STEPS.some(instant => {
        const shielding = schedules.filter(schedule => isShielding(schedule, instant));
        return shielding.length > 1 && TOKEN_KINDS.some(kind => new Set(shielding.flatMap(one => one[kind])).size > 50);
    });

const getExpectedVerdict = (schedules: Schedule[]) => (everExceedsCap(schedules) ? TOO_MANY_ITEMS : ACCEPTED);

const withStartNow = (schedule: Schedule, minutes: number): Schedule => ({
    ...schedule,
    startedNow: { from: NOW, until: NOW + minutes * MINUTE },
});

const createStepsArb = (min: number, max: number) => fc.integer({ min, max }).map(steps => steps * STEP_MINUTES);

const largeScheduleArb = fc
    .record({
        window: createWindowArb(createStepsArb(0, 11)),
        firstToken: fc.constantFrom(0, 20, 40, 60),
        tokenCount: fc.constantFrom(20, 25, 30, 31, 50),
        enabled: fc.constantFrom(true, true, false),
        pausedThrough: pausedThroughArb,
    })
    .map(({ window, firstToken, tokenCount, ...fields }) =>
        scheduleWith({ ...window, ...fields, appTokens: tokens('app', firstToken + tokenCount).slice(firstToken) }),
    );

const largeSchedulesArb = fc.array(largeScheduleArb, { minLength: 2, maxLength: 4 }).map(assignIds);

describe('50 of a kind at once', () => {
    test('enabling a schedule is refused exactly when some moment would exceed it', () => {
        assertProperty(
            fc.property(largeSchedulesArb, ([first, ...others]) => {
                fc.pre(!everExceedsCap(others));
                const enabled = { ...first, enabled: true };
                const verdict = judgeSave(createSituationNow([{ ...first, enabled: false }, ...others]), enabled);
                expect(verdict).toMatchObject(getExpectedVerdict([enabled, ...others]));
            }),
        );
    });

    test('Start now is refused exactly when some moment would exceed it', () => {
        assertProperty(
            fc.property(largeSchedulesArb, createStepsArb(1, 4), ([first, ...others], minutes) => {
                fc.pre(!everExceedsCap([first, ...others]));
                const verdict = judgeStartNow(createSituationNow([first, ...others]), first, minutes);
                expect(verdict).toMatchObject(getExpectedVerdict([withStartNow(first, minutes), ...others]));
            }),
        );
    });

    test('Resume during a Start now of another schedule is refused exactly when some moment would exceed it', () => {
        assertProperty(
            fc.property(largeSchedulesArb, ([first, second, ...rest]) => {
                const paused = { ...first, pausedThrough: '2027-02-05' };
                const others = [withStartNow(second, 480), ...rest];
                fc.pre(!everExceedsCap([paused, ...others]));
                const verdict = judgeResume(createSituationNow([paused, ...others]), paused);
                expect(verdict).toMatchObject(getExpectedVerdict([{ ...paused, pausedThrough: null }, ...others]));
            }),
        );
    });

    test.each(TOKEN_KINDS)('one schedule with 51 %s is refused', tokenKind => {
        const schedule = scheduleWith({ ...NO_ITEMS, [tokenKind]: tokens('item', 51) });
        const limit = { cap: 'items', tokenKind, count: 51, names: ['Work'] };
        expect(judgeSave(createSituationNow([]), schedule)).toEqual({ kind: 'limit', limit });
    });

    test('back-to-back windows do not add up', () => {
        const morning = scheduleWith({ id: 'Morning', ...hours('06:00-12:00'), appTokens: tokens('morning', 50) });
        const evening = scheduleWith({ id: 'Evening', ...hours('12:00-06:00'), appTokens: tokens('evening', 50) });
        expect(judgeSave(createSituationNow([morning]), evening)).toMatchObject(ACCEPTED);
    });
});

describe('the size of the plan, with 250-character tokens', () => {
    const createFullSelection = (prefix: string) => byKind(kind => tokens(`${prefix}${kind}`.padEnd(248, '.'), 50));

    test('200 schedules that share 50 items of each kind fit', () => {
        const [added, ...stored] = assignIds(range(200).map(() => scheduleWith(createFullSelection(''))));
        expect(judgeSave(createSituationNow(stored), added).kind).toBe('ok');
    });

    test('a 501st enabled schedule does not fit', () => {
        const [added, ...stored] = assignIds(range(501).map(() => scheduleWith({})));
        expect(judgeSave(createSituationNow(stored), added)).toEqual({ kind: 'limit', limit: { cap: 'planSize' } });
    });

    test('2,100 distinct tokens do not fit', () => {
        const [added, ...stored] = assignIds(
            range(14).map(hour =>
                scheduleWith({ startMin: hour * 60, endMin: (hour + 1) * 60, ...createFullSelection(`${hour}`) }),
            ),
        );
        expect(judgeSave(createSituationNow(stored), added)).toEqual({ kind: 'limit', limit: { cap: 'planSize' } });
    });
});
