import { startProductionPreview } from '../test/browser/support/productionPreview';
import { RUNNING, THREE_APPS } from '../test/browser/support/seed';
import { openView, type View, VIEWS } from '../test/browser/support/views';

const SCREENSHOTS: Record<string, View> = {
    home: VIEWS.home,
    editor: VIEWS['editor-days'],
    shield: { seed: { ...RUNNING, front: THREE_APPS[0] }, expectedText: 'Breaks left today' },
    break: { ...VIEWS['home-break'], seed: { ...VIEWS['home-break'].seed, appearance: 'light' } },
};

const generateScreenshots = async () => {
    const preview = await startProductionPreview('screenshots');
    for (const [name, view] of Object.entries(SCREENSHOTS)) {
        const page = await preview.createPage(view.seed, {
            viewport: { width: 390, height: 844 },
            deviceScaleFactor: 1.5,
        });
        await page.goto('/');
        await openView(page, view);
        await page.screenshot({ path: `docs/screenshots/${name}.png` });
    }
    await preview.close();
};

generateScreenshots();
