import { isDeepStrictEqual } from 'node:util';
import { cleanName } from '../../src/rules/scheduleName';
import { createBlocker } from '../../src/services/blocker';
import type { Blocker } from '../../src/types/blocker';
import type { Snapshot } from '../../src/types/snapshot';
import { NO_ITEMS, TOKEN_KINDS, unite } from '../../src/utils/selection';
import type { CoreFactory } from '../standIns/core/contract';
import type { Mischief } from '../standIns/monitorCenter';
import { createPhone, freshPhoneState, type Phone } from '../standIns/phone';
import type { Scenario, Step } from './format';
import { observeHome, observeOutcome, observeShield } from './observe';

type Observation = Record<string, unknown>;

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A cold launch each time, since the app is closed between steps. */
const inApp = async <T>(phone: Phone, task?: (app: Blocker, shown: Snapshot) => T | Promise<T>) => {
    const app = createBlocker(phone.ports);
    await app.start();
    const result = await task?.(app, app.getSnapshot() as Snapshot);
    app.stop();
    return result;
};

const named = ({ cards }: Snapshot, name: unknown) =>
    cards.find(({ schedule }) => schedule.name === cleanName(String(name)))?.schedule;

const actInApp = async (app: Blocker, shown: Snapshot, step: Step): Promise<Observation | void> => {
    const id = ('name' in step && named(shown, step.name)?.id) || '';
    switch (step.do) {
        case 'save': {
            const base = named(shown, step.schedule.name) ?? { ...app.newDraft(), days: EVERY_DAY };
            const needsRepick = base.needsRepick && !TOKEN_KINDS.some(kind => kind in step.schedule);
            return observeOutcome(await app.save({ ...base, ...step.schedule, id: base.id, needsRepick }, true));
        }
        case 'delete':
            return observeOutcome(await app.remove(id));
        case 'startNow':
            return observeOutcome(await app.startNow(id, step.minutes, true));
        case 'pause':
            return observeOutcome(await app.pause(id, step.through));
        case 'resume':
            return observeOutcome(await app.resume(id, true));
        case 'stopNow':
        case 'endBreak':
            return observeOutcome(await app[step.do](id));
        case 'home':
            return observeHome(shown);
        case 'repair':
        case 'removeAll':
        case 'buy':
        case 'restore':
            await app[step.do]();
    }
};

const act = async (phone: Phone, step: Step): Promise<Observation | void> => {
    switch (step.do) {
        case 'open':
        case 'break': {
            const target = step.app === undefined ? { site: step.site ?? '' } : { app: step.app };
            return step.do === 'open'
                ? observeShield(await phone.open(target))
                : { granted: (await phone.tapPrimary(target)) === 'granted' };
        }
        case 'sleep':
            return;
        case 'dropMonitors':
            return phone.center.forgetAll();
        case 'dropShields':
            return phone.settings.write(NO_ITEMS);
        case 'strayShield':
            return phone.settings.write(unite([phone.settings.read(), { ...NO_ITEMS, appTokens: [step.app] }]));
        case 'corruptStore':
            return phone.store.corrupt();
        case 'loseCallbacks':
            phone.state.center.callbacksToLose = step.count;
            return;
        case 'refuseMonitors':
            phone.state.center.refusing = step.on;
            return;
        case 'refund':
            await phone.billing.refund();
            break;
        case 'deny':
        case 'grant':
            await phone.setAuthorization(step.do === 'grant' ? 'approved' : 'denied');
            break;
        case 'zone':
            await phone.setClock({ zone: step.zone });
    }
    return inApp(phone, (app, shown) => actInApp(app, shown, step));
};

const differences = (step: Step, index: number, seen: Observation): string[] =>
    Object.entries(step.expect ?? {})
        .filter(([key, wanted]) => !isDeepStrictEqual(seen[key], wanted))
        .map(
            ([key, wanted]) =>
                `Step ${index + 1} (${step.do}): ${key} is ${JSON.stringify(seen[key])}, not ${JSON.stringify(wanted)}`,
        );

/** Plays a timeline through the app's real services, on a fresh install with onboarding done and permission granted. */
export const playScenario = async (scenario: Scenario, createCore?: CoreFactory, mischief?: Partial<Mischief>) => {
    const { steps, zone, categories } = scenario;
    const phone = createPhone(freshPhoneState(steps[0]?.at ?? 0, zone, categories), { createCore });
    Object.assign(phone.center.mischief, mischief);
    await phone.setAuthorization('approved');
    if (scenario.pro) {
        await phone.billing.approve();
    }
    await inApp(phone, app => app.finishOnboarding());

    const observed: Observation[] = [];
    for (const [index, step] of steps.entries()) {
        await (steps[index - 1]?.do === 'sleep' ? phone.sleepUntil(step.at) : phone.stayAwakeUntil(step.at));
        observed.push((await act(phone, step)) ?? {});
    }
    return { observed, failures: steps.flatMap((step, index) => differences(step, index, observed[index])), phone };
};
