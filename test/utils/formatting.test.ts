import { DEFAULT_WINDOW } from '../../src/constants/presets';
import { DAY_MINUTES, startOfDate } from '../../src/utils/localTime';
import { daysText, itemsText, namesText, spelledWindowText } from '../../src/utils/scheduleText';
import { countdownText, dayTimeText, lengthText, timeText } from '../../src/utils/timeText';

it.each([
    [0, '12:00\u00A0AM'],
    [715, '11:55\u00A0AM'],
    [720, '12:00\u00A0PM'],
    [DAY_MINUTES, '12:00\u00A0AM'],
])('formats minute %i on a 12-hour clock as %s', (minute, expected) => {
    expect(timeText(minute, false)).toBe(expected);
});

it.each([
    ['2030-01-08', 'Tue 09:00'],
    ['2030-01-15', 'Tue 15 Jan, 09:00'],
])('formats 09:00 on %s, seen from 2030-01-07, as %s', (date, expected) => {
    expect(dayTimeText(startOfDate(date) + 9 * 60, '2030-01-07', true)).toBe(expected);
});

it.each([
    [15, '15 min'],
    [60, '1 hour'],
    [135, '2 hours 15 min'],
])('formats a length of %i minutes as %s', (minutes, expected) => {
    expect(lengthText(minutes)).toBe(expected);
});

it.each([
    [300_000, '5:00'],
    [6_001, '0:07'],
    [-1_000, '0:00'],
])('formats %i remaining milliseconds as %s', (ms, expected) => {
    expect(countdownText(ms)).toBe(expected);
});

it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
    [[0, 5, 6], 'Fri–Sun'],
    [[0, 6], 'Sat, Sun'],
    [[0, 1, 2], 'Mon, Tue, Sun'],
])('formats days %j as %s', (days, expected) => {
    expect(daysText(days)).toBe(expected);
});

it('ends an overnight Saturday window on Sunday', () => {
    const window = { ...DEFAULT_WINDOW, days: [6], startMin: 22 * 60, endMin: 6 * 60 };
    expect(spelledWindowText(window, true)).toBe('Sat 22:00 to Sun 06:00');
});

it('omits item kinds with a count of 0', () => {
    expect(itemsText({ apps: 1, categories: 0, domains: 2 })).toBe('1 app, 2 sites');
});

it('truncates a list of more than three names', () => {
    expect(namesText(['A', 'B', 'C', 'D', 'E'])).toBe('A, B, C and 2 more');
});
