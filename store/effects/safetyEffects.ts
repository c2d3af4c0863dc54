import { safetyApi } from '@/store/api/safetyApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { persistSlices } from '@/store/persistence';
import { openSosComposer, sendSosRequest } from '@/store/safety/sosThunks';
import { selectPendingSosRequest } from '@/store/selectors/safety';
import { connectivityChanged, selectIsConnected, selectUid } from '@/store/slices/sessionSlice';
import { selectSosRequest, sosRequested } from '@/store/slices/sosSlice';
import { positionRecorded } from '@/store/slices/trackingSlice';
import type { RootState, StartListening } from '@/store/types';

const RETRY_INTERVAL_MS = 5_000;
const CONFIRMATION_TIMEOUT_MS = 8_000;
const FIRST_POSITION_TIMEOUT_MS = 3_000;

function selectPendingAlertId(state: RootState): string | undefined {
  return selectPendingSosRequest(state)?.alertId;
}

export function startSafetyEffects(startListening: StartListening): void {
  // An SOS without a connection needs the contacts on the device.
  keepSubscribed(startListening, safetyApi.endpoints.watchEmergencyContacts, selectUid);
  keepSubscribed(startListening, safetyApi.endpoints.watchActiveAlert, selectUid);

  startListening({
    predicate: (_action, state, previousState) =>
      selectPendingAlertId(state) !== selectPendingAlertId(previousState),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      while (selectPendingAlertId(listener.getState())) {
        // Attempts overlap, since one that is stuck on a weak signal takes 30 s to time out.
        void listener.dispatch(sendSosRequest());
        await listener.condition(connectivityChanged.match, RETRY_INTERVAL_MS);
      }
    },
  });

  startListening({
    actionCreator: sosRequested,
    async effect({ payload: { alertId, position } }, listener) {
      // The composer moves the app to the background, where the system can end it.
      void persistSlices({ sos: listener.getState().sos });
      if (selectIsConnected(listener.getState())) {
        await listener.condition(
          (_action, state) => selectSosRequest(state)?.status !== 'sending',
          CONFIRMATION_TIMEOUT_MS,
        );
      }
      if (!position && !listener.getState().tracking.position)
        await listener.condition(positionRecorded.match, FIRST_POSITION_TIMEOUT_MS);
      if (selectSosRequest(listener.getState())?.alertId === alertId)
        await listener.dispatch(openSosComposer());
    },
  });
}
