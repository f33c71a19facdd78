// Hermes has it, but React Native does not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Code points, so that an emoji is never cut in half. */
export const characters = (text: string): string[] => Array.from(text);

export const utf8Length = (text: string): number => new TextEncoder().encode(text).length;
