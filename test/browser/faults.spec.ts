import { expect, test } from './support/fixtures';
import { RUNNING, THREE_APPS } from './support/seed';

test('a missing shield shows as a mismatch, and Repair restores it', async ({ launch, app, phone, panel }) => {
    await launch(RUNNING);
    await panel.press('Drop shields');
    await expect(app.card('Focus')).toContainText('Mismatch');
    await expect(app.overview).toContainText('Nothing shielded');
    await app.tap('Repair Focus');
    await phone.expectShielded('Endless Feed');
});

test('a stray shield is flagged in the empty state too, and Repair clears it', async ({
    launch,
    app,
    phone,
    panel,
}) => {
    await launch();
    await panel.press('Add a stray shield');
    await expect(app.text('A stray shield is up')).toBeVisible();
    await phone.open('Endless Feed');
    await expect(phone.shield.getByRole('button')).toHaveText(['Close app']);
    await phone.open('Stillhour');
    await app.tap(/^Repair/);
    await phone.expectOpens('Endless Feed');
});

test('a refused registration reads "Not registered" until Repair succeeds', async ({ launch, app, panel }) => {
    await launch({ schedules: [{ enabled: false }] });
    await panel.toggle('Refuse new monitors').check();
    await app.toggle('Focus').click();
    await expect(app.card('Focus')).toContainText('Not registered');
    await panel.toggle('Refuse new monitors').uncheck();
    await app.tap('Repair Focus');
    await expect(app.card('Focus')).toContainText('Shielding now');
});

test('a lost callback is recovered by the echo a minute later, with Stillhour suspended', async ({
    launch,
    app,
    phone,
    panel,
}) => {
    await launch({ ...RUNNING, time: '2030-01-07T08:30' });
    await expect(app.card('Focus')).toContainText('Next: Mon 09:00');
    await phone.open('Endless Feed');
    await panel.toggle('Lose the next callback').check();
    await panel.press('Next boundary');
    await expect(phone.clock).toHaveText('09:00');
    await expect(panel.toggle('Lose the next callback')).not.toBeChecked();
    await expect(phone.opened('Endless Feed')).toBeVisible();
    await panel.press('+1 min');
    await expect(phone.shield).toBeVisible();
});

test('unreadable data is never shown as empty: shields stay until Remove all', async ({
    launch,
    app,
    phone,
    panel,
}) => {
    await launch(RUNNING);
    await panel.press('Corrupt stored data');
    await expect(app.heading('Your schedules can’t be read')).toBeVisible();
    await app.tap('Retry');
    await expect(app.alert('still can’t be read')).toBeInViewport();
    await phone.open('Hot Takes');
    await expect(phone.shield.getByRole('button')).toHaveText(['Close app']);

    await phone.open('Stillhour');
    await app.removeAll();
    await expect(app.heading('No schedules yet')).toBeVisible();
    await phone.expectOpens('Hot Takes');
});

test('revoking and re-granting access in system settings requires a new pick', async ({ launch, app, phone }) => {
    await launch({ ...RUNNING, front: 'Settings' });
    await phone.screenTimeSwitch.uncheck();
    await phone.expectOpens('Endless Feed');
    await phone.open('Stillhour');
    await expect(app.card('Focus')).toContainText('Not registered');

    await app.tap('Open Settings');
    await phone.screenTimeSwitch.check();
    await phone.opened('Settings').getByRole('button', { name: 'Open Stillhour' }).click();
    await expect(app.card('Focus')).toContainText('Choose the apps again');
    await app.edit('Focus');
    await app.pick(THREE_APPS);
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('Shielding now');
    await expect(app.card('Focus')).not.toContainText('Choose the apps again');
});

test('windows follow the wall clock into another zone', async ({ launch, app, phone, panel }) => {
    await launch(RUNNING);
    await panel.setZone('Asia/Tokyo');
    await expect(phone.clock).toHaveText('19:00');
    await expect(app.card('Focus')).toContainText('Next: Tue 09:00');
    await phone.expectOpens('Endless Feed');
});
