import { queryOwnTickets } from '@/services/backend/queries/supportQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineQueryListener } from '@/store/api/defineListener';

export const supportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchOwnTickets: build.query(defineQueryListener(queryOwnTickets)),
  }),
});
