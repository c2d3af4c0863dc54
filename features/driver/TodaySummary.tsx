import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { DailyEarnings } from '@/domain/money/ledger';
import { formatRupees } from '@/domain/money/rupees';

interface TodaySummaryProps {
  today: DailyEarnings | null;
  onPress: () => void;
}

export function TodaySummary({ today, onPress }: TodaySummaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={layoutStyles.row} testID="today-summary">
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{t('earnings.today')}</Text>
        <Text variant="small" tone="muted">
          {today ? t('earnings.tripCount', { count: today.tripCount }) : t('common.loading')}
        </Text>
      </View>
      {today && <Text variant="title">{formatRupees(today.earnedAmount)}</Text>}
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Card>
  );
}
