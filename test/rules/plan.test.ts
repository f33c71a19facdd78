import fc from 'fast-check';
import { compilePlan, planText } from '../../src/rules/plan';
import type { Schedule, Setup } from '../../src/types/schedule';
import type { Moment } from '../../src/types/time';
import { byKind } from '../../src/utils/selection';
import { windowAround } from '../scenario/oracle/wallClock';
import { holdsAt } from '../standIns/core/holds';
import { decodePlan, positionsIn } from '../standIns/core/stored';
import { assertProperty, momentArb, scheduleArb, schedulesArb } from './arbitraries';
import { at, EVERY_DAY, getWallTime, hours, inUtc, MINUTE, scheduleWith } from './samples';

const NOON = inUtc(at('Mon 12:00'));

/** Compiles the plan, then looks up what is shielding as an extension would. */
const readHolds = (setup: Setup, moment: Moment) => {
    const plan = decodePlan(planText(setup, true));
    return holdsAt({ plan, ledger: [] }, moment).map(({ entry, terms, endsAt }) => ({
        id: entry.id,
        endsAt,
        items: byKind(kind => positionsIn(terms[kind]).map(position => plan.tokens[kind][position])),
        breakRule: [terms.breaksPerDay, terms.breakMinutes, terms.breakGapMinutes],
    }));
};

const alwaysRunningArb = schedulesArb.map(schedules =>
    schedules.map((one): Schedule => ({ ...one, enabled: true, allDay: true, days: EVERY_DAY, pausedThrough: null })),
);

test('exactly the enabled schedules in an unpaused window shield, each until its window ends', () => {
    assertProperty(
        fc.property(schedulesArb, momentArb, (schedules, moment) => {
            const expected = schedules.flatMap(schedule => {
                const window = schedule.enabled && windowAround(schedule, getWallTime(moment));
                return window ? { id: schedule.id, endsAt: window.end / MINUTE } : [];
            });
            expect(readHolds({ schedules, pro: true }, moment)).toMatchObject(expected);
        }),
        1000,
    );
});

test.each([
    ['Sat 05:00', 0],
    ['Sat 21:59:59', 0],
    ['Sat 22:00', 1],
    ['Sun 05:59:59', 1],
    ['Sun 06:00', 0],
    ['Sun 22:00', 0],
])('a Saturday night wraps past the end of the week: at %s it has %i holds', (time, holdCount) => {
    const schedules = [scheduleWith({ days: [6], ...hours('22:00-06:00') })];
    expect(readHolds({ schedules, pro: true }, inUtc(at(time)))).toHaveLength(holdCount);
});

test('with Pro a schedule shields all of its items and no others', () => {
    assertProperty(
        fc.property(alwaysRunningArb, schedules => {
            const expected = schedules.map(schedule => ({ items: byKind(kind => schedule[kind]) }));
            expect(readHolds({ schedules, pro: true }, NOON)).toMatchObject(expected);
        }),
    );
});

test('with Pro a schedule keeps its break rule, except that strict allows no breaks', () => {
    assertProperty(
        fc.property(alwaysRunningArb, schedules => {
            const expected = schedules.map(({ strict, breaksPerDay, breakMinutes, breakGapMinutes }) => ({
                breakRule: [strict ? 0 : breaksPerDay, breakMinutes, breakGapMinutes],
            }));
            expect(readHolds({ schedules, pro: true }, NOON)).toMatchObject(expected);
        }),
    );
});

test('without Pro only the first three apps of the oldest schedule are shielded, at 3 breaks of 5 minutes', () => {
    assertProperty(
        fc.property(alwaysRunningArb, schedules => {
            const [{ id, appTokens }] = schedules;
            const items = { appTokens: appTokens.slice(0, 3), categoryTokens: [], webDomainTokens: [] };
            const expected = appTokens.length > 0 ? [{ id, items, breakRule: [3, 5, 0] }] : [];
            expect(readHolds({ schedules, pro: false }, NOON)).toMatchObject(expected);
        }),
    );
});

test('a running Start now shields whether the schedule is off, paused or outside its window', () => {
    assertProperty(
        fc.property(scheduleArb, momentArb, (schedule, moment) => {
            const started = { ...schedule, startedNow: { from: moment.now, until: moment.now + 15 * MINUTE } };
            const items = byKind(kind => schedule[kind]);
            expect(readHolds({ schedules: [started], pro: true }, moment)).toMatchObject([{ items }]);
        }),
    );
});

test('a Start now that has ended changes nothing', () => {
    assertProperty(
        fc.property(scheduleArb, momentArb, (schedule, moment) => {
            const ended = { ...schedule, startedNow: { from: moment.now - 15 * MINUTE, until: moment.now } };
            const expected = readHolds({ schedules: [schedule], pro: true }, moment);
            expect(readHolds({ schedules: [ended], pro: true }, moment)).toEqual(expected);
        }),
    );
});

test('the token table lists each token of an enabled schedule once', () => {
    assertProperty(
        fc.property(schedulesArb, schedules => {
            const expected = new Set(schedules.flatMap(({ enabled, appTokens }) => (enabled ? appTokens : [])));
            const { appTokens } = compilePlan({ schedules, pro: true }, true).tokens;
            expect([...appTokens].sort()).toEqual([...expected].sort());
        }),
    );
});

test('the same schedules are compiled again after the tier changes', () => {
    const schedules = [scheduleWith(), scheduleWith({ id: 'Second' })];
    const entryCounts = [true, false].map(pro => compilePlan({ schedules, pro }, true).entries.length);
    expect(entryCounts).toEqual([2, 1]);
});
