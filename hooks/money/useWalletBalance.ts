import { skipToken } from '@reduxjs/toolkit/query';

import { useAppSelector } from '@/hooks/useStore';
import { moneyApi } from '@/store/api/moneyApi';
import { selectUid } from '@/store/slices/sessionSlice';

/** Returns the live balance in paise, or undefined until it is known. */
export function useWalletBalance(): number | undefined {
  const uid = useAppSelector(selectUid);
  const wallet = moneyApi.useWatchWalletQuery(uid ?? skipToken).data?.value;
  return wallet === null ? 0 : wallet?.balance;
}
