import { REMEMBER_REHYDRATED } from 'redux-remember';

import { baseApi } from '@/store/api/baseApi';
import { sessionApi } from '@/store/api/sessionApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { selectCurrentRideId, selectUser } from '@/store/selectors/session';
import { rideDismissed } from '@/store/slices/rideFlowSlice';
import { selectUid, uidChanged } from '@/store/slices/sessionSlice';
import type { AppThunk, RootState, StartListening } from '@/store/types';

const { getServiceStatus, watchCurrentRide, watchDriverProfile, watchUser } = sessionApi.endpoints;

/** A driver loses access to a ride 1 h after its end. */
function selectIsOpenedRideDenied(state: RootState): boolean {
  const { rideId } = state.rideFlow;
  return rideId !== null && watchCurrentRide.select(rideId)(state).data?.error?.code === 'forbidden';
}

function changeUser(uid: string | null): AppThunk {
  return (dispatch, getState) => {
    const previousUid = selectUid(getState());
    if (uid && uid === previousUid) return;
    // Closes the previous user's listeners.
    if (previousUid) dispatch(baseApi.util.resetApiState());
    dispatch(uidChanged(uid));
    if (uid)
      void dispatch(
        getServiceStatus.initiate(undefined, { subscriptionOptions: { refetchOnReconnect: true } }),
      );
  };
}

export function startSessionEffects(startListening: StartListening): void {
  startListening({
    type: REMEMBER_REHYDRATED,
    effect(_action, listener) {
      // Auth reports a stored user only after a request to its server, which can hang for a minute on a weak
      // signal. Until then the app runs as the owner of the stored state; Firestore and callables wait for Auth.
      const storedUid = listener.getState().snapshots.user?.value?.id;
      if (storedUid) listener.dispatch(changeUser(storedUid));
      listener.extra.backend.watchUid((uid) => listener.dispatch(changeUser(uid)));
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
