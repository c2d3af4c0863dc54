import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/store/api/baseApi';
import { bookingSlice } from '@/store/slices/bookingSlice';
import { chatSlice } from '@/store/slices/chatSlice';
import { deviceSlice } from '@/store/slices/deviceSlice';
import { driverPromptsSlice } from '@/store/slices/driverPromptsSlice';
import { driverTripSlice } from '@/store/slices/driverTripSlice';
import { outboxAttemptSlice } from '@/store/slices/outboxAttemptSlice';
import { outboxSlice } from '@/store/slices/outboxSlice';
import { rideFlowSlice } from '@/store/slices/rideFlowSlice';
import { rideHistorySlice } from '@/store/slices/rideHistorySlice';
import { riderLocationSlice } from '@/store/slices/riderLocationSlice';
import { sessionSlice, uidChanged } from '@/store/slices/sessionSlice';
import { signInSlice } from '@/store/slices/signInSlice';
import { snapshotsSlice } from '@/store/slices/snapshotsSlice';
import { sosSlice } from '@/store/slices/sosSlice';
import { topUpSlice } from '@/store/slices/topUpSlice';
import { trackingSlice } from '@/store/slices/trackingSlice';

const combinedReducer = combineSlices({
  api: baseApi.reducer,
  booking: bookingSlice.reducer,
  chat: chatSlice.reducer,
  device: deviceSlice.reducer,
  driverPrompts: driverPromptsSlice.reducer,
  driverTrip: driverTripSlice.reducer,
  outbox: outboxSlice.reducer,
  outboxAttempt: outboxAttemptSlice.reducer,
  rideFlow: rideFlowSlice.reducer,
  rideHistory: rideHistorySlice.reducer,
  riderLocation: riderLocationSlice.reducer,
  session: sessionSlice.reducer,
  signIn: signInSlice.reducer,
  snapshots: snapshotsSlice.reducer,
  sos: sosSlice.reducer,
  topUp: topUpSlice.reducer,
  tracking: trackingSlice.reducer,
});

type State = ReturnType<typeof combinedReducer>;

/** Drops every slice except `device` and `session` when the signed-in user leaves. */
export function rootReducer(state: Partial<State> | undefined, action: UnknownAction): State {
  // At launch only the stored snapshots name the previous user, whose account may have been deleted since.
  const previousUid = state?.session?.uid ?? state?.snapshots?.user?.id;
  const isUserLeaving = state && previousUid && uidChanged.match(action) && previousUid !== action.payload;
  return combinedReducer(isUserLeaving ? { device: state.device, session: state.session } : state, action);
}
