import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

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
