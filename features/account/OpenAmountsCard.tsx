import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import type { OpenAmount } from '@/domain/account/openAmounts';
import { formatRupees } from '@/domain/money/rupees';

interface OpenAmountsCardProps {
  /** Undefined while it loads. */
  openAmounts: OpenAmount[] | undefined;
  isError: boolean;
  onRetry: () => void;
}

export function OpenAmountsCard({
  openAmounts,
  isError,
  onRetry,
}: OpenAmountsCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (isError)
    return (
      <Banner
        tone="warning"
        message={t('deletion.moneyError')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  if (!openAmounts) return <SkeletonList rowCount={1} />;
  if (openAmounts.length === 0) return null;

  return (
    <Card tone="warning" testID="open-amounts">
      <Text variant="bodyStrong">{t('deletion.moneyTitle')}</Text>
      {openAmounts.map(({ kind, amount }) => (
        <DetailRow key={kind} label={t(`deletion.openAmounts.${kind}`)} value={formatRupees(amount)} />
      ))}
      <Text variant="small">{t('deletion.moneyMessage')}</Text>
    </Card>
  );
}
