import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { isAreaKind } from '@/functions/src/gateways/geo/placeKinds';
import { listNames, type PlaceRecord } from '@/functions/src/gateways/geo/placeList';
import { matchNames } from '@/functions/src/gateways/geo/search/matchNames';
import { getConsonantKey, getPhoneticKey } from '@/functions/src/gateways/geo/search/phoneticKeys';
import type { PlaceIndex } from '@/functions/src/gateways/geo/search/placeIndex';
import { rankMatches, type RankedPlace } from '@/functions/src/gateways/geo/search/rankMatches';
import { splitCompoundWord } from '@/functions/src/gateways/geo/search/splitCompoundWord';
import { hasIndicScript, tokenize } from '@/functions/src/gateways/geo/search/tokenize';

const MAX_RESULT_COUNT = 8;
/** These limits bound the work for any query. */
const MAX_QUERY_LENGTH = 200;
const MAX_TOKEN_COUNT = 10;
const MAX_TOKEN_LENGTH = 40;

const MIN_SCORE = 0.25;
/** Below this rank of the best place, the query is tried again with its compound words split. */
const CONFIDENT_RANK = 1.15;
const MIN_SPLIT_SCORE = 0.82;
/** A split below MIN_SPLIT_SCORE still counts if it exceeds the best unsplit match by this. */
const MIN_SPLIT_SCORE_GAIN = 0.15;
const SPLIT_RANK_FACTOR = 0.96;
const MAX_RANK_DEFICIT = 0.55;
const DUPLICATE_DISTANCE_M = 300;
const AREA_DUPLICATE_DISTANCE_M = 2000;
const PIN_CODE_PATTERN = /^\d{6}$/;

function listNameKeys(place: PlaceRecord): string[] {
  return listNames(place)
    .filter((name) => name === place.name || !hasIndicScript(name))
    .map((name) => getConsonantKey(getPhoneticKey(tokenize(name).join(''))));
}

/** A bus stop, junction or second centre that is named after an area duplicates that area. */
function isDuplicate(listed: PlaceRecord, place: PlaceRecord): boolean {
  const isAreaNamesake =
    isAreaKind(listed.kind) &&
    (isAreaKind(place.kind) || place.kind === 'bus_stop' || place.kind === 'junction');
  if (calculateDistanceM(listed, place) > (isAreaNamesake ? AREA_DUPLICATE_DISTANCE_M : DUPLICATE_DISTANCE_M))
    return false;
  const listedKeys = listNameKeys(listed);
  return listNameKeys(place).some((key) => listedKeys.includes(key));
}

function selectDistinctPlaces(rankedPlaces: RankedPlace[]): PlaceRecord[] {
  rankedPlaces.sort((first, second) => second.rank - first.rank);
  const minRank = (rankedPlaces[0]?.rank ?? 0) - MAX_RANK_DEFICIT;
  const places: PlaceRecord[] = [];
  for (const { place, rank } of rankedPlaces) {
    if (rank < minRank || places.length === MAX_RESULT_COUNT) break;
    if (!places.includes(place) && !places.some((listed) => isDuplicate(listed, place))) places.push(place);
  }
  return places;
}

/** Returns the places that best match `query`, preferring those close to `biasPoint`. */
export function searchPlaceIndex(index: PlaceIndex, query: string, biasPoint?: Point): PlaceRecord[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const isTransliterated = hasIndicScript(text);
  const tokens = tokenize(text)
    .filter((token) => !PIN_CODE_PATTERN.test(token))
    .slice(0, MAX_TOKEN_COUNT)
    .map((token) => token.slice(0, MAX_TOKEN_LENGTH));
  const matches = matchNames(index, tokens, isTransliterated);
  const rankedPlaces = rankMatches(index, matches, MIN_SCORE, biasPoint);

  if ((rankedPlaces[0]?.rank ?? 0) >= CONFIDENT_RANK) return selectDistinctPlaces(rankedPlaces);

  const splitTokens = tokens.flatMap((token) => splitCompoundWord(index, token));
  if (splitTokens.length > tokens.length && splitTokens.length <= MAX_TOKEN_COUNT) {
    const minScore =
      rankedPlaces.length > 0
        ? Math.min(MIN_SPLIT_SCORE, matches.table.bestScore + MIN_SPLIT_SCORE_GAIN)
        : MIN_SPLIT_SCORE;
    const splitMatches = matchNames(index, splitTokens, isTransliterated);
    for (const { place, rank } of rankMatches(index, splitMatches, minScore, biasPoint)) {
      rankedPlaces.push({ place, rank: rank * SPLIT_RANK_FACTOR });
    }
  }
  return selectDistinctPlaces(rankedPlaces);
}
