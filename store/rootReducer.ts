import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/store/api/baseApi';
import { deviceSlice } from '@/store/slices/deviceSlice';
import { rideFlowSlice } from '@/store/slices/rideFlowSlice';
import { riderLocationSlice } from '@/store/slices/riderLocationSlice';
import { sessionSlice, uidChanged } from '@/store/slices/sessionSlice';
import { snapshotsSlice } from '@/store/slices/snapshotsSlice';

const combinedReducer = combineSlices({
  api: baseApi.reducer,
  device: deviceSlice.reducer,
  rideFlow: rideFlowSlice.reducer,
  riderLocation: riderLocationSlice.reducer,
  session: sessionSlice.reducer,
  snapshots: snapshotsSlice.reducer,
});

type State = ReturnType<typeof combinedReducer>;

/** Drops every slice except `device` and `session` when the signed-in user leaves. */
export function rootReducer(state: Partial<State> | undefined, action: UnknownAction): State {
  const isUserLeaving =
    uidChanged.match(action) && state?.session?.uid && state.session.uid !== action.payload;
  return combinedReducer(isUserLeaving ? { device: state.device, session: state.session } : state, action);
}
