import { calculateDistanceM, type Point } from '@/domain/geo/point';

import { isAreaKind } from '../placeKinds';
import { listNames, type PlaceRecord } from '../placeList';
import { matchNames } from './matchNames';
import { getConsonantKey, getPhoneticKey } from './phoneticKeys';
import type { PlaceIndex } from './placeIndex';
import { rankMatches, type RankedPlace } from './rankMatches';
import { splitCompoundWord } from './splitCompoundWord';
import { hasIndicScript, tokenize } from './tokenize';

const MAX_RESULT_COUNT = 8;
/** These limits bound the work for any query. */
const MAX_QUERY_LENGTH = 200;
const MAX_TOKEN_COUNT = 10;
const MAX_TOKEN_LENGTH = 40;

const MIN_SCORE = 0.25;
const MIN_SPLIT_SCORE = 0.82;
const SPLIT_RANK_FACTOR = 0.96;
const MAX_RANK_DEFICIT = 0.55;
const DUPLICATE_DISTANCE_M = 300;
const AREA_DUPLICATE_DISTANCE_M = 2000;
const PIN_CODE_PATTERN = /^\d{6}$/;

interface Suggestion {
  place: PlaceRecord;
  nameKeys: string[];
}

/** A bus stop, junction or second centre that is named after an area duplicates that area. */
function isDuplicate(listed: Suggestion, { place, nameKeys }: Suggestion): boolean {
  const isAreaNamesake =
    isAreaKind(listed.place.kind) &&
    (isAreaKind(place.kind) || place.kind === 'bus_stop' || place.kind === 'junction');
  return (
    calculateDistanceM(listed.place, place) <
      (isAreaNamesake ? AREA_DUPLICATE_DISTANCE_M : DUPLICATE_DISTANCE_M) &&
    nameKeys.some((key) => listed.nameKeys.includes(key))
  );
}

function selectDistinctPlaces(rankedPlaces: RankedPlace[]): PlaceRecord[] {
  rankedPlaces.sort((first, second) => second.rank - first.rank);
  const minRank = (rankedPlaces[0]?.rank ?? 0) - MAX_RANK_DEFICIT;
  const suggestions: Suggestion[] = [];
  for (const { place, rank } of rankedPlaces) {
    if (rank < minRank || suggestions.length === MAX_RESULT_COUNT) break;
    const nameKeys = listNames(place).map((name) => getConsonantKey(getPhoneticKey(tokenize(name).join(''))));
    const suggestion = { place, nameKeys };
    if (!suggestions.some((listed) => isDuplicate(listed, suggestion))) suggestions.push(suggestion);
  }
  return suggestions.map(({ place }) => place);
}

/** Returns the places that best match `query`, preferring those close to `biasPoint`. */
export function searchPlaceIndex(index: PlaceIndex, query: string, biasPoint?: Point): PlaceRecord[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const isTransliterated = hasIndicScript(text);
  const tokens = tokenize(text)
    .filter((token) => !PIN_CODE_PATTERN.test(token))
    .slice(0, MAX_TOKEN_COUNT)
    .map((token) => token.slice(0, MAX_TOKEN_LENGTH));
  const rankedPlaces = rankMatches(matchNames(index, tokens, isTransliterated), MIN_SCORE, biasPoint);

  const splitTokens = tokens.flatMap((token) => splitCompoundWord(index, token));
  if (splitTokens.length > tokens.length && splitTokens.length <= MAX_TOKEN_COUNT) {
    const splitMatches = matchNames(index, splitTokens, isTransliterated);
    for (const { place, rank } of rankMatches(splitMatches, MIN_SPLIT_SCORE, biasPoint)) {
      rankedPlaces.push({ place, rank: rank * SPLIT_RANK_FACTOR });
    }
  }
  return selectDistinctPlaces(rankedPlaces);
}
