import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { DailyEarnings } from '@/domain/money/ledger';
import { EarningsTotal } from '@/features/earnings/EarningsTotal';

export function TodayCard({ today }: { today: DailyEarnings }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card tone="accent" testID="earnings-today">
      <View>
        <Text variant="label" tone="accent">
          {t('earnings.today')}
        </Text>
        <EarningsTotal totals={today} variant="display" />
      </View>
    </Card>
  );
}
