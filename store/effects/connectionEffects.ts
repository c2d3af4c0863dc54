import { isRejectedWithValue } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

import type { ApiError } from '@/domain/api/errors';
import { isAppInForeground, subscribeToAppState } from '@/services/device/appState';
import { baseApi } from '@/store/api/baseApi';
import { resyncListeners } from '@/store/api/resyncListeners';
import { sessionApi } from '@/store/api/sessionApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import {
  connectivityChanged,
  foregroundChanged,
  reachabilityChanged,
  selectHasNetwork,
  selectIsConnected,
  selectIsForeground,
  selectUid,
} from '@/store/slices/sessionSlice';
import type { RootState, StartListening } from '@/store/types';

/** How long the listeners can be out of sync, as they are after each launch and reconnect, before that is shown. */
export const SYNC_TIMEOUT_MS = 8_000;
/** Long enough for a connection attempt on 2G, which a new attempt would abort. */
export const RECONNECT_INTERVAL_MS = 20_000;

const { watchSyncState } = sessionApi.endpoints;

function selectIsOutOfSync(state: RootState): boolean {
  const uid = selectUid(state);
  if (!uid) return false;
  const listener = watchSyncState.select(uid)(state).data;
  // A listener fails only when the server has refused it.
  return !listener?.value && !listener?.error;
}

export function startConnectionEffects(startListening: StartListening): void {
  startListening({
    type: REMEMBER_REHYDRATED,
    effect(_action, { dispatch, extra: { network } }) {
      const reportAppState = (): void => void dispatch(foregroundChanged(isAppInForeground()));
      reportAppState();
      subscribeToAppState(reportAppState);
      network.watchConnectivity((hasNetwork) => dispatch(connectivityChanged(hasNetwork)));
    },
  });

  keepSubscribed(startListening, watchSyncState, selectUid);

  // A return to the foreground restarts the timeout, which would otherwise expire before the resync completes.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOutOfSync(state) !== selectIsOutOfSync(previousState) ||
      selectIsForeground(state) !== selectIsForeground(previousState),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      if (!selectIsOutOfSync(listener.getState())) return void listener.dispatch(reachabilityChanged(true));
      await listener.delay(SYNC_TIMEOUT_MS);
      listener.dispatch(reachabilityChanged(false));
      for (;;) {
        await listener.delay(RECONNECT_INTERVAL_MS);
        if (selectHasNetwork(listener.getState())) void listener.dispatch(resyncListeners());
      }
    },
  });

  // A socket can die silently in the background or in a change of network.
  startListening({
    predicate: (_action, state, previousState) =>
      selectUid(state) !== null &&
      selectHasNetwork(state) &&
      (!selectHasNetwork(previousState) || (selectIsForeground(state) && !selectIsForeground(previousState))),
    effect: (_action, { dispatch }) => dispatch(resyncListeners()),
  });

  // A failed request is often the first sign of a dead socket, and reconnecting tests it.
  startListening({
    predicate: (action, state) =>
      isRejectedWithValue(action) &&
      (action.payload as ApiError).code === 'network' &&
      selectUid(state) !== null &&
      !selectIsOutOfSync(state),
    async effect(_action, listener) {
      listener.unsubscribe();
      void listener.dispatch(resyncListeners());
      await listener.delay(RECONNECT_INTERVAL_MS);
      listener.subscribe();
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnected(state) !== selectIsConnected(previousState),
    effect(_action, listener) {
      const { onOffline, onOnline } = baseApi.internalActions;
      listener.dispatch(selectIsConnected(listener.getState()) ? onOnline() : onOffline());
    },
  });
}
