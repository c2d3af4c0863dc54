import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { MAX_TRIP_DISTANCE_M } from '@/domain/ride/tripLimits';
import { PLACE_KINDS } from '@/functions/src/gateways/geo/placeKinds';
import { isWellKnown, type PlaceRecord } from '@/functions/src/gateways/geo/placeList';
import { getLatitudeOffsetM } from '@/functions/src/gateways/geo/proximityIndex';
import {
  CONTEXT_FACTOR,
  sumTokenWeights,
  type QueryMatches,
} from '@/functions/src/gateways/geo/search/matchNames';
import type { Match, MatchTable } from '@/functions/src/gateways/geo/search/matchTable';
import type { IndexedName, PlaceIndex } from '@/functions/src/gateways/geo/search/placeIndex';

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
const MAX_CANDIDATE_COUNT = 30;
const MAX_ANCHOR_COUNT = 4;
const MIN_ANCHOR_SIMILARITY = 0.78;
const LANDMARK_ANCHOR_RADIUS_M = 400;
const TOWN_ANCHOR_RADIUS_M = 10_000;

export interface RankedPlace {
  place: PlaceRecord;
  rank: number;
}

interface NameMatch extends Match {
  name: IndexedName;
}

function listNameMatches(
  index: PlaceIndex,
  table: MatchTable,
  isIncluded: (nameId: number) => boolean,
): NameMatch[] {
  const matches: NameMatch[] = [];
  for (const nameId of table.matchedNameIds) {
    const name = isIncluded(nameId) && index.names[nameId];
    if (!name) continue;
    const { score, tokenMask, wordMask } = table.getMatch(nameId);
    matches.push({ name, score, tokenMask, wordMask });
  }
  return matches;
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
function addAnchorScores(
  index: PlaceIndex,
  { table, tokenWeights }: QueryMatches,
  minScore: number,
  biasPoint: Point | undefined,
): void {
  const allTokensMask = (1 << tokenWeights.length) - 1;
  const candidates = listNameMatches(
    index,
    table,
    (nameId) => table.getMatch(nameId).wordMask === index.anchorWordMasks[nameId],
  ).filter(
    ({ score, tokenMask }) => score >= MIN_ANCHOR_SIMILARITY * sumTokenWeights(tokenWeights, tokenMask),
  );
  for (const { match: anchor } of selectBestMatches(candidates, MAX_ANCHOR_COUNT, biasPoint)) {
    if (anchor.tokenMask === allTokensMask) continue;
    const center = anchor.name.place;
    const radiusM = getAnchorRadiusM(center);
    const anchorScore = anchor.score * CONTEXT_FACTOR;
    for (const nameId of table.matchedNameIds) {
      const { score, tokenMask, wordMask } = table.getMatch(nameId);
      if (tokenMask & anchor.tokenMask || wordMask === 0 || score + anchorScore < minScore) continue;
      const place = index.names[nameId]?.place;
      if (!place || getLatitudeOffsetM(place, center) > 2 * radiusM) continue;
      const proximity = Math.min(1, 2 - calculateDistanceM(place, center) / radiusM);
      if (proximity > 0) table.addScore(nameId, anchorScore * proximity, anchor.tokenMask, 0);
    }
  }
}

/** Ranks the matches that score at least `minScore` by match quality, prominence and distance. */
export function rankMatches(
  index: PlaceIndex,
  queryMatches: QueryMatches,
  minScore: number,
  biasPoint: Point | undefined,
): RankedPlace[] {
  const { table } = queryMatches;
  const scoreThreshold = Math.max(minScore, table.bestScore - MAX_SCORE_DEFICIT);
  addAnchorScores(index, queryMatches, scoreThreshold, biasPoint);
  const matches = listNameMatches(index, table, (nameId) => table.getMatch(nameId).score >= scoreThreshold);
  return selectBestMatches(matches, MAX_CANDIDATE_COUNT, biasPoint).map(({ match, rank }) => ({
    place: match.name.place,
    rank,
  }));
}
