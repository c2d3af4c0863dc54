import { getConsonantKey, getPhoneticKey } from './phoneticKeys';
import { isCommonWord, type IndexedWord, type PlaceIndex } from './placeIndex';
import { isNumber } from './tokenize';
import { listSynonyms, parseLetterNames } from './wordLists';

/** The highest similarity that each kind of match can reach. An identical spelling has 1. */
const SIMILARITY = {
  phonetic: 0.94,
  synonym: 0.92,
  /** A number matches in full only together with its neighbour, as a phrase. */
  loneNumber: 0.8,
  prefix: 0.95,
  typingError: 0.95,
  phoneticTypingError: 0.9,
  transliteratedConsonants: 0.96,
  consonants: 0.65,
};
const PHONETIC_PREFIX_FACTOR = 0.88;
const INNER_PREFIX_FACTOR = 0.85;
const MIN_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_LETTER_NAMES_LENGTH = 16;

export interface QueryTerm {
  spelling: string;
  /** The term ends the query, so the user may still be typing it. */
  isLast: boolean;
  /** The term is the concatenation of adjacent tokens. */
  isJoined: boolean;
  isTransliterated: boolean;
}

function listTranspositions(spelling: string): string[] {
  return Array.from(
    { length: spelling.length - 1 },
    (_, offset) =>
      spelling.slice(0, offset) +
      spelling.charAt(offset + 1) +
      spelling.charAt(offset) +
      spelling.slice(offset + 2),
  );
}

/** Returns the indexed words that `term` may stand for, each with a similarity from 0 to 1. */
export function findSimilarWords(index: PlaceIndex, term: QueryTerm): Map<IndexedWord, number> {
  const { spelling, isLast, isJoined, isTransliterated } = term;
  const { wordBySpelling, wordsByPhoneticKey, wordsByConsonantKey } = index;
  const phoneticKey = getPhoneticKey(spelling);
  const similarityByWord = new Map<IndexedWord, number>();

  function addWord(word: IndexedWord | undefined, similarity: number): void {
    if (word && similarity > (similarityByWord.get(word) ?? 0)) similarityByWord.set(word, similarity);
  }

  function addEquivalents(): void {
    addWord(wordBySpelling.get(spelling), isNumber(spelling) ? SIMILARITY.loneNumber : 1);
    wordsByPhoneticKey.get(phoneticKey)?.forEach((word) => addWord(word, SIMILARITY.phonetic));
    const initialisms =
      isTransliterated && spelling.length <= MAX_LETTER_NAMES_LENGTH ? parseLetterNames(spelling) : [];
    for (const synonym of [...listSynonyms(phoneticKey), ...initialisms]) {
      addWord(wordBySpelling.get(synonym), isNumber(spelling) ? SIMILARITY.loneNumber : SIMILARITY.synonym);
    }
  }

  function addCompletion(word: IndexedWord, factor: number): void {
    const typedFraction = Math.min(1, spelling.length / word.spelling.length);
    addWord(
      word,
      factor * (isLast ? 1 : INNER_PREFIX_FACTOR) * (SIMILARITY.prefix - 0.12 * (1 - typedFraction)),
    );
  }

  function addCompletions(): void {
    if (!isLast && spelling.length < MIN_PREFIX_LENGTH) return;
    for (const word of wordBySpelling.atPrefix(spelling).values()) addCompletion(word, 1);
    if (phoneticKey.length < MIN_PREFIX_LENGTH) return;
    for (const words of wordsByPhoneticKey.atPrefix(phoneticKey).values()) {
      words.forEach((word) => addCompletion(word, PHONETIC_PREFIX_FACTOR));
    }
  }

  function addCorrections(): void {
    if (spelling.length < MIN_LENGTH_FOR_ONE_EDIT - 1 || isCommonWord(index, spelling)) return;
    const similarity = SIMILARITY.typingError - 1 / spelling.length;
    for (const [word] of wordBySpelling.fuzzyGet(spelling, 1).values()) addWord(word, similarity);
    for (const transposition of listTranspositions(spelling))
      addWord(wordBySpelling.get(transposition), similarity);
    if (phoneticKey.length < MIN_LENGTH_FOR_ONE_EDIT) return;
    const maxEditCount =
      phoneticKey.length >= MIN_LENGTH_FOR_TWO_EDITS && !isJoined && !wordBySpelling.has(spelling) ? 2 : 1;
    for (const [words, editCount] of wordsByPhoneticKey.fuzzyGet(phoneticKey, maxEditCount).values()) {
      words.forEach((word) =>
        addWord(word, SIMILARITY.phoneticTypingError - (1.1 * editCount) / phoneticKey.length),
      );
    }
  }

  function addConsonantMatches(): void {
    const consonantKey = getConsonantKey(phoneticKey);
    if (consonantKey.length < (isTransliterated ? 2 : 4)) return;
    const similarity = isTransliterated
      ? SIMILARITY.transliteratedConsonants - 0.4 / consonantKey.length
      : SIMILARITY.consonants;
    wordsByConsonantKey.get(consonantKey)?.forEach((word) => addWord(word, similarity));
  }

  addEquivalents();
  if (!isNumber(spelling)) {
    addCompletions();
    addCorrections();
    addConsonantMatches();
  }
  return similarityByWord;
}
