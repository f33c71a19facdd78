import * as v from 'valibot';
import { offsetIn } from '../standIns/zones';

const NOT_AN_INSTANT = 'expected an ISO date and time with a UTC offset, such as 2027-02-01T09:00:00-05:00';

// Without an offset, Date.parse would use the zone of the host.
const at = v.pipe(
    v.string(),
    v.regex(/^\d{4}-\d\d-\d\d[T ].+(Z|[+-]\d\d:?\d\d)$/i, NOT_AN_INSTANT),
    v.transform(Date.parse),
    v.number(NOT_AN_INSTANT),
);

const isTimeZone = (name: string): boolean => {
    try {
        offsetIn(name, 0);
        return true;
    } catch {
        return false;
    }
};

const zone = v.pipe(
    v.string(),
    v.check(isTimeZone, ({ received }) => `${received} is not an IANA time zone`),
);

const step = <const Action extends string, Fields extends v.ObjectEntries>(actions: Action[], fields: Fields) =>
    v.object({ at, do: v.picklist(actions), expect: v.optional(v.looseObject({})), ...fields });

const stepSchema = v.variant('do', [
    step(['home', 'repair', 'removeAll', 'buy', 'restore', 'refund', 'deny', 'grant'], {}),
    step(['sleep', 'dropMonitors', 'dropShields', 'corruptStore'], {}),
    // What a person may get wrong is left for the app to refuse.
    step(['save'], { schedule: v.looseObject({}) }),
    step(['startNow'], { name: v.string(), minutes: v.any() }),
    step(['pause'], { name: v.string(), through: v.string() }),
    step(['delete', 'endBreak', 'resume', 'stopNow'], { name: v.string() }),
    step(['open', 'break'], { app: v.optional(v.string()), site: v.optional(v.string()) }),
    step(['zone'], { zone }),
    step(['loseCallbacks'], { count: v.pipe(v.number(), v.integer(), v.minValue(0)) }),
    step(['strayShield'], { app: v.string() }),
    step(['refuseMonitors'], { on: v.boolean() }),
]);

const scenarioSchema = v.object({
    title: v.optional(v.string()),
    zone,
    pro: v.optional(v.boolean()),
    categories: v.optional(v.record(v.string(), v.array(v.string()))),
    steps: v.pipe(
        v.array(stepSchema),
        v.checkItems((item, index, steps) => index === 0 || item.at >= steps[index - 1].at, '"at" goes back in time'),
        v.checkItems(
            item =>
                (item.do !== 'open' && item.do !== 'break') || (item.app === undefined) !== (item.site === undefined),
            'expected exactly one of "app" and "site"',
        ),
    ),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type Step = Scenario['steps'][number];

export const parseScenario = (data: unknown): Scenario => {
    const parsed = v.safeParse(scenarioSchema, data, { abortEarly: true });
    if (!parsed.success) {
        throw new Error(`${v.getDotPath(parsed.issues[0]) ?? 'The file'}: ${parsed.issues[0].message}`);
    }
    return parsed.output;
};
