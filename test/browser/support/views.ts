import type { Locator, Page } from '@playwright/test';
import { STORE_KEYS } from '../../../src/constants/storeKeys';
import { NO_ITEMS } from '../../../src/utils/selection';
import { appPage } from './appPage';
import { EVERY_DAY, type Seed, THREE_APPS } from './seed';

export interface View {
    seed: Seed;
    /** Accessible-name prefixes of the buttons to press, in order. */
    taps?: string[];
    runLastStep?(app: Locator): Promise<unknown>;
    /** Visible only once the view is open. */
    expectedText: string;
}

const SLEEP = { name: 'Sleep', days: EVERY_DAY, startMin: 1320, endMin: 420, categoryTokens: ['Social'], strict: true };

const FREE: Seed = { schedules: [{}] };
const PRO: Seed = { pro: true, schedules: [{}, SLEEP] };
const STRICT_LOCKED: Seed = { pro: true, schedules: [{ strict: true }] };
const DENIED: Seed = { ...FREE, prepare: phone => phone.setAuthorization('denied') };
const disconnectStore: Seed['prepare'] = phone => (phone.state.billing.outcome = 'unavailable');
const MISMATCHED: Seed = {
    ...FREE,
    prepare(phone) {
        phone.center.forgetAll();
        phone.settings.write({ ...NO_ITEMS, appTokens: ['stray'] });
    },
};
const EDGE_CASE_NAMES: Seed = {
    pro: true,
    uses24Hours: false,
    schedules: [
        { ...SLEEP, name: 'W'.repeat(40), days: [0, 1, 2, 4, 5], webDomainTokens: ['a', 'b'], breakGapMinutes: 45 },
        { name: 'وقت المذاكرة بعد المدرسة (2)', startMin: 720 },
        { name: '👩‍👩‍👧 Family time 🌙🌙', allDay: true, enabled: false },
    ],
};
const CARD_MENU = 'Actions for Focus';

/** Every screen, state and dialog. The accessibility and layout tests iterate over all of them. */
export const VIEWS: Record<string, View> = {
    onboarding: { seed: { onboarded: false }, expectedText: '$14.99' },
    'onboarding-offline': {
        seed: { onboarded: false, prepare: disconnectStore },
        expectedText: 'Store unavailable, try later',
    },
    home: { seed: PRO, expectedText: 'Shielding now' },
    'home-empty': { seed: {}, expectedText: 'No schedules yet' },
    'home-waiting': { seed: { ...FREE, time: '2030-01-07T19:00' }, expectedText: 'Next: Tue 09:00' },
    'home-break': {
        seed: { ...FREE, prepare: phone => phone.tapPrimary({ app: THREE_APPS[0] }) },
        expectedText: '5:00 left',
    },
    'home-paused': { seed: FREE, taps: [CARD_MENU, 'Pause', 'Skip today'], expectedText: 'Paused. Resumes' },
    'home-started': {
        seed: { ...FREE, time: '2030-01-07T19:00' },
        taps: [CARD_MENU, 'Start now', 'Start'],
        expectedText: 'by you',
    },
    'home-denied': { seed: DENIED, expectedText: 'Not registered' },
    'home-mismatch': { seed: MISMATCHED, expectedText: 'A stray shield is up' },
    'home-edge-case-names': { seed: EDGE_CASE_NAMES, expectedText: 'Family time' },
    'home-refunded': {
        seed: { ...PRO, schedules: [SLEEP, {}], prepare: phone => phone.billing.refund() },
        expectedText: 'refunded',
    },
    'home-strict-notice': { seed: STRICT_LOCKED, taps: [CARD_MENU, 'Pause'], expectedText: 'Strict until 18:00' },
    'home-unreadable': {
        seed: { ...FREE, prepare: phone => phone.store.write(STORE_KEYS.schedules, '{') },
        expectedText: 'can’t be read',
    },
    'home-bad-ledger': {
        seed: { ...FREE, prepare: phone => phone.store.write(STORE_KEYS.ledger, '{') },
        expectedText: 'break count',
    },
    menu: { seed: EDGE_CASE_NAMES, taps: ['Actions for WWW'], expectedText: 'Duplicate' },
    'start-now': { seed: FREE, taps: [CARD_MENU, 'Start now', 'Increase'], expectedText: '1 hour 15 min' },
    'lock-confirmation': { seed: PRO, taps: ['Actions for Sleep', 'Start now', 'Start'], expectedText: 'Lock until' },
    pause: { seed: FREE, taps: [CARD_MENU, 'Pause'], expectedText: 'Skip today' },
    'pause-date': { seed: FREE, taps: [CARD_MENU, 'Pause', 'Pause through'], expectedText: 'last day to skip' },
    history: {
        seed: { ...FREE, prepare: phone => phone.tapPrimary({ app: THREE_APPS[0] }) },
        taps: [CARD_MENU, 'Break history'],
        expectedText: '1 break in the last',
    },
    'editor-new': { seed: {}, taps: ['Create'], expectedText: 'Nothing chosen yet' },
    'editor-days': { seed: PRO, taps: ['Edit Focus', 'Days'], expectedText: 'Edit schedule' },
    'editor-time': { seed: EDGE_CASE_NAMES, taps: ['Edit WWW', 'Time'], expectedText: 'to Tue' },
    'editor-breaks': { seed: FREE, taps: ['Edit Focus', 'Breaks'], expectedText: 'Minutes between breaks' },
    'editor-locked': { seed: STRICT_LOCKED, taps: ['Edit Focus'], expectedText: 'Strict until 18:00' },
    'editor-denied': { seed: DENIED, taps: ['Edit Focus'], expectedText: 'You can save this schedule' },
    'editor-errors': {
        seed: { pro: true, schedules: [{ days: [1] }] },
        taps: ['Edit Focus', 'Clear name', 'Days'],
        runLastStep: app => app.getByRole('checkbox', { name: 'Monday' }).click(),
        expectedText: 'Choose at least one day',
    },
    'delete-confirmation': {
        seed: EDGE_CASE_NAMES,
        taps: ['Edit WWW', 'Delete'],
        expectedText: 'Delete this schedule?',
    },
    'discard-confirmation': {
        seed: FREE,
        taps: ['Edit Focus', 'Clear name', 'Back'],
        expectedText: 'Discard your changes?',
    },
    paywall: { seed: FREE, taps: ['New schedule'], expectedText: 'Buy for' },
    'paywall-offline': { seed: { ...FREE, prepare: disconnectStore }, taps: ['New schedule'], expectedText: 'Retry' },
    settings: { seed: FREE, taps: ['Settings'], expectedText: 'Unlock Pro' },
    'settings-denied': { seed: { ...DENIED, pro: true }, taps: ['Settings'], expectedText: 'Not allowed' },
    'remove-all-confirmation': { seed: FREE, taps: ['Settings', 'Remove all'], expectedText: 'can’t be undone' },
    about: { seed: FREE, taps: ['Settings', 'About'], expectedText: 'You can always leave' },
    checkup: { seed: MISMATCHED, taps: ['Settings', 'Why isn’t'], expectedText: 'Last wake-up' },
};

/** Call after `page` has loaded the view's `seed`. */
export const openView = async (page: Page, { taps = [], runLastStep, expectedText }: View): Promise<void> => {
    const app = appPage(page).root;
    for (const name of taps) {
        // `click` would time out on a button with aria-disabled, so this uses the keyboard.
        await app.getByRole('button', { name: new RegExp(`^${name}`) }).press('Enter');
    }
    await runLastStep?.(app);
    await page.getByRole('main').getByText(expectedText).filter({ visible: true }).first().waitFor();
    await page.evaluate(async () => {
        (document.activeElement as HTMLElement).blur();
        const finiteAnimations = document
            .getAnimations()
            .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
        await Promise.allSettled(finiteAnimations.map(animation => animation.finished));
    });
};
