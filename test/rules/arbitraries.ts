import fc from 'fast-check';
import type { Schedule } from '../../src/types/schedule';
import type { Moment } from '../../src/types/time';
import { at, EVERY_DAY, MINUTE, scheduleWith, tokens } from './samples';

const SEED = 20270201;

export const assertProperty = <Values>(property: fc.IProperty<Values>, numRuns = 300): void =>
    fc.assert(property, { seed: SEED, numRuns });

const booleanWithOdds = (oneIn: number) => fc.noBias(fc.integer({ min: 1, max: oneIn })).map(value => value === oneIn);

export const timeOfDayArb = fc.integer({ min: 0, max: 287 }).map(step => step * 5);

export const daysArb = fc.subarray(EVERY_DAY, { minLength: 1 });

export const createWindowArb = (timeArb: fc.Arbitrary<number> = timeOfDayArb) =>
    fc
        .record({ days: daysArb, startMin: timeArb, endMin: timeArb, allDay: booleanWithOdds(8) })
        .filter(({ startMin, endMin }) => startMin !== endMin);

export const selectionArb = fc
    .record({
        appTokens: fc.shuffledSubarray(tokens('app', 6)),
        categoryTokens: fc.shuffledSubarray(tokens('category', 2)),
        webDomainTokens: fc.shuffledSubarray(tokens('site', 2)),
    })
    .filter(selection => Object.values(selection).flat().length > 0);

/** Null, or a date in the sample week. */
export const pausedThroughArb = fc.option(
    fc.integer({ min: 1, max: 7 }).map(day => `2027-02-0${day}`),
    { freq: 2 },
);

const settingsArb = fc.record({
    enabled: booleanWithOdds(5).map(disabled => !disabled),
    strict: booleanWithOdds(3),
    breaksPerDay: fc.integer({ min: 0, max: 10 }),
    breakMinutes: fc.integer({ min: 1, max: 30 }),
    breakGapMinutes: fc.integer({ min: 0, max: 60 }),
    pausedThrough: pausedThroughArb,
});

export const scheduleArb = fc
    .tuple(createWindowArb(), selectionArb, settingsArb)
    .map(([window, selection, settings]) => scheduleWith({ ...window, ...selection, ...settings }));

export const assignIds = (schedules: Schedule[]): Schedule[] =>
    schedules.map((schedule, index) => ({ ...schedule, id: `S${index}`, name: `S${index}` }));

export const schedulesArb = fc.array(scheduleArb, { minLength: 1, maxLength: 6 }).map(assignIds);

/** In the sample week, on a 5-minute step or one millisecond before it, since windows change there. */
export const momentArb: fc.Arbitrary<Moment> = fc
    .record({
        day: fc.integer({ min: 0, max: 6 }),
        minute: timeOfDayArb,
        earlyMs: fc.constantFrom(0, 1),
        utcOffset: fc.constantFrom(0, -660, -300, 345, 840),
    })
    .map(({ day, minute, earlyMs, utcOffset }) => ({
        now: at('Mon 00:00') + (day * 1440 + minute - utcOffset) * MINUTE - earlyMs,
        offsetAt: () => utcOffset,
    }));
