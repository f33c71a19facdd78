import * as v from 'valibot';
import { STORE_KEYS } from '../../../src/constants/storeKeys';
import { ledgerSchema } from '../../../src/rules/storedShapes';
import type { BreakLedger, Plan, PlanTerms } from '../../../src/types/plan';
import type { TokenKind } from '../../../src/types/schedule';
import { byKind, TOKEN_KINDS } from '../../../src/utils/selection';
import type { CoreHost } from './contract';

const whole = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const instant = whole(0, 8.64e15);
const texts = <Key extends string>(...keys: [Key, ...Key[]]) => v.entriesFromList(keys, v.string());

const terms = v.object({
    ...byKind(() => v.pipe(v.string(), v.regex(/^(\d+( \d+)*)?$/))),
    breaksPerDay: whole(0, 10),
    breakMinutes: whole(1, 30),
    breakGapMinutes: whole(0, 60),
});

const planSchema = v.object({
    version: v.literal(1),
    tokens: v.object(byKind(() => v.array(v.string()))),
    entries: v.array(
        v.object({
            ...texts('id', 'name'),
            weekly: v.nullable(
                v.object({
                    starts: v.array(whole(0, 10079)),
                    length: whole(1, 1440),
                    pausedThrough: v.nullable(v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d$/))),
                    terms,
                }),
            ),
            override: v.nullable(v.object({ from: instant, until: instant, terms })),
            breakEndedAt: v.nullable(instant),
        }),
    ),
    wakeAt: v.array(instant),
    wording: v.object({
        ...texts('body', 'takeBreak', 'breakFrom', 'close', 'plainTitle', 'plainBody'),
        hours: v.pipe(v.array(v.string()), v.length(24)),
    }),
    colors: v.object(texts('background', 'title', 'body', 'button', 'buttonLabel')),
});

export const positionsIn = (list: string): number[] => (list === '' ? [] : list.split(' ').map(Number));

/** The distinct positions in these terms' lists of one kind. */
export const collectPositions = (allTerms: PlanTerms[], kind: TokenKind): number[] => {
    const lists = new Set(allTerms.map(planTerms => planTerms[kind]));
    return [...new Set([...lists].flatMap(positionsIn))];
};

const fitsTable = (plan: Plan) => {
    const allTerms = plan.entries
        .flatMap(({ weekly, override }) => [weekly?.terms, override?.terms])
        .filter(planTerms => planTerms !== undefined);
    return TOKEN_KINDS.every(kind => collectPositions(allTerms, kind).every(at => at < plan.tokens[kind].length));
};

let latest: { text: string; plan: Plan } | undefined;

/** Throws when the plan is missing or unreadable. */
export const decodePlan = (text: string | null): Plan => {
    if (text === null) {
        throw new Error('No plan is stored');
    }
    if (latest?.text !== text) {
        const plan: Plan = v.parse(planSchema, JSON.parse(text));
        if (!plan.entries.every(({ weekly, override }) => weekly || override) || !fitsTable(plan)) {
            throw new Error('A plan entry is empty or points outside the token table');
        }
        latest = { text, plan };
    }
    return latest.plan;
};

const ledgerTextSchema = v.pipe(v.string(), v.parseJson(), ledgerSchema);

let latestLedger: { text: string; records: BreakLedger[] | null } | undefined;

/** A missing ledger is empty. An unreadable one is null: no break runs, and none is offered. */
export const decodeLedger = (text: string | null): BreakLedger[] | null => {
    if (text === null) {
        return [];
    }
    if (latestLedger?.text !== text) {
        const parsed = v.safeParse(ledgerTextSchema, text);
        latestLedger = { text, records: parsed.success ? parsed.output.schedules : null };
    }
    return latestLedger.records;
};

export const readStored = (host: CoreHost) => ({
    plan: decodePlan(host.read(STORE_KEYS.plan)),
    ledger: decodeLedger(host.read(STORE_KEYS.ledger)),
});

export type Stored = ReturnType<typeof readStored>;
