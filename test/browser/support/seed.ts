import type { Page } from '@playwright/test';
import { APPS, CATEGORY_MEMBERS } from '../../../dev/simulator/catalog';
import { PREVIEW_KEY, type SavedPreview, STILLHOUR } from '../../../dev/simulator/savedPreview';
import { instantIn, parseLocal } from '../../../dev/simulator/wallClock';
import { createBlocker } from '../../../src/services/blocker';
import type { Blocker } from '../../../src/types/blocker';
import type { Outcome } from '../../../src/types/outcome';
import type { Authorization } from '../../../src/types/ports';
import type { ScheduleDraft } from '../../../src/types/schedule';
import type { Appearance } from '../../../src/types/snapshot';
import { createPhone, freshPhoneState, type Phone } from '../../standIns/phone';

/** Endless Feed, Hot Takes and Group Chat. */
export const THREE_APPS = APPS.slice(0, 3).map(({ name }) => name);

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export interface Seed {
    /** On the phone's wall clock. The default is a Monday, 2030-01-07T10:00. */
    time?: string;
    zone?: string;
    uses24Hours?: boolean;
    /** Off by default, so that only the test moves the clock. */
    ticking?: boolean;
    pro?: boolean;
    appearance?: Appearance;
    onboarded?: boolean;
    authorization?: Authorization;
    /** Each is laid over a new draft with THREE_APPS: Focus, Mon–Fri, 09:00–18:00. */
    schedules?: Partial<ScheduleDraft & { enabled: boolean }>[];
    /** The app on screen, or null for the home screen. */
    front?: string | null;
    /** Runs last, for anything else: a break, a pause, a fault. */
    prepare?(phone: Phone, app: Blocker): unknown;
}

/** One free schedule, in its window. */
export const RUNNING: Seed = { schedules: [{}] };

export const RUNNING_STRICT: Seed = { pro: true, schedules: [{ strict: true }] };

const insist = (outcome: Outcome) => {
    if (outcome.kind !== 'ok') {
        throw new Error(`The app refused part of the seed: ${JSON.stringify(outcome)}`);
    }
};

/** Sets a phone up in Node through the app's real services, so its state is one that a person could have reached. */
export const seedPreview = async (seed: Seed = {}): Promise<SavedPreview> => {
    const { time = '2030-01-07T10:00', zone = 'Europe/London', uses24Hours = true, ticking = false } = seed;
    const { onboarded = true, authorization = onboarded ? 'approved' : 'notDetermined', front = STILLHOUR } = seed;
    const local = parseLocal(time);
    const now = local === null ? null : instantIn(zone, local);
    if (now === null) {
        throw new Error(`${time} is not a time in ${zone}. Write it like 2030-01-07T10:00.`);
    }

    const phone = createPhone(freshPhoneState(now, zone, CATEGORY_MEMBERS));
    await phone.setClock({ uses24Hours });
    await phone.setAuthorization(authorization);
    const app = createBlocker(phone.ports);
    await app.start();
    if (onboarded) {
        insist(await app.finishOnboarding());
    }
    if (seed.appearance) {
        insist(await app.setAppearance(seed.appearance));
    }
    if (seed.pro) {
        await app.buy();
    }
    for (const fields of seed.schedules ?? []) {
        insist(await app.save({ ...app.newDraft(), appTokens: THREE_APPS, ...fields }, true));
    }
    await phone.stayAwakeUntil(now);
    await seed.prepare?.(phone, app);
    app.stop();
    return { phone: phone.state, front, ticking, hasGoneHome: true };
};

/** Call before `page.goto`. A reload then keeps what has happened since. */
export const injectSeed = async (page: Page, seed: Seed = {}): Promise<void> => {
    await page.addInitScript(
        ([key, text]) => {
            if (location.protocol.startsWith('http') && sessionStorage.getItem(key) === null) {
                sessionStorage.setItem(key, 'seeded');
                localStorage.setItem(key, text);
            }
        },
        [PREVIEW_KEY, JSON.stringify(await seedPreview(seed))],
    );
};
