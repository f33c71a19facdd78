import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { findChromium } from './support/findChromium';

const root = path.resolve(__dirname, '../..');
const port = Number(process.env.BROWSER_TEST_PORT ?? 5189);
const url = `http://localhost:${port}`;
const vite = `--config dev/vite.config.mts --mode development --outDir ../build/browser-tests/${port}`;

export default defineConfig({
    testMatch: '*.spec.ts',
    outputDir: path.join(root, `test-results/browser-${port}`),
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        baseURL: url,
        viewport: { width: 1280, height: 900 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        // A development build keeps React's warnings, and loads as one file where the dev server sends hundreds.
        command: `npx vite build ${vite} --minify false --logLevel error && npx vite preview ${vite} --port ${port} --strictPort`,
        env: { NODE_ENV: 'development' },
        cwd: root,
        url,
        timeout: 180_000,
    },
});
