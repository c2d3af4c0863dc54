// The Indic script blocks from Devanagari to Malayalam are 128 code points apart, with digit zero at offset 0x66.
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0966-\u0d6f]/gu;
const INDIC_BLOCK_SIZE = 0x80;
const INDIC_ZERO_OFFSET = 0x66;

// Direction marks and zero-width spaces come with pasted text. U+200C and U+200D stay: Indic spelling uses them.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Removes invisible characters, and collapses each run of white space to one space. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Rewrites the digits of Indic scripts as ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(INDIC_DIGIT_PATTERN, (digit) =>
    String((digit.charCodeAt(0) % INDIC_BLOCK_SIZE) - INDIC_ZERO_OFFSET),
  );
}

/** Rewrites a code or document number in upper case, with ASCII digits and no separators. */
export function normalizeIdentifier(text: string): string {
  return normalizeDigits(normalizeLine(text))
    .replace(/[ ./\p{Pd}]/gu, '')
    .toUpperCase();
}
