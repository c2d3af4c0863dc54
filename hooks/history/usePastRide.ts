import type { Ride } from '@/domain/ride/ride';
import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { historyApi } from '@/store/api/historyApi';
import { resyncListeners } from '@/store/api/resyncListeners';
import { selectStoredRides } from '@/store/slices/rideHistorySlice';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot } from '@/store/slices/snapshotsSlice';

interface PastRideModel {
  ride: Ride | undefined;
  /** Tells a failure from loading while `ride` is undefined. */
  isError: boolean;
  reloadRide: () => void;
}

/** Returns the live ride, or its stored copy until that arrives. */
export function usePastRide(rideId: string): PastRideModel {
  const isConnected = useIsConnected();
  const dispatch = useAppDispatch();
  const { currentData } = historyApi.useWatchPastRideQuery(rideId);
  const storedRide = useAppSelector(
    (state) =>
      selectStoredRides(state, selectUid(state))?.find(({ id }) => id === rideId) ??
      selectSnapshot(state, 'ride', rideId),
  );

  return {
    ride: currentData?.value ?? storedRide ?? undefined,
    isError: !isConnected || Boolean(currentData?.error) || currentData?.value !== undefined,
    reloadRide: () => void dispatch(resyncListeners()),
  };
}
