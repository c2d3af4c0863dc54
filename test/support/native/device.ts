import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, type AppStateStatus } from 'react-native';

import { TICK_INTERVAL_MS } from '@/domain/driver/positionSampling';
import { LOCATION_TASK_NAME } from '@/services/device/tracking';
import { PICKUP } from '@/test/support/server/places';

export const mockLocation = jest.mocked(Location);
export const mockNotifications = jest.mocked(Notifications);

export const DEVICE_ID = 'device-1';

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

export function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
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
