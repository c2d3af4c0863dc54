import type { Ride } from '@/domain/ride/ride';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import { historyApi } from '@/store/api/historyApi';
import { pagesApi } from '@/store/api/pagesApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { selectCurrentRide, selectCurrentRideId, selectUser } from '@/store/selectors/session';
import { rideOpened } from '@/store/slices/rideFlowSlice';
import { ridesReceived, selectStoredRides } from '@/store/slices/rideHistorySlice';
import { selectUid } from '@/store/slices/sessionSlice';
import { snapshotReceived } from '@/store/slices/snapshotsSlice';
import type { RootState, StartListening } from '@/store/types';

function selectUidWithoutHistory(state: RootState): string | null {
  const uid = selectUid(state);
  return selectUser(state) && !selectStoredRides(state, uid) ? uid : null;
}

/** Keeps the history readable offline, with no listener held open on it. */
export function startHistoryEffects(startListening: StartListening): void {
  keepSubscribed(startListening, historyApi.endpoints.watchRideHistory, selectUidWithoutHistory);

  startListening({
    actionCreator: snapshotReceived,
    effect({ payload }, listener) {
      const ride = payload.ride?.value;
      if (!ride || ride.riderId !== selectUid(listener.getState()) || isActiveStatus(ride.status)) return;
      listener.dispatch(ridesReceived({ riderId: ride.riderId, rides: [ride] }));
    },
  });

  startListening({
    actionCreator: rideOpened,
    effect(_action, listener) {
      const state = listener.getState();
      if (selectCurrentRide(state)) return;
      const rideId = selectCurrentRideId(state);
      const ride = selectStoredRides(state, selectUid(state))?.find(({ id }) => id === rideId);
      if (ride) listener.dispatch(snapshotReceived({ ride: { id: ride.id, value: ride } }));
    },
  });

  startListening({
    matcher: pagesApi.endpoints.getOlderPages.matchFulfilled,
    effect({ meta, payload }, listener) {
      const riderId = selectUid(listener.getState());
      if (!riderId || meta.arg.originalArgs.collection !== 'rides') return;
      const rides = payload.pages.flatMap(({ items }) => items as Ride[]);
      listener.dispatch(ridesReceived({ riderId, rides }));
    },
  });
}
