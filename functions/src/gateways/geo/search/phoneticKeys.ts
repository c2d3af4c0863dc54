const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/tion/g, 'shan'],
  [/dge/g, 'j'],
  [/^ch(?=r)|(?<=^s|^te)ch/, 'k'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/z/g, 'j'],
  [/ou|[ao]w(?![aeiou])/g, 'au'],
  [/w/g, 'v'],
  [/([^aeiou])h+/g, '$1'],
  // Speech shortens the suffix -ahalli, as in Marathalli.
  [/(?<=.{3})ahal/g, 'al'],
  [/ee|y(?![aeiouy])/g, 'i'],
  [/oo/g, 'u'],
  [/(\D)\1+/g, '$1'],
  [/(?<=.{4})am$|(?<=.{3})[aeu]$/, ''],
];

/**
 * Returns a key that is equal for the usual romanisations of one Indian name. It ignores aspiration,
 * vowel length, doubled letters and the ending: Malleshwaram, Malleswara and Mallesvar share a key.
 */
export function getPhoneticKey(spelling: string): string {
  return REPLACEMENTS.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), spelling);
}

/** Reduces a phonetic key to its consonants, which survive writing an English word in an Indian script. */
export function getConsonantKey(phoneticKey: string): string {
  return phoneticKey
    .replace(/^y?[aeiou]/, '_')
    .replace(/[aeiouy]/g, '')
    .replace(/[gj]/g, 'j')
    .replace(/(\D)\1+/g, '$1');
}
