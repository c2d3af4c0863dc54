import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IllustrationName } from './Illustration';

interface ErrorStateProps {
  onRetry: () => void;
  illustration?: IllustrationName;
  title?: string;
  message?: string;
  isRetrying?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  onRetry,
  illustration = 'error',
  title,
  message,
  isRetrying,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={illustration}
      title={title ?? t('common.loadErrorTitle')}
      message={message ?? t('common.loadErrorMessage')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'outline',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}
