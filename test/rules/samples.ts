import { blankDraft } from '../../src/rules/draft';
import type { Situation } from '../../src/rules/verdict';
import type { Schedule, ScheduleDraft } from '../../src/types/schedule';
import type { Moment } from '../../src/types/time';

export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const SAMPLE_WEEK = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Tue 09:00" or "Tue 09:00:30", in UTC in the week that begins on Monday 1 February 2027. */
export const at = (dayAndTime: string): number => {
    const [day, time] = dayAndTime.split(' ');
    return Date.parse(`2027-02-0${SAMPLE_WEEK.indexOf(day) + 1}T${time}Z`);
};

export const localAt = (dayAndTime: string): number => at(dayAndTime) / MINUTE;

export const inUtc = (now: number): Moment => ({ now, offsetAt: () => 0 });

/** The instant at which a clock in UTC reads what this moment's wall clock does. */
export const getWallTime = ({ now, offsetAt }: Moment): number => now + offsetAt(now) * MINUTE;

/** "22:00-06:00" */
export const hours = (range: string) => {
    const [startMin, endMin] = range.split('-').map(time => localAt(`Mon ${time}`) - localAt('Mon 00:00'));
    return { startMin, endMin };
};

export const range = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

export const tokens = (prefix: string, count: number): string[] => range(count).map(index => `${prefix}${index}`);

/** Unless told otherwise: app "a", every day from 09:00 to 18:00. */
export const draftWith = (fields: Partial<ScheduleDraft> = {}): ScheduleDraft => ({
    ...blankDraft('Work', 'Work'),
    days: EVERY_DAY,
    appTokens: ['a'],
    ...fields,
});

export const scheduleWith = (fields: Partial<Schedule> = {}): Schedule => ({
    ...draftWith(),
    enabled: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    pausedThrough: null,
    startedNow: null,
    refundGrace: null,
    breakEndedAt: null,
    ...fields,
});

/** A Pro user who has granted access and confirms every lock. */
export const createSituation = (schedules: Schedule[], moment: Moment): Situation => ({
    schedules,
    moment,
    pro: true,
    ledger: new Map(),
    permitted: true,
    confirmed: true,
});
