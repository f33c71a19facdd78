import { SHIELD } from '../constants/strings';
import { DARK_PALETTE } from '../theme/dark';
import type { Plan, PlanEntry, PlanTerms, ShieldColors } from '../types/plan';
import type { Schedule, Setup, Terms } from '../types/schedule';
import type { Instant } from '../types/time';
import { DAY_MINUTES } from '../utils/localTime';
import { byKind } from '../utils/selection';
import { hourPattern } from '../utils/timeText';
import { enforce, type Enforced } from './enforcement';
import { createTokenTable } from './tokenTable';
import { spanOf } from './windows';

const COLORS: ShieldColors = {
    background: DARK_PALETTE.canvas,
    title: DARK_PALETTE.ink,
    body: DARK_PALETTE.inkSoft,
    button: DARK_PALETTE.positive,
    buttonLabel: DARK_PALETTE.onFill,
};

export const startNowEnds = (schedules: Schedule[]): Instant[] => [
    ...new Set(schedules.flatMap(({ startedNow }) => startedNow?.until ?? [])),
];

/** The result does not depend on the time, so a stored plan that differs from it is known to be out of date. */
export const compilePlan = (setup: Setup, uses24Hours: boolean): Plan => {
    const tables = byKind(createTokenTable);

    const compileTerms = (terms: Terms): PlanTerms => ({
        ...byKind(kind => terms[kind].map(tables[kind].positionOf).join(' ')),
        breaksPerDay: terms.breaksPerDay,
        breakMinutes: terms.breakMinutes,
        breakGapMinutes: terms.breakGapMinutes,
    });

    const compileEntry = ({ schedule, weekly, override }: Enforced): PlanEntry => {
        const { start, length } = spanOf(schedule);
        return {
            id: schedule.id,
            name: schedule.name,
            weekly: weekly && {
                starts: schedule.days.map(day => day * DAY_MINUTES + start),
                length,
                pausedThrough: schedule.pausedThrough,
                terms: compileTerms(weekly),
            },
            override: override && { from: override.from, until: override.until, terms: compileTerms(override.terms) },
            breakEndedAt: schedule.breakEndedAt,
        };
    };

    const entries = enforce(setup)
        .filter(({ weekly, override }) => weekly || override)
        .map(compileEntry);
    return {
        version: 1,
        tokens: byKind(kind => tables[kind].tokens()),
        entries,
        wakeAt: startNowEnds(setup.schedules),
        wording: { ...SHIELD, hours: Array.from({ length: 24 }, (_, hour) => hourPattern(hour, uses24Hours)) },
        colors: COLORS,
    };
};

export const planText = (setup: Setup, uses24Hours: boolean): string => JSON.stringify(compilePlan(setup, uses24Hours));
