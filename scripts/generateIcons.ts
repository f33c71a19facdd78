import { chromium } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { MARK } from '../src/assets/mark';
import { DARK_PALETTE } from '../src/theme/dark';
import { findChromium } from '../test/browser/support/findChromium';

const { canvas, positive, surface } = DARK_PALETTE;

const MARK_ELEMENTS = [
    `<path d="${MARK.sun}" fill="${positive}"/>`,
    ...[MARK.ring, MARK.water].map(
        ({ path, width }) =>
            `<path d="${path}" fill="none" stroke="${positive}" stroke-width="${width}" stroke-linecap="round"/>`,
    ),
].join('');

const buildSvg = (elements: string) =>
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}">${elements}</svg>\n`;

const buildTileSvg = (markScale: number, cornerRadius: number) => {
    const offset = ((MARK.size * (1 - markScale)) / 2).toFixed(1);
    return buildSvg(
        `<linearGradient id="tile" x2="0" y2="1"><stop stop-color="${surface}"/><stop offset="1" stop-color="${canvas}"/></linearGradient>` +
            `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#tile)"/>` +
            `<g transform="translate(${offset} ${offset}) scale(${markScale})">${MARK_ELEMENTS}</g>`,
    );
};

const IMAGE_SETS = [
    'ios/Stillhour/Images.xcassets/LaunchMark.imageset',
    'ios/StillhourShield/Images.xcassets/ShieldMark.imageset',
];

const PNG_FILES = [
    // App Store Connect rejects an icon with an alpha channel. iOS rounds the corners itself.
    {
        path: 'ios/Stillhour/Images.xcassets/AppIcon.appiconset/icon.png',
        svg: buildTileSvg(0.72, 0),
        size: 1024,
        transparent: false,
    },
    ...IMAGE_SETS.flatMap(directory =>
        [2, 3].map(scale => ({
            path: `${directory}/mark@${scale}x.png`,
            svg: buildSvg(MARK_ELEMENTS),
            size: MARK.size * scale,
            transparent: true,
        })),
    ),
];

const generateIcons = async () => {
    await writeFile('dev/public/favicon.svg', buildTileSvg(0.86, 26));

    const browser = await chromium.launch({ executablePath: findChromium() });
    for (const { path, svg, size, transparent } of PNG_FILES) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
        await page.screenshot({ path, omitBackground: transparent });
    }
    await browser.close();
};

generateIcons();
