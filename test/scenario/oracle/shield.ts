import { MINUTE } from '../../rules/samples';
import { wallDate } from './wallClock';
import { applied, isShielding, type Known, ONE_SHOTS, runsUntil, timedEnds, wallNow, type World } from './world';

interface Target {
    app?: string;
    site?: string;
}

const holdersOf = (world: World, { app, site }: Target) => {
    const token = app ?? site ?? '';
    const shielding = world.schedules.filter(known => isShielding(world, known));
    return {
        byName: shielding.filter(known => applied(world, known)[app ? 'appTokens' : 'webDomainTokens'].includes(token)),
        byCategory: shielding.filter(known =>
            applied(world, known).categoryTokens.some(category => world.categories[category].includes(token)),
        ),
    };
};

const leftToday = (world: World, known: Known) => {
    const used = known.breakDates.filter(date => date === wallDate(wallNow(world))).length;
    return Math.max(0, applied(world, known).breaksPerDay - used);
};

/** When a break taken now would end, if all these schedules allow one. */
const breakOnOffer = (world: World, holders: Known[]): number | undefined => {
    const until = world.now + Math.min(...holders.map(known => applied(world, known).breakMinutes)) * MINUTE;
    const allows = (known: Known) =>
        leftToday(world, known) > 0 && world.now >= known.breakUntil + applied(world, known).breakGapMinutes * MINUTE;
    const canReturn = timedEnds(world).add(until).size <= ONE_SHOTS;
    return holders.length > 0 && holders.every(allows) && canReturn ? until : undefined;
};

export const open = (world: World, target: Target) => {
    const holders = Object.values(holdersOf(world, target)).flat();
    const [named] = world.schedules
        .filter(known => holders.includes(known))
        .map(known => ({ name: known.name, breaksLeft: leftToday(world, known), end: runsUntil(world, known) ?? 0 }))
        .sort((a, b) => a.breaksLeft - b.breaksLeft || b.end - a.end);
    if (!world.permitted || !named) {
        return { shielded: false };
    }
    const { name, breaksLeft, end } = named;
    const offersBreak = breakOnOffer(world, holders) !== undefined;
    return { shielded: true, name, breaksLeft, offersBreak, ends: new Date(end).toJSON().slice(11, 16) };
};

export const tapBreak = (world: World, target: Target) => {
    const { byName, byCategory } = holdersOf(world, target);
    const holders = byName.length > 0 ? byName : byCategory;
    const until = breakOnOffer(world, holders);
    if (!world.permitted || until === undefined) {
        return { granted: false };
    }
    for (const known of holders) {
        known.breakUntil = until;
        known.breakDates = [...known.breakDates, wallDate(wallNow(world))];
    }
    return { granted: true };
};
