import * as v from 'valibot';
import { INVALID } from '../../src/constants/strings';
import { draftOf, draftSchema } from '../../src/rules/draft';
import { typedNumber } from '../../src/utils/text';
import { draftWith, hours, scheduleWith } from './samples';

/** The first message under each field, which is the one that the editor shows. */
const getErrors = (fields: Record<string, unknown>) => {
    const { issues = [] } = v.safeParse(draftSchema, { ...draftWith(), ...fields });
    return Object.fromEntries(issues.map(issue => [issue.path?.[0].key, issue.message]).reverse());
};

test.each([
    hours('22:00-00:00'),
    hours('09:00-09:05'),
    hours('00:00-23:55'),
    { ...hours('09:00-09:00'), allDay: true },
    { appTokens: [], categoryTokens: ['social'] },
    { appTokens: [], webDomainTokens: ['news'] },
    { breaksPerDay: 0, breakMinutes: 1, breakGapMinutes: 0 },
    { breaksPerDay: 10, breakMinutes: 30, breakGapMinutes: 60 },
])('%j is valid', fields => {
    expect(getErrors(fields)).toEqual({});
});

test.each([
    [{ days: [-1] }, { days: INVALID.unknownDay }],
    [{ days: [1.5] }, { days: INVALID.unknownDay }],
    [{ startMin: -5 }, { startMin: INVALID.time }],
    [{ startMin: '540' }, { startMin: INVALID.time }],
    [{ endMin: 1439 }, { endMin: INVALID.time }],
    [hours('00:00-00:00'), { endMin: INVALID.equalTimes }],
    [{ breaksPerDay: -1 }, { breaksPerDay: INVALID.breaksPerDay }],
    [{ breakMinutes: 0 }, { breakMinutes: INVALID.breakMinutes }],
    [{ breakMinutes: 31 }, { breakMinutes: INVALID.breakMinutes }],
    [{ breakGapMinutes: 2.5 }, { breakGapMinutes: INVALID.breakGapMinutes }],
])('%j is reported under its field', (fields, expected) => {
    expect(getErrors(fields)).toEqual(expected);
});

test.each([['a'], [[1]], [['a', null]], [null]])('%j is not a token list', appTokens => {
    expect(Object.keys(getErrors({ appTokens }))).toEqual(['appTokens']);
});

test('every invalid field is reported at once', () => {
    expect(getErrors({ name: '', days: [], ...hours('09:00-09:00'), appTokens: [], breakMinutes: NaN })).toEqual({
        name: INVALID.nameBlank,
        days: INVALID.noDays,
        endMin: INVALID.equalTimes,
        appTokens: INVALID.noItems,
        breakMinutes: INVALID.breakMinutes,
    });
});

test('days are sorted and deduplicated', () => {
    expect(draftOf(draftWith({ days: [5, 0, 5, 2] })).days).toEqual([0, 2, 5]);
});

test('tokens are deduplicated and keep their order', () => {
    expect(draftOf(draftWith({ appTokens: ['c', 'a', 'c', 'b'] })).appTokens).toEqual(['c', 'a', 'b']);
});

test('the draft of a schedule has none of its running state', () => {
    expect(draftOf(scheduleWith({ pausedThrough: '2027-02-03', breakEndedAt: 1 }))).toEqual(draftWith());
});

describe('a number as it is typed', () => {
    test.each(['15', ' 15 ', '015', '15\n', '١٥', '۱۵', '१५', '１５'])('%j reads as 15', text => {
        expect(typedNumber(text)).toBe(15);
    });

    test.each(['', ' ', '-1', '1.5', '1,5', '1 5', '1e1', '0x0A', '5 min', 'five', '9'.repeat(30)])(
        '%j gets the range message and is not read as another number',
        text => {
            const errors = getErrors({ breakGapMinutes: typedNumber(text) });
            expect(errors).toEqual({ breakGapMinutes: INVALID.breakGapMinutes });
        },
    );
});
