import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { typography } from '@/constants/theme';
import { formatRupees } from '@/domain/money/rupees';
import { styles } from '@/features/wallet/BalanceCard.styles';

interface BalanceCardProps {
  balance: number | undefined;
  isError: boolean;
  isPaymentAvailable: boolean;
  onAddMoney: () => void;
}

export function BalanceCard({
  balance,
  isError,
  isPaymentAvailable,
  onAddMoney,
}: BalanceCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <View>
        <Text variant="label" tone="muted">
          {t('wallet.balance')}
        </Text>
        {balance === undefined && !isError ? (
          <View style={styles.skeletonLine}>
            <Skeleton width="40%" height={typography.display.fontSize} />
          </View>
        ) : (
          <Text variant="display" testID="wallet-balance">
            {balance === undefined ? '—' : formatRupees(balance)}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {t('wallet.balanceHint')}
        </Text>
      </View>
      {isPaymentAvailable ? (
        <Button icon="add" label={t('wallet.addMoney')} onPress={onAddMoney} />
      ) : (
        <Banner tone="info" message={t('wallet.unavailable')} />
      )}
    </Card>
  );
}
