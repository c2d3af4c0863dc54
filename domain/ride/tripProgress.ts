import { estimateRoute, type RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Place, Point } from '@/domain/geo/point';
import { PING_DELAY_THRESHOLD_MS, type Ping } from '@/domain/ride/ping';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';

const MIN_ETA_S = 60;

export function getNextStop(ride: Ride): Place {
  return ride.status === 'started' ? getDrop(ride) : getPickup(ride);
}

/** Estimates are too coarse to show in seconds. */
export function clampEtaS(durationS: number): number {
  return Math.max(MIN_ETA_S, durationS);
}

/** Uses the speed of the ride's own estimate, which follows the operator's route settings. */
export function estimateRemainingRoute(ride: Ride, driverPoint: Point): RouteEstimate {
  const { distanceM } = estimateRoute(driverPoint, getNextStop(ride), ride.requestedAt);
  return { distanceM, durationS: clampEtaS(Math.round((distanceM * ride.estDurationS) / ride.estDistanceM)) };
}

/** Before the first ping, the delay counts from acceptance. */
export function isDriverLocationDelayed(
  ride: Ride,
  latestPing: Pick<Ping, 'at'> | null,
  now: number,
): boolean {
  return now - (latestPing?.at ?? ride.acceptedAt ?? now) >= PING_DELAY_THRESHOLD_MS;
}
