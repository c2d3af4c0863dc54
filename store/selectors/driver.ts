import { createSelector } from '@reduxjs/toolkit';

import { meterRide } from '@/domain/money/meterRide';
import type { Offer } from '@/domain/ride/offer';
import type { Ride } from '@/domain/ride/ride';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import { selectCurrentRide, selectDriverProfile } from '@/store/selectors/session';
import { selectDeviceId } from '@/store/slices/deviceSlice';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot } from '@/store/slices/snapshotsSlice';
import type { RootState } from '@/store/types';
import type { DriverStep } from '@/types/driver';

/** Returns the current ride if the user is its driver. */
export function selectDrivenRide(state: RootState): Ride | null {
  const ride = selectCurrentRide(state);
  return ride && ride.driverId === selectUid(state) ? ride : null;
}

/** Returns the driven ride until it ends, on the server or by End ride on this phone. */
export function selectPingedRide(state: RootState): Ride | null {
  const ride = selectDrivenRide(state);
  return ride && isActiveStatus(ride.status) && !state.driverTrip.end ? ride : null;
}

export function selectIsOnlineHere(state: RootState): boolean {
  const profile = selectDriverProfile(state);
  return Boolean(profile?.online) && profile?.activeDeviceId === selectDeviceId(state);
}

/** A driver who is set offline during a ride still sends its pings, unless another phone has taken over. */
export function selectShouldTrack(state: RootState): boolean {
  const deviceId = selectDeviceId(state);
  const isActiveDevice = (selectDriverProfile(state)?.activeDeviceId ?? deviceId) === deviceId;
  return selectIsOnlineHere(state) || (isActiveDevice && selectPingedRide(state) !== null);
}

export function selectPendingOffer(state: RootState): Offer | null {
  const offer = selectSnapshot(state, 'pendingOffer', selectUid(state));
  const isOpen = offer && offer.id !== state.driverPrompts.closedOfferId;
  return isOpen && selectIsOnlineHere(state) && !selectPingedRide(state) ? offer : null;
}

export function selectDriverStep(state: RootState): DriverStep | null {
  const { end, isOtpPanelOpen } = state.driverTrip;
  switch (selectDrivenRide(state)?.status) {
    case 'accepted':
      return 'pickup';
    case 'arrived':
      return 'otp';
    case 'started':
      if (end) return 'collect';
      return isOtpPanelOpen ? 'otp' : 'drop';
    case 'completed':
      return 'collect';
    case 'cancelled':
      return 'cancelled';
    default:
      return null;
  }
}

/** Returns the bill that the server is expected to compute, from End ride until its result arrives. */
export const selectProvisionalBill = createSelector(
  [
    selectDrivenRide,
    (state: RootState) => state.driverTrip.samples,
    (state: RootState) => state.driverTrip.end,
  ],
  (ride, samples, end) => {
    if (ride?.status !== 'started' || !end) return null;
    const endSamples = end.position ? [{ ...end.position, at: end.endedAt, accuracyM: null }] : [];
    return meterRide(ride, [...samples, ...endSamples], end.endedAt);
  },
);
