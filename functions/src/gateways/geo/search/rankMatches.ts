import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { MAX_TRIP_DISTANCE_M } from '@/domain/ride/tripLimits';

import { isAreaKind, PLACE_KINDS } from '../placeKinds';
import type { PlaceRecord } from '../placeList';
import { CONTEXT_FACTOR, sumTokenWeights, type NameMatch, type QueryMatches } from './matchNames';

/** Terms of the rank, relative to a match of the whole query, which counts 1. */
const NAME_COVERAGE_WEIGHT = 0.22;
const FIRST_WORD_BONUS = 0.03;
const PROMINENCE_WEIGHT = 0.2;
const CURATED_BONUS = 0.08;
const DISTANCE_WEIGHT = 0.04;
/** Riders cross the city for a well-known place, but mean the closest branch of a chain. */
const WELL_KNOWN_DISTANCE_WEIGHT = 0.03;
const OUT_OF_RANGE_PENALTY = 0.25;

const DISTANCE_SCALE_M = 2000;
const MAX_SCORE_DEFICIT = 0.35;
const MAX_CANDIDATE_COUNT = 40;
const MAX_ANCHOR_COUNT = 4;
const MIN_ANCHOR_SIMILARITY = 0.78;
const LANDMARK_ANCHOR_RADIUS_M = 400;
const TOWN_ANCHOR_RADIUS_M = 10_000;

export interface RankedPlace {
  place: PlaceRecord;
  rank: number;
}

function isWellKnown({ kind, isCurated = false }: PlaceRecord): boolean {
  return isCurated || isAreaKind(kind);
}

function calculateNameCoverage({ name, wordMask }: NameMatch): number {
  let matchedWeight = 0;
  let totalWeight = 0;
  name.words.forEach(({ weight }, position) => {
    totalWeight += weight;
    if (wordMask & (1 << position)) matchedWeight += weight;
  });
  return matchedWeight && matchedWeight / totalWeight;
}

function isWholeNameMatched({ name, wordMask }: NameMatch): boolean {
  return wordMask !== 0 && wordMask === (1 << name.words.length) - 1;
}

function isFirstWordMatched({ name, wordMask }: NameMatch): boolean {
  return Boolean(wordMask & (name.words[0]?.spelling === 'the' ? 0b10 : 0b1));
}

function calculateRelevance(match: NameMatch): number {
  const { kind, isCurated } = match.name.place;
  const bonus =
    NAME_COVERAGE_WEIGHT * calculateNameCoverage(match) +
    (isFirstWordMatched(match) ? FIRST_WORD_BONUS : 0) +
    PROMINENCE_WEIGHT * PLACE_KINDS[kind].prominence +
    (isCurated ? CURATED_BONUS : 0);
  return match.score * (1 + bonus);
}

function calculateDistancePenalty(match: NameMatch, biasPoint: Point | undefined): number {
  if (!biasPoint) return 0;
  const distanceM = calculateDistanceM(match.name.place, biasPoint);
  const weight = isWellKnown(match.name.place) ? WELL_KNOWN_DISTANCE_WEIGHT : DISTANCE_WEIGHT;
  const penalty = weight * Math.log1p(Math.min(distanceM, MAX_TRIP_DISTANCE_M) / DISTANCE_SCALE_M);
  const isNamedInFull = match.score > 0.999 && isWholeNameMatched(match);
  return distanceM > MAX_TRIP_DISTANCE_M && !isNamedInFull ? penalty + OUT_OF_RANGE_PENALTY : penalty;
}

/** Returns the `count` best of `matches` in order, without sorting the rest. */
function selectBestMatches(
  matches: readonly NameMatch[],
  count: number,
  biasPoint: Point | undefined,
): { match: NameMatch; rank: number }[] {
  const best: { match: NameMatch; rank: number }[] = [];
  for (const match of matches) {
    const minRank = best[count - 1]?.rank ?? -Infinity;
    const relevance = calculateRelevance(match);
    if (relevance <= minRank) continue;
    const rank = relevance - calculateDistancePenalty(match, biasPoint);
    if (rank <= minRank) continue;
    best.splice(best.findLastIndex((other) => other.rank >= rank) + 1, 0, { match, rank });
    best.splice(count);
  }
  return best;
}

function getAnchorRadiusM({ kind }: PlaceRecord): number {
  return kind === 'town' ? TOWN_ANCHOR_RADIUS_M : (PLACE_KINDS[kind].areaRadiusM ?? LANDMARK_ANCHOR_RADIUS_M);
}

/**
 * An anchor is an area or curated landmark that part of the query names in full, as in "kfc near forum
 * mall". Places around it match those tokens too: fully within its radius, and not at all at twice that.
 */
function addAnchorScores({ matches, tokenWeights }: QueryMatches, biasPoint: Point | undefined): void {
  if (tokenWeights.length < 2) return;
  const candidates = matches.filter(
    (match) =>
      isWholeNameMatched(match) &&
      isWellKnown(match.name.place) &&
      match.score >= MIN_ANCHOR_SIMILARITY * sumTokenWeights(tokenWeights, match.tokenMask),
  );
  const anchors = selectBestMatches(candidates, MAX_ANCHOR_COUNT, biasPoint).map(({ match }) => ({
    ...match,
  }));
  for (const anchor of anchors) {
    const radiusM = getAnchorRadiusM(anchor.name.place);
    for (const match of matches) {
      if (match.tokenMask & anchor.tokenMask || match.wordMask === 0) continue;
      const proximity = Math.min(1, 2 - calculateDistanceM(match.name.place, anchor.name.place) / radiusM);
      if (proximity <= 0) continue;
      match.score += anchor.score * CONTEXT_FACTOR * proximity;
      match.tokenMask |= anchor.tokenMask;
    }
  }
}

/** Ranks the matches that score at least `minScore` by match quality, prominence and distance. */
export function rankMatches(
  queryMatches: QueryMatches,
  minScore: number,
  biasPoint: Point | undefined,
): RankedPlace[] {
  addAnchorScores(queryMatches, biasPoint);
  const bestScore = queryMatches.matches.reduce((best, { score }) => Math.max(best, score), 0);
  const scoreThreshold = Math.max(minScore, bestScore - MAX_SCORE_DEFICIT);
  const matches = queryMatches.matches.filter(({ score }) => score >= scoreThreshold);
  return selectBestMatches(matches, MAX_CANDIDATE_COUNT, biasPoint).map(({ match, rank }) => ({
    place: match.name.place,
    rank,
  }));
}
