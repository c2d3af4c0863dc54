import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { RouteSummary } from '@/components/ui/RouteSummary';
import { Text } from '@/components/ui/Text';
import type { BilledRide } from '@/domain/money/ridePayment';
import { AmountCard } from '@/features/money/AmountCard';
import { FareBreakdown } from '@/features/money/FareBreakdown';
import { formatDateTime } from '@/locales/formatDate';
import { formatPaymentStatus, formatRideDetails } from '@/locales/formatReceipt';

export function ReceiptDetails({ ride }: { ride: BilledRide }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <AmountCard
        ride={ride}
        statusLabel={formatPaymentStatus(t, ride)}
        detail={formatDateTime(t, ride.completedAt)}
      />
      <FareBreakdown ride={ride} />
      <Card>
        <RouteSummary pickupLabel={ride.pickupLabel} dropLabel={ride.dropLabel} />
        <Divider />
        {formatRideDetails(t, ride).map((line) => (
          <DetailRow key={line.label} {...line} />
        ))}
      </Card>
      <Text selectable variant="caption" tone="muted" align="center">
        {t('receipt.shareLine', { label: t('receipt.rideId'), value: ride.id })}
      </Text>
    </>
  );
}
