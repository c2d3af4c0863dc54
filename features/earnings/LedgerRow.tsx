import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { CashAnswer, LedgerEntry } from '@/domain/money/ledger';
import { formatRupees } from '@/domain/money/rupees';
import { formatRelativeDateTime } from '@/locales/formatDate';

const STATUS_TONES = {
  settled: 'muted',
  awaiting_cash: 'warning',
  awaiting_online: 'warning',
  disputed: 'danger',
} as const;

interface LedgerRowProps {
  entry: LedgerEntry;
  now: number;
  /** Pressing a disputed ride lets the driver confirm cash that came later. */
  onAnswer: (answer: CashAnswer) => void;
  onReport: (rideId: string) => void;
}

export function LedgerRow({ entry, now, onAnswer, onReport }: LedgerRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, status, rideId, trip, earnedAmount, cashAmount, owedAmount } = entry;
  const time = formatRelativeDateTime(t, entry.createdAt, now);
  const subtitleLines = [trip ? t('earnings.tripDetail', { time, distanceM: trip.distanceM }) : time];
  if (cashAmount > earnedAmount) subtitleLines.push(t('earnings.feeCollected', { amount: -owedAmount }));

  return (
    <ListRow
      title={trip ? t('earnings.route', { ...trip }) : t(`earnings.types.${type}`)}
      subtitle={subtitleLines.join('\n')}
      onPress={status === 'disputed' ? () => onAnswer({ kind: 'collected', entry }) : undefined}
      hasChevron={status === 'disputed'}
      action={
        rideId ? (
          <IconButton
            icon="flag-outline"
            tone="muted"
            accessibilityLabel={t('support.report')}
            onPress={() => onReport(rideId)}
          />
        ) : null
      }
      testID="ledger-entry"
      trailing={
        <>
          <Text variant="bodyStrong" isTabular>
            {formatRupees(type === 'payout' ? -owedAmount : earnedAmount)}
          </Text>
          {trip && (
            <Text variant="small" tone={STATUS_TONES[status]}>
              {status === 'settled'
                ? t(`payment.methods.${trip.paymentMethod}`)
                : t(`earnings.statuses.${status}`)}
            </Text>
          )}
        </>
      }
    />
  );
}
