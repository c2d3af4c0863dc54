import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { getUnsettledAmount, type WeeklyEarnings } from '@/domain/money/earnings';
import { formatRupees } from '@/domain/money/rupees';
import { EarningsTotal } from '@/features/earnings/EarningsTotal';
import { WeekChart } from '@/features/earnings/WeekChart';

interface WeekCardProps {
  week: WeeklyEarnings;
  todayStart: number;
  weekOffset: number;
  onWeekOffsetChange: (weekOffset: number) => void;
}

export function WeekCard({ week, todayStart, weekOffset, onWeekOffsetChange }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const unsettledAmount = getUnsettledAmount(week);

  return (
    <Card testID="earnings-week">
      <ChoiceGroup
        isLabelHidden
        label={t('earnings.week')}
        layout="segments"
        options={[
          { value: 0, label: t('earnings.thisWeek') },
          { value: -1, label: t('earnings.lastWeek') },
        ]}
        value={weekOffset}
        onChange={onWeekOffsetChange}
      />
      <EarningsTotal totals={week} variant="title" />
      <WeekChart days={week.days} todayStart={todayStart} />
      <Divider />
      <DetailRow label={t('earnings.cashCollected')} value={formatRupees(week.cashAmount)} />
      <DetailRow label={t('earnings.throughTipahi')} value={formatRupees(week.owedAmount)} />
      {unsettledAmount !== 0 && (
        <DetailRow
          label={t('earnings.unsettled')}
          value={formatRupees(unsettledAmount)}
          valueTone="warning"
        />
      )}
    </Card>
  );
}
