import { SHIELD } from '../constants/strings';
import { DARK_PALETTE } from '../theme/dark';
import type { Plan, PlanEntry, PlanTerms, ShieldColors } from '../types/plan';
import type { Schedule, Setup, Terms, TokenKind } from '../types/schedule';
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

type CompiledSchedules = Pick<Plan, 'tokens' | 'entries' | 'wakeAt'>;

const compileSchedules = (setup: Setup): CompiledSchedules => {
    const tables = byKind(createTokenTable);

    const compileTokens = (terms: Terms, kind: TokenKind) => terms[kind].map(tables[kind].positionOf).join(' ');

    const compileTerms = (terms: Terms): PlanTerms => ({
        appTokens: compileTokens(terms, 'appTokens'),
        categoryTokens: compileTokens(terms, 'categoryTokens'),
        webDomainTokens: compileTokens(terms, 'webDomainTokens'),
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
    return { tokens: byKind(kind => tables[kind].tokens()), entries, wakeAt: startNowEnds(setup.schedules) };
};

/** Schedules are immutable, so they compare by identity. */
const isSameSetup = (a: Setup, b: Setup): boolean =>
    a.pro === b.pro &&
    a.schedules.length === b.schedules.length &&
    a.schedules.every((schedule, index) => schedule === b.schedules[index]);

// The size check, the write and every later refresh compile the same schedules.
let cache: { setup: Setup; compiled: CompiledSchedules } | undefined;

/** The result does not depend on the time, so a stored plan that differs from it is known to be out of date. */
export const compilePlan = (setup: Setup, uses24Hours: boolean): Plan => {
    if (!cache || !isSameSetup(cache.setup, setup)) {
        cache = { setup, compiled: compileSchedules(setup) };
    }
    return {
        version: 1,
        ...cache.compiled,
        wording: { ...SHIELD, hours: Array.from({ length: 24 }, (_, hour) => hourPattern(hour, uses24Hours)) },
        colors: COLORS,
    };
};

export const planText = (setup: Setup, uses24Hours: boolean): string => JSON.stringify(compilePlan(setup, uses24Hours));
