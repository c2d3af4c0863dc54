import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { createRidePayment } from '@/domain/money/ridePayment';
import { DEVICE_ID } from '@/test/support/native/device';
import { createFakeBackend, RIDE_ID } from '@/test/support/native/fakeBackend';
import { DROP, PICKUP } from '@/test/support/server/places';

export const DRIVER_ID = 'driver-1';

export function createDriverBackend(state: 'offline' | 'online' | 'onRide') {
  const fake = createFakeBackend(DRIVER_ID);
  fake.mergeDocument('users', DRIVER_ID, {
    name: 'Ravi Kumar',
    phone: '+919845000001',
    language: 'en',
    role: 'driver',
    activeRideId: state === 'onRide' ? RIDE_ID : null,
    unpaidRideIds: [],
    cancelFeesDue: [],
  });
  fake.mergeDocument('driverProfiles', DRIVER_ID, {
    vehicleType: 'auto',
    regNumber: 'KA01AB0001',
    status: 'approved',
    online: state !== 'offline',
    activeDeviceId: DEVICE_ID,
  });
  fake.mergeDocument('rides', RIDE_ID, {
    ...createRidePayment('cash'),
    status: 'started',
    vehicleType: 'auto',
    driverId: DRIVER_ID,
    driver: null,
    riderId: 'rider-1',
    riderFirstName: 'Asha',
    pickupLat: PICKUP.lat,
    pickupLng: PICKUP.lng,
    pickupLabel: PICKUP.label,
    dropLat: DROP.lat,
    dropLng: DROP.lng,
    dropLabel: DROP.label,
    fareRule: DEFAULT_FARE_RULES.auto,
    estFare: 9000,
    fareLineItems: [],
    startedAt: Date.now(),
    endedAt: null,
  });
  return fake;
}
