import * as v from 'valibot';
import { BREAK_RULE_RANGES, FREE_BREAK_RULE, TIME_STEP_MINUTES } from '../constants/limits';
import { DEFAULT_WINDOW } from '../constants/presets';
import { INVALID } from '../constants/strings';
import type { BreakRule, ScheduleDraft } from '../types/schedule';
import { DAY_MINUTES } from '../utils/localTime';
import { byKind, hasItems, NO_ITEMS } from '../utils/selection';
import { cleanName, fitsNameLimit, isVisible } from './scheduleName';

export const wholeNumber = (min: number, max: number, message?: string) =>
    v.custom<number>(
        value => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
        message,
    );

const breakField = (field: keyof BreakRule) =>
    wholeNumber(BREAK_RULE_RANGES[field].min, BREAK_RULE_RANGES[field].max, INVALID[field]);

const timeOfDay = v.pipe(wholeNumber(0, DAY_MINUTES - 1, INVALID.time), v.multipleOf(TIME_STEP_MINUTES, INVALID.time));

// `v.array` allocates a result per item, and a launch may check 30,000 tokens.
const tokens = v.pipe(
    v.custom<string[]>(list => Array.isArray(list) && list.every(token => typeof token === 'string')),
    v.transform(list => [...new Set(list)]),
);

/** The editor's form, Save and the store all check a schedule's fields against this. */
export const draftSchema = v.pipe(
    v.object({
        id: v.pipe(v.string(), v.nonEmpty()),
        name: v.pipe(
            v.string(INVALID.nameBlank),
            v.transform(cleanName),
            v.check(isVisible, INVALID.nameBlank),
            v.check(fitsNameLimit, INVALID.nameTooLong),
        ),
        days: v.pipe(
            v.array(wholeNumber(0, 6, INVALID.unknownDay)),
            v.nonEmpty(INVALID.noDays),
            v.transform(days => [...new Set(days)].sort()),
        ),
        startMin: timeOfDay,
        endMin: timeOfDay,
        allDay: v.boolean(),
        ...byKind(() => tokens),
        needsRepick: v.boolean(),
        strict: v.boolean(),
        breaksPerDay: breakField('breaksPerDay'),
        breakMinutes: breakField('breakMinutes'),
        breakGapMinutes: breakField('breakGapMinutes'),
    }),
    v.forward(
        v.partialCheck(
            [['allDay'], ['startMin'], ['endMin']],
            ({ allDay, startMin, endMin }) => allDay || startMin !== endMin,
            INVALID.equalTimes,
        ),
        ['endMin'],
    ),
    v.forward(
        v.partialCheck(
            [['appTokens'], ['categoryTokens'], ['webDomainTokens']],
            selection => hasItems(selection),
            INVALID.noItems,
        ),
        ['appTokens'],
    ),
);

/** The editable part of a schedule. */
export const draftOf = (schedule: ScheduleDraft): ScheduleDraft => v.parse(draftSchema, schedule);

export const blankDraft = (id: string, name: string): ScheduleDraft => ({
    id,
    name,
    ...DEFAULT_WINDOW,
    ...NO_ITEMS,
    ...FREE_BREAK_RULE,
    strict: false,
    needsRepick: false,
});
