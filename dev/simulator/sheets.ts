import type { Selection } from '../../src/types/schedule';
import type { SystemSheets } from '../../test/standIns/phone';

export type Sheet =
    | { kind: 'permission' | 'purchase'; answer(agreed: boolean): void }
    | { kind: 'picker'; current: Selection; answer(picked: Selection | null): void };

/** Turns the app's calls into a sheet to draw. As on iOS, a second can't be presented over the first. */
export const createSheets = (changed: () => void) => {
    let shown: Sheet | null = null;

    const show = (sheet: Sheet | null) => {
        shown = sheet;
        changed();
    };

    const ask = async <Answer>(sheetFor: (answer: (given: Answer) => void) => Sheet): Promise<Answer> => {
        if (shown) {
            throw new Error('Another sheet is already presented');
        }
        const given = await new Promise<Answer>(answer => show(sheetFor(answer)));
        show(null);
        return given;
    };

    const prompts: Omit<SystemSheets, 'openSettings'> = {
        askPermission: () => ask<boolean>(answer => ({ kind: 'permission', answer })),
        confirmPurchase: () => ask<boolean>(answer => ({ kind: 'purchase', answer })),
        pick: current => ask<Selection | null>(answer => ({ kind: 'picker', current, answer })),
    };

    return { prompts, shown: () => shown, abandon: () => show(null) };
};
