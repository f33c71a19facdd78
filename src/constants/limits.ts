import type { BreakRule } from '../types/schedule';

export const NAME_MAX_LENGTH = 40;
export const TIME_STEP_MINUTES = 5;

export const BREAK_RULE_RANGES: Record<keyof BreakRule, { min: number; max: number }> = {
    breaksPerDay: { min: 0, max: 10 },
    breakMinutes: { min: 1, max: 30 },
    breakGapMinutes: { min: 0, max: 60 },
};

export const START_NOW_MINUTES = { min: 15, max: 480 };
export const PAUSE_MAX_DAYS = 730;

export const FREE_APP_COUNT = 3;
export const FREE_BREAK_RULE: BreakRule = { breaksPerDay: 3, breakMinutes: 5, breakGapMinutes: 0 };

/** What iOS allows, and what follows from it. */
export const IOS_CAPS = {
    /** Of each kind. Past it iOS shields none. */
    itemsAtOnce: 50,
    /** Of its 20 monitors; the other four are one-shots. */
    dailyMonitors: 16,
    distinctTimes: 32,
    shortestMonitorMinutes: 15,
    /** Leaves two one-shots for breaks. */
    startNowEnds: 2,
    /** With `planEntries`, keeps the monitor extension far under its 6 MB. */
    planBytes: 500_000,
    planEntries: 500,
};

/** The extensions judge this far ahead, since callbacks can come early. */
export const LOOK_AHEAD_MS = 5_000;

/** How long after an edge iOS may lag before it counts as a mismatch. */
export const EDGE_GRACE_MS = 30_000;

/** How long an earlier grant may read `notDetermined` after launch. */
export const AUTHORIZATION_SETTLE_MS = 3_000;
