import type { ReactElement } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { Divider } from './Divider';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { PageFooter } from './PageFooter';
import { SkeletonList } from './SkeletonList';
import { createThemedStyles } from './theme';

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  emptyState: EmptyStateProps;
  /** True while the first page loads. */
  isLoading: boolean;
  /** Replaces an empty list with an ErrorState; loaded items stay, with a retry banner under them. */
  isError?: boolean;
  errorMessage?: string;
  onRetry: () => void;
  hasMore?: boolean;
  isLoadingMore?: boolean;
  onLoadMore?: () => void;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** Scrolls with the items and is shown in every state. */
  header?: ReactElement;
  /** `divider` suits ListRows and `gap` suits Cards. */
  separator?: 'divider' | 'gap';
  testID?: string;
}

/** A padded FlatList with loading, empty, error and load-more states. Use it in `<Screen isScrollable={false}>`. */
export function PagedList<Item>({
  items,
  emptyState,
  isLoading,
  isError = false,
  errorMessage,
  onRetry,
  hasMore = false,
  isLoadingMore = false,
  onLoadMore,
  isRefreshing = false,
  header,
  separator = 'divider',
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const loadNextPage = hasMore && !isLoading && !isLoadingMore && !isError ? onLoadMore : undefined;

  function renderPlaceholder(): ReactElement {
    if (isLoading) return <SkeletonList />;
    return isError ? (
      <ErrorState message={errorMessage} onRetry={onRetry} isCompact={emptyState.isCompact} />
    ) : (
      <EmptyState {...emptyState} />
    );
  }

  function renderFooter(): ReactElement | null {
    if (items.length === 0) return null;
    return <PageFooter {...{ isLoadingMore, isError, errorMessage, onRetry }} onLoadMore={loadNextPage} />;
  }

  return (
    <FlatList
      {...listProps}
      tabIndex={0}
      data={items}
      refreshing={isRefreshing}
      onEndReached={() => loadNextPage?.()}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={separator === 'divider' ? Divider : ItemGap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

function ItemGap(): ReactElement {
  return <View style={useStyles().itemGap} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.lg, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  itemGap: { height: spacing.md },
}));
