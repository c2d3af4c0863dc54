import { skipToken } from '@reduxjs/toolkit/query';

import { createDriverBalance } from '@/domain/money/earnings';
import type { DriverBalance } from '@/domain/money/ledger';
import { useAppSelector } from '@/hooks/useStore';
import { moneyApi } from '@/store/api/moneyApi';
import { selectUid } from '@/store/slices/sessionSlice';

/** Returns null until the balance is known. A driver without a stored balance gets an empty one. */
export function useDriverBalance(): DriverBalance | null {
  const uid = useAppSelector(selectUid);
  const balance = moneyApi.useWatchDriverBalanceQuery(uid ?? skipToken).data?.value;
  return uid && balance !== undefined ? (balance ?? createDriverBalance(uid)) : null;
}
