import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { QueryModel } from '@/types/operator';

export function QueryErrorBanner({
  errorMessage,
  isFetching,
  onRetry,
}: QueryModel<unknown>): ReactElement | null {
  const { t } = useTranslation();
  if (!errorMessage) return null;

  return (
    <Banner
      tone="warning"
      title={t('operator.staleTitle')}
      message={errorMessage}
      action={{ label: t('common.retry'), onPress: onRetry, isLoading: isFetching }}
    />
  );
}

/** Shows the loading and error states of a read, and keeps its last result when a refresh fails. */
export function QueryResult<Data>({
  children,
  ...query
}: QueryModel<Data> & { children?: (data: Data) => ReactNode }): ReactElement {
  const { data, errorMessage, isFetching, onRetry } = query;
  if (data === undefined) {
    return errorMessage ? (
      <ErrorState message={errorMessage} onRetry={onRetry} isRetrying={isFetching} />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <>
      <QueryErrorBanner {...query} />
      {children?.(data)}
    </>
  );
}
