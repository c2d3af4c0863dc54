import { millisecondsInHour } from 'date-fns/constants';

import { DEFAULT_DURATIONS } from '@/domain/durations';
import type { WalletTxn } from '@/domain/money/types';
import { i18n } from '@/locales';
import { showToast } from '@/services/toast';
import { moneyApi } from '@/store/api/moneyApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { getServerTime } from '@/store/getServerTime';
import { selectCurrentRide } from '@/store/selectors/session';
import { rideDismissed } from '@/store/slices/rideFlowSlice';
import { selectIsForeground, selectUid, uidChanged } from '@/store/slices/sessionSlice';
import { topUpResolved } from '@/store/slices/topUpSlice';
import type { RootState, StartListening } from '@/store/types';

/** How long after payment a relaunch still opens on the rating prompt. */
const RATING_PROMPT_TIMEOUT_MS = millisecondsInHour;

const { watchWalletTxn } = moneyApi.endpoints;

function selectTopUpTxnId(state: RootState): string | null {
  return selectUid(state) ? state.topUp.txnId : null;
}

function selectResolvedTopUp(state: RootState): WalletTxn | null {
  const txnId = selectTopUpTxnId(state);
  const txn = txnId ? watchWalletTxn.select(txnId)(state).data?.value : null;
  return txn && txn.status !== 'pending' ? txn : null;
}

export function startPaymentEffects(startListening: StartListening): void {
  keepSubscribed(startListening, watchWalletTxn, selectTopUpTxnId);

  // The result usually arrives while the UPI app is in front, so the toast waits for the foreground.
  startListening({
    predicate: (_action, state) => selectIsForeground(state) && selectResolvedTopUp(state) !== null,
    effect(_action, listener) {
      const txn = selectResolvedTopUp(listener.getState());
      if (!txn) return;
      listener.dispatch(topUpResolved());
      const isAbandoned =
        getServerTime(listener.getState()) - txn.createdAt >= DEFAULT_DURATIONS.paymentOrderTimeoutMs;
      if (txn.status === 'success')
        showToast('success', i18n.t('wallet.topUpSucceeded', { amount: txn.amount }));
      else if (!isAbandoned) showToast('error', i18n.t('wallet.topUpFailed'));
    },
  });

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
