import type { Point } from '@/domain/geo/point';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';

/** About 600 KB at most, inside Android's 2 MB limit for one AsyncStorage value. */
export const MAX_STORED_RIDE_COUNT = 100;

export type HistoryStatus = 'active' | 'completed' | 'unpaid' | 'cancelled' | 'no_driver';

export function getHistoryStatus({ status, paymentStatus }: Ride): HistoryStatus {
  if (status === 'completed') return paymentStatus === 'paid' ? 'completed' : 'unpaid';
  return status === 'cancelled' || status === 'no_driver' ? status : 'active';
}

/** Returns the ride's total or its outstanding fee. A paid fee is already in the total of a later ride. */
export function getChargedAmount({ amountDue, cancelFee, cancelFeeStatus }: Ride): number | null {
  return amountDue ?? (cancelFeeStatus === 'due' ? cancelFee : null);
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

/** Returns the newest rides of both lists. A ride in `receivedRides` replaces its stored copy. */
export function mergeRidesIntoHistory(storedRides: readonly Ride[], receivedRides: readonly Ride[]): Ride[] {
  const receivedIds = new Set(receivedRides.map(({ id }) => id));
  return [...receivedRides, ...storedRides.filter(({ id }) => !receivedIds.has(id))]
    .sort((first, second) => second.requestedAt - first.requestedAt)
    .slice(0, MAX_STORED_RIDE_COUNT);
}
