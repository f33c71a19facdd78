import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Clock } from '../types/ports';
import type { Instant, LocalDate, LocalMinute, Moment, Period } from '../types/time';

// Wall-clock values are held as if they were UTC, so the engine's own zone never takes part.
dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

/** Weekdays in the order that they are shown. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const EPOCH_WEEKDAY = dayjs.utc(0).day();

export const wrap = (value: number, size: number): number => ((value % size) + size) % size;

export const momentOf = (clock: Clock): Moment => ({ now: clock.now(), offsetAt: instant => clock.offsetAt(instant) });

export const toLocal = (moment: Moment, instant: Instant = moment.now): LocalMinute =>
    Math.floor(instant / MINUTE_MS) + moment.offsetAt(instant);

export const minuteOfDay = (local: LocalMinute): number => wrap(local, DAY_MINUTES);

export const startOfDay = (local: LocalMinute): LocalMinute => local - minuteOfDay(local);

/** 0 is Sunday. */
export const weekdayOf = (local: LocalMinute): number => wrap(Math.floor(local / DAY_MINUTES) + EPOCH_WEEKDAY, 7);

export const formatLocal = (local: LocalMinute, pattern: string): string =>
    dayjs.utc(local * MINUTE_MS).format(pattern);

export const dateOf = (local: LocalMinute): LocalDate => formatLocal(local, 'YYYY-MM-DD');

export const startOfDate = (date: LocalDate): LocalMinute => dayjs.utc(date).valueOf() / MINUTE_MS;

export const addDays = (date: LocalDate, days: number): LocalDate => dateOf(startOfDate(date) + days * DAY_MINUTES);

export const isLocalDate = (text: string): boolean =>
    /^\d{4}-\d\d-\d\d$/.test(text) && dateOf(startOfDate(text)) === text;

export const isWithin = (period: Period, instant: Instant): boolean => period.from <= instant && instant < period.until;

/** The first instant at which the wall clock reads `target`, which lies ahead, or has skipped past it. */
export const whenClockReaches = (moment: Moment, target: LocalMinute): Instant => {
    const offsetNow = moment.offsetAt(moment.now);
    const offsetThen = moment.offsetAt((target - offsetNow) * MINUTE_MS);
    let instant = (target - Math.max(offsetNow, offsetThen)) * MINUTE_MS;
    while (toLocal(moment, instant) < target) {
        instant += MINUTE_MS;
    }
    return instant;
};

export const toDayPercentage = (minutes: number) => `${(100 * minutes) / DAY_MINUTES}%` as const;
