import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type TextVariant } from '@/components/ui/Text';
import type { EarningsTotals } from '@/domain/money/earnings';
import { formatRupees } from '@/domain/money/rupees';
import { useStyles } from '@/features/earnings/EarningsTotal.styles';

export function EarningsTotal({
  totals,
  variant,
}: {
  totals: EarningsTotals;
  variant: TextVariant;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <Text variant={variant}>{formatRupees(totals.earnedAmount)}</Text>
      <Text variant="bodyStrong" tone="muted">
        {t('earnings.tripCount', { count: totals.tripCount })}
      </Text>
    </View>
  );
}
