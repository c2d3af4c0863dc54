import { skipToken } from '@reduxjs/toolkit/query';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { useState } from 'react';

import { getIndiaWeekStart } from '@/domain/indiaTime';
import { getDailyEarnings, getWeeklyEarnings, type WeeklyEarnings } from '@/domain/money/earnings';
import type { DailyEarnings, LedgerEntry } from '@/domain/money/ledger';
import { useDriverBalance } from '@/hooks/money/useDriverBalance';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useServerTime } from '@/hooks/useServerTime';
import { useAppSelector } from '@/hooks/useStore';
import { queryLedgerEntries } from '@/services/backend/queries/moneyQueries';
import { moneyApi } from '@/store/api/moneyApi';
import { selectUid } from '@/store/slices/sessionSlice';

interface EarningsModel {
  now: number;
  /** Null until the driver's balance is known. */
  summary: { today: DailyEarnings; week: WeeklyEarnings; owedAmount: number } | null;
  /** 0 is this week and -1 the previous one. */
  weekOffset: number;
  selectWeekOffset: (weekOffset: number) => void;
  statement: PagedQuery<LedgerEntry>;
}

export function useEarnings(): EarningsModel {
  const uid = useAppSelector(selectUid);
  const now = useServerTime(millisecondsInMinute);
  const [weekOffset, selectWeekOffset] = useState(0);
  const { data: firstPage } = moneyApi.useWatchLedgerEntriesQuery(uid ?? skipToken);
  const statement = usePagedQuery(queryLedgerEntries(uid ?? ''), firstPage);

  const balance = useDriverBalance();
  const summary = balance && {
    today: getDailyEarnings(balance, now),
    week: getWeeklyEarnings(balance, getIndiaWeekStart(now) + weekOffset * millisecondsInWeek),
    owedAmount: balance.owedAmount,
  };
  return { now, summary, weekOffset, selectWeekOffset, statement };
}
