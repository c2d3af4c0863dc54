import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import { formatRupees, sumAmounts } from '@/domain/money/rupees';
import { PAYMENT_METHODS } from '@/domain/money/types';
import { calculateMatchPercent, type AmountTotal, type DaySummary } from '@/domain/operator/records';
import { StatTiles } from '@/features/operator/StatTiles';

function TotalRow({ label, count, amount }: AmountTotal & { label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={t('operatorToday.totalLabel', { label, itemCount: count })}
      value={formatRupees(amount)}
    />
  );
}

export function DaySummaryView({ summary }: { summary: DaySummary }): ReactElement {
  const { t } = useTranslation();
  const matchPercent = calculateMatchPercent(summary);
  const paidAmount = formatRupees(sumAmounts(Object.values(summary.payments)));

  return (
    <>
      <StatTiles
        stats={[
          { label: t('operatorToday.booked'), value: summary.requestedCount },
          { label: t('operatorToday.completed'), value: summary.completedCount },
          {
            label: t('operatorToday.matchRate'),
            value: matchPercent === null ? undefined : `${matchPercent}%`,
          },
          { label: t('operatorToday.paid'), value: paidAmount },
        ]}
      />
      <Section title={t('operatorToday.money')}>
        <Card testID="day-money">
          {PAYMENT_METHODS.map((method) => (
            <TotalRow key={method} label={t(`payment.methods.${method}`)} {...summary.payments[method]} />
          ))}
          <Divider />
          <TotalRow label={t('operatorToday.refunds')} {...summary.refunds} />
          <TotalRow label={t('operatorToday.payouts')} {...summary.payouts} />
        </Card>
      </Section>
      <Section title={t('operatorToday.lostRides')}>
        <Card>
          {(['rider', 'driver', 'system'] as const).map((canceller) => (
            <DetailRow
              key={canceller}
              label={t(`operatorRides.cancelledBy.${canceller}`)}
              value={String(summary.cancelledCounts[canceller])}
            />
          ))}
          <DetailRow label={t('operatorRides.statuses.no_driver')} value={String(summary.noDriverCount)} />
        </Card>
      </Section>
      <Section title={t('operatorToday.onlineNow')}>
        <Card>
          {VEHICLE_TYPES.map((type) => (
            <DetailRow
              key={type}
              label={t(`common.vehicleTypes.${type}`)}
              value={String(summary.onlineDriverCounts[type])}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
