import type { Locator } from '@playwright/test';

interface Fiber {
    return: Fiber | null;
    type: unknown;
    memoizedProps?: { maxFontSizeMultiplier?: number };
}

/** Emulates iOS Dynamic Type: multiplies each font size by `scale`, up to that text's `maxFontSizeMultiplier`. */
export const scaleText = (app: Locator, scale: number): Promise<void> =>
    app.evaluate((root, requestedScale) => {
        // react-native-web drops the prop before the DOM, so it is read from the element's React fiber.
        const getMaxScale = (element: Element) => {
            const hostFiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber;
            for (let fiber = hostFiber.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
                if (fiber.memoizedProps?.maxFontSizeMultiplier) {
                    return fiber.memoizedProps.maxFontSizeMultiplier;
                }
            }
            return Infinity;
        };
        for (const element of root.querySelectorAll<HTMLElement>('[dir="auto"], input')) {
            const { fontSize, lineHeight } = getComputedStyle(element);
            const factor = Math.min(requestedScale, getMaxScale(element));
            element.style.fontSize = `calc(${fontSize} * ${factor})`;
            element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
        }
    }, scale);
