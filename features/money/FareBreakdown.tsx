import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { isBilledRide } from '@/domain/money/ridePayment';
import { formatRupees } from '@/domain/money/rupees';
import type { Ride } from '@/domain/ride/ride';
import { formatFareLines, formatFareNotes, formatRefundLines } from '@/locales/formatReceipt';

interface FareBreakdownProps {
  ride: Ride;
  /** The notes address the rider. */
  hasNotes?: boolean;
}

/** A titled card with the fare lines and total. Renders nothing unless the ride is completed. */
export function FareBreakdown({ ride, hasNotes = true }: FareBreakdownProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isBilledRide(ride)) return null;

  return (
    <Section title={t('receipt.fareTitle')}>
      <Card testID="fare-breakdown">
        {formatFareLines(t, ride).map((line, index) => (
          <DetailRow key={index} {...line} />
        ))}
        <Divider />
        <DetailRow
          isTotal
          label={t('receipt.total')}
          value={formatRupees(ride.amountDue)}
          testID="fare-total"
        />
        {formatRefundLines(t, ride).map((line) => (
          <DetailRow key={line.label} {...line} valueTone="success" />
        ))}
        {hasNotes &&
          formatFareNotes(t, ride).map((note) => (
            <Text key={note} variant="small" tone="muted">
              {note}
            </Text>
          ))}
      </Card>
    </Section>
  );
}
