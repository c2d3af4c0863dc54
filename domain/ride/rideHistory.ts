import { PAGE_SIZE } from '@/domain/data/query';
import type { Point } from '@/domain/geo/point';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';

export type HistoryStatus = 'active' | 'completed' | 'unpaid' | 'cancelled' | 'no_driver';

export function getHistoryStatus({ status, paymentStatus }: Ride): HistoryStatus {
  if (status === 'completed') return paymentStatus === 'paid' ? 'completed' : 'unpaid';
  return status === 'cancelled' || status === 'no_driver' ? status : 'active';
}

/** Returns what the ride cost the rider, or null if it cost nothing. */
export function getChargedAmount({ amountDue, cancelFee, cancelFeeStatus }: Ride): number | null {
  return amountDue ?? (cancelFee > 0 && cancelFeeStatus !== 'waived' ? cancelFee : null);
}

/** Returns the route driven, or a straight line if none was recorded. */
export function getRideRoute(ride: Ride): { points: Point[]; isApproximate: boolean } {
  const isApproximate = ride.path.length < 2;
  return { points: isApproximate ? [getPickup(ride), getDrop(ride)] : ride.path, isApproximate };
}

/** Swaps the pickup and the drop. The pickup note describes the old pickup, so it is dropped. */
export function reverseRideStops(ride: Ride): Ride {
  return {
    ...ride,
    pickupLat: ride.dropLat,
    pickupLng: ride.dropLng,
    pickupLabel: ride.dropLabel,
    pickupLocality: ride.dropLocality,
    pickupNote: null,
    dropLat: ride.pickupLat,
    dropLng: ride.pickupLng,
    dropLabel: ride.pickupLabel,
    dropLocality: ride.pickupLocality,
  };
}

/** Returns the first page of history with `ride` added or replaced. */
export function mergeRideIntoHistory(firstPage: readonly Ride[], ride: Ride): Ride[] {
  return [ride, ...firstPage.filter(({ id }) => id !== ride.id)]
    .sort((first, second) => second.requestedAt - first.requestedAt)
    .slice(0, PAGE_SIZE);
}
