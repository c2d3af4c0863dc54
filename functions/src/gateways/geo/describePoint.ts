import { calculateDistanceM, type Point } from '@/domain/geo/point';

import type { PointDescription } from './geoService';
import { isAreaKind, PLACE_KINDS } from './placeKinds';
import type { PlaceRecord } from './placeList';

const MIN_METRES_PER_LATITUDE_DEGREE = 110_000;
const LANDMARK_RADIUS_M = 600;

/** Returns the place with the lowest distance ÷ radius, if that is below `maxRatio`. Radius 0 excludes a place. */
function findClosest(
  places: readonly PlaceRecord[],
  point: Point,
  getRadiusM: (place: PlaceRecord) => number,
  maxRatio = Infinity,
): PlaceRecord | undefined {
  let closest: PlaceRecord | undefined;
  let closestRatio = maxRatio;
  for (const place of places) {
    const radiusM = getRadiusM(place);
    const latitudeOffsetM = Math.abs(place.lat - point.lat) * MIN_METRES_PER_LATITUDE_DEGREE;
    if (radiusM === 0 || latitudeOffsetM > closestRatio * radiusM) continue;
    const ratio = calculateDistanceM(place, point) / radiusM;
    if (ratio < closestRatio) [closest, closestRatio] = [place, ratio];
  }
  return closest;
}

function getLocalityRadiusM({ kind }: PlaceRecord): number {
  return kind === 'city' ? 0 : (PLACE_KINDS[kind].areaRadiusM ?? 0);
}

function getCityRadiusM({ kind }: PlaceRecord): number {
  return kind === 'city' ? (PLACE_KINDS.city.areaRadiusM ?? 0) : 0;
}

function getLandmarkRadiusM({ kind, isCurated }: PlaceRecord): number {
  if (isAreaKind(kind)) return 0;
  return LANDMARK_RADIUS_M * (isCurated ? 1 : PLACE_KINDS[kind].prominence);
}

/** Returns the name of the neighbourhood, locality or town closest to `point`. */
export function findLocalityName(areas: readonly PlaceRecord[], point: Point): string {
  const locality = findClosest(areas, point, getLocalityRadiusM);
  if (!locality) throw new Error(`No locality found for ${point.lat}, ${point.lng} in ${areas.length} areas`);
  return locality.name;
}

function appendCityName(areas: readonly PlaceRecord[], point: Point, locality: string | undefined): string {
  const city = findClosest(areas, point, getCityRadiusM, 1);
  return [...new Set([locality, city?.name])].filter(Boolean).join(', ');
}

/** Returns the second line of a suggestion, such as "Koramangala, Bengaluru". */
export function getLocalityLabel(areas: readonly PlaceRecord[], place: PlaceRecord): string {
  if (!isAreaKind(place.kind)) {
    return appendCityName(areas, place, place.locality ?? findLocalityName(areas, place));
  }
  const town = findClosest(areas, place, ({ kind }) => Number(kind === 'town'));
  if (place.kind === 'town' || place.kind === 'city') return town?.locality ?? place.name;
  const parentName =
    place.kind === 'neighbourhood' && place.locality !== place.name ? place.locality : undefined;
  return appendCityName(areas, place, parentName) || (town ?? place).name;
}

export function describePoint(
  places: readonly PlaceRecord[],
  areas: readonly PlaceRecord[],
  point: Point,
): PointDescription {
  const landmark = findClosest(places, point, getLandmarkRadiusM, 1);
  const locality = findLocalityName(areas, point);
  return {
    label: `Near ${landmark?.name ?? locality}`,
    localityLabel: appendCityName(areas, point, locality),
  };
}
