import { DAY, MINUTE } from '../../rules/samples';

const formats = new Map<string, Intl.DateTimeFormat>();

/** What the wall clock reads, to the minute, as the instant at which a clock in UTC reads the same. */
export const wallTime = (timeZone: string, instant: number): number => {
    const format =
        formats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    formats.set(timeZone, format);
    return Date.parse(`${format.format(instant).replace(' ', 'T')}Z`);
};

export const wallDate = (wall: number): string => new Date(wall).toJSON().slice(0, 10);

export interface Hours {
    days: number[];
    startMin: number;
    endMin: number;
    allDay: boolean;
    pausedThrough?: string | null;
}

/** The window begun today, or the night begun yesterday, that holds this wall time. */
export const windowAround = ({ days, startMin, endMin, allDay, pausedThrough }: Hours, wall: number) => {
    const today = wall - (wall % DAY);
    const [first, last] = allDay ? [0, 1440] : [startMin, endMin > startMin ? endMin : endMin + 1440];
    return [today, today - DAY]
        .map(day => ({ start: day + first * MINUTE, end: day + last * MINUTE }))
        .filter(({ start, end }) => start <= wall && wall < end && days.includes(new Date(start).getUTCDay()))
        .find(({ start }) => !pausedThrough || wallDate(start) > pausedThrough);
};
