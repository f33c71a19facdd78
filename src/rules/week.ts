import type { Setup } from '../types/schedule';
import type { LocalDate } from '../types/time';
import { DAY_MINUTES, MONDAY_FIRST, startOfDate, weekdayOf, wrap } from '../utils/localTime';
import { enforce } from './enforcement';
import { occurrenceOn, type PausableWindow, unpaused } from './windows';

/** In the order that they are drawn, so that strict lies on top. */
const BAR_KINDS = ['paused', 'window', 'strict'] as const;

export type BarKind = (typeof BAR_KINDS)[number];

/** In minutes after midnight; `end` reaches 1440. */
export interface Bar {
    kind: BarKind;
    start: number;
    end: number;
}

export interface WeekWindow extends PausableWindow {
    strict: boolean;
}

/** The windows that shield something under the tier of `setup`. */
export const selectWeekWindows = (setup: Setup): WeekWindow[] =>
    enforce(setup).flatMap(({ schedule, weekly }) => (weekly ? { ...schedule, strict: weekly.strict } : []));

const merged = (bars: Bar[]): Bar[] => {
    const result: Bar[] = [];
    for (const bar of bars.sort((a, b) => a.start - b.start)) {
        const last = result.at(-1);
        if (last && bar.start <= last.end) {
            last.end = Math.max(last.end, bar.end);
        } else {
            result.push(bar);
        }
    }
    return result;
};

/** Seven rows, Monday first. Each stands for that weekday's next date from today, which is how pauses show. */
export const weekRows = (windows: WeekWindow[], today: LocalDate): { weekday: number; bars: Bar[] }[] => {
    const midnight = startOfDate(today);
    const barsAhead: Bar[][] = MONDAY_FIRST.map(() => []);
    for (const window of windows) {
        for (let ahead = -1; ahead < 7; ahead++) {
            const day = midnight + ahead * DAY_MINUTES;
            const occurrence = occurrenceOn(unpaused(window), day);
            if (occurrence) {
                const kind = !occurrenceOn(window, day) ? 'paused' : window.strict ? 'strict' : 'window';
                const end = occurrence.end - day;
                barsAhead[ahead]?.push({ kind, start: occurrence.start - day, end: Math.min(end, DAY_MINUTES) });
                barsAhead[ahead + 1]?.push({ kind, start: 0, end: end - DAY_MINUTES });
            }
        }
    }
    return MONDAY_FIRST.map(weekday => {
        const bars = barsAhead[wrap(weekday - weekdayOf(midnight), 7)].filter(bar => bar.end > bar.start);
        return { weekday, bars: BAR_KINDS.flatMap(kind => merged(bars.filter(bar => bar.kind === kind))) };
    });
};
