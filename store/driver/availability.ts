import type { LocationFault } from '@/domain/driver/availability';
import type { AppServices } from '@/services/appServices';
import type { LocationPermission } from '@/services/device/location';
import type { TrackingPurpose } from '@/services/device/tracking';
import { sendCommand } from '@/store/api/sendCommand';
import { selectIsOnlineHere } from '@/store/selectors/driver';
import { selectDeviceId } from '@/store/slices/deviceSlice';
import { locationChecked } from '@/store/slices/trackingSlice';
import type { AppThunk } from '@/store/types';

/** Returns the setting that prevents location updates for `purpose`, or null if none does. */
export async function findLocationFault(
  { tracking }: AppServices,
  permission: LocationPermission,
  purpose: TrackingPurpose,
): Promise<LocationFault | null> {
  if (permission === 'blocked') return 'permissionBlocked';
  if (permission !== 'granted') return 'permissionDenied';
  if (!(await tracking.isLocationEnabled())) return 'locationOff';
  // The meter discards approximate positions, while an SOS uses any position.
  return purpose === 'driving' && (await tracking.isPermissionApproximate()) ? 'approximateOnly' : null;
}

/** Asks for the foreground permission. Resolves to whether updates can start, and records why not. */
export function requestLocationAccess(purpose: TrackingPurpose): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    const fault = await findLocationFault(services, await services.location.requestPermission(), purpose);
    dispatch(locationChecked(fault));
    return fault === null;
  };
}

/** A failure is ignored: without positions, matching skips the driver after 60 s. */
export function goOfflineBeforeSignOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsOnlineHere(getState())) return;
    await dispatch(sendCommand('setDriverOnline', { online: false, deviceId: selectDeviceId(getState()) }));
  };
}
