import { skipToken } from '@reduxjs/toolkit/query';
import { millisecondsInMinute } from 'date-fns/constants';

import { createDriverBalance, getDailyEarnings } from '@/domain/money/earnings';
import type { DailyEarnings } from '@/domain/money/ledger';
import { useServerTime } from '@/hooks/useServerTime';
import { useAppSelector } from '@/hooks/useStore';
import { moneyApi } from '@/store/api/moneyApi';
import { selectUid } from '@/store/slices/sessionSlice';

/** Returns null until the driver's balance is known. */
export function useTodayEarnings(): DailyEarnings | null {
  const uid = useAppSelector(selectUid);
  const now = useServerTime(millisecondsInMinute);
  const balance = moneyApi.useWatchDriverBalanceQuery(uid ?? skipToken).data?.value;
  return uid && balance !== undefined ? getDailyEarnings(balance ?? createDriverBalance(uid), now) : null;
}
