import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { Durations } from '@/domain/durations';
import type { Point } from '@/domain/geo/point';
import type { CancelReason } from '@/domain/ride/cancelReasons';
import type { Ride } from '@/domain/ride/ride';

export const SEARCH_RADIUS_M = 3_000;

const MAX_EXCLUDED_DRIVER_COUNT = 20;
const DRIVER_COMPLAINTS: readonly (CancelReason | null)[] = [
  'driver_not_moving',
  'driver_asked_to_cancel',
  'driver_asked_extra_fare',
];

export function getDriverPoint({ lastLat, lastLng }: DriverProfile): Point | null {
  return typeof lastLat === 'number' && typeof lastLng === 'number' ? { lat: lastLat, lng: lastLng } : null;
}

export function canReceiveOffer(driver: DriverProfile, now: number, durations: Durations): boolean {
  // The offer's own task gets one retry interval to release the driver, so that two rides rarely contend.
  const heldUntil = (driver.activeOfferExpiresAt ?? Infinity) + durations.searchRetryIntervalMs;
  return (
    driver.online &&
    driver.status === 'approved' &&
    !driver.activeRideId &&
    (!driver.activeOfferId || now >= heldUntil) &&
    now - (driver.lastSeenAt ?? -Infinity) < durations.maxPositionAgeMs
  );
}

/** Retry times are multiples of `retryIntervalMs` after requestedAt, so a repeated step schedules the same task. */
export function getNextStepTime(ride: Ride, now: number, retryIntervalMs: number): number {
  const retryCount = Math.floor((now - ride.requestedAt) / retryIntervalMs) + 1;
  return (
    ride.offerExpiresAt ??
    Math.min(ride.requestedAt + retryCount * retryIntervalMs, ride.deadlineAt ?? Infinity)
  );
}

/** Lists the drivers who are not offered a booking that repeats `previousRide`. */
export function listExcludedDriverIds(previousRide: Ride): string[] {
  const { excludedDriverIds, driverId, cancelledBy, cancelReason } = previousRide;
  const isExcluded = driverId && (cancelledBy === 'driver' || DRIVER_COMPLAINTS.includes(cancelReason));
  return isExcluded ? [...excludedDriverIds, driverId].slice(-MAX_EXCLUDED_DRIVER_COUNT) : excludedDriverIds;
}
