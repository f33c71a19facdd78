import { selectWeekWindows, weekRows, type WeekWindow } from '../../src/rules/week';
import { hours, scheduleWith } from './samples';

const WEDNESDAY = '2027-02-03';
const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Each bar of the week as seen on Wednesday, as "Mon window 9-18". */
const listBars = (...windows: Partial<WeekWindow>[]) =>
    weekRows(windows.map(scheduleWith), WEDNESDAY).flatMap(({ weekday, bars }) =>
        bars.map(({ kind, start, end }) => `${DAY_NAMES[weekday]} ${kind} ${start / 60}-${end / 60}`),
    );

test('there are seven rows, Monday first, even with no windows', () => {
    expect(weekRows([], WEDNESDAY)).toEqual([1, 2, 3, 4, 5, 6, 0].map(weekday => ({ weekday, bars: [] })));
});

test('a window is drawn on each of its days', () => {
    expect(listBars({ days: [0, 2, 3] })).toEqual(['Tue window 9-18', 'Wed window 9-18', 'Sun window 9-18']);
});

test.each([
    ['a night wraps onto the next row', 4, ['Thu window 22-24', 'Fri window 0-6']],
    ['a Sunday night wraps onto the first row', 0, ['Mon window 0-6', 'Sun window 22-24']],
    ['last night is drawn on both of its rows', 2, ['Tue window 22-24', 'Wed window 0-6']],
])('%s', (_, day, expected) => {
    expect(listBars({ days: [day], ...hours('22:00-06:00') })).toEqual(expected);
});

test('a window that ends at midnight leaves the next row empty', () => {
    expect(listBars({ days: [1], ...hours('22:00-00:00') })).toEqual(['Mon window 22-24']);
});

test('All day fills its row and ignores the stored times', () => {
    expect(listBars({ days: [6], allDay: true, ...hours('22:00-06:00') })).toEqual(['Sat window 0-24']);
});

test('windows merge when they overlap or touch', () => {
    const windows = ['12:00-14:00', '08:00-12:00', '09:00-10:00', '15:00-16:00'].map(hours);
    expect(listBars(...windows.map(times => ({ days: [1], ...times })))).toEqual([
        'Mon window 8-14',
        'Mon window 15-16',
    ]);
});

test('a strict window is drawn last, on top of the others', () => {
    const strict = { days: [1], strict: true, ...hours('08:00-11:00') };
    expect(listBars(strict, { days: [1] })).toEqual(['Mon window 9-18', 'Mon strict 8-11']);
});

test('a pause marks the days through its date, and rows before today stand for next week', () => {
    const bars = listBars({ days: [1, 3, 4, 5], strict: true, pausedThrough: '2027-02-04' });
    expect(bars).toEqual(['Mon strict 9-18', 'Wed paused 9-18', 'Thu paused 9-18', 'Fri strict 9-18']);
});

test('a night that starts on the last paused date is paused whole', () => {
    const bars = listBars({ days: [3, 4], ...hours('22:00-06:00'), pausedThrough: WEDNESDAY });
    expect(bars).toEqual(['Wed paused 22-24', 'Thu paused 0-6', 'Thu window 22-24', 'Fri window 0-6']);
});

test('a disabled schedule is not in the week', () => {
    expect(selectWeekWindows({ schedules: [scheduleWith({ enabled: false })], pro: true })).toEqual([]);
});

test('a strict schedule is not marked strict after a refund', () => {
    const schedules = [scheduleWith({ strict: true })];
    expect(selectWeekWindows({ schedules, pro: false })).toMatchObject([{ strict: false }]);
});
