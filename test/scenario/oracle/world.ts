import { type Hours, wallTime, windowAround } from './wallClock';

// The oracle states what a person must see, with no plan, monitors or store. It uses nothing from the app.

export const LISTS = ['appTokens', 'categoryTokens', 'webDomainTokens'] as const;
export const FREE_RULE = { breaksPerDay: 3, breakMinutes: 5, breakGapMinutes: 0 };
export const ONE_SHOTS = 4;

export type Items = Record<(typeof LISTS)[number], string[]>;

export const UNUSED = { startedUntil: 0, finishingUntil: 0, breakUntil: 0, voided: false };

export type Known = Hours &
    Items &
    typeof FREE_RULE &
    typeof UNUSED & { name: string; strict: boolean; enabled: boolean; breakDates: string[] };

export interface World {
    now: number;
    zone: string;
    pro: boolean;
    permitted: boolean;
    categories: Record<string, string[]>;
    /** Oldest first. */
    schedules: Known[];
    /** What has just gone wrong, until it is mended. */
    fault?: 'dropMonitors' | 'dropShields' | 'strayShield' | 'corruptStore';
}

export const wallNow = (world: World) => wallTime(world.zone, world.now);

/** A strict block that was running at a refund. */
export const isFinishing = (world: World, known: Known) => world.now < known.finishingUntil;

export const applied = (world: World, known: Known): Known => {
    if (world.pro || isFinishing(world, known)) {
        return { ...known, breaksPerDay: known.strict ? 0 : known.breaksPerDay };
    }
    const appTokens = known.name === world.schedules[0].name ? known.appTokens.slice(0, 3) : [];
    return { ...known, ...FREE_RULE, strict: false, appTokens, categoryTokens: [], webDomainTokens: [] };
};

export const appliesAnything = (world: World, known: Known) =>
    LISTS.some(list => applied(world, known)[list].length > 0);

/** The wall time at which what is running will end. */
export const runsUntil = (world: World, known: Known): number | undefined => {
    const until = Math.max(known.startedUntil, known.finishingUntil, world.now);
    const then = { ...world, now: until };
    const window = known.enabled && appliesAnything(then, known) ? windowAround(known, wallNow(then)) : undefined;
    return window?.end ?? (until > world.now && appliesAnything(world, known) ? wallNow(then) : undefined);
};

export const isRunning = (world: World, known: Known) => runsUntil(world, known) !== undefined;

export const isLive = (world: World, known: Known) =>
    (known.enabled && appliesAnything(world, known)) || isRunning(world, known);

export const isLocked = (world: World, known: Known) => applied(world, known).strict && isRunning(world, known);

export const isShielding = (world: World, known: Known) =>
    isRunning(world, known) && !(world.now < known.breakUntil && applied(world, known).breaksPerDay > 0);

const ahead = (world: World, instants: number[]) => new Set(instants.filter(instant => instant > world.now));

export const startedEnds = (world: World) =>
    ahead(
        world,
        world.schedules.map(known => known.startedUntil),
    );

/** Each of these takes one of the few one-shot monitors. */
export const timedEnds = (world: World) =>
    ahead(world, [
        ...startedEnds(world),
        ...world.schedules.filter(known => isLive(world, known)).map(known => known.breakUntil),
    ]);
