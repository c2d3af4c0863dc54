import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/features/booking/fareSelect.styles';

export function TopUpPrompt({ onTopUp }: { onTopUp: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[layoutStyles.compactRow, styles.topUpRow]}>
      <Text variant="caption" tone="muted" style={layoutStyles.fill}>
        {t('booking.payment.lowBalance')}
      </Text>
      <Button variant="text" size="small" label={t('booking.payment.addMoney')} onPress={onTopUp} />
    </View>
  );
}
