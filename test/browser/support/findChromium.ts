import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = (): string => {
    const { CHROMIUM_PATH, PATH = '' } = process.env;
    const onPath = PATH.split(path.delimiter).flatMap(folder => NAMES.map(name => path.join(folder, name)));
    const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(candidate => existsSync(candidate));
    if (!found) {
        throw new Error(
            CHROMIUM_PATH
                ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, but there is no such file.`
                : 'The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH to a Chromium or Chrome program.',
        );
    }
    return found;
};
