import { calculateDistanceM, isInIndia, type Point } from '@/domain/geo/point';

export const MIN_TRIP_DISTANCE_M = 100;
export const MAX_TRIP_DISTANCE_M = 100_000;

export type TripErrorCode = 'outside_service_area' | 'trip_too_long' | 'trip_too_short';

/** Returns why a trip cannot be booked, or null if it can. The limits are straight-line distances. */
export function findTripError(pickup: Point, drop: Point): TripErrorCode | null {
  if (!isInIndia(pickup) || !isInIndia(drop)) return 'outside_service_area';
  const distanceM = calculateDistanceM(pickup, drop);
  if (distanceM < MIN_TRIP_DISTANCE_M) return 'trip_too_short';
  return distanceM > MAX_TRIP_DISTANCE_M ? 'trip_too_long' : null;
}
