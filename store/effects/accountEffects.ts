import { mergeRideIntoHistory } from '@/domain/ride/rideHistory';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import { i18n } from '@/locales';
import { showToast } from '@/services/toast';
import { selectUser } from '@/store/selectors/session';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot, snapshotReceived } from '@/store/slices/snapshotsSlice';
import type { StartListening } from '@/store/types';

export function startAccountEffects(startListening: StartListening): void {
  // Only data deletion removes a users document. Signing out clears what the device has stored.
  startListening({
    predicate: (_action, state, previousState) =>
      selectUser(state) === null && Boolean(selectUser(previousState)),
    async effect(_action, { extra }) {
      await extra.backend.signOut();
      showToast('info', i18n.t('account.accountDeleted'));
    },
  });

  // A ride that has just ended is readable offline, with no listener held open on the history.
  startListening({
    actionCreator: snapshotReceived,
    effect({ payload }, listenerApi) {
      const state = listenerApi.getState();
      const ride = payload.ride?.value;
      if (!ride || ride.riderId !== selectUid(state) || isActiveStatus(ride.status)) return;
      const firstPage = selectSnapshot(state, 'rideHistory', ride.riderId) ?? [];
      listenerApi.dispatch(
        snapshotReceived({ rideHistory: { id: ride.riderId, value: mergeRideIntoHistory(firstPage, ride) } }),
      );
    },
  });
}
