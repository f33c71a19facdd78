import { CALENDAR, COUNTS } from '../constants/strings';
import type { LocalDate, LocalMinute } from '../types/time';
import { formatLocal, minuteOfDay, startOfDate, startOfDay, WEEK_MINUTES, weekdayOf } from './localTime';

/** How an hour is written, with {mm} for its minutes. The plan hands these to the shield. */
export const hourPattern = (hour: number, uses24Hours: boolean): string =>
    uses24Hours
        ? `${String(hour).padStart(2, '0')}:{mm}`
        : `${hour % 12 || 12}:{mm}\u00A0${hour < 12 ? CALENDAR.beforeNoon : CALENDAR.afterNoon}`;

/** "06" or "6 AM" */
export const hourText = (hour: number, uses24Hours: boolean): string =>
    hourPattern(hour, uses24Hours).replace(':{mm}', '');

/** "09:00", from a local minute or from minutes after midnight. */
export const timeText = (minute: LocalMinute, uses24Hours: boolean): string => {
    const ofDay = minuteOfDay(minute);
    return hourPattern(Math.floor(ofDay / 60), uses24Hours).replace('{mm}', String(ofDay % 60).padStart(2, '0'));
};

/** "Tue 9 Feb" */
export const dateText = (local: LocalMinute): string => formatLocal(local, 'ddd D MMM');

/** "Tue 9 Feb, 09:00" */
export const dateTimeText = (local: LocalMinute, uses24Hours: boolean): string =>
    `${dateText(local)}, ${timeText(local, uses24Hours)}`;

/** "Tue 09:00" within a week of today, and with its date beyond that. */
export const dayTimeText = (local: LocalMinute, today: LocalDate, uses24Hours: boolean): string =>
    startOfDay(local) - startOfDate(today) > WEEK_MINUTES
        ? dateTimeText(local, uses24Hours)
        : `${CALENDAR.shortDays[weekdayOf(local)]} ${timeText(local, uses24Hours)}`;

/** "1 hour 15 min" */
export const lengthText = (minutes: number): string =>
    [minutes >= 60 && COUNTS.hours(Math.floor(minutes / 60)), minutes % 60 > 0 && COUNTS.minutes(minutes % 60)]
        .filter(Boolean)
        .join(' ');

/** "4:07" */
export const countdownText = (ms: number): string => {
    const seconds = Math.max(0, Math.ceil(ms / 1000));
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
