import { NAME_MAX_LENGTH } from '../constants/limits';
import { characters } from '../utils/text';

const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
/** Half an emoji, which would make the whole plan unreadable to Swift. */
const LONE_SURROGATES = /\p{Cs}/gu;
const INVISIBLE = /[\s\u2800\p{Default_Ignorable_Code_Point}]/gu;

export const cleanName = (typed: string): string =>
    typed.replace(LONE_SURROGATES, '').replace(LINE_BREAKS_AND_CONTROLS, ' ').normalize().trim();

export const isVisible = (name: string): boolean => name.replace(INVISIBLE, '') !== '';

export const fitsNameLimit = (name: string): boolean => characters(name).length <= NAME_MAX_LENGTH;

/** `base` and `suffix`, shortened to fit and numbered if that name is taken. */
export const unusedName = (taken: string[], base: string, suffix = ''): string => {
    const names = new Set(taken);
    for (let count = 1; ; count++) {
        const ending = count === 1 ? suffix : `${suffix} ${count}`;
        const stem = characters(base).slice(0, NAME_MAX_LENGTH - ending.length);
        const name = stem.join('').trimEnd() + ending;
        if (!names.has(name)) {
            return name;
        }
    }
};
