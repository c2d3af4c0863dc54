import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { RouteSummary } from '@/components/ui/RouteSummary';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { isBilledRide } from '@/domain/money/ridePayment';
import type { Ride } from '@/domain/ride/ride';
import { RideHeadline } from '@/features/history/RideHeadline';
import { formatDate, formatTime } from '@/locales/formatDate';
import { formatDistance, formatDuration } from '@/locales/formatters';

function formatOptionalTime(t: TFunction, epochMs: number | null): string | undefined {
  return epochMs === null ? undefined : formatTime(t, epochMs);
}

export function RideFacts({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const { cancelledBy, cancelFee, cancelFeeStatus } = ride;

  return (
    <Card>
      <RideHeadline ride={ride} dateLabel={formatDate(t, ride.requestedAt)} />
      {ride.status === 'cancelled' && cancelledBy ? (
        <Banner
          tone="neutral"
          title={t(`history.cancelledBy.${cancelledBy}`)}
          message={
            cancelFeeStatus
              ? t(`history.cancelFees.${cancelFeeStatus}`, { cancelFee })
              : t('history.noCharge')
          }
        />
      ) : (
        <Divider />
      )}
      <RouteSummary
        pickupLabel={ride.pickupLabel}
        pickupDetail={formatOptionalTime(t, ride.startedAt)}
        dropLabel={ride.dropLabel}
        dropDetail={formatOptionalTime(t, ride.completedAt)}
      />
      <Divider />
      <DetailRow label={t('history.bookedAt')} value={formatTime(t, ride.requestedAt)} />
      {isBilledRide(ride) && (
        <>
          <DetailRow label={t('history.distance')} value={formatDistance(t, ride.actualDistanceM)} />
          <DetailRow label={t('history.duration')} value={formatDuration(t, ride.actualDurationS)} />
          <DetailRow label={t('history.paymentMethod')} value={t(`payment.methods.${ride.paymentMethod}`)} />
        </>
      )}
      {ride.otpVerified && (
        <StatusBadge tone="success" icon="shield-checkmark" label={t('history.otpVerified')} />
      )}
    </Card>
  );
}
