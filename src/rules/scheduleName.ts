import { NAME_MAX_LENGTH } from '../constants/limits';
import { characters } from '../utils/text';

const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
/** Half an emoji, which would make the whole plan unreadable to Swift. */
const LONE_SURROGATES = /\p{Cs}/gu;
const INVISIBLE = /[\s\u2800\uFFFC\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
/** A flag, or a code point with its marks, skin tone, tags and joined parts. Hermes has no `Intl.Segmenter`. */
const GRAPHEMES = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;

export const cleanName = (typed: string): string =>
    typed.replace(LONE_SURROGATES, '').replace(LINE_BREAKS_AND_CONTROLS, ' ').normalize().trim();

export const isVisible = (name: string): boolean => name.replace(INVISIBLE, '') !== '';

export const fitsNameLimit = (name: string): boolean => characters(name).length <= NAME_MAX_LENGTH;

/** The longest prefix of at most `maxLength` code points that splits no grapheme. */
const truncateName = (name: string, maxLength: number): string => {
    let prefix = '';
    for (const grapheme of name.match(GRAPHEMES) ?? []) {
        if (characters(prefix + grapheme).length > maxLength) {
            break;
        }
        prefix += grapheme;
    }
    return prefix;
};

/** `base` and `suffix`, shortened to fit and numbered if that name is taken. */
export const unusedName = (taken: string[], base: string, suffix = ''): string => {
    const names = new Set(taken);
    for (let count = 1; ; count++) {
        const ending = count === 1 ? suffix : `${suffix} ${count}`;
        const name = truncateName(base, NAME_MAX_LENGTH - ending.length).trimEnd() + ending;
        if (!names.has(name)) {
            return name;
        }
    }
};
