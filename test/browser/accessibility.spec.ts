import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { RUNNING, THREE_APPS } from './support/seed';

const MAX_TAB_COUNT = 80;

const focusByTab = async (control: Locator) => {
    await control.waitFor();
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
        if (await control.evaluate(element => element === document.activeElement)) {
            return;
        }
        await control.page().keyboard.press('Tab');
    }
    throw new Error(`${control} was not focused after ${MAX_TAB_COUNT} Tab presses`);
};

const activateByKeyboard = async (control: Locator, key = 'Enter') => {
    await focusByTab(control);
    await control.page().keyboard.press(key);
};

const recordAnimations = async (page: Page): Promise<string[]> => {
    const eventTypes: string[] = [];
    await page.exposeFunction('recordAnimation', (type: string) => eventTypes.push(type));
    await page.addInitScript(`
        for (const type of ['animationstart', 'transitionstart']) {
            addEventListener(type, ({ target }) => target.closest('[aria-label=Stillhour]') && recordAnimation(type));
        }
    `);
    return eventTypes;
};

test('the flow from first launch to a break works by keyboard alone', async ({ launch, app, phone }) => {
    await launch({ onboarded: false });
    await activateByKeyboard(app.button('Allow Screen Time'));
    await activateByKeyboard(phone.permissionPrompt.getByRole('button', { name: 'Continue' }));
    await activateByKeyboard(app.button('Create'));
    await activateByKeyboard(app.row('Choose apps'));
    for (const name of THREE_APPS) {
        await activateByKeyboard(phone.picker.getByRole('checkbox', { name }), 'Space');
    }
    await activateByKeyboard(phone.picker.getByRole('button', { name: 'Done' }));
    await activateByKeyboard(app.row('Days'));
    await activateByKeyboard(app.day('Saturday'));
    await activateByKeyboard(app.button('Save'));
    await expect(app.card('Focus')).toContainText('Mon–Sat');

    await activateByKeyboard(phone.homeIndicator);
    await activateByKeyboard(phone.launcher.getByRole('button', { name: 'Endless Feed' }));
    await activateByKeyboard(phone.shield.getByRole('button', { name: 'Take a 5-min break' }));
    await expect(phone.opened('Endless Feed')).toBeVisible();
});

test('a card’s details, switch, menu and Repair are separate tab stops', async ({ launch, app, page }) => {
    await launch({ ...RUNNING, prepare: phone => phone.center.forgetAll() });
    await focusByTab(app.button(/^Edit Focus/));
    for (const control of [app.toggle('Focus'), app.button('Actions for Focus'), app.button('Repair Focus')]) {
        await page.keyboard.press('Tab');
        await expect(control).toBeFocused();
    }
});

test('Space toggles a switch', async ({ launch, app }) => {
    await launch(RUNNING);
    await activateByKeyboard(app.toggle('Focus'), 'Space');
    await expect(app.card('Focus')).toContainText('Off');
});

test('a dialog traps the focus on its visible controls', async ({ launch, app, page }) => {
    await launch(RUNNING);
    await activateByKeyboard(app.button('Actions for Focus'));
    for (let tabCount = 0; tabCount < 12; tabCount++) {
        await expect(app.dialog.getByRole('button').and(page.locator(':focus'))).toBeVisible();
        await page.keyboard.press('Tab');
    }
});

test('Escape closes a dialog and restores the focus', async ({ launch, app, page }) => {
    await launch(RUNNING);
    await activateByKeyboard(app.button('Actions for Focus'));
    await expect(app.dialog).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.dialog).toBeHidden();
    await expect(app.button('Actions for Focus')).toBeFocused();
});

test('a new card animates by default', async ({ launch, app }) => {
    await launch();
    await app.tap('Create');
    await app.pick(THREE_APPS);
    await app.tap('Save');
    await expect(app.card('Focus').locator('..')).not.toHaveCSS('animation-name', 'none');
});

test('a switch animates by default', async ({ launch, app, page }) => {
    const eventTypes = await recordAnimations(page);
    await launch(RUNNING);
    await app.toggle('Focus').click();
    await expect.poll(() => eventTypes).toContain('transitionstart');
});

test('nothing animates with Reduce Motion on', async ({ launch, app, page }) => {
    const eventTypes = await recordAnimations(page);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await launch(RUNNING);
    await app.toggle('Focus').click();
    await app.edit('Focus');
    await app.row('Days').click();
    await app.day('Saturday').click();
    expect(eventTypes).toEqual([]);
});
