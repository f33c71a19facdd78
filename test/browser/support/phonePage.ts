import { expect, type Page } from '@playwright/test';

/** The simulated iPhone around the app. */
export const phonePage = (page: Page) => {
    const launcher = page.getByRole('region', { name: 'Home screen' });
    const shield = page.getByRole('region', { name: 'Shield', exact: true });
    const picker = page.getByRole('dialog', { name: 'Choose apps' });
    const purchaseSheet = page.getByRole('dialog', { name: 'Confirm purchase' });
    const permissionPrompt = page.getByRole('alertdialog', { name: 'Access Screen Time' });
    const opened = (name: string) => page.getByRole('region', { name, exact: true });
    const homeIndicator = page.getByRole('button', { name: 'Go to home screen' });
    const goHome = () => homeIndicator.click();

    const open = async (name: string) => {
        await goHome();
        await launcher.getByRole('button', { name }).click();
    };

    return {
        launcher,
        homeIndicator,
        shield,
        picker,
        purchaseSheet,
        permissionPrompt,
        dimmedIcons: launcher.getByRole('button', { name: /, shielded$/ }),
        clock: page.getByRole('timer', { name: 'Phone clock' }),
        screenTimeSwitch: page.getByRole('switch', { name: 'Screen Time access' }),
        opened,
        goHome,
        open,
        pay: () => purchaseSheet.getByRole('button', { name: 'Pay' }).click(),
        answerPermission: (name: 'Continue' | 'Don’t Allow') => permissionPrompt.getByRole('button', { name }).click(),
        takeBreak: () => shield.getByRole('button', { name: /^Take a \d+-min break$/ }).click(),

        /** Taps each line of the open picker, then Done. */
        async finishPicking(names: string[]) {
            for (const name of names) {
                await picker.getByRole('checkbox', { name, exact: true }).click();
            }
            await picker.getByRole('button', { name: 'Done' }).click();
        },

        async closeShield() {
            await shield.getByRole('button', { name: 'Close app' }).click();
            await expect(launcher).toBeVisible();
        },

        async expectShielded(name: string) {
            await open(name);
            await expect(shield).toBeVisible();
            await expect(opened(name)).toBeHidden();
        },

        async expectOpens(name: string) {
            await open(name);
            await expect(opened(name)).toBeVisible();
        },
    };
};
