import type { User } from '@/domain/account/user';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { Ride } from '@/domain/ride/ride';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot } from '@/store/slices/snapshotsSlice';
import type { RootState } from '@/store/types';

// A document is undefined while it loads, and null if it does not exist.

export function selectUser(state: RootState): User | null | undefined {
  return selectSnapshot(state, 'user', selectUid(state));
}

export function selectDriverProfile(state: RootState): DriverProfile | null | undefined {
  return selectSnapshot(state, 'driverProfile', selectUid(state));
}

export function selectCurrentRideId(state: RootState): string | null {
  const user = selectUser(state);
  return user ? (user.activeRideId ?? state.rideFlow.rideId) : null;
}

export function selectCurrentRide(state: RootState): Ride | null | undefined {
  return selectSnapshot(state, 'ride', selectCurrentRideId(state));
}
