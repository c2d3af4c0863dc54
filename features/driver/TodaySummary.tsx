import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { typography } from '@/constants/theme';
import type { DailyEarnings } from '@/domain/money/ledger';
import { styles } from '@/features/driver/driver.styles';
import { EarningsTotal } from '@/features/earnings/EarningsTotal';

interface TodaySummaryProps {
  today: DailyEarnings | null;
  onPress: () => void;
}

export function TodaySummary({ today, onPress }: TodaySummaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.row} testID="today-summary">
      <Text variant="bodyStrong" tone="muted">
        {t('earnings.today')}
      </Text>
      <View style={styles.fill}>
        {today ? (
          <EarningsTotal totals={today} variant="title" />
        ) : (
          <Skeleton height={typography.title.lineHeight} />
        )}
      </View>
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Card>
  );
}
