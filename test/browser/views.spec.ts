import { expect, test } from './support/fixtures';
import { scaleText } from './support/largeText';
import { findOverflowingText, findSmallTargets } from './support/layout';
import { openView, VIEWS } from './support/views';
import { findWcagViolations } from './support/wcag';

// The smallest screen that runs iOS 16, with Display Zoom on.
test.use({ viewport: { width: 320, height: 568 } });

for (const [name, view] of Object.entries(VIEWS)) {
    test.describe(name, () => {
        for (const appearance of ['dark', 'light'] as const) {
            test(`has no WCAG 2.2 AA violations in the ${appearance} theme`, async ({ launch, page }) => {
                await launch({ ...view.seed, appearance });
                await openView(page, view);
                await expect(page.locator('html')).toHaveCSS('color-scheme', appearance);
                expect(await findWcagViolations(page)).toEqual([]);
            });
        }

        test('fits 320 points, with 44-point targets and with text at 200%', async ({ launch, page, app }) => {
            await launch(view.seed);
            await openView(page, view);
            expect(await findSmallTargets(app.root)).toEqual([]);
            await scaleText(app.root, 2);
            expect(await findOverflowingText(app.root)).toEqual([]);
        });
    });
}
