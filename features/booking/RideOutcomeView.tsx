import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { MapScreen } from '@/components/ui/MapScreen';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { DRIVER_CANCEL_REASONS } from '@/domain/ride/cancelReasons';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import { BookingSummary } from '@/features/booking/BookingSummary';
import { RouteMap } from '@/features/booking/RouteMap';
import { useStyles } from '@/features/booking/searching.styles';

const EXPLAINED_REASONS = [...DRIVER_CANCEL_REASONS, 'pickup_timeout', 'operator'] as const;

interface RideOutcomeViewProps {
  ride: Ride;
  /** The fees that the next booking carries. */
  cancelFeeDue: number;
  canBook: boolean;
  isBooking: boolean;
  onSearchAgain: () => void;
  onChangeRide: () => void;
  onDismiss: () => void;
}

function describeOutcome(t: TFunction, ride: Ride): { title: string; message: string } {
  if (ride.status === 'no_driver') {
    return { title: t('booking.outcome.noDriverTitle'), message: t('booking.outcome.noDriverMessage') };
  }
  const reason = EXPLAINED_REASONS.find((candidate) => candidate === ride.cancelReason) ?? 'other';
  return {
    title: t(
      ride.cancelledBy === 'driver'
        ? 'booking.outcome.driverCancelledTitle'
        : 'booking.outcome.cancelledTitle',
    ),
    message:
      ride.cancelledBy === 'rider'
        ? t('riderTrip.cancel.fee', { amount: ride.cancelFee })
        : t(`booking.outcome.reasons.${reason}`),
  };
}

export function RideOutcomeView({
  ride,
  cancelFeeDue,
  canBook,
  isBooking,
  onSearchAgain,
  onChangeRide,
  onDismiss,
}: RideOutcomeViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message } = describeOutcome(t, ride);
  useAnnouncement(title);

  return (
    <MapScreen
      testID="ride-outcome"
      map={<RouteMap pickup={getPickup(ride)} drop={getDrop(ride)} />}
      footer={
        <>
          <Button
            label={t('booking.outcome.searchAgain')}
            icon="refresh"
            isDisabled={!canBook}
            isLoading={isBooking}
            onPress={onSearchAgain}
          />
          <View style={styles.actions}>
            <Button
              variant="outline"
              size="small"
              label={t('booking.outcome.changeRide')}
              isDisabled={isBooking}
              onPress={onChangeRide}
              style={styles.action}
            />
            <Button
              variant="outline"
              size="small"
              label={t('common.close')}
              isDisabled={isBooking}
              onPress={onDismiss}
              style={styles.action}
            />
          </View>
        </>
      }
    >
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fillColumn}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {message}
          </Text>
          {ride.status === 'cancelled' && ride.cancelFee === 0 && (
            <StatusBadge tone="success" label={t('booking.outcome.noFee')} />
          )}
        </View>
        <Illustration name={ride.status === 'no_driver' ? 'noDrivers' : 'error'} width={96} />
      </View>
      <BookingSummary ride={ride} carriedCancelFee={cancelFeeDue} />
    </MapScreen>
  );
}
