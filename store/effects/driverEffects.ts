import { isActiveStatus } from '@/domain/ride/stateMachine';
import { offerApi } from '@/store/api/offerApi';
import { checkForRideEnd } from '@/store/driver/checkForRideEnd';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { getServerTime } from '@/store/getServerTime';
import { selectDrivenRide, selectIsOnlineHere, selectPendingOffer } from '@/store/selectors/driver';
import { offerClosed } from '@/store/slices/driverPromptsSlice';
import { outboxEntryRefused } from '@/store/slices/outboxSlice';
import { rideDismissed } from '@/store/slices/rideFlowSlice';
import { selectUid } from '@/store/slices/sessionSlice';
import type { RootState, StartListening } from '@/store/types';

/** A driver can leave a trip while its End ride is still queued. Its listener stays open until it ends. */
function selectHasDismissedTripEnded(state: RootState): boolean {
  const ride = selectDrivenRide(state);
  return state.driverTrip.isDismissed && ride?.id === state.rideFlow.rideId && !isActiveStatus(ride.status);
}

export function startDriverEffects(startListening: StartListening): void {
  keepSubscribed(startListening, offerApi.endpoints.watchPendingOffer, (state) =>
    selectIsOnlineHere(state) ? selectUid(state) : null,
  );

  startListening({
    predicate: (_action, state, previousState) =>
      selectPendingOffer(state)?.id !== selectPendingOffer(previousState)?.id,
    async effect(_action, listener) {
      const { offerAlert } = listener.extra;
      listener.cancelActiveListeners();
      const offer = selectPendingOffer(listener.getState());
      if (!offer) return offerAlert.stopAlert();
      const remainingMs = offer.expiresAt - getServerTime(listener.getState());
      if (remainingMs > 0) {
        void offerAlert.startAlert(offer);
        await listener.delay(remainingMs);
      }
      listener.dispatch(offerClosed(offer.id));
    },
  });

  // The rules deny pings once the ride has ended. A failed check is repeated when the next ping is denied.
  startListening({
    predicate: (action) => outboxEntryRefused.match(action) && action.payload.kind === 'pings',
    effect: (_action, { dispatch }) => dispatch(checkForRideEnd()).catch(() => undefined),
  });

  startListening({
    predicate: (_action, state) => selectHasDismissedTripEnded(state),
    effect: (_action, { dispatch }) => void dispatch(rideDismissed()),
  });
}
