import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { createPage, type Page, type PageCursor, type QuerySpec } from '@/domain/data/query';
import { baseApi, createCommandTags } from '@/store/api/baseApi';

export const pagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** The pages that follow a list's live first page, from `startAfter` of the argument. */
    getOlderPages: build.infiniteQuery<
      Page<DocumentOf<CollectionName>>,
      QuerySpec<CollectionName>,
      PageCursor | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ nextCursor }) => nextCursor },
      query:
        ({ queryArg, pageParam }) =>
        async (backend) => {
          const spec = { ...queryArg, startAfter: pageParam ?? queryArg.startAfter };
          return createPage(spec, await backend.fetchQuery(spec));
        },
      providesTags: (_result, _error, { collection }) => [
        { type: 'Pages', id: collection },
        ...createCommandTags('confirmCashPayment', 'disputeCashPayment', 'payRide'),
      ],
    }),
  }),
});
