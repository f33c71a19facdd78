import { PREVIEW_KEY } from '../../dev/simulator/savedPreview';
import { expect, test } from './support/fixtures';
import { RUNNING } from './support/seed';

test('a reload keeps the schedules, the clock and a running break', async ({ launch, app, phone, panel, page }) => {
    await launch();
    await app.tap('Create');
    await app.pick(['Hot Takes']);
    await app.tap('Save');
    await phone.open('Hot Takes');
    await phone.takeBreak();
    await panel.press('+1 min');

    await page.reload();
    await expect(phone.clock).toHaveText('10:01');
    await expect(phone.opened('Hot Takes')).toBeVisible();
    await phone.open('Stillhour');
    await expect(app.card('Focus')).toContainText('On a break until 10:05');
});

test('Reset everything also clears the purchase', async ({ launch, app, panel }) => {
    await launch({ ...RUNNING, pro: true });
    await panel.press('Reset everything');
    await expect(app.button('Allow Screen Time')).toBeVisible();
    await panel.press('Refund');
    await expect(panel.report).toHaveText('There is no purchase to refund.');
});

test('invalid saved state resets the preview', async ({ page, app }) => {
    await page.addInitScript(key => localStorage.setItem(key, '{"phone":{}}'), PREVIEW_KEY);
    await page.goto('/');
    await expect(app.button('Allow Screen Time')).toBeVisible();
});

test('Stillhour runs no code while suspended, and resumes with its draft', async ({ launch, app, phone, panel }) => {
    await launch({ pro: true, schedules: [{ categoryTokens: ['Games'] }] });
    await app.edit('Focus');
    await app.field('Name').fill('Half typed');
    await phone.goHome();
    await panel.press('Refund');
    await panel.setClock('2030-01-08T10:00');
    await phone.expectShielded('Gem Tumble');

    await phone.open('Stillhour');
    await expect(app.field('Name')).toHaveValue('Half typed');
    await phone.expectOpens('Gem Tumble');
});

test('Next boundary stops at window and break boundaries, not at echo monitors', async ({ launch, phone, panel }) => {
    await launch({ ...RUNNING, front: 'Endless Feed' });
    await phone.takeBreak();
    for (const time of ['10:05', '18:00', '09:00', '18:00']) {
        await panel.press('Next boundary');
        await expect(phone.clock).toHaveText(time);
    }
});

test('the 12-hour clock reaches the status bar, the app and the shield', async ({ launch, app, phone, panel }) => {
    await launch({ ...RUNNING, time: '2030-01-07T15:30' });
    await panel.toggle('24-hour clock').uncheck();
    await expect(phone.clock).toHaveText('3:30');
    await expect(app.card('Focus')).toContainText('9:00 AM–6:00 PM');
    await phone.open('Endless Feed');
    await expect(phone.shield).toContainText('until 6:00 PM');
});

test('the browser shields a site by its name or its category', async ({ launch, phone, page }) => {
    await launch({
        pro: true,
        front: 'Browser',
        schedules: [{ webDomainTokens: ['tinyclips.example'], categoryTokens: ['News'] }],
    });
    for (const name of ['tinyclips.example', 'dailychurn.example']) {
        await page.getByRole('button', { name }).click();
        await phone.shield.getByRole('button', { name: 'Close app' }).click();
    }
    await page.getByRole('button', { name: 'fulltrolley.example' }).click();
    await expect(phone.opened('Full Trolley')).toBeVisible();
});

test('the panel rejects an invalid time and keeps the clock unchanged', async ({ launch, phone, panel }) => {
    await launch();
    for (const [time, message] of [
        ['', 'Enter a full date and time'],
        ['2030-03-31T01:30', 'The clocks skip that time'],
        ['1999-12-31T12:00', 'from 2000 to 2099'],
    ]) {
        await panel.setClock(time);
        await expect(panel.root.getByRole('alert')).toContainText(message);
        await expect(phone.clock).toHaveText('10:00');
    }
});

test('the panel reports why a control had no effect', async ({ launch, panel }) => {
    await launch({ onboarded: false });
    for (const [control, message] of [
        ['Next boundary', 'No window or break lies ahead'],
        ['Drop monitors', 'no monitors to drop'],
        ['Drop shields', 'no shields to drop'],
        ['Add a stray shield', 'until Screen Time access is given'],
        ['Approve purchase', 'nothing to approve'],
    ]) {
        await panel.press(control);
        await expect(panel.report).toContainText(message);
    }
});

test('a dialog covers only the phone, leaves the panel usable, and is hidden with the app', async ({
    launch,
    app,
    phone,
    panel,
    page,
}) => {
    await launch(RUNNING);
    await app.act('Focus');
    expect(await app.dialog.boundingBox()).toEqual(await page.getByRole('main').boundingBox());

    const dateField = panel.root.getByLabel('Date and time');
    await dateField.press('Escape');
    await expect(dateField).toBeFocused();
    await phone.expectOpens('Photo Wall');
    await expect(page.getByRole('dialog')).toBeHidden();
    await phone.open('Stillhour');
    await expect(app.dialog).toBeVisible();
});

test.describe('in a phone-sized window', () => {
    const viewport = { width: 320, height: 568 };
    test.use({ viewport, hasTouch: true });

    test('the phone fills it, and the panel is a drawer with its handle in the status bar', async ({
        launch,
        app,
        phone,
        panel,
        page,
    }) => {
        const handle = page.getByRole('button', { name: 'Simulator', exact: true });
        await launch(RUNNING);
        expect(await page.getByRole('main').boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
        const handleBottom = await handle.evaluate(element => element.getBoundingClientRect().bottom);
        expect((await app.button('Settings').boundingBox())?.y).toBeGreaterThanOrEqual(handleBottom);
        await expect(panel.root).toBeHidden();

        await handle.tap();
        await panel.press('+5 min');
        await panel.press('Hide simulator');
        await expect(panel.root).toBeHidden();
        await expect(handle).toBeFocused();
        await expect(phone.clock).toHaveText('10:05');
    });
});
