import { findSimilarWords } from './findSimilarWords';
import {
  calculateWordWeight,
  getNumberedPhraseKey,
  type IndexedName,
  type IndexedWord,
  type PlaceIndex,
  type Postings,
} from './placeIndex';
import { isNumber } from './tokenize';

const MAX_JOINED_TOKEN_COUNT = 3;
const JOINED_FACTOR = 0.98;
const INITIALISM_SIMILARITY = 0.8;
/** A word of a place's locality or kind counts for this fraction of a word of its name. */
export const CONTEXT_FACTOR = 0.9;
const MIN_CONTEXT_SIMILARITY = 0.75;
const MIN_CONTEXT_TERM_LENGTH = 2;

export interface NameMatch {
  name: IndexedName;
  /** The sum of weight × similarity over the matched query tokens: 1 if all match exactly. */
  score: number;
  /** One bit for each matched token of the query. */
  tokenMask: number;
  /** One bit for each matched word of the name. */
  wordMask: number;
}

export interface QueryMatches {
  matches: NameMatch[];
  /** The weights of the query tokens, which add up to 1. */
  tokenWeights: number[];
}

/** One query token, or adjacent ones read as a single word. */
interface Span {
  spelling: string;
  tokenMask: number;
  similarityByWord: Map<IndexedWord, number>;
}

interface ScoredPostings extends Postings {
  score: number;
  tokenMask: number;
}

export function sumTokenWeights(tokenWeights: readonly number[], tokenMask: number): number {
  return tokenWeights.reduce((sum, weight, position) => sum + (tokenMask & (1 << position) ? weight : 0), 0);
}

function listSpans(
  index: PlaceIndex,
  tokens: readonly string[],
  tokenCount: number,
  isTransliterated: boolean,
): Span[] {
  return tokens.flatMap((_, start) => {
    const parts = tokens.slice(start, start + tokenCount);
    const isJoined = tokenCount > 1;
    const tokenMask = ((1 << tokenCount) - 1) << start;
    if (parts.length < tokenCount) return [];
    if (isJoined && parts.some(isNumber)) {
      return { spelling: getNumberedPhraseKey(parts), tokenMask, similarityByWord: new Map() };
    }
    const spelling = parts.join('');
    const isLast = start + tokenCount === tokens.length;
    const similarityByWord = findSimilarWords(index, { spelling, isLast, isJoined, isTransliterated });
    if (isJoined) {
      for (const [word, similarity] of similarityByWord) {
        // An edit must not absorb a whole token: "orion m" is not a misspelling of "orion".
        if (parts.includes(word.spelling)) similarityByWord.delete(word);
        else similarityByWord.set(word, similarity * JOINED_FACTOR);
      }
    }
    return { spelling, tokenMask, similarityByWord };
  });
}

/** Weighs each token like the most frequent of its closest words, so that "raod" counts as little as "road". */
function calculateTokenWeights(index: PlaceIndex, tokenSpans: readonly Span[]): number[] {
  const weights = tokenSpans.map(({ spelling, similarityByWord }) => {
    let frequency = 0;
    for (const [word, similarity] of similarityByWord) {
      frequency = Math.max(frequency, word.nameIds.length * similarity ** 6);
    }
    return calculateWordWeight(index, spelling, frequency);
  });
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

function listScoredPostings(index: PlaceIndex, span: Span, weight: number): ScoredPostings[] {
  const { spelling, tokenMask, similarityByWord } = span;
  const scoredPostings: ScoredPostings[] = [];
  for (const [{ nameIds, wordMasks, contextGroups }, similarity] of similarityByWord) {
    const score = weight * similarity;
    scoredPostings.push({ nameIds, wordMasks, score, tokenMask });
    if (similarity < MIN_CONTEXT_SIMILARITY || spelling.length < MIN_CONTEXT_TERM_LENGTH) continue;
    for (const group of contextGroups) {
      scoredPostings.push({ nameIds: group, wordMasks: [], score: score * CONTEXT_FACTOR, tokenMask });
    }
  }
  const initialism = index.postingsByInitialism.get(spelling);
  if (initialism) scoredPostings.push({ ...initialism, score: weight * INITIALISM_SIMILARITY, tokenMask });
  const phrase = index.postingsByNumberedPhrase.get(spelling);
  if (phrase) scoredPostings.push({ ...phrase, score: weight, tokenMask });
  return scoredPostings;
}

/** Aligns `tokens` with every name greedily, best score first, using each token and each name word once. */
export function matchNames(
  index: PlaceIndex,
  tokens: readonly string[],
  isTransliterated: boolean,
): QueryMatches {
  const spans = listSpans(index, tokens, 1, isTransliterated);
  const tokenWeights = calculateTokenWeights(index, spans);
  for (let tokenCount = 2; tokenCount <= MAX_JOINED_TOKEN_COUNT; tokenCount++) {
    spans.push(...listSpans(index, tokens, tokenCount, isTransliterated));
  }
  const scoredPostings = spans
    .flatMap((span) => listScoredPostings(index, span, sumTokenWeights(tokenWeights, span.tokenMask)))
    .sort((first, second) => second.score - first.score);

  const matches: NameMatch[] = [];
  // Holds each name's index in `matches` plus 1. A typed array is several times faster than a Map here.
  const matchNumbers = new Uint32Array(index.names.length);
  for (const { nameIds, wordMasks, score, tokenMask } of scoredPostings) {
    nameIds.forEach((nameId, position) => {
      const wordMask = wordMasks[position] ?? 0;
      const matchNumber = matchNumbers[nameId];
      const match = matchNumber ? matches[matchNumber - 1] : undefined;
      if (!match) {
        const name = index.names[nameId];
        if (name) matchNumbers[nameId] = matches.push({ name, score, tokenMask, wordMask });
      } else if (!(match.tokenMask & tokenMask) && !(match.wordMask & wordMask)) {
        match.score += score;
        match.tokenMask |= tokenMask;
        match.wordMask |= wordMask;
      }
    });
  }
  return { matches, tokenWeights };
}
