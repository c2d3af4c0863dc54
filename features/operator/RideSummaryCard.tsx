import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { RouteSummary } from '@/components/ui/RouteSummary';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import type { StatusTone } from '@/components/ui/tones';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { getCollectionStatus, isBilledRide, type CollectionStatus } from '@/domain/money/ridePayment';
import { formatRupees } from '@/domain/money/rupees';
import type { Ride } from '@/domain/ride/ride';
import type { RideStatus } from '@/domain/ride/stateMachine';
import { formatDateTime } from '@/locales/formatDate';

const STATUS_TONES: Record<RideStatus | CollectionStatus, StatusTone> = {
  requested: 'warning',
  accepted: 'info',
  arrived: 'info',
  started: 'info',
  completed: 'success',
  cancelled: 'neutral',
  no_driver: 'neutral',
  awaiting_cash: 'warning',
  awaiting_online: 'warning',
  disputed: 'danger',
  settled: 'success',
};

/** With `onPress` it is a list item, and shortens the addresses. */
export function RideSummaryCard({ ride, onPress }: { ride: Ride; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { amountDue, cancelFee, cancelFeeStatus, driver, refundedAmount } = ride;
  const status = isBilledRide(ride) ? getCollectionStatus(ride) : ride.status;
  const riderName = ride.riderFirstName || t('operator.deletedAccount');

  return (
    <Card onPress={onPress} testID={onPress ? 'operator-ride-card' : 'operator-ride-summary'}>
      <View style={layoutStyles.row}>
        <VehicleArtwork vehicleType={ride.vehicleType} width={48} />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {driver ? t('operatorRides.parties', { riderName, driverName: driver.name }) : riderName}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDateTime(t, ride.requestedAt)}
          </Text>
        </View>
        {amountDue !== null && (
          <Text variant="subheading" isTabular>
            {formatRupees(amountDue)}
          </Text>
        )}
      </View>
      <RouteSummary isCompact={Boolean(onPress)} pickupLabel={ride.pickupLabel} dropLabel={ride.dropLabel} />
      <View style={layoutStyles.wrapRow}>
        <StatusBadge tone={STATUS_TONES[status]} label={t(`operatorRides.statuses.${status}`)} />
        {refundedAmount > 0 && (
          <StatusBadge tone="info" label={t('operatorRides.refunded', { refundedAmount })} />
        )}
        {cancelFeeStatus && (
          <StatusBadge
            tone={cancelFeeStatus === 'due' ? 'warning' : 'neutral'}
            label={t(`operatorRides.cancelFees.${cancelFeeStatus}`, { cancelFee })}
          />
        )}
      </View>
    </Card>
  );
}
