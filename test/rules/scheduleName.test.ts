import * as v from 'valibot';
import { INVALID } from '../../src/constants/strings';
import { draftSchema } from '../../src/rules/draft';
import { unusedName } from '../../src/rules/scheduleName';
import { draftWith } from './samples';

const FAMILY = '👨\u200D👩\u200D👧';

const parseName = (name: string) => v.parse(draftSchema, draftWith({ name })).name;

test.each([
    ['is trimmed', ' \u00A0Deep work\t ', 'Deep work'],
    ['has a line feed turned into a space', 'Deep\nwork', 'Deep work'],
    ['has CRLF turned into one space', 'Deep\r\nwork', 'Deep work'],
    ['has Unicode line breaks turned into spaces', 'a\u2028b\u2029c\u0085d', 'a b c d'],
    ['loses a lone surrogate', 'Sleep \uD83D', 'Sleep'],
    ['is normalized to NFC', 'Cafe\u0301', 'Caf\u00E9'],
    ['keeps the joiners inside an emoji', FAMILY, FAMILY],
    ['keeps format specifiers and markup', '%@ {n} <b>', '%@ {n} <b>'],
])('a name %s', (_, typed, expected) => {
    expect(parseName(typed)).toBe(expected);
});

test.each([
    ['nothing', ''],
    ['spaces and line breaks', ' \n\u3000'],
    ['zero-width characters', '\u200B\u200D\u2060\uFEFF'],
    ['direction marks', '\u200F\u202E'],
    ['a soft hyphen', '\u00AD'],
    ['a variation selector', '\uFE0F'],
    ['a Hangul filler', '\u3164'],
    ['a blank Braille pattern', '\u2800'],
    ['an object replacement character', '\uFFFC'],
    ['annotation marks', '\uFFF9\uFFFA\uFFFB'],
])('a name that consists of %s is blank', (_, typed) => {
    expect(() => parseName(typed)).toThrow(INVALID.nameBlank);
});

describe.each(['a', '字', '😴', 'e\u0301'])('the length limit for %s', character => {
    test('admits 40, not counting the spaces around them', () => {
        expect(parseName(` ${character.repeat(40)} `)).toBe(character.repeat(40).normalize());
    });

    test('rejects 41', () => {
        expect(() => parseName(character.repeat(41))).toThrow(INVALID.nameTooLong);
    });
});

describe('a suggested name', () => {
    test('has no number while it is free', () => {
        expect(unusedName(['Sleep'], 'Work')).toBe('Work');
    });

    test('takes the lowest free number', () => {
        expect(unusedName(['Work copy', 'Work copy 2', 'Work copy 4'], 'Work', ' copy')).toBe('Work copy 3');
    });

    test('is truncated to fit its suffix and number', () => {
        expect(unusedName([`${'a'.repeat(35)} copy`], 'a'.repeat(40), ' copy')).toBe(`${'a'.repeat(33)} copy 2`);
    });

    test('keeps an emoji that just fits', () => {
        expect(unusedName([], `${'a'.repeat(33)}🇳🇴bbbbb`, ' copy')).toBe(`${'a'.repeat(33)}🇳🇴 copy`);
    });

    test.each(['🇳🇴', '👍🏽', '1\uFE0F\u20E3', FAMILY])('drops %s whole when only part of it fits', emoji => {
        expect(unusedName([], 'a'.repeat(34) + emoji, ' copy')).toBe(`${'a'.repeat(34)} copy`);
    });
});
