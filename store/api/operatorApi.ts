import type { OperationName } from '@/domain/api/operations';
import { operatorActionOperations } from '@/domain/api/operatorOperations';
import type { Page, PageCursor } from '@/domain/data/query';
import { baseApi, createCommandTags, type OperationRequest } from '@/store/api/baseApi';

/** Any action can change any list. Other people's data is dropped as soon as its screen closes. */
const CACHE_OPTIONS = {
  providesTags: createCommandTags(...(Object.keys(operatorActionOperations) as OperationName[])),
  keepUnusedDataFor: 0,
};

export const operatorApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOperatorData: build.query<unknown, OperationRequest>({
      ...CACHE_OPTIONS,
      query: (request) => request,
    }),
    getOperatorPages: build.infiniteQuery<Page<unknown>, OperationRequest, PageCursor | null>({
      ...CACHE_OPTIONS,
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ queryArg: { operation, input }, pageParam }) => ({
        operation,
        input: { ...input, cursor: pageParam },
      }),
    }),
  }),
});
