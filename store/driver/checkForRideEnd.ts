import { isActiveStatus } from '@/domain/ride/stateMachine';
import { queryNotifications } from '@/services/backend/queries/messagingQueries';
import { selectPingedRide } from '@/store/selectors/driver';
import { selectUid } from '@/store/slices/sessionSlice';
import { snapshotReceived } from '@/store/slices/snapshotsSlice';
import type { AppThunk } from '@/store/types';

/** Polls, because listeners can stall. It reads the driven ride and, if that has ended, the notifications. */
export function checkForRideEnd(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    const uid = selectUid(getState());
    const rideId = selectPingedRide(getState())?.id;
    if (!uid || !rideId) return;
    const ride = await backend.fetchDocument('rides', rideId);
    if (!ride || isActiveStatus(ride.status)) return;
    const notifications = await backend.fetchQuery(queryNotifications(uid));
    // The listeners can deliver the end during these requests.
    if (selectPingedRide(getState())?.id !== rideId) return;
    dispatch(
      snapshotReceived({
        ride: { id: rideId, value: ride },
        notifications: { id: uid, value: notifications },
      }),
    );
  };
}
