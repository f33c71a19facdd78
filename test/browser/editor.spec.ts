import { INVALID } from '../../src/constants/strings';
import { type appPage, tapDimmed } from './support/appPage';
import { expect, test } from './support/fixtures';
import { RUNNING, THREE_APPS } from './support/seed';

type Edit = (app: ReturnType<typeof appPage>) => Promise<void>;

const INVALID_INPUTS: Record<string, { message: string; enterInvalidValue: Edit; enterValidValue: Edit }> = {
    'a blank name': {
        message: INVALID.nameBlank,
        enterInvalidValue: app => app.field('Name').fill('   '),
        enterValidValue: app => app.field('Name').fill('Focus'),
    },
    'a 41-character name': {
        message: INVALID.nameTooLong,
        enterInvalidValue: app => app.field('Name').fill('x'.repeat(41)),
        enterValidValue: app => app.field('Name').fill('x'.repeat(40)),
    },
    'no days': {
        message: INVALID.noDays,
        async enterInvalidValue(app) {
            await app.row('Days').click();
            await app.day('Monday').click();
        },
        enterValidValue: app => app.day('Sunday').click(),
    },
    'equal times': {
        message: INVALID.equalTimes,
        enterInvalidValue: app => app.setTime('End time', '07:05'),
        enterValidValue: app => app.setTime('End time', '18:00'),
    },
    '11 breaks': {
        message: INVALID.breaksPerDay,
        async enterInvalidValue(app) {
            await app.row('Breaks').click();
            await app.field('Breaks per day').fill('11');
        },
        enterValidValue: app => app.field('Breaks per day').fill('10'),
    },
    'an empty pick': {
        message: INVALID.noItems,
        enterInvalidValue: app => app.pick(THREE_APPS),
        enterValidValue: app => app.pick(['Tiny Clips']),
    },
};

for (const [input, { message, enterInvalidValue, enterValidValue }] of Object.entries(INVALID_INPUTS)) {
    test(`Save rejects ${input} with a message, and keeps the draft`, async ({ launch, app }) => {
        await launch({ pro: true, schedules: [{ days: [1] }] });
        await app.edit('Focus');
        await app.row('Time').click();
        await app.setTime('Start time', '07:05');

        await enterInvalidValue(app);
        await expect(app.alert(message)).toBeVisible();
        await tapDimmed(app.button('Save'));
        await expect(app.heading('Edit schedule')).toBeVisible();

        await enterValidValue(app);
        await app.tap('Save');
        await expect(app.button(/^Edit .*07:05–18:00/)).toBeVisible();
    });
}

test('Save with a corrupt store shows an error, and keeps the draft', async ({ launch, app, panel }) => {
    await launch(RUNNING);
    await app.edit('Focus');
    await app.field('Name').fill('Mornings');
    await panel.press('Corrupt stored data');
    await app.tap('Save');
    await expect(app.alert('couldn’t be saved')).toBeInViewport();
    await expect(app.field('Name')).toHaveValue('Mornings');
});

test('leaving the editor with changes asks for confirmation', async ({ launch, app }) => {
    await launch(RUNNING);
    await app.edit('Focus');
    await app.tap('Back');
    await app.edit('Focus');
    await app.field('Name').fill('Mornings');
    await app.tap('Back');
    await expect(app.dialog).toContainText('Discard your changes?');
    await app.choose('Cancel');
    await expect(app.field('Name')).toHaveValue('Mornings');

    await app.tap('Back');
    await app.choose('Discard');
    await expect(app.card('Focus')).toBeVisible();
});

test('a cancelled picker changes nothing', async ({ launch, app, phone }) => {
    await launch(RUNNING);
    await app.edit('Focus');
    await app.row('Choose apps').click();
    await phone.picker.getByRole('checkbox', { name: 'Hot Takes' }).uncheck();
    await phone.picker.getByRole('button', { name: 'Cancel' }).click();
    await app.tap('Save');
    await expect(app.card('Focus')).toContainText('3 apps');
});

test('a double tap on Save creates one schedule', async ({ launch, app, page }) => {
    await launch({ pro: true });
    await app.tap('Create');
    await app.pick(THREE_APPS);
    await app.button('Save').dblclick();
    await expect(app.card('Focus')).toBeVisible();
    await page.reload();
    await expect(app.card(/^Focus/)).toHaveCount(1);
});

test('an expanded row scrolls into view on a small screen', async ({ launch, app, page }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await launch(RUNNING);
    await app.edit('Focus');
    await app.row('Breaks').click();
    await expect(app.field('Minutes between breaks')).toBeInViewport({ ratio: 1 });
});

test('a double tap on Delete leaves its confirmation open', async ({ launch, app }) => {
    await launch(RUNNING);
    await app.edit('Focus');
    await app.button('Delete schedule').dblclick();
    await app.choose('Cancel');
    await expect(app.heading('Edit schedule')).toBeVisible();
});
