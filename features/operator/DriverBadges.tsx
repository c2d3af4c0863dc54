import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { DriverRecord } from '@/domain/operator/records';

const STATUS_TONES = { pending: 'warning', approved: 'success', suspended: 'danger' } as const;

export function DriverBadges({ driver: { status, online } }: { driver: DriverRecord }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.wrapRow}>
      <StatusBadge tone={STATUS_TONES[status]} label={t(`operatorDrivers.statuses.${status}`)} />
      {online && <StatusBadge tone="info" label={t('operatorDrivers.online')} />}
    </View>
  );
}
