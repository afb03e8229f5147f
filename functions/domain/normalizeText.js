const LINE_END_PATTERN = /\r\n?/g;
const NO_BREAK_SPACE_PATTERN = /[\u00A0\u202F]/g;

/** Control characters other than tab and line feed, and the zero-width spaces. */
const INVISIBLE_PATTERN = /[\u0000-\u0008\u000B-\u001F\u007F\u200B\uFEFF]/g;

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Half of a surrogate pair, as a cut emoji leaves, has no UTF-8 form that Firestore can store. */
function replaceLoneSurrogate(surrogates) {
  return surrogates.length === 2 ? surrogates : '\uFFFD';
}

/** Gives text that looks the same one spelling, whichever program it was copied from. */
export function normalizeText(text) {
  return text
    .replace(LINE_END_PATTERN, '\n')
    .replace(NO_BREAK_SPACE_PATTERN, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(SURROGATE_PATTERN, replaceLoneSurrogate)
    .normalize('NFC');
}
