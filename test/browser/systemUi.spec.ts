import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/layout';
import { RUNNING } from './support/seed';
import { findWcagViolations } from './support/wcag';

const getWheel = (page: Page, name: string) => page.getByRole('dialog').getByRole('spinbutton', { name });

/** The last move is 1 pixel, so the release velocity starts no momentum scroll. */
const swipeUp = async (target: Locator, pixels: number) => {
    await target.hover();
    const { x, y } = await getCenter(target);
    const cdpSession = await target.page().context().newCDPSession(target.page());
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (const offset of [pixels - 1, pixels]) {
        await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: y - offset }] });
    }
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

test.describe('by touch', () => {
    test.use({ hasTouch: true });

    test('a swipe up from the home indicator leaves the app', async ({ launch, phone }) => {
        await launch();
        await swipeUp(phone.homeIndicator, 120);
        await expect(phone.launcher).toBeVisible();
    });

    test('the time wheel responds to touch, mouse wheel, click and keys', async ({ launch, app, page }) => {
        const pill = app.button(/^Start time/);
        await launch();
        await app.tap('Create');
        await app.row('Time').click();
        await pill.click();
        await getWheel(page, 'Minute').getByText('10').click();
        await expect(pill).toHaveText('09:10');
        await swipeUp(getWheel(page, 'Hour'), 64);
        await expect(pill).toHaveText('11:10');
        await page.mouse.wheel(0, 100);
        await expect(pill).toHaveText('12:10');
        await getWheel(page, 'Minute').press('End');
        await expect(pill).toHaveText('12:55');
        await page.keyboard.press('Enter');
        await expect(page.getByRole('dialog')).toBeHidden();
        await expect(pill).toBeFocused();
    });
});

test('the time wheel has AM and PM on a 12-hour clock', async ({ launch, app, page }) => {
    await launch({ uses24Hours: false });
    await app.tap('Create');
    await app.row('Time').click();
    await app.tap(/^End time/);
    await expect(getWheel(page, 'Hour')).toHaveAttribute('aria-valuetext', '6');
    await getWheel(page, 'AM or PM').getByText('AM').click();
    await expect(app.row('Time')).toContainText('Mon 9:00 AM to Tue 6:00 AM');
});

test('the calendar works by keyboard, and offers no day in the past', async ({ launch, app, page }) => {
    await launch(RUNNING);
    await app.act('Focus', 'Pause', 'Pause through a date');
    await expect(app.button('Sunday 6 January 2030')).toBeDisabled();
    await expect(app.button('Previous month')).toBeDisabled();
    await app.button('Tuesday 8 January 2030').focus();
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowLeft', 'Enter']) {
        await page.keyboard.press(key);
    }
    await expect(app.dialog.getByRole('button', { pressed: true })).toHaveAccessibleName('Monday 4 February 2030');
});

test('in the picker a category replaces its apps, and splits when one is unticked', async ({ launch, app }) => {
    await launch({ ...RUNNING, pro: true });
    await app.edit('Focus');
    await app.pick(['All Social']);
    await expect(app.row('Choose apps')).toHaveText(/^Choose apps\s*1 category$/);
    await app.pick(['Hot Takes']);
    await expect(app.row('Choose apps')).toHaveText(/^Choose apps\s*3 apps, 1 site$/);
});

test('a system sheet keeps Tab inside, and Escape declines it', async ({ launch, app, phone, page }) => {
    await launch({ onboarded: false });
    await app.tap('Allow Screen Time');
    await expect(phone.permissionPrompt).toBeFocused();
    for (const name of ['Don’t Allow', 'Continue', 'Don’t Allow']) {
        await page.keyboard.press('Tab');
        await expect(phone.permissionPrompt.getByRole('button', { name })).toBeFocused();
    }
    await page.keyboard.press('Escape');
    await expect(app.text('Screen Time access is off')).toBeVisible();
});

for (const appearance of ['dark', 'light'] as const) {
    test(`the simulated system passes axe in the ${appearance} theme`, async ({ launch, app, phone, page }) => {
        const expectNoViolations = async (visibleElement: Locator) => {
            await expect(visibleElement).toBeVisible();
            expect.soft(await findWcagViolations(page)).toEqual([]);
        };
        test.slow();
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await launch({ ...RUNNING, appearance, authorization: 'denied' });
        await app.tap('Try again');
        await expectNoViolations(phone.permissionPrompt);
        await phone.answerPermission('Continue');

        await app.act('Focus', 'Pause', 'Pause through a date');
        await expectNoViolations(app.button('Next month'));
        await app.choose('Close');
        await app.edit('Focus');
        await app.row('Time').click();
        await app.tap(/^Start time/);
        await expectNoViolations(getWheel(page, 'Hour'));
        await page.keyboard.press('Escape');
        await app.row('Choose apps').click();
        await expectNoViolations(phone.picker);
        await phone.finishPicking(['Photo Wall']);
        await app.buy();
        await expectNoViolations(phone.purchaseSheet);

        await phone.open('Endless Feed');
        await expectNoViolations(phone.shield);
        await phone.goHome();
        await expectNoViolations(phone.launcher);
        for (const name of ['Tiny Clips', 'Gem Tumble', 'Browser', 'Settings']) {
            await phone.open(name);
            await expectNoViolations(phone.opened(name));
        }
    });
}
