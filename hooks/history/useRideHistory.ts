import { skipToken } from '@reduxjs/toolkit/query';

import type { Ride } from '@/domain/ride/ride';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useIsConnected } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { queryRideHistory } from '@/services/backend/queries/historyQueries';
import { historyApi } from '@/store/api/historyApi';
import { selectStoredRides } from '@/store/slices/rideHistorySlice';
import { selectUid } from '@/store/slices/sessionSlice';

/** Returns the live history, or the stored rides while offline and until it arrives. */
export function useRideHistory(): PagedQuery<Ride> {
  const uid = useAppSelector(selectUid);
  const { data: firstPage } = historyApi.useWatchRideHistoryQuery(uid ?? skipToken);
  const history = usePagedQuery(queryRideHistory(uid ?? ''), firstPage);
  const storedRides = useAppSelector((state) => selectStoredRides(state, uid));
  const isLive = useIsConnected() && firstPage?.value !== undefined;
  if (isLive || !storedRides || storedRides.length < history.items.length) return history;
  return { ...history, items: storedRides, isLoading: false, isError: false, hasMore: false };
}
