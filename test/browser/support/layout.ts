import type { Locator } from '@playwright/test';

const CONTROL_SELECTOR = '[role=button], [role=switch], [role=checkbox], [role=radio], input';
const MIN_TARGET_SIZE = 44;

/** Returns the name and size of each control below the minimum target size. */
export const findSmallTargets = (app: Locator): Promise<string[]> =>
    app
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(
            (controls: HTMLElement[], minSize) =>
                controls
                    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
                    .map(control => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`),
            MIN_TARGET_SIZE,
        );

/** Returns each text that overflows its own box, or the left or right edge of the viewport. */
export const findOverflowingText = (app: Locator): Promise<string[]> =>
    app
        .locator('[dir="auto"]:not(input)')
        .filter({ visible: true })
        .evaluateAll((texts: HTMLElement[]) =>
            texts
                .filter(text => {
                    const { left, right } = text.getBoundingClientRect();
                    const overflowX = text.scrollWidth - text.clientWidth;
                    const overflowY = text.scrollHeight - text.clientHeight;
                    // Glyphs from fallback fonts can be a few pixels taller than the line.
                    const toleranceY = parseFloat(getComputedStyle(text).fontSize) / 3;
                    return left < 0 || right > window.innerWidth || overflowX > 1 || overflowY > toleranceY;
                })
                .map(text => text.innerText),
        );

export const getCenter = (target: Locator) =>
    target.evaluate(element => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
    });
