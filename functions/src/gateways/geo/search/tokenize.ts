import Sanscript from '@indic-transliteration/sanscript';

const DEVANAGARI_BLOCK_START = 0x900;
const INDIC_BLOCK_SIZE = 0x80;
/** The nine Unicode blocks from Devanagari to Malayalam, which share one layout. */
const INDIC_TEXT_PATTERN = /[\u0900-\u0d7f]+/g;
const TOKEN_PATTERN = /\d+|\p{L}+/gu;
/** English, Kannada and Hindi ordinal suffixes. */
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|rd| ?(?:nd|th|ne|va[nm]?|vi[nm]?))\b/g;

function transliterateWord(word: string): string {
  const devanagari = Array.from(word, (character) =>
    String.fromCharCode(DEVANAGARI_BLOCK_START + (character.charCodeAt(0) % INDIC_BLOCK_SIZE)),
  )
    .join('')
    // IAST has no nukta and no candra vowels.
    .replaceAll('\u093c', '')
    .replaceAll('\u0949', '\u094b')
    .replaceAll('\u0945', '\u0947')
    .replaceAll('\u0911', '\u0913');
  return Sanscript.t(devanagari, 'devanagari', 'iast')
    .replace(/[ṃ~](?=[^pbm])/g, 'n')
    .replace(/[śṣ]/g, 'sh')
    .replaceAll('c', 'ch')
    .replaceAll('ṛ', 'ri');
}

export function hasIndicScript(text: string): boolean {
  return text.search(INDIC_TEXT_PATTERN) >= 0;
}

function convertToLatin(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(INDIC_TEXT_PATTERN, transliterateWord)
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
}

/**
 * Splits `text` into lower-case Latin words and numbers. Ordinals become numbers and consecutive
 * initials become one token: "R.T. Nagar 2nd Block" gives rt, nagar, 2, block.
 */
export function tokenize(text: string): string[] {
  const normalizedText = convertToLatin(text)
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1');
  const tokens: string[] = [];
  let followsInitial = false;
  for (const token of normalizedText.match(TOKEN_PATTERN) ?? []) {
    const isInitial = token.length === 1 && !isNumber(token);
    tokens.push(isInitial && followsInitial ? `${tokens.pop()}${token}` : token);
    followsInitial = isInitial;
  }
  return tokens;
}

export function isNumber(token: string): boolean {
  return /^\d/.test(token);
}
