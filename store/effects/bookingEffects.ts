import { isFreeRiderCancellation } from '@/domain/ride/booking';
import { selectCurrentRide } from '@/store/selectors/session';
import { rideDismissed } from '@/store/slices/rideFlowSlice';
import { selectUid } from '@/store/slices/sessionSlice';
import type { RootState, StartListening } from '@/store/types';

function selectIsFreeCancellationOpen(state: RootState): boolean {
  const ride = selectCurrentRide(state);
  if (!ride || ride.id !== state.rideFlow.rideId || ride.riderId !== selectUid(state)) return false;
  return isFreeRiderCancellation(ride);
}

export function startBookingEffects(startListening: StartListening): void {
  // The rider's own free cancellation needs no outcome screen.
  startListening({
    predicate: (_action, state) => selectIsFreeCancellationOpen(state),
    effect: (_action, { dispatch }) => void dispatch(rideDismissed()),
  });
}
