import { getAvailability, type Availability } from '@/domain/driver/availability';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { Position } from '@/domain/geo/point';
import type { Offer } from '@/domain/ride/offer';
import type { Ride } from '@/domain/ride/ride';
import { useServerTime } from '@/hooks/useServerTime';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectDrivenRide,
  selectDriverStep,
  selectPendingOffer,
  selectShouldTrack,
} from '@/store/selectors/driver';
import { selectDriverProfile, selectUser } from '@/store/selectors/session';
import { selectDeviceId } from '@/store/slices/deviceSlice';
import { selectHasQueuedRideCommand } from '@/store/slices/outboxSlice';
import { selectIsConnected } from '@/store/slices/sessionSlice';
import { selectDriverPosition, selectLocationFault } from '@/store/slices/trackingSlice';
import type { DriverStep } from '@/types/driver';

const AVAILABILITY_REFRESH_MS = 5_000;

export function useDriverProfile(): DriverProfile | null | undefined {
  return useAppSelector(selectDriverProfile);
}

/** Renders the caller again on every location tick. */
export function useDriverPosition(): Position | null {
  return useAppSelector(selectDriverPosition);
}

export function useIsTracking(): boolean {
  return useAppSelector(selectShouldTrack);
}

export function usePendingOffer(): Offer | null {
  return useAppSelector(selectPendingOffer);
}

export function useDrivenRide(): Ride | null {
  return useAppSelector(selectDrivenRide);
}

export function useDriverStep(): DriverStep | null {
  return useAppSelector(selectDriverStep);
}

export function useHasQueuedRideCommand(): boolean {
  return useAppSelector(selectHasQueuedRideCommand);
}

/** Returns null until the driver's profile has loaded. */
export function useAvailability(): Availability | null {
  const now = useServerTime(AVAILABILITY_REFRESH_MS);
  return useAppSelector((state) => {
    const profile = selectDriverProfile(state);
    if (!profile) return null;
    return getAvailability({
      profile,
      deviceId: selectDeviceId(state),
      isDeletionPending: Boolean(selectUser(state)?.deletionRequestedAt),
      isConnected: selectIsConnected(state),
      locationFault: selectLocationFault(state),
      trackingStartedAt: state.tracking.startedAt,
      now,
    });
  });
}
