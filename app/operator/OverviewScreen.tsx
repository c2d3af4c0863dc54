import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenAlerts } from '@/app/safety/OpenAlerts';
import { Screen } from '@/components/ui/Screen';
import { OverviewMenu } from '@/features/operator/OverviewMenu';
import { QueryErrorBanner } from '@/features/operator/QueryResult';
import { useOperatorQuery } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

export function OverviewScreen({ navigation }: OperatorScreenProps<'Overview'>): ReactElement {
  const { t } = useTranslation();
  const counts = useOperatorQuery('getQueueCounts', {}, { isPolled: true });

  return (
    <Screen title={t('operator.title')} onBack={navigation.goBack} testID="operator-overview">
      <OpenAlerts onOpenRide={(rideId) => navigation.navigate('RideRecord', { rideId })} />
      <QueryErrorBanner {...counts} />
      <OverviewMenu
        counts={counts.data}
        onOpen={(section) => navigation.navigate(section)}
        onOpenDisputes={() => navigation.navigate('AllRides', { filter: 'disputed' })}
      />
    </Screen>
  );
}
