import { i18n } from '@/locales';
import { showErrorToast, showToast } from '@/services/toast';
import { flushOutbox } from '@/store/outbox/flushOutbox';
import { outboxEntryRefused } from '@/store/slices/outboxSlice';
import { selectHasNetwork, selectUid } from '@/store/slices/sessionSlice';
import type { RootState, StartListening } from '@/store/types';

const RETRY_INTERVAL_MS = 3_000;

function selectCanFlush(state: RootState): boolean {
  return state.outbox.length > 0 && selectUid(state) !== null && selectHasNetwork(state);
}

/** Timers can pause in the background, where each location tick flushes the outbox instead. */
export function startOutboxEffects(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => selectCanFlush(state) !== selectCanFlush(previousState),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      while (selectCanFlush(listener.getState())) {
        void listener.dispatch(flushOutbox());
        await listener.delay(RETRY_INTERVAL_MS);
      }
    },
  });

  startListening({
    actionCreator: outboxEntryRefused,
    effect({ payload: { kind, error } }) {
      if (kind === 'message') showToast('error', i18n.t('chat.notSent'));
      else if (kind !== 'pings') showErrorToast(error);
    },
  });
}
