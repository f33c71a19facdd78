import { CALENDAR, COUNTS, EDITOR } from '../constants/strings';
import type { ItemCounts, Terms, WeeklyWindow } from '../types/schedule';
import { MONDAY_FIRST } from './localTime';
import { timeText } from './timeText';

const NAMES_SHOWN = 3;

/** "Mon–Fri", or "Mon, Wed, Sat" when they are not one run. */
export const daysText = (days: number[]): string => {
    const chosen = MONDAY_FIRST.filter(day => days.includes(day));
    if (chosen.length === 0 || chosen.length === MONDAY_FIRST.length) {
        return chosen.length === 0 ? CALENDAR.noDays : CALENDAR.everyDay;
    }
    const names = chosen.map(day => CALENDAR.shortDays[day]);
    const isRun = chosen.length > 2 && MONDAY_FIRST.join('').includes(chosen.join(''));
    return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
};

/** "09:00–18:00" */
export const windowText = ({ allDay, startMin, endMin }: WeeklyWindow, uses24Hours: boolean): string =>
    allDay ? CALENDAR.allDay : `${timeText(startMin, uses24Hours)}–${timeText(endMin, uses24Hours)}`;

/** As `windowText`, but a night is spelled out on its first day: "Mon 22:00 to Tue 06:00". */
export const spelledWindowText = (window: WeeklyWindow, uses24Hours: boolean): string => {
    const firstDay = MONDAY_FIRST.find(day => window.days.includes(day));
    if (window.allDay || window.endMin >= window.startMin || firstDay === undefined) {
        return windowText(window, uses24Hours);
    }
    const on = (day: number, minute: number) => `${CALENDAR.shortDays[day % 7]} ${timeText(minute, uses24Hours)}`;
    return CALENDAR.range(on(firstDay, window.startMin), on(firstDay + 1, window.endMin));
};

/** "3 apps, 1 site", or empty for none. */
export const itemsText = (counts: ItemCounts): string =>
    (['apps', 'categories', 'domains'] as const)
        .filter(kind => counts[kind] > 0)
        .map(kind => COUNTS[kind](counts[kind]))
        .join(', ');

export const breakRuleText = ({ strict, breaksPerDay, breakMinutes, breakGapMinutes }: Terms): string => {
    if (strict || breaksPerDay === 0) {
        return strict ? EDITOR.noBreaksWhenStrict : EDITOR.noBreaks;
    }
    const rule = EDITOR.breakRule(breaksPerDay, breakMinutes);
    return breakGapMinutes > 0 ? `${rule}, ${EDITOR.breakGap(breakGapMinutes)}` : rule;
};

export const namesText = (names: string[]): string => {
    const shown = names.slice(0, NAMES_SHOWN).join(', ');
    return names.length > NAMES_SHOWN ? `${shown} ${COUNTS.andMore(names.length - NAMES_SHOWN)}` : shown;
};
