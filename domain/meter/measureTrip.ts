import type { Point, PositionSample } from '@/domain/geo/point';
import { collapseStops } from '@/domain/meter/collapseStops';
import { measureStepM } from '@/domain/meter/measureStep';
import { removeOutliers } from '@/domain/meter/removeOutliers';
import { smoothTrack } from '@/domain/meter/smoothTrack';
import {
  createFixes,
  createProjection,
  isGap,
  listSteps,
  selectUsableSamples,
  splitAtSteps,
  type Fix,
} from '@/domain/meter/track';
import { calculateMedian, calculateSum } from '@/domain/statistics';

const MAX_PATH_POINT_COUNT = 100;

export interface TripMeasurement {
  distanceM: number;
  /** The part of distanceM that was estimated across gaps between two known positions. */
  estimatedDistanceM: number;
  /** The measured track from its first position to its last, in at most 100 points. */
  path: Point[];
}

function selectPathFixes(fixes: readonly Fix[]): Fix[] {
  const stride = Math.ceil(fixes.length / (MAX_PATH_POINT_COUNT - 1));
  return fixes.filter((_, index) => index % stride === 0 || index === fixes.length - 1);
}

/** Measures the distance driven through `samples`, which may be repeated, out of order or wrong. */
export function measureTrip(samples: readonly PositionSample[]): TripMeasurement {
  const usableSamples = selectUsableSamples(samples);
  const projection = createProjection({
    lat: calculateMedian(usableSamples.map(({ lat }) => lat)),
    lng: calculateMedian(usableSamples.map(({ lng }) => lng)),
  });
  const plausibleFixes = removeOutliers(createFixes(usableSamples, projection));
  const fixes = collapseStops(splitAtSteps(plausibleFixes, isGap).flatMap(smoothTrack), plausibleFixes);

  const steps = listSteps(fixes).filter(({ distanceM }) => distanceM > 0);
  const distancesM = steps.map((step, index) => measureStepM(step, steps[index - 1], steps[index + 1]));
  const isEstimated = steps.map(isGap);
  return {
    distanceM: Math.round(calculateSum(distancesM)),
    estimatedDistanceM: Math.round(calculateSum(distancesM.filter((_, index) => isEstimated[index]))),
    path: selectPathFixes(fixes).map((fix) => projection.toPoint(fix)),
  };
}
