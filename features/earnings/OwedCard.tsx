import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatRupees } from '@/domain/money/rupees';

export function OwedCard({ owedAmount }: { owedAmount: number }): ReactElement {
  const { t } = useTranslation();
  const direction = owedAmount < 0 ? 'owedByDriver' : 'owedToDriver';

  return (
    <Card variant="list" testID="earnings-owed">
      <ListRow
        title={t(`earnings.${direction}`)}
        subtitle={t(`earnings.${direction}Hint`)}
        trailing={<Text variant="heading">{formatRupees(Math.abs(owedAmount))}</Text>}
      />
    </Card>
  );
}
