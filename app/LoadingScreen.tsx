import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useLoadingState } from '@/hooks/connection/useLoadingState';

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, isRetrying, retryLoading, dismissRide } = useLoadingState();
  const retryProps = { isRetrying, onRetry: retryLoading };

  return (
    <Screen onBack={dismissRide} testID="loading-screen">
      {status === 'loading' && <SkeletonList />}
      {status === 'error' && <ErrorState {...retryProps} />}
      {status === 'offline' && (
        <ErrorState
          {...retryProps}
          illustration="offline"
          title={t('connection.offlineTitle')}
          message={t('connection.offlineMessage')}
        />
      )}
    </Screen>
  );
}
