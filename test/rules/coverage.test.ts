import fc from 'fast-check';
import { coverageBy } from '../../src/rules/coverage';
import { spanOf } from '../../src/rules/windows';
import { assertProperty } from './arbitraries';
import { findHidingSleep } from './deliveryModel';
import { draftWith, hours } from './samples';

/** Coarse, so that monitors often share an edge with the span. */
const GRID_MINUTES = 240;

const createSpanArb = (maxSteps: number) =>
    fc.record({
        start: fc.integer({ min: 0, max: 5 }).map(step => step * GRID_MINUTES),
        length: fc.integer({ min: 1, max: maxSteps }).map(steps => steps * GRID_MINUTES),
    });

const parseSpan = (times: string) => spanOf(draftWith(hours(times)));

test('a span is covered exactly when no sleep can hide a change to it', () => {
    assertProperty(
        fc.property(fc.array(createSpanArb(5), { maxLength: 6 }), createSpanArb(6), (monitors, span) => {
            expect(coverageBy(monitors)(span)).toBe(findHidingSleep(monitors, [span]) === null);
        }),
    );
});

test.each([
    ['its own monitor', true, ['09:00-18:00']],
    ['two monitors back to back', true, ['09:00-12:00', '12:00-18:00']],
    ['two monitors that overlap in exactly that window', true, ['06:00-18:00', '09:00-02:00']],
    ['no monitors', false, []],
    ['its echoes alone', false, ['09:01-18:01', '09:05-18:05']],
    ['a longer monitor', false, ['08:00-19:00']],
    ['monitors that touch its edges from outside and can be slept through', false, ['08:00-09:00', '18:00-19:00']],
])('coverage of 09:00-18:00 by %s is %s', (_, expected, monitors) => {
    expect(coverageBy(monitors.map(parseSpan))(parseSpan('09:00-18:00'))).toBe(expected);
});
