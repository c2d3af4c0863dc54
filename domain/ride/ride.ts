import { millisecondsInDay } from 'date-fns/constants';

import type { Role } from '@/domain/account/user';
import type { VehicleType } from '@/domain/account/vehicle';
import type { Place, Point } from '@/domain/geo/point';
import type { FareLineItem, FareRule, RidePayment } from '@/domain/money/types';
import type { CancelReason } from '@/domain/ride/cancelReasons';
import type { RideStatus } from '@/domain/ride/stateMachine';

/** A driver within this distance counts as being at the pickup. */
export const PICKUP_RADIUS_M = 200;
export const OTP_LENGTH = 4;
export const OTP_RETENTION_MS = millisecondsInDay;
export const MAX_OTP_FAILURE_COUNT = 5;
export const MAX_PICKUP_NOTE_LENGTH = 120;
export const MAX_RATING = 5;

export interface DriverSnapshot {
  name: string;
  regNumber: string;
  makeModel: string;
  ratingAvg: number | null;
  photoId: string | null;
}

export interface Ride extends RidePayment {
  id: string;
  status: RideStatus;
  vehicleType: VehicleType;
  riderId: string;
  riderFirstName: string;
  driverId: string | null;
  driver: DriverSnapshot | null;
  /** The driver's position at acceptance. */
  acceptPoint: Point | null;

  /** Drivers who have had an offer for this ride, in order. */
  offeredDriverIds: string[];
  /** Drivers who cancelled an earlier booking of this trip. */
  excludedDriverIds: string[];
  /** When the latest offer expires; null unless that offer is pending. */
  offerExpiresAt: number | null;

  pickupLat: number;
  pickupLng: number;
  pickupLabel: string;
  pickupLocality: string;
  pickupNote: string | null;
  dropLat: number;
  dropLng: number;
  dropLabel: string;
  dropLocality: string;

  fareRule: FareRule;
  estDistanceM: number;
  estDurationS: number;
  estFare: number;
  actualDistanceM: number | null;
  /** The part of actualDistanceM that was estimated across gaps in the pings. */
  gapDistanceM: number | null;
  actualDurationS: number | null;
  path: Point[];
  finalFare: number | null;
  fareLineItems: FareLineItem[];
  /** finalFare plus carriedCancelFees, and the sum of fareLineItems. */
  amountDue: number | null;

  otpVerified: boolean;
  otpFailureCount: number;
  cancelledBy: Role | 'system' | null;
  cancelReason: CancelReason | null;
  rating: number | null;

  requestedAt: number;
  acceptedAt: number | null;
  arrivedAt: number | null;
  startedAt: number | null;
  completedAt: number | null;
  /** When the ride reached a final status. */
  endedAt: number | null;
  /** When the current status times out; null in a final status. */
  deadlineAt: number | null;
}

export interface RideOtp {
  id: string;
  riderId: string;
  otp: string;
  purgeAt: number;
}

export function getPickup(ride: Ride): Place {
  return { lat: ride.pickupLat, lng: ride.pickupLng, label: ride.pickupLabel };
}

export function getDrop(ride: Ride): Place {
  return { lat: ride.dropLat, lng: ride.dropLng, label: ride.dropLabel };
}

/** `userId` must be one of the ride's two parties. */
export function getPartyRole({ riderId }: Ride, userId: string): Role {
  return riderId === userId ? 'rider' : 'driver';
}

export function isOtpLocked(ride: Ride): boolean {
  return ride.otpFailureCount >= MAX_OTP_FAILURE_COUNT;
}
