import { CALENDAR } from '../constants/strings';
import type { LocalMinute } from '../types/time';
import { minuteOfDay, weekdayOf } from './localTime';

/** How an hour is written, with {mm} for its minutes. The plan hands these to the shield. */
export const hourPattern = (hour: number, uses24Hours: boolean): string =>
    uses24Hours
        ? `${String(hour).padStart(2, '0')}:{mm}`
        : `${hour % 12 || 12}:{mm}\u00A0${hour < 12 ? CALENDAR.beforeNoon : CALENDAR.afterNoon}`;

/** "09:00", from a local minute or from minutes after midnight. */
export const timeText = (minute: LocalMinute, uses24Hours: boolean): string => {
    const ofDay = minuteOfDay(minute);
    return hourPattern(Math.floor(ofDay / 60), uses24Hours).replace('{mm}', String(ofDay % 60).padStart(2, '0'));
};

/** "Tue 09:00" */
export const dayTimeText = (local: LocalMinute, uses24Hours: boolean): string =>
    `${CALENDAR.shortDays[weekdayOf(local)]} ${timeText(local, uses24Hours)}`;
