import { calculateDistanceM, type Point } from '@/domain/geo/point';
import type { PlaceRecord } from '@/functions/src/gateways/geo/placeList';

const MIN_METRES_PER_LATITUDE_DEGREE = 110_000;

/** Returns a lower bound of the distance that is far cheaper to compute. */
export function getLatitudeOffsetM(first: Point, second: Point): number {
  return Math.abs(first.lat - second.lat) * MIN_METRES_PER_LATITUDE_DEGREE;
}

/** Finds the closest of several places that each reach as far as their own radius. */
export class ProximityIndex {
  private readonly placesByLatitude: PlaceRecord[];
  private readonly maxRadiusM: number;

  constructor(
    places: readonly PlaceRecord[],
    private readonly getRadiusM: (place: PlaceRecord) => number,
  ) {
    this.placesByLatitude = places.toSorted((first, second) => first.lat - second.lat);
    this.maxRadiusM = places.reduce((max, place) => Math.max(max, getRadiusM(place)), 0);
  }

  /** Returns the place with the lowest distance ÷ radius, if that is below `maxRatio`. */
  findClosest(point: Point, maxRatio = Infinity): PlaceRecord | undefined {
    const northIndex = this.findFirstIndexNorthOf(point);
    let closest: PlaceRecord | undefined;
    let closestRatio = maxRatio;
    for (const direction of [1, -1]) {
      for (let index = direction > 0 ? northIndex : northIndex - 1; ; index += direction) {
        const place = this.placesByLatitude[index];
        if (!place || getLatitudeOffsetM(place, point) > closestRatio * this.maxRadiusM) break;
        const ratio = calculateDistanceM(place, point) / this.getRadiusM(place);
        if (ratio < closestRatio) [closest, closestRatio] = [place, ratio];
      }
    }
    return closest;
  }

  private findFirstIndexNorthOf({ lat }: Point): number {
    let [low, high] = [0, this.placesByLatitude.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.placesByLatitude[middle]?.lat ?? Infinity) < lat) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
