import type { SosAlert, SosRequest } from '@/domain/safety/sosAlert';
import type { TrackingPurpose } from '@/services/device/tracking';
import { selectShouldTrack } from '@/store/selectors/driver';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot } from '@/store/slices/snapshotsSlice';
import { selectSosRequest } from '@/store/slices/sosSlice';
import type { RootState } from '@/store/types';

export function selectActiveAlert(state: RootState): SosAlert | null {
  return selectSnapshot(state, 'activeAlert', selectUid(state)) ?? null;
}

export function selectPendingSosRequest(state: RootState): SosRequest | null {
  const request = selectSosRequest(state);
  return selectUid(state) && request?.status !== 'refused' ? request : null;
}

export function selectIsSosRunning(state: RootState): boolean {
  return selectActiveAlert(state) !== null || selectPendingSosRequest(state) !== null;
}

/** Returns why location updates must run, or null if they must not. */
export function selectTrackingPurpose(state: RootState): TrackingPurpose | null {
  if (selectShouldTrack(state)) return 'driving';
  return selectIsSosRunning(state) ? 'sos' : null;
}
