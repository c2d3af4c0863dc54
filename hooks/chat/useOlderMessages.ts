import { MESSAGE_PAGE_SIZE, type Message } from '@/domain/chat/message';
import { useAppDispatch } from '@/hooks/useStore';
import { messagingApi } from '@/store/api/messagingApi';
import { olderMessagesReceived } from '@/store/slices/chatSlice';

/** Matches the props of PageFooter. */
export interface OlderMessages {
  isLoadingMore: boolean;
  isError: boolean;
  onLoadMore: (() => void) | undefined;
  onRetry: () => void;
}

export function useOlderMessages(messages: Message[] | null): OlderMessages {
  const dispatch = useAppDispatch();
  const [fetchPage, { currentData: lastPage, originalArgs, isFetching, isError }] =
    messagingApi.useLazyGetOlderMessagesQuery();
  const startAfter = messages?.at(-1);
  const firstMessage =
    lastPage && lastPage.length < MESSAGE_PAGE_SIZE ? (lastPage.at(-1) ?? originalArgs) : undefined;
  const hasMore = (messages?.length ?? 0) >= MESSAGE_PAGE_SIZE && startAfter?.id !== firstMessage?.id;

  async function loadPage(): Promise<void> {
    if (!startAfter) return;
    const { data } = await fetchPage(startAfter);
    if (data) dispatch(olderMessagesReceived({ startAfter, messages: data }));
  }

  return {
    isLoadingMore: isFetching,
    isError,
    onLoadMore: hasMore && !isFetching && !isError ? () => void loadPage() : undefined,
    onRetry: () => void loadPage(),
  };
}
