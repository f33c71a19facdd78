import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import path from 'node:path';
import { findChromium } from './findChromium';
import { injectSeed, type Seed } from './seed';

/** Builds the preview for production and serves it to Chromium, for scripts that run outside the test runner. */
export const startProductionPreview = async (outputDirectory: string) => {
    const { build, preview } = await import('vite');
    const config = {
        configFile: path.resolve(__dirname, '../../../dev/vite.config.mts'),
        logLevel: 'error' as const,
        build: { outDir: `../build/${outputDirectory}` },
        preview: { port: 0 },
    };
    await build(config);
    const server = await preview(config);
    const browser = await chromium.launch({ executablePath: findChromium() });
    return {
        /** Returns a page with `seed` injected. Call `goto('/')` to load it. */
        async createPage(seed: Seed, options: BrowserContextOptions): Promise<Page> {
            const page = await browser.newPage({ baseURL: server.resolvedUrls?.local[0], ...options });
            // tsx wraps named functions in this helper, including those that are sent to the page.
            await page.addInitScript('globalThis.__name = value => value');
            await injectSeed(page, seed);
            return page;
        },
        close: () => Promise.all([browser.close(), server.close()]),
    };
};
