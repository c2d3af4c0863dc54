import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useSplashDismissal();

  return (
    <Screen>
      <ErrorState
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
