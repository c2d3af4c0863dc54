import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Screen } from '@/components/ui/Screen';
import { DaySummaryView } from '@/features/operator/DaySummaryView';
import { QueryResult } from '@/features/operator/QueryResult';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { useOperatorQuery } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

export function TodayScreen({ navigation }: OperatorScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const [daysAgo, setDaysAgo] = useState(0);
  const query = useOperatorQuery('getDaySummary', { daysAgo });
  const dayLabels = [t('dates.today'), t('dates.yesterday')];

  return (
    <Screen
      title={dayLabels[daysAgo]}
      onBack={navigation.goBack}
      actions={<RefreshButton isRefreshing={query.isFetching} onRefresh={query.onRetry} />}
    >
      <ChoiceGroup
        layout="segments"
        label={t('operatorToday.day')}
        isLabelHidden
        options={dayLabels.map((label, value) => ({ label, value }))}
        value={daysAgo}
        onChange={setDaysAgo}
      />
      <QueryResult {...query}>{(summary) => <DaySummaryView summary={summary} />}</QueryResult>
    </Screen>
  );
}
