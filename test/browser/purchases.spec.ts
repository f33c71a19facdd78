import { PURCHASE_RESULTS } from '../../src/constants/strings';
import { expect, test } from './support/fixtures';
import { RUNNING, RUNNING_STRICT, THREE_APPS } from './support/seed';

test.describe('on the Paywall', () => {
    test.beforeEach(async ({ launch, app }) => {
        await launch();
        await app.tap('Settings');
        await app.tap('Unlock Pro');
        await expect(app.button(/^Buy for/)).toBeVisible();
    });

    test('a purchase unlocks Pro and returns to the previous screen', async ({ app, phone }) => {
        await app.buy();
        await phone.pay();
        await expect(app.heading('Settings')).toBeVisible();
        await expect(app.button('Unlock Pro')).toBeHidden();
    });

    test('cancelling shows no error and keeps the free tier', async ({ app, phone }) => {
        await app.buy();
        await phone.purchaseSheet.getByRole('button', { name: 'Cancel' }).click();
        await expect(app.button(/^Buy/)).toHaveAttribute('aria-busy', 'false');
        await expect(app.root.getByRole('alert')).toBeHidden();
        await app.tap('Close');
        await expect(app.button('Unlock Pro')).toBeVisible();
    });

    test('a failed purchase shows an error', async ({ app, phone, panel }) => {
        await panel.setStoreOutcome('failed');
        await app.buy();
        await phone.pay();
        await expect(app.alert(PURCHASE_RESULTS.failed)).toBeVisible();
        await expect(app.paywall).toBeVisible();
    });

    test('a pending purchase waits, and unlocks Pro once approved', async ({ app, phone, panel }) => {
        await panel.setStoreOutcome('pending');
        await app.buy();
        await phone.pay();
        await expect(app.alert('Waiting for approval')).toBeVisible();
        await panel.press('Approve purchase');
        await expect(app.heading('Settings')).toBeVisible();
        await expect(app.button('Unlock Pro')).toBeHidden();
    });

    test('an unreachable store shows an error, and there is no Buy without a price', async ({ app, panel }) => {
        await panel.setStoreOutcome('unavailable');
        await app.buy();
        await expect(app.alert('Store unavailable, try later')).toBeVisible();
        await app.tap('Close');
        await app.tap('Unlock Pro');
        await expect(app.text('Store unavailable, try later')).toBeVisible();
        await expect(app.button(/^Buy/)).toBeHidden();

        await panel.setStoreOutcome('purchased');
        await app.tap('Retry');
        await expect(app.button(/^Buy for/)).toBeVisible();
    });

    test('Restore reports that no purchase exists', async ({ app }) => {
        await app.tap('Restore');
        await expect(app.alert(PURCHASE_RESULTS.nothingFound)).toBeVisible();
    });
});

test('an over-limit pick is applied after buying, and the draft survives', async ({ launch, app, phone }) => {
    await launch(RUNNING);
    await app.edit('Focus');
    await app.field('Name').fill('Deep work');
    await app.pick(['Photo Wall']);
    await app.buy();
    await phone.pay();
    await expect(app.row('Choose apps')).toContainText('4 apps');
    await app.tap('Save');
    await expect(app.card('Deep work')).toContainText('4 apps');
    await phone.expectShielded('Photo Wall');
});

test('a refund leaves the oldest schedule on free terms, and its notice persists until dismissed', async ({
    launch,
    app,
    phone,
    panel,
    page,
}) => {
    const notice = app.alert('was refunded');
    await launch({
        pro: true,
        schedules: [{ appTokens: [...THREE_APPS, 'Photo Wall'] }, { name: 'Games', appTokens: ['Gem Tumble'] }],
    });
    await panel.press('Refund');
    await expect(notice).toBeInViewport();
    await page.reload();
    await expect(notice).toBeInViewport();
    await app.dismissNotice();
    await expect(notice).toBeHidden();

    await page.reload();
    await expect(app.card('Focus')).toContainText('Not applied without Pro');
    await expect(app.card('Games')).toContainText('Off');
    await expect(notice).toBeHidden();
    await phone.goHome();
    await expect(phone.dimmedIcons).toHaveText(THREE_APPS);
});

test('a strict window that is running continues after a refund', async ({ launch, app, phone, panel }) => {
    await launch(RUNNING_STRICT);
    await panel.press('Refund');
    await expect(app.alert('was refunded')).toBeInViewport();
    await phone.open('Endless Feed');
    await expect(phone.shield.getByRole('button')).toHaveText(['Close app']);
    await panel.setClock('2030-01-08T10:00');
    await expect(phone.shield).toContainText('Breaks left today: 3');
});
