import { TICK_TIMEOUT_MS, type LocationFault } from '@/domain/driver/availability';
import { findLocationFault } from '@/store/driver/availability';
import { getServerTime } from '@/store/getServerTime';
import { selectTrackingPurpose } from '@/store/selectors/safety';
import { selectLanguage } from '@/store/slices/deviceSlice';
import { connectivityChanged } from '@/store/slices/sessionSlice';
import {
  jobReset,
  locationChecked,
  positionRecorded,
  trackingStarted,
  trackingStopped,
} from '@/store/slices/trackingSlice';
import type { StartListening } from '@/store/types';

const RESTART_INTERVAL_MS = 10_000;

/** Runs location updates for a working driver or an SOS, and restarts them when ticks stop. */
export function startTrackingEffects(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectTrackingPurpose(state) !== selectTrackingPurpose(previousState),
    async effect(_action, listener) {
      const { location, tracking } = listener.extra;
      listener.cancelActiveListeners();
      const purpose = selectTrackingPurpose(listener.getState());
      if (!purpose) {
        listener.dispatch(trackingStopped());
        return tracking.stopUpdates();
      }

      listener.dispatch(trackingStarted(getServerTime(listener.getState())));
      const findFault = async (): Promise<LocationFault | null> =>
        findLocationFault(listener.extra, await location.getPermission(), purpose);
      for (;;) {
        // Android refuses a start in the background, where a task that it has restored still delivers ticks.
        await listener.pause(Promise.allSettled([tracking.startUpdates(purpose)]));
        let isReceivingTicks = (await listener.pause(findFault())) === null;
        while (isReceivingTicks)
          isReceivingTicks = await listener.condition(positionRecorded.match, TICK_TIMEOUT_MS);

        const fault = await listener.pause(findFault());
        listener.dispatch(locationChecked(fault ?? 'updatesStopped'));
        if (fault) await listener.condition(locationChecked.match, RESTART_INTERVAL_MS);
      }
    },
  });

  // The foreground service's notice keeps its text until updates are started again.
  startListening({
    predicate: (_action, state, previousState) => selectLanguage(state) !== selectLanguage(previousState),
    async effect(_action, listener) {
      const purpose = selectTrackingPurpose(listener.getState());
      if (purpose) await Promise.allSettled([listener.extra.tracking.startUpdates(purpose)]);
    },
  });

  startListening({
    actionCreator: connectivityChanged,
    effect({ payload: isConnected }, { dispatch }) {
      if (isConnected) dispatch(jobReset('positionUpload'));
    },
  });
}
