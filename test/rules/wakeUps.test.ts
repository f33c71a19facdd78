import fc from 'fast-check';
import { coverageBy } from '../../src/rules/coverage';
import { planMonitors, spansNamed } from '../../src/rules/wakeUps';
import { spanOf } from '../../src/rules/windows';
import type { DailyMonitor } from '../../src/types/ports';
import type { DailySpan } from '../../src/types/time';
import { assertProperty, createWindowArb, timeOfDayArb } from './arbitraries';
import { findHidingSleep } from './deliveryModel';
import { hours, range } from './samples';

const toSpan = ({ startMin, endMin }: Pick<DailyMonitor, 'startMin' | 'endMin'>): DailySpan => ({
    start: startMin,
    length: (endMin - startMin + 1440) % 1440,
});

const planRequired = (spans: DailySpan[]) => planMonitors(spans).filter(({ required }) => required);

const countTimes = (spans: DailySpan[]) =>
    new Set(spans.flatMap(({ start, length }) => [start, (start + length) % 1440])).size;

/** Times anywhere in the day, or all 5 minutes apart, which makes the packed monitors as short as they can be. */
const timesArb = fc.oneof(
    fc.uniqueArray(timeOfDayArb, { minLength: 2, maxLength: 32, size: 'max' }),
    fc
        .tuple(timeOfDayArb, fc.integer({ min: 2, max: 32 }))
        .map(([first, count]) => range(count).map(index => (first + index * 5) % 1440)),
);

/** Any windows that Save admits. Short lists get a monitor each, and long ones have to be packed. */
const spansArb = fc
    .tuple(timesArb, fc.constantFrom(4, 16, 60))
    .chain(([times, maxLength]) =>
        fc.array(createWindowArb(fc.constantFrom(...times)).map(spanOf), { minLength: 1, maxLength, size: 'max' }),
    )
    .filter(spans => countTimes(spans) <= 32);

test('no sleep can hide a change from the required monitors', () => {
    assertProperty(
        fc.property(spansArb, spans => expect(findHidingSleep(planRequired(spans).map(toSpan), spans)).toBeNull()),
    );
});

test('the read-back accepts the planned monitors, whichever echoes iOS refused', () => {
    assertProperty(
        fc.property(spansArb, fc.subarray(range(16)), (spans, refusedIndexes) => {
            const listed = planMonitors(spans).filter(
                ({ required }, index) => required || !refusedIndexes.includes(index),
            );
            const isCovered = coverageBy(spansNamed(listed.map(({ name }) => name)));
            expect(spans.filter(span => !isCovered(span))).toEqual([]);
        }),
    );
});

test('there are at most 16 daily monitors', () => {
    assertProperty(fc.property(spansArb, spans => expect(planMonitors(spans).length).toBeLessThanOrEqual(16)));
});

test('no monitor is shorter than 15 minutes', () => {
    assertProperty(
        fc.property(spansArb, spans => {
            expect(planMonitors(spans).filter(monitor => toSpan(monitor).length < 15)).toEqual([]);
        }),
    );
});

test('the name of a monitor encodes its times', () => {
    assertProperty(
        fc.property(spansArb, spans => {
            const monitors = planMonitors(spans);
            expect(spansNamed(monitors.map(({ name }) => name))).toEqual(monitors.map(toSpan));
        }),
    );
});

test('schedules with the same window share their monitors', () => {
    assertProperty(
        fc.property(spansArb, spans => expect(planMonitors([...spans, ...spans])).toEqual(planMonitors(spans))),
    );
});

test('no windows need no monitors', () => {
    expect(planMonitors([])).toEqual([]);
});

test('sixteen windows get a monitor each', () => {
    const spans = range(16).map(index => ({ start: index * 60, length: 30 }));
    expect(planRequired(spans).map(toSpan)).toEqual(spans);
});

test('seventeen windows are packed, and none is left out', () => {
    const spans = range(17).map(index => ({ start: index * 60, length: 60 }));
    expect(findHidingSleep(planRequired(spans).map(toSpan), spans)).toBeNull();
});

test('every window between six times 5 minutes apart packs with a margin over the 15-minute minimum', () => {
    const times = range(6).map(index => 540 + index * 5);
    const spans = times.flatMap(startMin => times.map(endMin => toSpan({ startMin, endMin })));
    const monitors = planMonitors(spans.filter(({ length }) => length > 0));
    expect(Math.min(...monitors.map(monitor => toSpan(monitor).length))).toBeGreaterThan(15);
});

test('a 5-minute window gets one padded monitor that starts with it and one that ends with it', () => {
    expect(planRequired([toSpan(hours('09:00-09:05'))])).toMatchObject([hours('09:00-09:16'), hours('08:49-09:05')]);
});

test('spare slots echo every window 1 minute later, then every window 5 minutes later', () => {
    const monitors = planMonitors(['09:00-18:00', '22:00-23:55'].map(hours).map(toSpan));
    const echoes = monitors.filter(({ required }) => !required);
    expect(echoes.slice(0, 4)).toMatchObject(['09:01-18:01', '22:01-23:56', '09:05-18:05', '22:05-00:00'].map(hours));
});
