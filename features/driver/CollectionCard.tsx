import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { StatusTone } from '@/components/ui/tones';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatRupees } from '@/domain/money/rupees';
import { styles } from '@/features/driver/driver.styles';
import type { CollectState } from '@/types/driver';

const SYMBOLS: Record<CollectState, { icon: IconName; tone: StatusTone }> = {
  awaiting_cash: { icon: 'cash', tone: 'accent' },
  awaiting_online: { icon: 'phone-portrait', tone: 'info' },
  disputed: { icon: 'alert-circle', tone: 'warning' },
  cash_collected: { icon: 'checkmark-circle', tone: 'success' },
  settled: { icon: 'checkmark-circle', tone: 'success' },
};

interface CollectionCardProps {
  state: CollectState;
  amountDue: number;
  riderName: string;
  isProvisional: boolean;
}

export function CollectionCard({
  state,
  amountDue,
  riderName,
  isProvisional,
}: CollectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = SYMBOLS[state];
  const title = t(`driverTrip.collect.states.${state}.title`);
  useAnnouncement(title);

  return (
    <Card tone={tone} testID="collection-card">
      <View role="status" style={styles.centered}>
        <Icon name={icon} tone={tone} size={36} />
        <Text role="heading" variant="heading" tone={tone} align="center">
          {title}
        </Text>
        <Text variant="display" isTabular testID="amount-to-collect">
          {formatRupees(amountDue)}
        </Text>
        {isProvisional && <Text variant="label">{t('driverTrip.collect.provisionalFare')}</Text>}
        <Text align="center">{t(`driverTrip.collect.states.${state}.message`, { name: riderName })}</Text>
      </View>
    </Card>
  );
}
