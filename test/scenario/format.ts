import * as v from 'valibot';

const at = v.pipe(v.string(), v.transform(Date.parse), v.number('"at" is not a date and time'));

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
    step(['zone'], { zone: v.string() }),
    step(['loseCallbacks'], { count: v.number() }),
    step(['strayShield'], { app: v.string() }),
    step(['refuseMonitors'], { on: v.boolean() }),
]);

const scenarioSchema = v.object({
    title: v.optional(v.string()),
    zone: v.string(),
    pro: v.optional(v.boolean()),
    categories: v.optional(v.record(v.string(), v.array(v.string()))),
    steps: v.pipe(
        v.array(stepSchema),
        v.checkItems((item, index, steps) => index === 0 || item.at >= steps[index - 1].at, '"at" goes back in time'),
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
