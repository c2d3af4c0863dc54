import { skipToken } from '@reduxjs/toolkit/query';

import type { Ride } from '@/domain/ride/ride';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useAppSelector } from '@/hooks/useStore';
import { queryRideHistory } from '@/services/backend/queries/historyQueries';
import { historyApi } from '@/store/api/historyApi';
import { selectUid } from '@/store/slices/sessionSlice';

export function useRideHistory(): PagedQuery<Ride> {
  const uid = useAppSelector(selectUid);
  const { data: firstPage } = historyApi.useWatchRideHistoryQuery(uid ?? skipToken);
  return usePagedQuery(queryRideHistory(uid ?? ''), firstPage);
}
