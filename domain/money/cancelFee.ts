import { DEFAULT_DURATIONS } from '@/domain/durations';
import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { getPickup, isOtpLocked, PICKUP_RADIUS_M, type Ride } from '@/domain/ride/ride';

const MIN_APPROACH_M = 100;

/** Returns the fee for a cancellation by the rider at `now`, or 0 if it is free. */
export function calculateCancelFee(
  ride: Ride,
  now: number,
  freeCancelPeriodMs = DEFAULT_DURATIONS.freeCancelPeriodMs,
): number {
  const isLate = ride.status === 'accepted' && now - (ride.acceptedAt ?? now) > freeCancelPeriodMs;
  const isDriverWaiting = ride.status === 'arrived' && !isOtpLocked(ride);
  return isLate || isDriverWaiting ? ride.fareRule.cancelFee : 0;
}

/** Uses the position alone, so that a driver earns no fee by waiting or by tapping Arrived from afar. */
export function hasApproachedPickup(ride: Ride, driverPoint: Point): boolean {
  const pickup = getPickup(ride);
  const remainingM = calculateDistanceM(driverPoint, pickup);
  const initialM = calculateDistanceM(ride.acceptPoint ?? driverPoint, pickup);
  return remainingM <= PICKUP_RADIUS_M || initialM - remainingM >= MIN_APPROACH_M;
}
