import type { SerializedError } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/domain/api/errors';
import type { OperationInput, OperationName, OperationResult } from '@/domain/api/operations';
import type { Page } from '@/domain/data/query';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { translateError } from '@/locales/translateError';
import { getApiError } from '@/store/api/baseApi';
import { operatorApi } from '@/store/api/operatorApi';
import type { QueryModel } from '@/types/operator';

const POLLING_INTERVAL_MS = 15_000;

interface QueryOptions {
  /** Fetches again periodically while the screen is in view. */
  isPolled?: boolean;
}

type PageItem<Name extends OperationName> =
  OperationResult<Name> extends Page<infer Item> ? Item & { id: string } : never;

/** Matches the props of PagedList. */
export interface OperatorPages<Item> extends PagedQuery<Item> {
  errorMessage: string | undefined;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function useSubscriptionOptions({ isPolled }: QueryOptions): {
  pollingInterval: number;
  refetchOnReconnect: true;
} {
  const isVisible = useIsScreenVisible();
  return {
    pollingInterval: isPolled && isVisible ? POLLING_INTERVAL_MS : 0,
    refetchOnReconnect: true,
  };
}

function useErrorMessage(error: ApiError | SerializedError | undefined): string | undefined {
  const { t } = useTranslation();
  return error && translateError(t, getApiError(error));
}

export function useOperatorQuery<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  options: QueryOptions = {},
): QueryModel<OperationResult<Name>> {
  const query = operatorApi.useGetOperatorDataQuery({ operation, input }, useSubscriptionOptions(options));
  return {
    data: query.currentData as OperationResult<Name> | undefined,
    errorMessage: useErrorMessage(query.error),
    isFetching: query.isFetching,
    onRetry: () => void query.refetch(),
  };
}

/** `operation` takes a `cursor` and returns a Page. */
export function useOperatorPages<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  options: QueryOptions = {},
): OperatorPages<PageItem<Name>> {
  const query = operatorApi.useGetOperatorPagesInfiniteQuery(
    { operation, input },
    useSubscriptionOptions(options),
  );
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pages = query.currentData?.pages;
  const items = useMemo(() => (pages?.flatMap((page) => page.items) ?? []) as PageItem<Name>[], [pages]);

  return {
    items,
    keyExtractor: ({ id }) => id,
    isLoading: !pages && !query.isError,
    isError: query.isError,
    errorMessage: useErrorMessage(query.error),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    isRefreshing,
    onLoadMore: () => void query.fetchNextPage(),
    onRetry: () => void query.refetch(),
    onRefresh() {
      setIsRefreshing(true);
      void query.refetch().finally(() => setIsRefreshing(false));
    },
  };
}
