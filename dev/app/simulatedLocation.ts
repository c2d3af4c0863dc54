import AsyncStorage from '@react-native-async-storage/async-storage';

import { CITY_CENTER, planRoute, type RoutePoint } from '@/dev/simulator/route';
import { calculateDistanceM } from '@/domain/geo/point';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import type { BackendClient } from '@/services/backend/client';
import type { LocationService } from '@/services/device/location';
import type { Unsubscribe } from '@/services/subscription';

const STEP_INTERVAL_MS = 1_000;
const STEP_LENGTH_M = 22;
const ROUTE_LEG_COUNT = 4;
const ACCURACY_M = 5;
const STORAGE_KEY = 'dev.simulatedPosition';

/** Reports the ride that the signed-in user is driving, or null. */
function watchDrivenRide(backend: BackendClient, listener: (ride: Ride | null) => void): void {
  let stopUserListener: Unsubscribe | undefined;
  let stopRideListener: Unsubscribe | undefined;
  const error = (): void => listener(null);

  function watchRide(uid: string | null, rideId: string | null): void {
    stopRideListener?.();
    listener(null);
    if (!rideId) return;
    stopRideListener = backend.watchDocument('rides', rideId, {
      next: (ride) => listener(ride?.driverId === uid ? ride : null),
      error,
    });
  }

  backend.watchUid((uid) => {
    stopUserListener?.();
    watchRide(uid, null);
    if (!uid) return;
    stopUserListener = backend.watchDocument('users', uid, {
      next: (user) => watchRide(uid, user?.activeRideId ?? null),
      error,
    });
  });
}

function planRemainingRoute(from: RoutePoint, ride: Ride | null): RoutePoint[] {
  if (!ride || ride.endedAt) return [];
  const to = ride.status === 'started' ? getDrop(ride) : getPickup(ride);
  const roadFactor = ride.estDistanceM / calculateDistanceM(getPickup(ride), getDrop(ride));
  const lengthM = calculateDistanceM(from, to) * roadFactor;
  if (lengthM === 0) return [];
  return planRoute(from, to, lengthM, Math.ceil(lengthM / STEP_LENGTH_M / ROUTE_LEG_COUNT)).slice(1);
}

/** Returns a GPS that stands in Bengaluru, and drives a signed-in driver to the pickup and then to the drop. */
export function createSimulatedLocation(backend: BackendClient): LocationService {
  const listeners = new Set<() => void>();
  let point: RoutePoint = { ...CITY_CENTER, heading: 0 };
  let route: RoutePoint[] = [];

  // A reload in the middle of a trip continues from the same point.
  const restored = AsyncStorage.getItem(STORAGE_KEY).then((json) => {
    if (json) point = JSON.parse(json) as RoutePoint;
    watchDrivenRide(backend, (ride) => void (route = planRemainingRoute(point, ride)));
  });

  setInterval(() => {
    const nextPoint = route.shift();
    if (!nextPoint) return;
    point = nextPoint;
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(point));
    for (const reportPosition of listeners) reportPosition();
  }, STEP_INTERVAL_MS);

  return {
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    watchPosition({ next }) {
      const reportPosition = (): void => next({ ...point, accuracyM: ACCURACY_M, at: Date.now() });
      listeners.add(reportPosition);
      void restored.then(() => listeners.has(reportPosition) && reportPosition());
      return () => void listeners.delete(reportPosition);
    },
  };
}
