import type { PointDescription } from '@/domain/api/placeOperations';
import type { Point } from '@/domain/geo/point';
import { NEAR_LABEL_PREFIX } from '@/domain/places/placeLabels';
import { isAreaKind, PLACE_KINDS, type PlaceKind } from '@/functions/src/gateways/geo/placeKinds';
import type { PlaceRecord } from '@/functions/src/gateways/geo/placeList';
import { ProximityIndex } from '@/functions/src/gateways/geo/proximityIndex';

/** How far a curated landmark lends its name to a point. Other places reach a fraction of this. */
const LANDMARK_RADIUS_M = 600;

export type AreaIndex = Record<'cities' | 'towns' | 'localities', ProximityIndex>;

export function buildAreaIndex(places: readonly PlaceRecord[]): AreaIndex {
  const indexKinds = (...kinds: PlaceKind[]): ProximityIndex =>
    new ProximityIndex(
      places.filter(({ kind }) => kinds.includes(kind)),
      ({ kind }) => PLACE_KINDS[kind].areaRadiusM ?? 0,
    );
  return {
    cities: indexKinds('city'),
    towns: indexKinds('town'),
    localities: indexKinds('town', 'locality', 'neighbourhood'),
  };
}

export function buildLandmarkIndex(places: readonly PlaceRecord[]): ProximityIndex {
  return new ProximityIndex(
    places.filter(({ kind }) => !isAreaKind(kind)),
    ({ kind, isCurated }) => LANDMARK_RADIUS_M * (isCurated ? 1 : PLACE_KINDS[kind].prominence),
  );
}

/** Returns the name of the neighbourhood, locality or town closest to `point`. */
export function findLocalityName(areas: AreaIndex, point: Point): string {
  const locality = areas.localities.findClosest(point);
  if (!locality) throw new Error('The place lists hold no town, locality or neighbourhood');
  return locality.name;
}

function appendCityName(areas: AreaIndex, point: Point, locality: string | undefined): string {
  const city = areas.cities.findClosest(point, 1);
  return [...new Set([locality, city?.name])].filter(Boolean).join(', ');
}

/** Returns the second line of a suggestion: the state of a town, otherwise a label like "Koramangala, Bengaluru". */
export function getLocalityLabel(areas: AreaIndex, place: PlaceRecord): string {
  const { name, kind, locality } = place;
  if (!isAreaKind(kind)) return appendCityName(areas, place, locality ?? findLocalityName(areas, place));
  const town = areas.towns.findClosest(place);
  if (kind === 'town' || kind === 'city') return town?.locality ?? name;
  const parentName = kind === 'neighbourhood' && locality !== name ? locality : undefined;
  return appendCityName(areas, place, parentName) || (town?.name ?? name);
}

export function describePoint(landmarks: ProximityIndex, areas: AreaIndex, point: Point): PointDescription {
  const locality = findLocalityName(areas, point);
  return {
    label: NEAR_LABEL_PREFIX + (landmarks.findClosest(point, 1)?.name ?? locality),
    localityLabel: appendCityName(areas, point, locality),
  };
}
