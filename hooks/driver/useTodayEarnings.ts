import { millisecondsInMinute } from 'date-fns/constants';

import { getDailyEarnings } from '@/domain/money/earnings';
import type { DailyEarnings } from '@/domain/money/ledger';
import { useDriverBalance } from '@/hooks/money/useDriverBalance';
import { useServerTime } from '@/hooks/useServerTime';

/** Returns null until the driver's balance is known. */
export function useTodayEarnings(): DailyEarnings | null {
  const now = useServerTime(millisecondsInMinute);
  const balance = useDriverBalance();
  return balance && getDailyEarnings(balance, now);
}
