import { DEFAULT_DURATIONS } from '@/domain/durations';
import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { createRidePayment } from '@/domain/money/ridePayment';
import { createRide } from '@/domain/ride/createRide';
import type { Ride } from '@/domain/ride/ride';
import { createFakeBackend, RIDE_ID } from '@/test/support/native/fakeBackend';
import { DROP, PICKUP } from '@/test/support/server/places';

export const RIDER_ID = 'rider-1';

const ROUTE = { distanceM: 5000, durationS: 900 };
const DEFAULT_HANDLERS = {
  reverseGeocodePoint: () => ({ label: 'Near MG Road', localityLabel: 'Bengaluru' }),
  estimateFares: () => ({ ...ROUTE, options: [{ vehicleType: 'auto', fare: 10_500, pickupEtaS: 180 }] }),
};

/** Returns a backend for a rider whose Work is DROP. `handlers` answer operations by name. */
export function createRiderBackend(handlers = {}) {
  const fake = createFakeBackend(RIDER_ID);
  fake.mergeDocument('users', RIDER_ID, {
    name: 'Asha Rao',
    phone: '+919845000002',
    language: 'en',
    role: 'rider',
    activeRideId: null,
    unpaidRideIds: [],
    cancelFeesDue: [],
  });
  fake.mergeDocument('savedPlaces', 'work', { ...DROP, userId: RIDER_ID, slot: 'work', name: null });
  fake.backend.callOperation.mockImplementation(async (operation, input) => ({
    ...(await { ...DEFAULT_HANDLERS, ...handlers }[operation]?.(input)),
    serverTime: Date.now(),
  }));
  return fake;
}

export function createBackendWithRide(fields: Partial<Ride> = {}) {
  const fake = createRiderBackend();
  const ride = createRide({
    id: RIDE_ID,
    riderId: RIDER_ID,
    riderName: 'Asha Rao',
    pickup: PICKUP,
    pickupLocality: '',
    pickupNote: null,
    drop: DROP,
    dropLocality: '',
    route: ROUTE,
    fareRule: DEFAULT_FARE_RULES.auto,
    estFare: 10_500,
    payment: createRidePayment('cash'),
    excludedDriverIds: [],
    requestedAt: Date.now(),
    deadlineAt: Date.now() + DEFAULT_DURATIONS.searchTimeoutMs,
  });
  fake.mergeDocument('rides', RIDE_ID, { ...ride, ...fields });
  fake.mergeDocument('rideOtps', RIDE_ID, { otp: '0427' });
  fake.mergeDocument('users', RIDER_ID, { activeRideId: RIDE_ID });
  return fake;
}
