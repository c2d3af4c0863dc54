import { calculateDistanceM, type Point, type PositionSample } from '@/domain/geo/point';

const MAX_SPEED_MPS = 300 / 3.6;
const MIN_MOVE_M = 25;
const GAP_MS = 30_000;
const MAX_PATH_POINT_COUNT = 100;

export interface TripMeasurement {
  distanceM: number;
  /** The part of distanceM that was estimated across gaps between two known positions. */
  estimatedDistanceM: number;
  path: Point[];
}

export function measureTrip(samples: readonly PositionSample[]): TripMeasurement {
  const accepted: PositionSample[] = [];
  let distanceM = 0;
  let estimatedDistanceM = 0;
  for (const sample of [...samples].sort((first, second) => first.at - second.at)) {
    const previous = accepted.at(-1);
    if (previous) {
      const stepM = calculateDistanceM(previous, sample);
      const elapsedMs = sample.at - previous.at;
      if (stepM < MIN_MOVE_M || stepM > (MAX_SPEED_MPS * elapsedMs) / 1000) continue;
      distanceM += stepM;
      if (elapsedMs > GAP_MS) estimatedDistanceM += stepM;
    }
    accepted.push(sample);
  }
  const stride = Math.ceil(accepted.length / MAX_PATH_POINT_COUNT);
  return {
    distanceM: Math.round(distanceM),
    estimatedDistanceM: Math.round(estimatedDistanceM),
    path: accepted.filter((_, index) => index % stride === 0).map(({ lat, lng }) => ({ lat, lng })),
  };
}
