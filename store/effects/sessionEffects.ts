import { REMEMBER_REHYDRATED } from 'redux-remember';

import { baseApi } from '@/store/api/baseApi';
import { sessionApi } from '@/store/api/sessionApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { selectCurrentRideId, selectUser } from '@/store/selectors/session';
import { rideDismissed } from '@/store/slices/rideFlowSlice';
import { connectivityChanged, selectUid, uidChanged } from '@/store/slices/sessionSlice';
import type { RootState, StartListening } from '@/store/types';

const { getServiceStatus, watchCurrentRide, watchDriverProfile, watchUser } = sessionApi.endpoints;

/** A driver loses access to a ride 1 h after its end. */
function selectIsOpenedRideDenied(state: RootState): boolean {
  const { rideId } = state.rideFlow;
  return rideId !== null && watchCurrentRide.select(rideId)(state).data?.error?.code === 'forbidden';
}

export function startSessionEffects(startListening: StartListening): void {
  startListening({
    type: REMEMBER_REHYDRATED,
    effect(_action, { dispatch, getState, extra }) {
      extra.network.watchConnectivity((isConnected) => {
        dispatch(connectivityChanged(isConnected));
        dispatch(isConnected ? baseApi.internalActions.onOnline() : baseApi.internalActions.onOffline());
      });
      extra.backend.watchUid((uid) => {
        // Closes the previous user's listeners.
        if (selectUid(getState())) dispatch(baseApi.util.resetApiState());
        dispatch(uidChanged(uid));
        if (uid) {
          void dispatch(
            getServiceStatus.initiate(undefined, { subscriptionOptions: { refetchOnReconnect: true } }),
          );
        }
      });
    },
  });

  keepSubscribed(startListening, watchUser, selectUid);
  keepSubscribed(startListening, watchCurrentRide, selectCurrentRideId);
  keepSubscribed(startListening, watchDriverProfile, (state) =>
    selectUser(state)?.role === 'driver' ? selectUid(state) : null,
  );

  startListening({
    predicate: (_action, state) => selectIsOpenedRideDenied(state),
    effect: (_action, { dispatch }) => void dispatch(rideDismissed()),
  });
}
