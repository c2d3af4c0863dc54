import { getConsonantKey, getPhoneticKey } from '@/functions/src/gateways/geo/search/phoneticKeys';
import {
  findHomophones,
  isCommonWord,
  type IndexedWord,
  type PlaceIndex,
} from '@/functions/src/gateways/geo/search/placeIndex';
import { isNumber } from '@/functions/src/gateways/geo/search/tokenize';
import { listSynonyms, parseLetterNames } from '@/functions/src/gateways/geo/search/wordLists';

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
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

export interface QueryTerm {
  spelling: string;
  precedingToken?: string;
  /** The term ends the query, so the user may still be typing it. */
  isLast: boolean;
  /** The term is the concatenation of adjacent tokens. */
  isJoined: boolean;
  isTransliterated: boolean;
}

/** Lists each deletion, transposition, substitution and insertion. Looking these up is faster than a tree search. */
function listSingleEdits(spelling: string): string[] {
  const edits: string[] = [];
  for (let offset = 0; offset <= spelling.length; offset++) {
    const [head, tail, rest] = [
      spelling.slice(0, offset),
      spelling.slice(offset),
      spelling.slice(offset + 1),
    ];
    edits.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of ALPHABET) edits.push(head + letter + rest, head + letter + tail);
  }
  return edits;
}

/** Returns the indexed words that `term` may stand for, each with a similarity from 0 to 1. */
export function findSimilarWords(index: PlaceIndex, term: QueryTerm): Map<IndexedWord, number> {
  const { spelling, isLast, isJoined, isTransliterated } = term;
  const { wordBySpelling, spellingTree, wordsByConsonantKey } = index;
  const phoneticKey = getPhoneticKey(spelling);
  const phoneticTree = index.phoneticTrees.get(phoneticKey.charAt(0));
  const similarityByWord = new Map<IndexedWord, number>();

  function addWord(word: IndexedWord | undefined, similarity: number): void {
    if (word && similarity > (similarityByWord.get(word) ?? 0)) similarityByWord.set(word, similarity);
  }

  function addEquivalents(): void {
    addWord(wordBySpelling.get(spelling), isNumber(spelling) ? SIMILARITY.loneNumber : 1);
    phoneticTree?.get(phoneticKey)?.forEach((word) => addWord(word, SIMILARITY.phonetic));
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

  /** Thousands of words start with one or two given letters, so only names with the preceding token are tried. */
  function addShortCompletions(precedingToken: string): void {
    for (const nameId of findHomophones(index, precedingToken).flatMap(({ nameIds }) => nameIds)) {
      index.names[nameId]?.words.forEach(
        (word) => word.spelling.startsWith(spelling) && addCompletion(word, 1),
      );
    }
  }

  function addCompletions(): void {
    if (spelling.length < MIN_PREFIX_LENGTH && !isLast) return;
    if (spelling.length < MIN_PREFIX_LENGTH && term.precedingToken)
      return addShortCompletions(term.precedingToken);
    for (const word of spellingTree.atPrefix(spelling).values()) addCompletion(word, 1);
    if (!phoneticTree || phoneticKey.length < MIN_PREFIX_LENGTH) return;
    for (const words of phoneticTree.atPrefix(phoneticKey).values()) {
      words.forEach((word) => addCompletion(word, PHONETIC_PREFIX_FACTOR));
    }
  }

  function addCorrections(): void {
    if (spelling.length < MIN_LENGTH_FOR_ONE_EDIT - 1 || isCommonWord(index, spelling)) return;
    const similarity = SIMILARITY.typingError - 1 / spelling.length;
    if (!isJoined)
      for (const edit of listSingleEdits(spelling)) addWord(wordBySpelling.get(edit), similarity);
    if (!phoneticTree || phoneticKey.length < MIN_LENGTH_FOR_ONE_EDIT) return;
    const maxEditCount =
      phoneticKey.length >= MIN_LENGTH_FOR_TWO_EDITS && !isJoined && !wordBySpelling.has(spelling) ? 2 : 1;
    for (const [words, editCount] of phoneticTree.fuzzyGet(phoneticKey, maxEditCount).values()) {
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
