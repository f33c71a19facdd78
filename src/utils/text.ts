// Hermes has it, but React Native does not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Code points, so that an emoji is never cut in half. */
export const characters = (text: string): string[] => Array.from(text);

export const utf8Length = (text: string): number => new TextEncoder().encode(text).length;

/** Zero on the Arabic, Persian, Devanagari and full-width number pads. */
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0xff10];

const asciiDigit = (character: string): string => {
    const digit = OTHER_ZEROS.map(zero => character.charCodeAt(0) - zero).find(value => value >= 0 && value <= 9);
    return String(digit ?? character);
};

/** The whole number that was typed, or NaN. */
export const typedNumber = (text: string): number => {
    const digits = characters(text.trim()).map(asciiDigit).join('');
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
};
