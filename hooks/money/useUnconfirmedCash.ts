import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { CashAnswer, LedgerEntry } from '@/domain/money/ledger';
import { useCommand } from '@/hooks/useCommand';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { moneyApi } from '@/store/api/moneyApi';
import { outboxEntryQueued, selectOutboxEntries } from '@/store/slices/outboxSlice';
import { selectUid } from '@/store/slices/sessionSlice';
import type { RootState } from '@/store/types';

interface UnconfirmedCash {
  entries: LedgerEntry[];
  answer: CashAnswer | null;
  isSubmitting: boolean;
  onAnswerChange: (answer: CashAnswer | null) => void;
  onAnswerSubmit: () => void;
}

function selectQueuedRideIds(state: RootState): (string | null)[] {
  return selectOutboxEntries(state).flatMap((entry) =>
    entry.kind === 'confirmCashPayment' ? [entry.payload.rideId] : [],
  );
}

/** Returns the props of UnconfirmedCashCard. */
export function useUnconfirmedCash(): UnconfirmedCash {
  const dispatch = useAppDispatch();
  const uid = useAppSelector(selectUid);
  const queuedRideIds = useAppSelector(selectQueuedRideIds, shallowEqual);
  const entries = moneyApi.useWatchUnconfirmedCashQuery(uid ?? skipToken).data?.value ?? [];
  const dispute = useCommand('disputeCashPayment');
  const [answer, setAnswer] = useState<CashAnswer | null>(null);

  async function submitAnswer(): Promise<void> {
    const rideId = answer?.entry.rideId;
    if (!rideId) return;
    if (answer.kind === 'notPaid') await dispute.run({ rideId });
    else dispatch(outboxEntryQueued({ kind: 'confirmCashPayment', payload: { rideId } }));
    setAnswer(null);
  }

  return {
    entries: entries.filter(({ rideId }) => !queuedRideIds.includes(rideId)),
    answer,
    isSubmitting: dispute.isPending,
    onAnswerChange: setAnswer,
    onAnswerSubmit: () => void submitAnswer(),
  };
}
