import SearchableMap from 'minisearch/SearchableMap';

import { PLACE_KINDS } from '@/functions/src/gateways/geo/placeKinds';
import { isWellKnown, listNames, type PlaceRecord } from '@/functions/src/gateways/geo/placeList';
import { MatchTable } from '@/functions/src/gateways/geo/search/matchTable';
import { getConsonantKey, getPhoneticKey } from '@/functions/src/gateways/geo/search/phoneticKeys';
import { hasIndicScript, isNumber, tokenize } from '@/functions/src/gateways/geo/search/tokenize';
import { STOP_WORDS } from '@/functions/src/gateways/geo/search/wordLists';

/** Word positions are stored as bits of a 16-bit mask. */
const MAX_NAME_WORD_COUNT = 16;
const MAX_INITIALISM_LENGTH = 6;
const STOP_WORD_WEIGHT = 0.5;
const MIN_COMMON_WORD_FREQUENCY = 100;
const BASE_WORD_WEIGHT = 3;

/** Parallel arrays: the names that contain a term, and the word positions that it covers in each. */
export interface Postings {
  nameIds: number[];
  wordMasks: number[];
}

export interface IndexedWord extends Postings {
  spelling: string;
  /** Lists of name ids whose place has this word in its locality or among the keywords of its kind. */
  contextGroups: number[][];
  weight: number;
}

/** A place's name or one of its aliases. Its id is its index in PlaceIndex.names. */
export interface IndexedName {
  place: PlaceRecord;
  words: IndexedWord[];
}

/**
 * An inverted index on MiniSearch's radix tree, which provides the prefix and edit-distance lookups.
 * Ranking needs the word positions of each match, which MiniSearch's document index does not keep.
 */
export interface PlaceIndex {
  names: IndexedName[];
  wordBySpelling: Map<string, IndexedWord>;
  spellingTree: SearchableMap<IndexedWord>;
  /** One tree for each first letter, which makes edit-distance lookups several times faster. */
  phoneticTrees: Map<string, SearchableMap<IndexedWord[]>>;
  wordsByConsonantKey: Map<string, IndexedWord[]>;
  postingsByInitialism: Map<string, Postings>;
  postingsByNumberedPhrase: Map<string, Postings>;
  /** By name id: the mask of all its words if the name is of a well-known place, otherwise -1. */
  anchorWordMasks: number[];
  /** Reused by every query. */
  matchTable: MatchTable;
}

function getOrInsert<Value>(
  map: Map<string, Value>,
  key: string,
  createValue: (key: string) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = createValue(key)));
  return value;
}

function createPostings(): Postings {
  return { nameIds: [], wordMasks: [] };
}

function createWord(spelling: string): IndexedWord {
  return { spelling, nameIds: [], wordMasks: [], contextGroups: [], weight: 0 };
}

function addPosting(postings: Postings, nameId: number, wordMask: number): void {
  postings.nameIds.push(nameId);
  postings.wordMasks.push(wordMask);
}

/** Indexes "Mahatma Gandhi Road" under mg and mgr. */
function addInitialisms(index: PlaceIndex, tokens: readonly string[], nameId: number): void {
  let initialism = '';
  tokens.forEach((token, position) => {
    if (STOP_WORDS.has(token)) return;
    initialism += token.charAt(0);
    if (initialism.length < 2 || initialism.length > MAX_INITIALISM_LENGTH) return;
    addPosting(
      getOrInsert(index.postingsByInitialism, initialism, createPostings),
      nameId,
      (2 << position) - 1,
    );
  });
}

/** Returns the same key for "4th Block" and "Block 4". */
export function getNumberedPhraseKey(tokens: readonly string[]): string {
  return tokens.toSorted().join(' ');
}

function addNumberedPhrases(index: PlaceIndex, tokens: readonly string[], nameId: number): void {
  if (!tokens.some(isNumber)) return;
  for (let position = 0; position < tokens.length - 1; position++) {
    const pair = tokens.slice(position, position + 2);
    if (!pair.some(isNumber)) continue;
    addPosting(
      getOrInsert(index.postingsByNumberedPhrase, getNumberedPhraseKey(pair), createPostings),
      nameId,
      0b11 << position,
    );
  }
}

/** Returns the importance of a word that occurs in `frequency` names: a constant plus its inverse document frequency. */
export function calculateWordWeight(index: PlaceIndex, spelling: string, frequency: number): number {
  if (STOP_WORDS.has(spelling)) return STOP_WORD_WEIGHT;
  return BASE_WORD_WEIGHT + Math.log1p(index.names.length / (frequency + 5));
}

export function findHomophones(index: PlaceIndex, spelling: string): IndexedWord[] {
  const phoneticKey = getPhoneticKey(spelling);
  return index.phoneticTrees.get(phoneticKey.charAt(0))?.get(phoneticKey) ?? [];
}

/** A word that many names contain is taken as typed: it is neither corrected nor split. */
export function isCommonWord(index: PlaceIndex, spelling: string): boolean {
  return (index.wordBySpelling.get(spelling)?.nameIds.length ?? 0) >= MIN_COMMON_WORD_FREQUENCY;
}

export function buildPlaceIndex(places: readonly PlaceRecord[]): PlaceIndex {
  const index: PlaceIndex = {
    names: [],
    wordBySpelling: new Map(),
    spellingTree: new SearchableMap(),
    phoneticTrees: new Map(),
    wordsByConsonantKey: new Map(),
    postingsByInitialism: new Map(),
    postingsByNumberedPhrase: new Map(),
    anchorWordMasks: [],
    matchTable: new MatchTable(places.reduce((nameCount, place) => nameCount + listNames(place).length, 0)),
  };
  const nameIdsByContext = new Map<string, number[]>();

  for (const place of places) {
    for (const name of listNames(place)) {
      const nameId = index.names.length;
      const tokens = tokenize(name).slice(0, MAX_NAME_WORD_COUNT);
      const words = tokens.map((token) => getOrInsert(index.wordBySpelling, token, createWord));
      words.forEach((word, position) => addPosting(word, nameId, 1 << position));
      if (tokens.length > 2 && !hasIndicScript(name)) addInitialisms(index, tokens, nameId);
      addNumberedPhrases(index, tokens, nameId);
      getOrInsert(nameIdsByContext, PLACE_KINDS[place.kind].keywords, () => []).push(nameId);
      if (place.locality) getOrInsert(nameIdsByContext, place.locality, () => []).push(nameId);
      index.names.push({ place, words });
      index.anchorWordMasks.push(isWellKnown(place) && words.length > 0 ? (1 << words.length) - 1 : -1);
    }
  }

  for (const [context, nameIds] of nameIdsByContext) {
    for (const token of tokenize(context))
      getOrInsert(index.wordBySpelling, token, createWord).contextGroups.push(nameIds);
  }

  for (const word of index.wordBySpelling.values()) {
    const phoneticKey = getPhoneticKey(word.spelling);
    word.weight = calculateWordWeight(index, word.spelling, word.nameIds.length);
    index.spellingTree.set(word.spelling, word);
    const phoneticTree = getOrInsert(
      index.phoneticTrees,
      phoneticKey.charAt(0),
      () => new SearchableMap<IndexedWord[]>(),
    );
    phoneticTree.fetch(phoneticKey, () => []).push(word);
    getOrInsert(index.wordsByConsonantKey, getConsonantKey(phoneticKey), () => []).push(word);
  }
  return index;
}
