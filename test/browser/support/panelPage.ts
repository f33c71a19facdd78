import type { Page } from '@playwright/test';
import type { PurchaseResult } from '../../../src/types/ports';

/** The simulator's controls beside the phone. */
export const panelPage = (page: Page) => {
    const root = page.getByRole('complementary', { name: 'Simulator' });
    const press = (name: string) => root.getByRole('button', { name, exact: true }).click();
    return {
        root,
        press,
        report: root.getByRole('status'),
        toggle: (name: string) => root.getByRole('switch', { name }),
        setZone: (zone: string) => root.getByLabel('Time zone').selectOption(zone),
        setStoreOutcome: (outcome: PurchaseResult) => root.getByLabel('Outcome').selectOption(outcome),

        async setClock(time: string) {
            await root.getByLabel('Date and time').fill(time);
            await press('Set clock');
        },
    };
};
