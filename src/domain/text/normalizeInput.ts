/** Longer text is refused before any pattern runs on it. */
export const MAX_INPUT_LENGTH = 2000;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Unicode normalization would append a footnote mark to the number before it. */
const SUPERSCRIPT_DIGITS = /[⁰¹²³⁴⁵⁶⁷⁸⁹]/g;

/** The Latin-1 characters in a URL. `decodeURIComponent` accepts every match. */
const PERCENT_ENCODED_CHARACTER = /%[0-7][\da-f]|%c[23]%[89ab][\da-f]/gi;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Lower-cases typed or pasted text and replaces typographic characters with plain ones. */
export function normalizeInput(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PERCENT_ENCODED_CHARACTER, decodeURIComponent)
    .replace(SUPERSCRIPT_DIGITS, ' ')
    .replace(DASHES, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”„″«»]/g, '"')
    .normalize('NFKC')
    .toLowerCase();
}
