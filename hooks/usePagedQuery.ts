import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { createPage, type QuerySpec } from '@/domain/data/query';
import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import type { ListenerState } from '@/store/api/defineListener';
import { pagesApi } from '@/store/api/pagesApi';
import { resyncListeners } from '@/store/api/resyncListeners';

/** Matches the props of PagedList. */
export interface PagedQuery<Item> {
  items: Item[];
  keyExtractor: (item: Item) => string;
  isLoading: boolean;
  isError: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  onLoadMore: () => void;
  onRetry: () => void;
}

function getItemKey({ id }: { id: string }): string {
  return id;
}

/** Joins the live first page of `spec` to older pages, which are fetched on request. */
export function usePagedQuery<Name extends CollectionName>(
  spec: QuerySpec<Name>,
  firstPage: ListenerState<DocumentOf<Name>[]> | undefined,
): PagedQuery<DocumentOf<Name>> {
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const [isExpanded, setIsExpanded] = useState(false);
  const firstItems = firstPage?.value;
  const startAfter = createPage(spec, firstItems ?? []).nextCursor;
  const older = pagesApi.useGetOlderPagesInfiniteQuery(
    isExpanded && startAfter ? ({ ...spec, startAfter } as QuerySpec<CollectionName>) : skipToken,
  );
  const olderPages = older.currentData?.pages;
  const items = useMemo(
    () => [
      ...(firstItems ?? []),
      ...((olderPages?.flatMap((page) => page.items) ?? []) as DocumentOf<Name>[]),
    ],
    [firstItems, olderPages],
  );
  const isFirstPageUnavailable = !firstItems && (!isConnected || Boolean(firstPage?.error));

  return {
    items,
    keyExtractor: getItemKey,
    isLoading: !firstItems && !isFirstPageUnavailable,
    isError: isFirstPageUnavailable || older.isError,
    hasMore: olderPages ? older.hasNextPage : startAfter !== null,
    isLoadingMore: older.isFetching,
    onLoadMore: () => (isExpanded ? void older.fetchNextPage() : setIsExpanded(true)),
    onRetry: () => void (older.isError ? older.refetch() : dispatch(resyncListeners())),
  };
}
