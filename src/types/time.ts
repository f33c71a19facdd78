/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** Minutes since 1970 as the phone's wall clock counts them. It carries a date and a time, and no zone. */
export type LocalMinute = number;

/** A Gregorian YYYY-MM-DD on the phone's wall clock. */
export type LocalDate = string;

/** Includes `from` and excludes `until`. */
export interface Period {
    from: Instant;
    until: Instant;
}

/** All that a rule may know about time. */
export interface Moment {
    now: Instant;
    /** Minutes east of UTC. */
    offsetAt(instant: Instant): number;
}

/** A stretch of every day: it begins `start` minutes after midnight and may run past the next one. */
export interface DailySpan {
    start: number;
    length: number;
}
