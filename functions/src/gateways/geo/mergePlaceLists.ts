import { calculateDistanceM } from '@/domain/geo/point';
import { isAreaKind } from '@/functions/src/gateways/geo/placeKinds';
import {
  getNameKey,
  listNames,
  type PlaceList,
  type PlaceRecord,
} from '@/functions/src/gateways/geo/placeList';

const MAX_AREA_OFFSET_M = 2000;
const MAX_LANDMARK_OFFSET_M = 800;

function isSamePlace(curated: PlaceRecord, namesake: PlaceRecord): boolean {
  const distanceM = calculateDistanceM(curated, namesake);
  // Town coordinates are rounded more coarsely than curated ones.
  if (namesake.kind === 'town') return false;
  return isAreaKind(curated.kind)
    ? isAreaKind(namesake.kind) && distanceM <= MAX_AREA_OFFSET_M
    : namesake.kind === curated.kind && distanceM <= MAX_LANDMARK_OFFSET_M;
}

/**
 * Concatenates `lists`. A curated place that another list also holds appears once, with the curated
 * name, the other list's coordinates and the aliases of both.
 */
export function mergePlaceLists(lists: readonly PlaceList[]): PlaceList {
  const curatedPlaces = lists.flatMap((list) => (list.isCurated ? list.places : []));
  const otherPlaces = lists.flatMap((list) => (list.isCurated ? [] : list.places));

  const namesakesByKey = new Map<string, PlaceRecord[]>(
    curatedPlaces.flatMap(listNames).map((name) => [getNameKey(name), []]),
  );
  for (const place of otherPlaces) namesakesByKey.get(getNameKey(place.name))?.push(place);

  const duplicates = new Set<PlaceRecord>();
  const mergedPlaces = curatedPlaces.map((place): PlaceRecord => {
    const [duplicate] = listNames(place)
      .flatMap((name) => namesakesByKey.get(getNameKey(name)) ?? [])
      .filter((namesake) => isSamePlace(place, namesake))
      .sort((first, second) => calculateDistanceM(place, first) - calculateDistanceM(place, second));
    if (!duplicate) return { ...place, isCurated: true };
    duplicates.add(duplicate);
    const [, ...aliases] = new Set([...listNames(place), ...listNames(duplicate)]);
    return { ...duplicate, name: place.name, kind: place.kind, aliases, isCurated: true };
  });

  return {
    credits: [...new Set(lists.flatMap(({ credits }) => credits))],
    places: mergedPlaces.concat(otherPlaces.filter((place) => !duplicates.has(place))),
  };
}
