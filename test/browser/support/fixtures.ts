import { test as base, expect } from '@playwright/test';
import { appPage } from './appPage';
import { panelPage } from './panelPage';
import { phonePage } from './phonePage';
import { injectSeed, type Seed } from './seed';

/** Reanimated logs this in development builds whenever the system setting is on. */
const REDUCED_MOTION_WARNING = '[Reanimated] Reduced motion setting is enabled';

interface Fixtures {
    cleanConsole: void;
    /** Opens the preview on a phone that is already set up. */
    launch(seed?: Seed): Promise<void>;
    app: ReturnType<typeof appPage>;
    phone: ReturnType<typeof phonePage>;
    panel: ReturnType<typeof panelPage>;
}

export const test = base.extend<Fixtures>({
    cleanConsole: [
        async ({ page }, provide) => {
            const consoleErrors: string[] = [];
            page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message));
            page.on('console', message => {
                if (
                    ['error', 'warning'].includes(message.type()) &&
                    !message.text().startsWith(REDUCED_MOTION_WARNING)
                ) {
                    consoleErrors.push(`${message.text().slice(0, 400)} (${message.location().url})`);
                }
            });
            await provide();
            expect(consoleErrors, 'The browser console stays clean').toEqual([]);
        },
        { auto: true },
    ],
    launch: ({ page }, provide) =>
        provide(async seed => {
            await injectSeed(page, seed);
            await page.goto('/');
        }),
    app: ({ page }, provide) => provide(appPage(page)),
    phone: ({ page }, provide) => provide(phonePage(page)),
    panel: ({ page }, provide) => provide(panelPage(page)),
});

export { expect };
