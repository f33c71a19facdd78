import { expect, type Locator, type Page } from '@playwright/test';
import { TIME_STEP_MINUTES } from '../../../src/constants/limits';
import { phonePage } from './phonePage';

/** A dimmed control still answers a tap, with the reason. Playwright would wait for it to be enabled. */
export const tapDimmed = async (control: Locator) => {
    await control.hover();
    await control.click({ force: true });
};

/** Stillhour's own screens. Those under the top one stay in the page, hidden, and are left out. */
export const appPage = (page: Page) => {
    const root = page.getByRole('region', { name: 'Stillhour', exact: true });
    const named = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
        root.getByRole(role, { name, exact: true });
    const button = named('button');
    const tap = (name: string | RegExp) => button(name).click();
    const dialog = root.getByRole('dialog');
    const choose = (name: string | RegExp) => dialog.getByRole('button', { name, exact: true }).click();
    const row = (title: 'Choose apps' | 'Days' | 'Time' | 'Breaks') => button(new RegExp(`^${title}`));

    return {
        root,
        button,
        tap,
        dialog,
        /** Taps a button in the open dialog. */
        choose,
        heading: named('heading'),
        card: named('group'),
        field: named('textbox'),
        toggle: named('switch'),
        day: named('checkbox'),
        option: named('radio'),
        overview: named('region')('Right now'),
        week: named('img')(/^Your week/),
        paywall: named('heading')('Stillhour Pro'),
        row,
        text: (text: string) => root.getByText(text).filter({ visible: true }),
        /** A notice, or a message beside a field. */
        alert: (text: string) => root.getByRole('alert').filter({ hasText: text }),
        edit: (name: string) => tap(new RegExp(`^Edit ${name}:`)),
        dismissNotice: () => root.getByRole('button').getByRole('alert').click(),
        buy: () => tap(/^Buy/),

        async pick(names: string[]) {
            await row('Choose apps').click();
            await phonePage(page).finishPicking(names);
        },

        /** Goes through a card's menu. */
        async act(name: string, ...choices: (string | RegExp)[]) {
            await tap(`Actions for ${name}`);
            for (const choice of choices) {
                await choose(choice);
            }
        },

        async removeAll() {
            await tap('Remove all shields and schedules');
            await choose('Remove all');
        },

        /** With the Time row open, on a 24-hour clock. */
        async setTime(label: 'Start time' | 'End time', time: string) {
            const [hour, minute] = time.split(':').map(Number);
            await tap(new RegExp(`^${label}`));
            for (const [name, steps] of Object.entries({ Hour: hour, Minute: minute / TIME_STEP_MINUTES })) {
                await page.getByRole('dialog', { name: label }).getByRole('spinbutton', { name }).press('Home');
                for (let step = 0; step < steps; step++) {
                    await page.keyboard.press('ArrowUp');
                }
            }
            await page.keyboard.press('Escape');
            await expect(button(`${label}, ${time}`)).toBeVisible();
        },
    };
};
