import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { registerApp } from '@/app/registerApp';
import { TICK_INTERVAL_MS } from '@/domain/driver/positionSampling';
import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { createRidePayment } from '@/domain/money/ridePayment';
import type { FirebaseConnection } from '@/services/backend/connection';
import { LOCATION_TASK_NAME } from '@/services/device/tracking';
import { createProductionServices } from '@/services/productionServices';
import { createFakeBackend } from '@/test/support/native/fakeBackend';
import { DROP, PICKUP } from '@/test/support/server/places';

jest.mock('expo-location');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

export const mockLocation = jest.mocked(Location);
export const mockNotifications = jest.mocked(Notifications);

export const DRIVER_ID = 'driver-1';
export const DEVICE_ID = 'device-1';
export const RIDE_ID = 'ride-1';

export function createPermission(status: `${Location.PermissionStatus}`, canAskAgain = true) {
  return {
    status,
    canAskAgain,
    granted: status === 'granted',
    expires: 'never',
  } as Location.PermissionResponse;
}

export function setForegroundPermission(permission: Location.LocationPermissionResponse) {
  mockLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
  mockLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

/** Lets every pending promise settle. No timer fires. */
export function flushPromises() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

/** Freezes the timers, as Android does in the background, and grants every permission. */
export async function resetDevice() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  jest.clearAllMocks();
  AppState.currentState = 'background';
  setForegroundPermission(createPermission('granted'));
  mockLocation.getBackgroundPermissionsAsync.mockResolvedValue(createPermission('granted'));
  mockLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  mockLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  mockLocation.watchPositionAsync.mockResolvedValue({ remove() {} });
  mockNotifications.getPermissionsAsync.mockResolvedValue(createPermission('granted'));
  mockNotifications.addNotificationResponseReceivedListener.mockReturnValue({ remove() {} });
  await AsyncStorage.clear();
  await AsyncStorage.setItem('tipahi.v1.device', JSON.stringify({ deviceId: DEVICE_ID }));
}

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

/** Loads the app with the production device services and renders nothing. Returns the root component. */
export function launchApp({ backend }: ReturnType<typeof createFakeBackend>) {
  const services = createProductionServices({} as FirebaseConnection);
  const network = { watchConnectivity: () => () => {} };
  return registerApp({ ...services, network, backend: { ...services.backend, ...backend } });
}

/** Runs the location task `tickCount` times at one position, moving the clock without firing timers. */
export async function runTicks(tickCount: number, accuracy = 8) {
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  for (let index = 0; index < tickCount; index += 1) {
    jest.setSystemTime(Date.now() + TICK_INTERVAL_MS);
    const coords = { latitude: PICKUP.lat, longitude: PICKUP.lng, heading: -1, accuracy };
    await executeTask({
      data: { locations: [{ coords, timestamp: Date.now() }] },
      error: null,
      executionInfo: { eventId: String(index), taskName: LOCATION_TASK_NAME },
    });
    await flushPromises();
  }
}
