import { calculateSum } from '@/domain/statistics';
import { findSimilarWords } from '@/functions/src/gateways/geo/search/findSimilarWords';
import type { MatchTable } from '@/functions/src/gateways/geo/search/matchTable';
import {
  calculateWordWeight,
  getNumberedPhraseKey,
  type IndexedWord,
  type PlaceIndex,
} from '@/functions/src/gateways/geo/search/placeIndex';
import { isNumber } from '@/functions/src/gateways/geo/search/tokenize';

const MAX_JOINED_TOKEN_COUNT = 3;
const JOINED_FACTOR = 0.98;
const INITIALISM_SIMILARITY = 0.8;
/** A word of a place's locality or kind counts for this fraction of a word of its name. */
export const CONTEXT_FACTOR = 0.9;
const MIN_CONTEXT_SIMILARITY = 0.75;
const MAX_CONTEXT_WEIGHT = 0.9;
const MIN_CONTEXT_TERM_LENGTH = 2;

export interface QueryMatches {
  /** Valid until the next query on the same index. */
  table: MatchTable;
  /** The weights of the query tokens, which add up to 1. */
  tokenWeights: number[];
}

/** One query token, or adjacent ones read as a single word. */
interface Span {
  spelling: string;
  tokenMask: number;
  similarityByWord: Map<IndexedWord, number>;
}

interface ScoredPostings {
  nameIds: number[];
  /** Null for a match of the locality or kind, which covers no word of the name. */
  wordMasks: number[] | null;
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
    const similarityByWord = findSimilarWords(index, {
      spelling,
      precedingToken: tokens[start - 1],
      isLast,
      isJoined,
      isTransliterated,
    });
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
  const totalWeight = calculateSum(weights);
  return weights.map((weight) => weight / totalWeight);
}

function listScoredPostings(index: PlaceIndex, span: Span, weight: number): ScoredPostings[] {
  const { spelling, tokenMask, similarityByWord } = span;
  // A locality on its own must not match every place in it.
  const canMatchContext = weight < MAX_CONTEXT_WEIGHT && spelling.length >= MIN_CONTEXT_TERM_LENGTH;
  const scoredPostings: ScoredPostings[] = [];
  for (const [{ nameIds, wordMasks, contextGroups }, similarity] of similarityByWord) {
    const score = weight * similarity;
    scoredPostings.push({ nameIds, wordMasks, score, tokenMask });
    if (!canMatchContext || similarity < MIN_CONTEXT_SIMILARITY) continue;
    for (const group of contextGroups) {
      scoredPostings.push({ nameIds: group, wordMasks: null, score: score * CONTEXT_FACTOR, tokenMask });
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

  const table = index.matchTable;
  table.clear();
  for (const { nameIds, wordMasks, score, tokenMask } of scoredPostings) {
    nameIds.forEach((nameId, position) =>
      table.addScore(nameId, score, tokenMask, wordMasks?.[position] ?? 0),
    );
  }
  return { table, tokenWeights };
}
