import { test as base, expect } from '@playwright/test';
import { panelPage } from './panelPage';
import { phonePage } from './phonePage';
import { injectSeed, type Seed } from './seed';

interface Fixtures {
    cleanConsole: void;
    /** Opens the preview on a phone that is already set up. */
    launch(seed?: Seed): Promise<void>;
    phone: ReturnType<typeof phonePage>;
    panel: ReturnType<typeof panelPage>;
}

export const test = base.extend<Fixtures>({
    cleanConsole: [
        async ({ page }, provide) => {
            const complaints: string[] = [];
            page.on('pageerror', error => complaints.push(error.stack ?? error.message));
            page.on('console', message => {
                if (['error', 'warning'].includes(message.type())) {
                    complaints.push(`${message.text()} (${message.location().url})`);
                }
            });
            await provide();
            expect(complaints, 'The browser console stays clean').toEqual([]);
        },
        { auto: true },
    ],
    launch: ({ page }, provide) =>
        provide(async seed => {
            await injectSeed(page, seed);
            await page.goto('/');
        }),
    phone: ({ page }, provide) => provide(phonePage(page)),
    panel: ({ page }, provide) => provide(panelPage(page)),
});

export { expect };
