import { EVERY_DAY, MINUTE } from '../../rules/samples';
import { type Hours, wallDate, wallTime, windowAround } from './wallClock';
import * as rules from './world';
import type { Items, Known, World } from './world';

const { FREE_RULE, LISTS, isLocked, wallNow } = rules;

const NEW_SCHEDULE = {
    ...FREE_RULE,
    ...rules.UNUSED,
    name: '',
    days: EVERY_DAY,
    startMin: 540,
    endMin: 1080,
    allDay: false,
    strict: false,
    enabled: true,
    appTokens: [],
    categoryTokens: [],
    webDomainTokens: [],
    breakDates: [],
};

const isValid = (known: Known) =>
    known.days.length > 0 &&
    (known.allDay || known.startMin !== known.endMin) &&
    [known.startMin, known.endMin].every(time => time % 5 === 0) &&
    known.breaksPerDay <= 10 &&
    LISTS.some(list => known[list].length > 0);

const hasMore = (one: Items, other: Items, list: keyof Items) => one[list].some(token => !other[list].includes(token));

type Lockable = Hours & Items & { strict: boolean; enabled: boolean };

/** What a strict lock forbids. */
export const takesAway = (old: Lockable, edited: Lockable, wall: number, windowCounts = old.enabled) => {
    const [was, is] = [old, edited].map(one => windowAround(one, wall));
    return {
        switchedOff: !edited.strict || (old.enabled && !edited.enabled),
        items: LISTS.some(list => hasMore(old, edited, list)),
        time: windowCounts && !!was && !(is && is.start <= was.start && is.end >= was.end),
    };
};

const breaksLock = (world: World, old: Known, edited: Known) => {
    const taken = takesAway(old, edited, wallNow(world), old.enabled || rules.isFinishing(world, old));
    const mayPickAfresh = old.voided && world.permitted;
    return isLocked(world, old) && (taken.switchedOff || taken.time || (taken.items && !mayPickAfresh));
};

const needsPro = (world: World, old: Known, edited: Known) =>
    (edited.name !== (world.schedules[0] ?? edited).name && (old === NEW_SCHEDULE || edited.enabled)) ||
    LISTS.some(list => hasMore(edited, old, list) && edited[list].length > (list === 'appTokens' ? 3 : 0)) ||
    (edited.strict && !old.strict) ||
    (Object.keys(FREE_RULE) as (keyof typeof FREE_RULE)[]).some(
        field => edited[field] !== FREE_RULE[field] && edited[field] !== old[field],
    );

const keepIfItFits = (world: World, old: Known, changed: Known) => {
    const others = old === NEW_SCHEDULE ? [...world.schedules, old] : world.schedules;
    const after = { ...world, schedules: others.map(known => (known === old ? changed : known)) };
    if (rules.startedEnds(after).size > 2 || rules.timedEnds(after).size > rules.ONE_SHOTS) {
        return 'limit';
    }
    world.schedules = after.schedules;
    return 'ok';
};

export const save = (world: World, fields: Partial<Known>) => {
    const old: Known = world.schedules.find(({ name }) => name === fields.name) ?? NEW_SCHEDULE;
    const picked = world.permitted && LISTS.some(list => list in fields);
    const edited = { ...old, ...fields, voided: old.voided && !picked };
    if (!isValid(edited)) {
        return 'invalid';
    }
    if (old !== NEW_SCHEDULE && breaksLock(world, old, edited)) {
        return 'strict';
    }
    return !world.pro && needsPro(world, old, edited) ? 'paywall' : keepIfItFits(world, old, edited);
};

export const startNow = (world: World, known: Known, minutes: number) => {
    const startedUntil = world.now + minutes * MINUTE;
    if (minutes < 15 || minutes > 8 * 60) {
        return 'invalid';
    }
    if (isLocked(world, known) && (startedUntil < known.startedUntil || !world.pro)) {
        return 'strict';
    }
    if (!rules.appliesAnything(world, known)) {
        return 'paywall';
    }
    return world.permitted ? keepIfItFits(world, known, { ...known, startedUntil }) : 'limit';
};

export const unlessLocked = (world: World, known: Known, change: () => unknown) => {
    if (isLocked(world, known)) {
        return 'strict';
    }
    change();
    return 'ok';
};

export const pause = (world: World, known: Known, through: string) =>
    through < wallDate(windowAround(known, wallNow(world))?.start ?? wallNow(world))
        ? 'invalid'
        : unlessLocked(world, known, () => (known.pausedThrough = through));

const endOfRunningWindow = (world: World, known: Known): number => {
    const end = (known.enabled && windowAround(known, wallNow(world))?.end) || 0;
    let instant = world.now - (world.now % MINUTE);
    while (wallTime(world.zone, instant) < end) {
        instant += MINUTE;
    }
    return instant;
};

export const refund = (world: World) => {
    for (const [index, known] of (world.pro ? world.schedules : []).entries()) {
        if (isLocked(world, known)) {
            known.finishingUntil = Math.max(known.finishingUntil, known.startedUntil, endOfRunningWindow(world, known));
        } else if (index > 0) {
            known.startedUntil = 0;
        }
        known.enabled &&= index === 0;
    }
    world.pro = false;
};
