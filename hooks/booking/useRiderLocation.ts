import { useEffect } from 'react';

import { isInIndia, type Point } from '@/domain/geo/point';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  permissionChecked,
  pointDetected,
  watchFailed,
  watchStarted,
  watchStopped,
} from '@/store/slices/riderLocationSlice';
import type { PickupDetectionFault } from '@/types/booking';

const FIRST_POSITION_TIMEOUT_MS = 10_000;

export interface RiderLocation {
  /** Null while unknown or outside the service area. */
  point: Point | null;
  fault: PickupDetectionFault | null;
  requestAccess: () => void;
}

/** Watches the device's position while the calling screen is focused and the app is in the foreground. */
export function useRiderLocation(): RiderLocation {
  const dispatch = useAppDispatch();
  const { location, system } = useServices();
  const { permission, point, isApproximate, isUnavailable } = useAppSelector((state) => state.riderLocation);
  const isVisible = useIsScreenVisible();

  // Runs again on return from the system settings, where the permission can change.
  useEffect(() => {
    if (!isVisible) return;
    void location
      .getPermission()
      .then((current) => (current === 'undetermined' ? location.requestPermission() : current))
      .then((current) => dispatch(permissionChecked(current)))
      .catch(() => dispatch(watchFailed()));
  }, [dispatch, isVisible, location]);

  useEffect(() => {
    if (!isVisible || permission !== 'granted') return undefined;
    dispatch(watchStarted(Date.now()));
    // With the phone's location switched off, the watch stays silent until it is switched on.
    const timer = setTimeout(() => dispatch(watchFailed()), FIRST_POSITION_TIMEOUT_MS);
    const unsubscribe = location.watchPosition({
      next(position) {
        clearTimeout(timer);
        dispatch(pointDetected(position));
      },
      error: () => dispatch(watchFailed()),
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      dispatch(watchStopped(Date.now()));
    };
  }, [dispatch, isVisible, location, permission]);

  function getFault(): PickupDetectionFault | null {
    if (permission === 'denied' || permission === 'blocked') return permission;
    if (point) return isInIndia(point) ? null : 'outsideIndia';
    if (isApproximate) return 'approximate';
    return isUnavailable ? 'unavailable' : null;
  }

  async function requestAccess(): Promise<void> {
    if (permission === 'blocked' || getFault() === 'approximate') await system.openSettings();
    else dispatch(permissionChecked(await location.requestPermission()));
  }

  const fault = getFault();
  return { point: fault ? null : point, fault, requestAccess: () => void requestAccess() };
}
