import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { PageFooter, type PageFooterProps } from '@/components/ui/PageFooter';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ChatItem } from '@/domain/chat/conversation';
import { useStyles } from '@/features/chat/chat.styles';
import { MessageBubble } from '@/features/chat/MessageBubble';
import { translateChatMessage } from '@/locales/translateChatMessage';

interface MessageListProps {
  /** Newest first. */
  items: ChatItem[];
  peerName: string;
  isLoading: boolean;
  isError: boolean;
  isOffline: boolean;
  olderMessages: PageFooterProps;
  onReload: () => void;
  onRetry: (id: string) => void;
}

export function MessageList({
  items,
  isLoading,
  isError,
  olderMessages,
  onReload,
  ...bubbleProps
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<ChatItem>>(null);
  const [newest] = items;
  const newestOwnId = newest?.isOwn ? newest.id : null;
  useAnnouncement(newest && !newest.isOwn ? translateChatMessage(t, newest) : undefined);

  useEffect(() => {
    if (newestOwnId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOwnId]);

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState isCompact onRetry={onReload} />;
    if (isLoading) return <SkeletonList />;
    return (
      <EmptyState
        isCompact
        illustration="chat"
        title={t('chat.emptyTitle')}
        message={t('chat.emptyMessage')}
      />
    );
  }

  if (!newest) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageBubble {...item} {...bubbleProps} />}
      onEndReached={() => olderMessages.onLoadMore?.()}
      onEndReachedThreshold={0.5}
      ListFooterComponent={<PageFooter {...olderMessages} />}
      initialNumToRender={15}
      windowSize={7}
      // A new message must not move the list while the user reads older ones.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.listContent}
      testID="message-list"
    />
  );
}
