import type { Scenario, Step } from '../format';
import { pause, refund, save, startNow, unlessLocked } from './changes';
import { home, isJustPastEdge } from './home';
import { open, tapBreak } from './shield';
import type { Known, World } from './world';

const resultOf = (world: World, known: Known, step: Step) => {
    switch (step.do) {
        case 'startNow':
            return startNow(world, known, step.minutes);
        case 'pause':
            return pause(world, known, step.through);
        case 'delete':
            return unlessLocked(world, known, () => world.schedules.splice(world.schedules.indexOf(known), 1));
        case 'stopNow':
            return unlessLocked(world, known, () => (known.startedUntil = 0));
        case 'resume':
            known.pausedThrough = null;
            return 'ok';
        case 'endBreak':
            known.breakUntil = Math.min(known.breakUntil, world.now);
            return 'ok';
    }
};

const follow = (world: World, step: Step, lastChangeAt: number): Step['expect'] | void => {
    if ('name' in step) {
        const known = world.schedules.find(({ name }) => name === step.name);
        return { result: known ? resultOf(world, known, step) : 'invalid' };
    }
    switch (step.do) {
        case 'save':
            return { result: save(world, step.schedule) };
        case 'open':
            return open(world, step);
        case 'break':
            return tapBreak(world, step);
        case 'home':
            return home(world, lastChangeAt);
        case 'refund':
            return refund(world);
        case 'buy':
            world.pro = true;
            break;
        case 'deny':
            world.schedules.forEach(known => (known.voided ||= world.permitted));
            world.permitted = false;
            break;
        case 'grant':
            world.permitted = true;
            break;
        case 'zone':
            world.zone = step.zone;
            break;
        case 'removeAll':
            Object.assign(world, { schedules: [], fault: undefined });
            break;
        case 'repair':
            world.fault = undefined;
            break;
        case 'dropMonitors':
        case 'dropShields':
        case 'strayShield':
        case 'corruptStore':
            world.fault = step.do;
    }
};

/**
 * The timeline, with what must be seen at each step. Where callbacks may come up to `lateByMs` late, a person who would
 * look that soon after an edge, or after waking the phone, only holds it.
 */
export const withExpectations = (scenario: Scenario, lateByMs = 0): Scenario => {
    const { zone, pro = false, categories = {} } = scenario;
    const world: World = { now: 0, zone, pro, categories, permitted: true, schedules: [] };
    let [wokeAt, lastChangeAt] = [0, 0];
    const steps = scenario.steps.map((step, index): Step => {
        world.now = step.at;
        wokeAt = scenario.steps[index - 1]?.do === 'sleep' ? step.at : wokeAt;
        lastChangeAt = step.do === 'startNow' ? step.at : lastChangeAt;
        const looks = lateByMs > 0 && ['open', 'break', 'home'].includes(step.do);
        return looks && (step.at - wokeAt <= lateByMs || isJustPastEdge(world, lateByMs))
            ? { at: step.at, do: 'loseCallbacks', count: 0 }
            : { ...step, expect: follow(world, step, lastChangeAt) ?? undefined };
    });
    return { ...scenario, steps };
};
