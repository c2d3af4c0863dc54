import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LedgerRow } from '@/features/earnings/LedgerRow';
import { OwedCard } from '@/features/earnings/OwedCard';
import { TodayCard } from '@/features/earnings/TodayCard';
import { WeekCard } from '@/features/earnings/WeekCard';
import { UnconfirmedCashCard } from '@/features/money/UnconfirmedCashCard';
import { useEarnings } from '@/hooks/money/useEarnings';
import { useUnconfirmedCash } from '@/hooks/money/useUnconfirmedCash';

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { now, summary, weekOffset, selectWeekOffset, statement } = useEarnings();
  const unconfirmedCash = useUnconfirmedCash();

  const header = summary && (
    <>
      <TodayCard today={summary.today} />
      <UnconfirmedCashCard {...unconfirmedCash} />
      <WeekCard
        week={summary.week}
        todayStart={summary.today.dayStart}
        weekOffset={weekOffset}
        onWeekOffsetChange={selectWeekOffset}
      />
      <OwedCard owedAmount={summary.owedAmount} />
      <Section title={t('earnings.trips')} />
    </>
  );

  return (
    <Screen title={t('earnings.title')} isScrollable={false} testID="earnings-screen">
      <PagedList
        {...statement}
        header={header ?? undefined}
        renderItem={({ item }) => (
          <LedgerRow
            entry={item}
            now={now}
            onAnswer={unconfirmedCash.onAnswerChange}
            onReport={(rideId) => navigate('ReportProblem', { rideId })}
          />
        )}
        emptyState={{
          illustration: 'earnings',
          title: t('earnings.emptyTitle'),
          message: t('earnings.emptyMessage'),
          isCompact: true,
        }}
      />
    </Screen>
  );
}
