import { skipToken } from '@reduxjs/toolkit/query';

import type { SupportTicket } from '@/domain/support/ticket';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useAppSelector } from '@/hooks/useStore';
import { queryOwnTickets } from '@/services/backend/queries/supportQueries';
import { supportApi } from '@/store/api/supportApi';
import { selectUid } from '@/store/slices/sessionSlice';

export function useOwnTickets(): PagedQuery<SupportTicket> {
  const uid = useAppSelector(selectUid);
  return usePagedQuery(queryOwnTickets(uid ?? ''), supportApi.useWatchOwnTicketsQuery(uid ?? skipToken).data);
}
