import * as v from 'valibot';
import type { Schedule } from '../types/schedule';
import { isLocalDate } from '../utils/localTime';
import { byKind } from '../utils/selection';
import { draftSchema, wholeNumber } from './draft';
import { FORMAT_VERSION, instant, timestamp, versioned } from './storedShapes';
import { createTokenTable } from './tokenTable';

export interface ScheduleBook {
    schedules: Schedule[];
    /** Records that can't be read. They are written back as they came. */
    damaged: unknown[];
    refundsApplied: number;
}

const period = v.nullable(v.object({ from: instant, until: instant }));

const runningStateSchema = v.object({
    enabled: v.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
    pausedThrough: v.nullable(v.pipe(v.string(), v.check(isLocalDate))),
    startedNow: period,
    refundGrace: period,
    breakEndedAt: v.nullable(instant),
});

const isRecord = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null && !Array.isArray(value);

/** The table is rebuilt at each write, so a damaged record needs its tokens spelled out too. */
const withTokens = (record: unknown, table: string[]): unknown => {
    const spellOut = (list: unknown) =>
        Array.isArray(list) ? list.map(item => (typeof item === 'number' ? (table[item] ?? null) : item)) : list;
    return isRecord(record) ? { ...record, ...byKind(kind => spellOut(record[kind])) } : record;
};

export const scheduleBookSchema = v.pipe(
    versioned({
        tokens: v.array(v.string()),
        schedules: v.array(v.unknown()),
        refundsApplied: wholeNumber(0, Infinity),
    }),
    v.transform(({ tokens, schedules: records, refundsApplied }): ScheduleBook => {
        const readable = new Map<string, Schedule>();
        const damaged: unknown[] = [];
        for (const record of records.map(stored => withTokens(stored, tokens))) {
            const draft = v.safeParse(draftSchema, record);
            const runningState = v.safeParse(runningStateSchema, record);
            if (draft.success && runningState.success && !readable.has(draft.output.id)) {
                readable.set(draft.output.id, { ...draft.output, ...runningState.output });
            } else {
                damaged.push(record);
            }
        }
        return { schedules: [...readable.values()], damaged, refundsApplied };
    }),
);

export const packScheduleBook = ({ schedules, damaged, refundsApplied }: ScheduleBook) => {
    const table = createTokenTable();
    const packed = schedules.map(schedule => ({
        ...schedule,
        ...byKind(kind => schedule[kind].map(table.positionOf)),
    }));
    return { version: FORMAT_VERSION, tokens: table.tokens(), schedules: [...packed, ...damaged], refundsApplied };
};
