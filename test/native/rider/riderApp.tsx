import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DEFAULT_DURATIONS } from '@/domain/durations';
import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { createRidePayment } from '@/domain/money/ridePayment';
import { createRide } from '@/domain/ride/createRide';
import type { Ride } from '@/domain/ride/ride';
import { flushPromises, launchApp, mockLocation } from '@/test/native/driver/driverApp';
import { createFakeBackend } from '@/test/support/native/fakeBackend';
import { DROP, PICKUP } from '@/test/support/server/places';

export const RIDER_ID = 'rider-1';
export const RIDE_ID = 'ride-1';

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

type RiderBackend = ReturnType<typeof createRiderBackend>;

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

export function listInputs({ backend }: RiderBackend, operation: string) {
  return backend.callOperation.mock.calls.filter(([name]) => name === operation).map(([, input]) => input);
}

export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** An effect that starts a request runs when `act` ends, so each dependent request needs one more. */
export async function settleRequests() {
  for (let index = 0; index < 3; index += 1) await advanceTime(20);
}

export async function renderApp(fake: RiderBackend) {
  AppState.currentState = 'active';
  const Root = launchApp(fake);
  await flushPromises();
  render(<Root />);
  await settleRequests();
}

export async function reportPickupPosition(accuracy = 8) {
  const [, listener] = mockLocation.watchPositionAsync.mock.lastCall!;
  const coords = {
    latitude: PICKUP.lat,
    longitude: PICKUP.lng,
    accuracy,
    altitude: 0,
    altitudeAccuracy: 0,
    heading: 0,
    speed: 0,
  };
  act(() => void listener({ coords, timestamp: Date.now() }));
  await settleRequests();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleRequests();
}
