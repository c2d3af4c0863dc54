import { object } from 'yup';

import { VEHICLE_TYPES, type VehicleType } from '@/domain/account/vehicle';
import { defineOperation } from '@/domain/api/defineOperation';
import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Point } from '@/domain/geo/point';
import { PAYMENT_METHODS } from '@/domain/money/types';
import { MAX_CANCEL_REASON_LENGTH } from '@/domain/ride/cancelReasons';
import { MAX_PICKUP_NOTE_LENGTH, MAX_RATING, OTP_LENGTH } from '@/domain/ride/ride';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  idSchema,
  optionalIdSchema,
  optionalPointSchema,
  paiseSchema,
  placeSchema,
  pointSchema,
  rideIdInputSchema,
  textSchema,
} from '@/domain/validation';

/** A rounded position that does not identify the driver. */
export interface NearbyDriver extends Point {
  vehicleType: VehicleType;
}

export interface FareOption {
  vehicleType: VehicleType;
  fare: number;
  /** Null when no driver of this type is available near the pickup. */
  pickupEtaS: number | null;
}

export interface FareEstimate extends RouteEstimate {
  options: FareOption[];
}

// The ids of offers, pings and tasks add a suffix to rideId.
const MAX_RIDE_ID_LENGTH = 64;

const offerIdInputSchema = object({ offerId: idSchema }).exact();

export const rideOperations = {
  setDriverOnline: defineOperation(
    'signedIn',
    object({ online: booleanSchema, position: optionalPointSchema, deviceId: optionalIdSchema }).exact(),
  ),
  getNearbyDrivers: defineOperation('signedIn', pointSchema).withResult<{ drivers: NearbyDriver[] }>(),
  estimateFares: defineOperation(
    'signedIn',
    object({ pickup: pointSchema.required(), drop: pointSchema.required() }).exact(),
  ).withResult<FareEstimate>(),
  bookRide: defineOperation(
    'signedIn',
    object({
      rideId: idSchema.max(MAX_RIDE_ID_LENGTH),
      pickup: placeSchema.required(),
      drop: placeSchema.required(),
      vehicleType: createEnumSchema(VEHICLE_TYPES),
      paymentMethod: createEnumSchema(PAYMENT_METHODS),
      quotedFare: paiseSchema,
      pickupNote: textSchema.max(MAX_PICKUP_NOTE_LENGTH).nullable(),
      /** The ride that this booking repeats. A driver who cancelled it is not offered this one. */
      previousRideId: optionalIdSchema,
    }).exact(),
  ),
  /** Runs a matching step that is overdue because its task is late or lost. */
  advanceSearch: defineOperation('signedIn', rideIdInputSchema),
  acceptOffer: defineOperation('signedIn', offerIdInputSchema),
  declineOffer: defineOperation('signedIn', offerIdInputSchema),
  markArrived: defineOperation('signedIn', rideIdInputSchema),
  startRide: defineOperation(
    'signedIn',
    rideIdInputSchema.shape({ otp: textSchema.length(OTP_LENGTH).matches(/^\d+$/).required() }),
  ),
  cancelRide: defineOperation(
    'signedIn',
    rideIdInputSchema.shape({
      reason: textSchema.max(MAX_CANCEL_REASON_LENGTH).nullable(),
      acceptedCancelFee: paiseSchema.nullable().optional(),
    }),
  ),
  rateRide: defineOperation(
    'signedIn',
    rideIdInputSchema.shape({ rating: createIntegerSchema(1, MAX_RATING) }),
  ),
};
