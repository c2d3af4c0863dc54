import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { ForegroundTone } from '@/components/ui/tones';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { isBilledRide } from '@/domain/money/ridePayment';
import { formatRupees } from '@/domain/money/rupees';
import type { Ride } from '@/domain/ride/ride';
import { getChargedAmount, getHistoryStatus, type HistoryStatus } from '@/domain/ride/rideHistory';
import { useStyles } from '@/features/history/history.styles';
import { formatPaymentStatus } from '@/locales/formatReceipt';

const STATUS_TONES: Record<HistoryStatus, ForegroundTone> = {
  active: 'info',
  completed: 'success',
  unpaid: 'warning',
  cancelled: 'danger',
  no_driver: 'muted',
};

export function RideHeadline({ ride, dateLabel }: { ride: Ride; dateLabel: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = getHistoryStatus(ride);
  const amount = getChargedAmount(ride);

  return (
    <View style={layoutStyles.row}>
      <VehicleArtwork vehicleType={ride.vehicleType} width={54} />
      <View style={layoutStyles.fill}>
        <View style={styles.spreadRow}>
          <Text variant="bodyStrong">{t(`history.rideTitles.${ride.vehicleType}`)}</Text>
          {amount !== null && (
            <Text variant="subheading" isTabular>
              {formatRupees(amount)}
            </Text>
          )}
        </View>
        <View style={styles.spreadRow}>
          <Text variant="caption" tone="muted">
            {dateLabel}
          </Text>
          <Text variant="captionStrong" tone={STATUS_TONES[status]}>
            {status === 'unpaid'
              ? isBilledRide(ride) && formatPaymentStatus(t, ride)
              : t(`history.statuses.${status}`)}
          </Text>
        </View>
      </View>
    </View>
  );
}
