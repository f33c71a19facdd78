import path from 'node:path';
import { LOCAL_PRICE } from '../../dev/localBilling';
import { expect, test } from './support/fixtures';
import { THREE_APPS } from './support/seed';

test('a first launch reaches a working three-app schedule in at most 9 taps', async ({ page, app, phone }) => {
    let tapCount = 0;
    await page.exposeFunction('countTap', () => tapCount++);
    await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
    await page.goto('/');
    await expect(app.text(LOCAL_PRICE)).toBeInViewport();

    await app.tap('Allow Screen Time');
    await phone.answerPermission('Continue');
    await app.tap('Create');
    await app.row('Choose apps').click();
    await expect(phone.picker).toBeVisible();
    const tapCountBeforePicker = tapCount;
    await phone.finishPicking(THREE_APPS);
    await expect.poll(() => tapCount - tapCountBeforePicker).toBe(4);
    await app.tap('Save');

    await expect(app.card('Focus')).toContainText('Shielding now');
    expect(tapCount).toBeLessThanOrEqual(9);
    await phone.goHome();
    await expect(phone.dimmedIcons).toHaveText(THREE_APPS);
});

test('a first visit on a Saturday starts on Monday morning, and the clock runs', async ({ page, phone, panel }) => {
    await page.clock.install({ time: '2030-01-05T21:00:00Z' });
    await page.goto('/');
    await expect(panel.root).toContainText('Mon 7 Jan 2030, 10:0');
    await page.clock.fastForward('03:00:00');
    await expect(phone.clock).toHaveText(/^13:0/);
});

test('with the store unreachable, onboarding shows an error and can be completed', async ({ launch, app, phone }) => {
    await launch({ onboarded: false, prepare: ({ state }) => (state.billing.outcome = 'unavailable') });
    await expect(app.text('Store unavailable, try later')).toBeVisible();
    await app.tap('Allow Screen Time');
    await phone.answerPermission('Continue');
    await expect(app.heading('No schedules yet')).toBeVisible();
});

test('the dev server starts cold with one page load, all from localhost', async ({ page, app, phone }, testInfo) => {
    const { createServer } = await import('vite');
    const server = await createServer({
        configFile: path.resolve(__dirname, '../../dev/vite.config.mts'),
        cacheDir: testInfo.outputPath('node_modules/.vite'),
        server: { port: 0, watch: null },
        logLevel: 'error',
    });
    const requests: { host: string; isNavigation: boolean }[] = [];
    page.on('request', request =>
        requests.push({ host: new URL(request.url()).hostname, isNavigation: request.isNavigationRequest() }),
    );
    try {
        await server.listen();
        await page.goto(String(server.resolvedUrls?.local[0]));
        await app.tap('Allow Screen Time');
        await expect(phone.permissionPrompt).toBeVisible();
        await page.waitForLoadState('networkidle');
        expect(requests.filter(({ isNavigation }) => isNavigation)).toHaveLength(1);
        expect(requests.filter(({ host }) => host !== 'localhost')).toEqual([]);
    } finally {
        await page.close();
        await server.close();
    }
});
