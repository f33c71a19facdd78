import type { Preset, WeeklyWindow } from '../types/schedule';

const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const hours = (days: number[], from: number, to: number): WeeklyWindow => ({
    days,
    startMin: from * 60,
    endMin: to * 60,
    allDay: false,
});

export const DEFAULT_WINDOW = hours(WEEKDAYS, 9, 18);

export const PRESET_WINDOWS: Record<Preset, WeeklyWindow> = {
    work: hours(WEEKDAYS, 9, 17),
    study: hours(WEEKDAYS, 16, 19),
    evening: hours(EVERY_DAY, 19, 22),
    sleep: hours(EVERY_DAY, 22, 7),
};
