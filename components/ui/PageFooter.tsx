import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { SkeletonList } from './SkeletonList';

export interface PageFooterProps {
  isLoadingMore: boolean;
  isError: boolean;
  errorMessage?: string;
  /** Set while another page can be requested. */
  onLoadMore: (() => void) | undefined;
  onRetry: () => void;
}

/** The end of a list that has further pages. */
export function PageFooter({
  isLoadingMore,
  isError,
  errorMessage,
  onLoadMore,
  onRetry,
}: PageFooterProps): ReactElement | null {
  const { t } = useTranslation();
  if (isLoadingMore) return <SkeletonList rowCount={1} />;
  if (isError) {
    return (
      <Banner
        tone="warning"
        message={errorMessage ?? t('common.loadMoreError')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return onLoadMore ? <Button variant="text" label={t('common.loadMore')} onPress={onLoadMore} /> : null;
}
