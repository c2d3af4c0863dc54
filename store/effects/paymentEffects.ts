import { millisecondsInHour } from 'date-fns/constants';

import { getServerTime } from '@/store/getServerTime';
import { selectCurrentRide } from '@/store/selectors/session';
import { rideDismissed } from '@/store/slices/rideFlowSlice';
import { uidChanged } from '@/store/slices/sessionSlice';
import type { StartListening } from '@/store/types';

/** How long after payment a relaunch still opens on the rating prompt. */
const RATING_PROMPT_TIMEOUT_MS = millisecondsInHour;

export function startPaymentEffects(startListening: StartListening): void {
  startListening({
    actionCreator: uidChanged,
    effect({ payload: uid }, listener) {
      const ride = selectCurrentRide(listener.getState());
      if (!ride?.paidAt || ride.riderId !== uid) return;
      const paymentAgeMs = getServerTime(listener.getState()) - ride.paidAt;
      if (ride.rating !== null || paymentAgeMs > RATING_PROMPT_TIMEOUT_MS) listener.dispatch(rideDismissed());
    },
  });
}
