import { tapDimmed } from './support/appPage';
import { expect, test } from './support/fixtures';
import { EVERY_DAY, RUNNING, RUNNING_STRICT, THREE_APPS } from './support/seed';

test('1. Free app limit', async ({ launch, app, phone }) => {
    await launch({ onboarded: false });
    await app.tap('Allow Screen Time');
    await phone.answerPermission('Continue');
    await app.tap('Create');
    await app.pick(THREE_APPS);
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('Mon–Fri · 09:00–18:00');

    await app.edit('Focus');
    await app.pick(['Photo Wall']);
    await expect(app.paywall).toBeVisible();
    await app.tap('Close');
    await expect(app.row('Choose apps')).toContainText('3 apps');
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('3 apps');
    await phone.expectOpens('Photo Wall');
});

test('2. Second schedule needs Pro', async ({ launch, app }) => {
    await launch(RUNNING);
    await app.tap('New schedule');
    await expect(app.paywall).toBeVisible();
    await expect(app.text('one-time purchase')).toBeVisible();
});

test('3. Shield inside the window', async ({ launch, phone }) => {
    await launch(RUNNING);
    await phone.expectShielded('Endless Feed');
    await expect(phone.shield.getByRole('heading')).toHaveText('Focus');
    await expect(phone.shield).toContainText('until 18:00');
    await expect(phone.shield).toContainText('Breaks left today: 3');
    await expect(phone.shield.getByRole('button')).toHaveText(['Take a 5-min break', 'Close app']);
    await phone.closeShield();
    await phone.expectOpens('Photo Wall');
});

test('4. Break restores the shield', async ({ launch, phone, panel }) => {
    await launch(RUNNING);
    await phone.open('Endless Feed');
    await phone.takeBreak();
    for (const time of ['10:00', '10:01', '10:02', '10:03', '10:04']) {
        await expect(phone.clock).toHaveText(time);
        await expect(phone.opened('Endless Feed')).toBeVisible();
        await panel.press('+1 min');
    }
    await expect(phone.shield).toContainText('Breaks left today: 2');
    await expect(phone.opened('Endless Feed')).toBeHidden();
});

test('5. Breaks run out', async ({ launch, app, phone, panel }) => {
    await launch({ time: '2030-01-07T22:30', schedules: [{ startMin: 22 * 60, endMin: 6 * 60 }] });
    await phone.open('Endless Feed');
    for (const breaksLeft of [2, 1, 0]) {
        await phone.takeBreak();
        await panel.press('+5 min');
        await expect(phone.shield).toContainText(`Breaks left today: ${breaksLeft}`);
    }
    await panel.setClock('2030-01-07T23:59');
    await expect(phone.shield.getByRole('button')).toHaveText(['Close app']);
    await phone.closeShield();

    await panel.press('+1 min');
    await expect(phone.clock).toHaveText('00:00');
    await phone.open('Endless Feed');
    await expect(phone.shield).toContainText('Breaks left today: 3');
    await phone.open('Stillhour');
    await expect(app.overview).toContainText('3 breaks left today');
});

test('6. Overnight window', async ({ launch, app, phone, panel }) => {
    await launch({ schedules: [{ days: EVERY_DAY }] });
    await app.edit('Focus');
    await app.row('Time').click();
    await app.setTime('Start time', '22:00');
    await app.setTime('End time', '06:00');
    await expect(app.row('Time')).toContainText('Mon 22:00 to Tue 06:00');
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('Next: Mon 22:00');
    await phone.expectOpens('Endless Feed');

    for (const time of ['2030-01-07T23:30', '2030-01-08T05:30']) {
        await panel.setClock(time);
        await phone.expectShielded('Endless Feed');
    }
    await panel.setClock('2030-01-08T06:05');
    await phone.expectOpens('Endless Feed');
});

test('7. Strict lock', async ({ launch, app, phone }) => {
    const notice = app.alert('Strict until 18:00');
    await launch(RUNNING_STRICT);
    await tapDimmed(app.toggle('Focus'));
    await expect(notice).toBeInViewport();
    await expect(app.toggle('Focus')).toBeChecked();
    await app.dismissNotice();
    await expect(notice).toBeHidden();

    await app.edit('Focus');
    await tapDimmed(app.button('Delete schedule'));
    await expect(notice).toBeInViewport();
    await expect(app.dialog).toBeHidden();

    await phone.expectShielded('Endless Feed');
    await expect(phone.shield.getByRole('button')).toHaveText(['Close app']);
});

test('8. Remove All overrides strict', async ({ launch, app, phone }) => {
    await launch({ ...RUNNING_STRICT, front: null });
    await expect(phone.dimmedIcons).toHaveCount(3);
    await phone.open('Stillhour');
    await app.tap('Settings');
    await app.removeAll();
    await expect(app.heading('No schedules yet')).toBeVisible();
    await expect(app.card('Focus')).toBeHidden();
    for (const name of THREE_APPS) {
        await phone.expectOpens(name);
    }
});

test('9. Permission denied', async ({ launch, app, phone }) => {
    const banner = app.text('Screen Time access is off');
    await launch({ onboarded: false });
    await app.tap('Allow Screen Time');
    await phone.answerPermission('Don’t Allow');
    await expect(banner).toBeVisible();
    await app.tap('Create');
    await app.pick(THREE_APPS);
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('Not registered');

    await app.tap('Try again');
    await phone.answerPermission('Continue');
    await expect(app.card('Focus')).toContainText('Shielding now');
    await expect(banner).toBeHidden();
    await phone.expectShielded('Endless Feed');
});

test('10. Mismatch repair', async ({ launch, app, phone, panel }) => {
    await launch(RUNNING);
    for (const expectedStatus of ['Shielding now', 'Next: Tue 09:00']) {
        await phone.goHome();
        await panel.press('Drop monitors');
        await phone.open('Stillhour');
        await expect(app.card('Focus')).toContainText('Mismatch');
        await app.tap('Repair Focus');
        await expect(app.card('Focus')).toContainText(expectedStatus);
        await panel.press('Next boundary');
    }
});

test('11. Restore purchase', async ({ launch, app, phone, panel }) => {
    await launch({ pro: true });
    await panel.press('Reinstall');
    await app.tap('Allow Screen Time');
    await phone.answerPermission('Continue');
    await app.tap('Settings');
    await expect(app.button('Unlock Pro')).toBeVisible();

    await app.tap('Restore purchases');
    await expect(app.alert('Pro is unlocked')).toBeInViewport();
    await expect(phone.purchaseSheet).toBeHidden();
    await app.tap('Back');
    await app.tap('Create');
    await app.pick(['All Games']);
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('1 category');
    await phone.expectShielded('Gem Tumble');
});

test('12. No network use', async ({ launch, app, page, context, baseURL }) => {
    const requests: string[] = [];
    context.on('request', request => requests.push(request.url()));
    page.on('websocket', socket => requests.push(socket.url()));
    await launch();
    await page.waitForLoadState('networkidle');
    // The requests of the page load verify that the listener works.
    expect(new Set(requests.splice(0).map(url => new URL(url).origin))).toEqual(new Set([baseURL]));

    await app.tap('Create');
    await app.pick(THREE_APPS);
    await app.tap('Save');
    await app.edit('Focus');
    await app.field('Name').fill('Mornings');
    await app.tap('Save');
    await app.edit('Mornings');
    await app.tap('Delete schedule');
    await app.choose('Delete');
    await expect(app.heading('No schedules yet')).toBeVisible();
    // The browser requests the favicon at an unspecified time.
    expect(requests.filter(url => url !== `${baseURL}/favicon.svg`)).toEqual([]);
});
