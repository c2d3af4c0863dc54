import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Place } from '@/domain/geo/point';
import type { RidePayment } from '@/domain/money/types';
import type { Ride } from '@/domain/ride/ride';

export interface Booking extends Pick<
  Ride,
  | 'id'
  | 'riderId'
  | 'pickupLocality'
  | 'pickupNote'
  | 'dropLocality'
  | 'fareRule'
  | 'estFare'
  | 'excludedDriverIds'
  | 'requestedAt'
  | 'deadlineAt'
> {
  riderName: string;
  pickup: Place;
  drop: Place;
  route: RouteEstimate;
  payment: RidePayment;
}

/** Skips leading initials, so that "K. S. Ramesh" gives "Ramesh". */
export function getFirstName(name: string): string {
  return name.split(/[\s.]+/).find((word) => word.length > 1) ?? name;
}

/** Returns a ride in its first state. */
export function createRide({ riderName, pickup, drop, route, payment, ...fields }: Booking): Ride {
  return {
    ...fields,
    ...payment,
    status: 'requested',
    vehicleType: fields.fareRule.vehicleType,
    riderFirstName: getFirstName(riderName),
    driverId: null,
    driver: null,
    acceptPoint: null,
    offeredDriverIds: [],
    offerExpiresAt: null,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupLabel: pickup.label,
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropLabel: drop.label,
    estDistanceM: route.distanceM,
    estDurationS: route.durationS,
    actualDistanceM: null,
    gapDistanceM: null,
    actualDurationS: null,
    path: [],
    finalFare: null,
    fareLineItems: [],
    amountDue: null,
    otpVerified: false,
    otpFailureCount: 0,
    cancelledBy: null,
    cancelReason: null,
    rating: null,
    acceptedAt: null,
    arrivedAt: null,
    startedAt: null,
    completedAt: null,
    endedAt: null,
  };
}
