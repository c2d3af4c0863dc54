import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { isAreaKind, PLACE_KINDS } from '@/functions/src/gateways/geo/placeKinds';
import { getNameKey, type PlaceRecord } from '@/functions/src/gateways/geo/placeList';

const DUPLICATE_DISTANCE_M = 150;
const AREA_DUPLICATE_DISTANCE_M = 800;
/** A cell is wider than AREA_DUPLICATE_DISTANCE_M everywhere in India, so duplicates lie in adjacent cells. */
const CELL_SIZE_DEGREES = 0.01;
const CELLS_PER_ROW = 360 / CELL_SIZE_DEGREES;
const ADJACENT_CELL_OFFSETS = [0, -CELLS_PER_ROW, CELLS_PER_ROW].flatMap((offset) => [
  offset,
  offset - 1,
  offset + 1,
]);

function getCellId({ lat, lng }: Point): number {
  return Math.floor(lat / CELL_SIZE_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_SIZE_DEGREES);
}

function isSamePlace(first: PlaceRecord, second: PlaceRecord): boolean {
  const areaCount = [first, second].filter(({ kind }) => isAreaKind(kind)).length;
  if (areaCount === 1 && first.kind !== 'other' && second.kind !== 'other') return false;
  return (
    calculateDistanceM(first, second) <= (areaCount === 2 ? AREA_DUPLICATE_DISTANCE_M : DUPLICATE_DISTANCE_M)
  );
}

/** A list of places in which each name occurs once per position. */
export class PlaceCollection {
  readonly places: PlaceRecord[] = [];
  private readonly placesByCellAndName = new Map<number, Map<string, PlaceRecord[]>>();

  /** Adds `place` and returns true, or merges its details into its duplicate and returns false. */
  addPlace(place: PlaceRecord): boolean {
    const cellId = getCellId(place);
    const nameKey = getNameKey(place.name);
    const duplicate = ADJACENT_CELL_OFFSETS.flatMap(
      (offset) => this.placesByCellAndName.get(cellId + offset)?.get(nameKey) ?? [],
    ).find((namesake) => isSamePlace(namesake, place));

    if (duplicate) {
      if (place.aliases) duplicate.aliases = [...new Set([...(duplicate.aliases ?? []), ...place.aliases])];
      if (PLACE_KINDS[place.kind].prominence > PLACE_KINDS[duplicate.kind].prominence)
        duplicate.kind = place.kind;
      duplicate.locality ??= place.locality;
      return false;
    }
    const placesByName = this.placesByCellAndName.get(cellId) ?? new Map<string, PlaceRecord[]>();
    placesByName.set(nameKey, [...(placesByName.get(nameKey) ?? []), place]);
    this.placesByCellAndName.set(cellId, placesByName);
    this.places.push(place);
    return true;
  }

  /** Returns the areas, plus one point per cell for each locality that only occurs as a place's `locality`. */
  listAreas(): PlaceRecord[] {
    const areas = this.places.filter(({ kind }) => isAreaKind(kind));
    const areaNames = new Set(areas.map(({ name }) => name));
    const inferredAreaByCell = new Map<number, PlaceRecord>();
    for (const { locality, lat, lng } of this.places) {
      if (!locality || areaNames.has(locality)) continue;
      inferredAreaByCell.set(getCellId({ lat, lng }), { name: locality, kind: 'neighbourhood', lat, lng });
    }
    return [...areas, ...inferredAreaByCell.values()];
  }
}
