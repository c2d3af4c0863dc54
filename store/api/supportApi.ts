import type { SupportTicket } from '@/domain/support/ticket';
import { queryOwnTickets } from '@/services/backend/queries/supportQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineListener } from '@/store/api/defineListener';

export const supportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchOwnTickets: build.query(
      defineListener<SupportTicket[]>((backend, uid, observer) =>
        backend.watchQuery(queryOwnTickets(uid), observer),
      ),
    ),
  }),
});
