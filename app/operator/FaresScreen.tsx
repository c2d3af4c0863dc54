import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { FareRuleCard } from '@/features/operator/FareViews';
import { QueryResult } from '@/features/operator/QueryResult';
import { useOperatorQuery } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

export function FaresScreen({ navigation }: OperatorScreenProps<'Fares'>): ReactElement {
  const { t } = useTranslation();
  const query = useOperatorQuery('getFareRules', {});

  return (
    <Screen title={t('operator.sections.Fares')} onBack={navigation.goBack}>
      {query.data?.rules.some(({ isDefault }) => isDefault) && (
        <Banner tone="info" message={t('operatorFares.defaultNotice')} />
      )}
      <QueryResult {...query}>
        {({ rules }) =>
          rules.map((record) => (
            <FareRuleCard
              key={record.rule.vehicleType}
              {...record}
              onPress={() => navigation.navigate('EditFare', { rule: record.rule })}
            />
          ))
        }
      </QueryResult>
    </Screen>
  );
}
