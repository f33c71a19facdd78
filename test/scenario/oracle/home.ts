import { TICK_MS } from '../randomTimeline';
import { isLive, isRunning, isShielding, type Known, type World } from './world';

const GRACE_MS = 30_000;

/** Whether a shield was due to go up or come down within the last `ms`, so that iOS may not have caught up. */
export const isJustPastEdge = (world: World, ms: number): boolean => {
    const shieldingAt = (now: number) => world.schedules.map(known => isShielding({ ...world, now }, known)).join();
    return ms > 0 && (shieldingAt(world.now - ms) !== shieldingAt(world.now) || isJustPastEdge(world, ms - TICK_MS));
};

const mismatchOf = (world: World, known: Known) => {
    if ((!world.permitted || world.fault === 'dropMonitors') && isLive(world, known)) {
        return 'notRegistered';
    }
    return world.fault === 'dropShields' && isShielding(world, known) ? 'shieldMissing' : undefined;
};

const cardOf = (world: World, known: Known) => {
    if (!world.permitted) {
        return 'notRegistered';
    }
    if (!known.enabled && !isRunning(world, known)) {
        return 'off';
    }
    if (mismatchOf(world, known)) {
        return 'mismatch';
    }
    return isShielding(world, known) ? 'shielding' : 'next';
};

export const home = (world: World, lastChangeAt: number) => {
    if (world.fault === 'corruptStore') {
        return { unreadable: true };
    }
    if (world.fault === 'dropShields' && (isJustPastEdge(world, GRACE_MS) || world.now - lastChangeAt <= GRACE_MS)) {
        return { unreadable: false };
    }
    const stray = world.permitted && world.fault === 'strayShield' ? ['unexpectedShield'] : [];
    return {
        cards: Object.fromEntries(world.schedules.map(known => [known.name, cardOf(world, known)])),
        mismatches: [...new Set(world.schedules.flatMap(known => mismatchOf(world, known) ?? [])), ...stray],
        unreadable: false,
    };
};
