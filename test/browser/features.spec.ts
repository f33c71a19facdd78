import { tapDimmed } from './support/appPage';
import { expect, test } from './support/fixtures';
import { RUNNING, RUNNING_STRICT } from './support/seed';

const EVENING = '2030-01-07T20:00';

test.describe('Start now', () => {
    test('shields at once, and ends by itself with the app closed', async ({ launch, app, phone, panel, page }) => {
        await launch({ ...RUNNING, time: EVENING });
        await app.act('Focus', 'Start now');
        await app.option('15 min').click();
        await app.choose('Start');
        await expect(app.card('Focus')).toContainText('Shielding now');
        await phone.open('Endless Feed');
        await page.reload();
        await expect(phone.shield).toContainText('until 20:15');
        await panel.press('Next boundary');
        await expect(phone.clock).toHaveText('20:15');
        await expect(phone.opened('Endless Feed')).toBeVisible();
    });

    test('can be stopped', async ({ launch, app }) => {
        await launch({ ...RUNNING, time: EVENING });
        await app.act('Focus', 'Start now', 'Start');
        await expect(app.overview).toContainText('3 apps shielded');
        await app.act('Focus', 'Stop now');
        await expect(app.overview).toContainText('Nothing shielded');
    });

    test('asks first on a strict schedule, then locks', async ({ launch, app }) => {
        await launch({ ...RUNNING_STRICT, time: EVENING });
        await app.act('Focus', 'Start now', 'Start');
        await expect(app.dialog).toContainText('Lock until 21:00?');
        await app.choose('Lock');
        await app.act('Focus');
        await tapDimmed(app.button('Stop now'));
        await expect(app.alert('Strict until 21:00')).toBeInViewport();
        await expect(app.card('Focus')).toContainText('Shielding now');
    });
});

test.describe('Pause', () => {
    test('skips today’s window, and Resume restores it', async ({ launch, app }) => {
        await launch(RUNNING);
        await app.act('Focus', 'Pause', 'Skip today’s window');
        await expect(app.card('Focus')).toContainText('Next: Tue 09:00');
        await expect(app.overview).toContainText('Nothing shielded');
        await app.tap('Resume Focus');
        await expect(app.overview).toContainText('3 apps shielded');
    });

    test('runs through a chosen date, and resumes with the app in the background', async ({
        launch,
        app,
        phone,
        panel,
    }) => {
        await launch(RUNNING);
        await app.act(
            'Focus',
            'Pause',
            'Pause through a date',
            'Next month',
            'Tuesday 5 February 2030',
            /^Pause through/,
        );
        await expect(app.card('Focus')).toContainText(/Resumes Wed.* 6.* 09:00/);
        await phone.expectOpens('Endless Feed');
        await panel.press('Next boundary');
        await expect(panel.root).toContainText('Wed 6 Feb 2030, 09:00');
        await expect(phone.shield).toBeVisible();
    });

    test('is refused while strict is running', async ({ launch, app }) => {
        await launch(RUNNING_STRICT);
        await app.act('Focus');
        await tapDimmed(app.button('Pause'));
        await expect(app.alert('Strict until 18:00')).toBeInViewport();
    });
});

test('A visible break counts down, and End break gives nothing back', async ({ launch, app, phone, panel }) => {
    await launch({ ...RUNNING, front: 'Endless Feed' });
    await phone.takeBreak();
    await phone.open('Stillhour');
    await expect(app.overview.getByRole('timer')).toHaveText('5:00 left');
    await panel.press('+1 min');
    await expect(app.overview.getByRole('timer')).toHaveText('4:00 left');
    await app.tap('End break for Focus');
    await expect(app.card('Focus')).toContainText('Shielding now');
    await phone.open('Endless Feed');
    await expect(phone.shield).toContainText('Breaks left today: 2');
});

test('All day runs midnight to midnight, with no gap between days', async ({ launch, app, phone, panel }) => {
    await launch({ time: '2030-01-07T23:59', schedules: [{ days: [1, 2] }] });
    await app.edit('Focus');
    await app.row('Time').click();
    await app.toggle('All day').click();
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('All day');
    await phone.expectShielded('Endless Feed');
    await panel.press('+1 min');
    await phone.expectShielded('Endless Feed');
    await panel.press('Next boundary');
    await expect(panel.root).toContainText('Wed 9 Jan 2030, 00:00');
    await expect(phone.opened('Endless Feed')).toBeVisible();
});

test('during the gap between breaks, a tap on the shield spends no break', async ({ launch, app, phone, panel }) => {
    await launch({ ...RUNNING, pro: true });
    await app.edit('Focus');
    await app.row('Breaks').click();
    await app.field('Minutes between breaks').fill('5');
    await app.tap('Save');
    await phone.open('Endless Feed');
    await phone.takeBreak();
    await panel.press('+5 min');

    const buttons = phone.shield.getByRole('button');
    await expect(buttons).toHaveText(['Take a break from 10:10', 'Close app']);
    await buttons.first().click();
    await panel.press('+5 min');
    await expect(buttons).toHaveText(['Take a 5-min break', 'Close app']);
    await expect(phone.shield).toContainText('Breaks left today: 2');
});

test('Presets fill a new draft in one tap', async ({ launch, app }) => {
    await launch();
    await app.tap('Create');
    for (const [name, days, time] of [
        ['Work', 'Mon–Fri', '09:00–17:00'],
        ['Study', 'Mon–Fri', '16:00–19:00'],
        ['Evening', 'Every day', '19:00–22:00'],
        ['Sleep', 'Every day', 'Mon 22:00 to Tue 07:00'],
    ]) {
        await app.tap(name);
        await expect(app.field('Name')).toHaveValue(name);
        await expect(app.row('Days')).toContainText(days);
        await expect(app.row('Time')).toContainText(time);
    }
});

test.describe('Duplicate', () => {
    test('creates a copy and keeps the original', async ({ launch, app }) => {
        await launch({ pro: true, schedules: [{ days: [6], endMin: 12 * 60 }] });
        await app.act('Focus', 'Duplicate');
        await app.tap('Save');
        await expect(app.card('Focus copy')).toContainText('Sat · 09:00–12:00');
        await expect(app.card(/^Focus/)).toContainText(['3 apps', '3 apps']);
    });

    test('respects the free limit', async ({ launch, app }) => {
        await launch(RUNNING);
        await app.act('Focus', 'Duplicate');
        await expect(app.paywall).toBeVisible();
    });
});

test('The week has an accessible name with each day’s windows', async ({ launch, app }) => {
    await launch({
        pro: true,
        schedules: [{}, { name: 'Night', days: [0], startMin: 22 * 60, endMin: 6 * 60, strict: true }],
    });
    await expect(app.week).toHaveAccessibleName(/Monday:[^.]*Strict 00:00 to 06:00/);
    await expect(app.week).toHaveAccessibleName(
        /Friday: Shielded 09:00 to 18:00\. Saturday: nothing shielded\. Sunday: Strict 22:00/,
    );
});

test('The week in the editor previews the draft', async ({ launch, app }) => {
    await launch(RUNNING);
    await app.edit('Focus');
    await app.row('Days').click();
    await app.day('Saturday').click();
    await expect(app.week).toHaveAccessibleName(/Saturday: Shielded 09:00 to 18:00/);
});

test('Break history shows the breaks of the last seven days', async ({ launch, app, phone, panel }) => {
    await launch({ ...RUNNING, front: 'Endless Feed' });
    for (const time of ['2030-01-07T11:00', '2030-01-07T12:00', '2030-01-09T10:00']) {
        await panel.setClock(time);
        await phone.takeBreak();
    }
    await phone.open('Stillhour');
    await app.act('Focus', 'Break history');
    await expect(app.dialog).toContainText('3 breaks in the last seven days');
    await expect(app.dialog.getByRole('img')).toHaveCount(7);
    for (const name of ['Monday: 2 breaks', 'Tuesday: 0 breaks', 'Today: 1 break']) {
        await expect(app.dialog.getByRole('img', { name })).toBeVisible();
    }
});

test('"Why isn’t it blocking?" lists four checks and the external causes', async ({ launch, app }) => {
    await launch(RUNNING);
    await app.tap('Settings');
    await app.tap('Why isn’t it blocking?');
    await expect(app.dialog.getByRole('group', { name: /: OK$/ })).toHaveCount(4);
    await expect(app.dialog).toContainText('Always Allowed');
});

test('"Why isn’t it blocking?" detects a missing shield and repairs it', async ({ launch, app, panel }) => {
    const repair = app.dialog.getByRole('button', { name: /^Repair/ });
    await launch(RUNNING);
    await app.tap('Settings');
    await app.tap('Why isn’t it blocking?');
    await expect(repair).toBeHidden();

    await panel.press('Drop shields');
    await repair.click();
    await expect(repair).toBeHidden();
    await app.choose('Close');
    await app.tap('Back');
    await expect(app.overview).toContainText('3 apps shielded');
});
