import type { WeeklyWindow } from '../types/schedule';
import type { DailySpan, LocalDate, LocalMinute } from '../types/time';
import { DAY_MINUTES, startOfDate, startOfDay, weekdayOf, wrap } from '../utils/localTime';

export interface PausableWindow extends WeeklyWindow {
    pausedThrough?: LocalDate | null;
}

/** One run of a window. It includes its start and excludes its end. */
export interface Occurrence {
    start: LocalMinute;
    end: LocalMinute;
}

export const spanOf = ({ allDay, startMin, endMin }: WeeklyWindow): DailySpan =>
    allDay ? { start: 0, length: DAY_MINUTES } : { start: startMin, length: wrap(endMin - startMin, DAY_MINUTES) };

export const unpaused = <W extends PausableWindow>(window: W): W =>
    window.pausedThrough ? { ...window, pausedThrough: null } : window;

const firstUnpausedDay = ({ pausedThrough }: PausableWindow): LocalMinute =>
    pausedThrough ? startOfDate(pausedThrough) + DAY_MINUTES : -Infinity;

/** A night belongs to the day on which it starts. */
export const occurrenceOn = (window: PausableWindow, day: LocalMinute): Occurrence | null => {
    if (!window.days.includes(weekdayOf(day)) || day < firstUnpausedDay(window)) {
        return null;
    }
    const { start, length } = spanOf(window);
    return { start: day + start, end: day + start + length };
};

export const runningWindow = (window: PausableWindow, local: LocalMinute): Occurrence | null => {
    const latest = occurrenceOn(window, startOfDay(local - spanOf(window).start));
    return latest && local < latest.end ? latest : null;
};

export const nextWindow = (window: PausableWindow, local: LocalMinute): Occurrence | null => {
    const firstDay = Math.max(startOfDay(local), firstUnpausedDay(window));
    for (let ahead = 0; ahead <= 7; ahead++) {
        const occurrence = occurrenceOn(window, firstDay + ahead * DAY_MINUTES);
        if (occurrence && occurrence.start > local) {
            return occurrence;
        }
    }
    return null;
};

/** The running window, or failing that the next. */
export const upcomingWindow = (window: PausableWindow, local: LocalMinute): Occurrence | null =>
    runningWindow(window, local) ?? nextWindow(window, local);

/** A pause lasts through its last date, and through a night that starts on it. */
export const isPaused = (window: PausableWindow, local: LocalMinute): boolean =>
    !!window.pausedThrough && (runningWindow(unpaused(window), local)?.start ?? local) < firstUnpausedDay(window);
