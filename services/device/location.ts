import * as Location from 'expo-location';

import type { Position } from '@/domain/geo/point';
import type { Observer, Unsubscribe } from '@/services/subscription';

/** `blocked` means that only the system settings can grant the permission. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** Foreground location. Positions carry the device's clock. */
export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  watchPosition(observer: Observer<Position>): Unsubscribe;
}

export function convertPermission({ status, canAskAgain }: Location.PermissionResponse): LocationPermission {
  return status === Location.PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;
}

/** iOS marks invalid coordinates with a negative accuracy. */
export function isValidLocation({ coords }: Location.LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

export function convertLocation({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports -1 for an unknown heading.
    heading: Math.max(0, coords.heading || 0) % 360,
    accuracyM: coords.accuracy,
    at: Math.round(timestamp),
  };
}

export const deviceLocation: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  watchPosition({ next, error }) {
    const subscription = Location.watchPositionAsync(
      // Android's settings dialog pauses the app, which restarts the watch and would show the dialog again.
      { accuracy: Location.Accuracy.High, distanceInterval: 10, mayShowUserSettingsDialog: false },
      (location) => {
        if (isValidLocation(location)) next(convertLocation(location));
      },
      // iOS resolves the promise first, and then reports here that location is off or that the watch has ended.
      (reason) => error(new Error(reason)),
    ).catch(error);
    return () => void subscription.then((started) => started?.remove());
  },
};
