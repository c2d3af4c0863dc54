import {
  array,
  boolean,
  number,
  object,
  string,
  type AnyObjectSchema,
  type ObjectShape,
  type Schema,
} from 'yup';

import { LANGUAGES, ROLES } from '@/domain/account/user';
import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import { DRIVER_STATUSES } from '@/domain/driver/driverProfile';
import { PAYMENT_METHODS } from '@/domain/money/types';
import { RIDE_STATUSES } from '@/domain/ride/stateMachine';
import { SOS_REQUEST_STATUSES } from '@/domain/safety/sosAlert';
import { createEnumSchema } from '@/domain/validation';
import type { OutboxKind } from '@/store/slices/outboxSlice';
import type { SnapshotName } from '@/store/slices/snapshotsSlice';
import { BOOKING_ROUTE_NAMES } from '@/types/routes';

// These schemas check the fields that a screen or an effect cannot work without, and allow other fields.

const stringSchema = string().defined();
const numberSchema = number().required();

function createObjectSchema(shape: ObjectShape): AnyObjectSchema {
  return object(shape).required();
}

/** Checks the `typeof` of each item's fields. A yup schema for each item would slow the launch on long lists. */
function createListSchema(fieldTypes: Record<string, 'string' | 'number' | 'object'>): Schema {
  const fields = Object.entries(fieldTypes);
  const isValidItem = (item: Record<string, unknown> | null): boolean =>
    fields.every(([field, type]) => typeof item?.[field] === type);
  return array()
    .required()
    .test((items) => items.every(isValidItem));
}

const pointSchema = object({ lat: numberSchema, lng: numberSchema }).required();
const placeSchema = pointSchema.shape({ label: stringSchema });
const amountsSchema = createListSchema({ amount: 'number' });
const placesSchema = createListSchema({ label: 'string', lat: 'number', lng: 'number' });
const contactsSchema = createListSchema({ name: 'string', phone: 'string' });
const alertPositionSchema = pointSchema.shape({ at: numberSchema }).nullable();
const samplesSchema = createListSchema({ lat: 'number', lng: 'number', at: 'number' });
const newMessageSchema = createObjectSchema({
  id: stringSchema,
  rideId: stringSchema,
  senderId: stringSchema,
  text: stringSchema,
});

export const SLICE_SCHEMAS = {
  booking: object({
    draft: createObjectSchema({
      pickup: placeSchema.nullable(),
      detectedPickup: pointSchema.nullable(),
      drop: placeSchema.nullable(),
      pickupNote: stringSchema,
      routes: array(createObjectSchema({ name: createEnumSchema(BOOKING_ROUTE_NAMES) })).required(),
      navigatedAt: numberSchema,
    }),
    vehicleType: createEnumSchema(VEHICLE_TYPES),
    paymentMethod: createEnumSchema(PAYMENT_METHODS),
  }),
  device: object({
    deviceId: stringSchema,
    clockOffsetMs: numberSchema,
    language: createEnumSchema(LANGUAGES),
    systemLanguage: createEnumSchema(LANGUAGES),
  }),
  driverPrompts: object({ hasSeenLocationDisclosure: boolean(), hasSeenBatteryAdvice: boolean() }),
  driverTrip: object({
    rideId: stringSchema.nullable(),
    samples: samplesSchema,
    end: object({ endedAt: numberSchema }).nullable(),
  }),
  rideFlow: object({ rideId: stringSchema.min(1).nullable() }),
  rideHistory: object({
    riderId: stringSchema.nullable(),
    rides: createListSchema({ id: 'string', status: 'string', vehicleType: 'string', requestedAt: 'number' }),
  }),
  signIn: object({
    phoneDraft: stringSchema,
    codeRequest: object({ phone: stringSchema, sentAt: numberSchema }).nullable(),
    profileDraft: object({ name: string(), role: createEnumSchema(ROLES) }).nullable(),
  }),
  sos: object({
    request: object({
      alertId: stringSchema,
      rideId: stringSchema,
      position: alertPositionSchema,
      status: createEnumSchema(SOS_REQUEST_STATUSES),
    }).nullable(),
    regNumber: stringSchema,
  }),
  topUp: object({ txnId: stringSchema.min(1).nullable() }),
};

export const SNAPSHOT_SCHEMAS: Record<SnapshotName, Schema> = {
  activeAlert: object({
    id: stringSchema,
    rideId: stringSchema,
    position: alertPositionSchema,
    contacts: contactsSchema,
  }).nullable(),
  driverBalance: object({
    owedAmount: numberSchema,
    recentDays: createListSchema({ dayStart: 'number', earnedAmount: 'number' }),
  }).nullable(),
  driverLedger: createListSchema({
    id: 'string',
    type: 'string',
    earnedAmount: 'number',
    createdAt: 'number',
  }),
  driverProfile: object({
    status: createEnumSchema(DRIVER_STATUSES),
    vehicleType: createEnumSchema(VEHICLE_TYPES),
    regNumber: stringSchema,
  }).nullable(),
  emergencyContacts: contactsSchema,
  notifications: createListSchema({ id: 'string', title: 'string', body: 'string', createdAt: 'number' }),
  pendingOffer: object({ id: stringSchema, estFare: numberSchema, expiresAt: numberSchema }).nullable(),
  recentPlaces: placesSchema,
  ride: object({
    id: stringSchema,
    status: createEnumSchema(RIDE_STATUSES),
    vehicleType: createEnumSchema(VEHICLE_TYPES),
    paymentMethod: createEnumSchema(PAYMENT_METHODS),
    riderFirstName: stringSchema,
    driver: object({ name: stringSchema, regNumber: stringSchema }).nullable(),
    pickupLat: numberSchema,
    pickupLng: numberSchema,
    dropLat: numberSchema,
    dropLng: numberSchema,
    estFare: numberSchema,
    fareRule: createObjectSchema({ baseFare: numberSchema, perKm: numberSchema }),
    fareLineItems: amountsSchema,
    carriedCancelFees: amountsSchema,
    endedAt: numberSchema.nullable(),
  }).nullable(),
  rideOtp: object({ otp: stringSchema }).nullable(),
  savedPlaces: placesSchema,
  user: object({
    id: stringSchema,
    name: stringSchema,
    phone: stringSchema,
    language: createEnumSchema(LANGUAGES),
    role: createEnumSchema(ROLES),
    activeRideId: stringSchema.nullable(),
    unpaidRideIds: array(stringSchema).required(),
    cancelFeesDue: amountsSchema,
  }).nullable(),
  wallet: object({ balance: numberSchema }).nullable(),
  walletTxns: createListSchema({ id: 'string', type: 'string', amount: 'number', createdAt: 'number' }),
};

export const OUTBOX_PAYLOAD_SCHEMAS: Record<OutboxKind, Schema> = {
  confirmCashPayment: createObjectSchema({ rideId: stringSchema }),
  endRide: createObjectSchema({ rideId: stringSchema, endedAt: numberSchema }),
  message: newMessageSchema,
  pings: samplesSchema,
};

export const conversationSchema = createObjectSchema({
  rideId: stringSchema,
  ownId: stringSchema,
  ownRole: createEnumSchema(ROLES),
  peerName: stringSchema,
  regNumber: stringSchema,
  endedAt: numberSchema.nullable(),
  messages: createListSchema({ id: 'string', text: 'string', sentAt: 'number' }).nullable() as Schema,
  outgoing: array(createObjectSchema({ message: newMessageSchema })).required(),
  readAt: numberSchema,
  draft: stringSchema,
});
