import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function RefreshButton({
  isRefreshing,
  onRefresh,
}: {
  isRefreshing: boolean;
  onRefresh: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="refresh"
      variant="soft"
      accessibilityLabel={t('operator.refresh')}
      onPress={onRefresh}
      isLoading={isRefreshing}
    />
  );
}
