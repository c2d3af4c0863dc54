import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { RIDE_FILTERS, type RideFilter } from '@/domain/operator/rideActions';
import { ListFilter } from '@/features/operator/ListFilter';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { RideSummaryCard } from '@/features/operator/RideSummaryCard';
import { useListFilter } from '@/hooks/operator/useListFilter';
import { useOperatorPages } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

export function AllRidesScreen({ route, navigation }: OperatorScreenProps<'AllRides'>): ReactElement {
  const { t } = useTranslation();
  const { search, ...listFilter } = useListFilter<RideFilter>(route.params?.filter ?? 'live');
  const { filter } = listFilter;
  const rides = useOperatorPages('listRides', { filter, search }, { isPolled: filter === 'live' && !search });
  const options = RIDE_FILTERS.map((value) => ({ value, label: t(`operatorRides.filters.${value}`) }));

  return (
    <Screen
      title={t('operator.sections.AllRides')}
      onBack={navigation.goBack}
      actions={<RefreshButton {...rides} />}
      isScrollable={false}
    >
      <PagedList
        {...rides}
        separator="gap"
        header={<ListFilter {...listFilter} options={options} />}
        renderItem={({ item }) => (
          <RideSummaryCard
            ride={item}
            onPress={() => navigation.navigate('RideRecord', { rideId: item.id })}
          />
        )}
        emptyState={{
          illustration: search ? 'search' : 'rides',
          title: t('operatorRides.emptyTitle'),
          message: search ? t('operator.searchHint') : t(`operatorRides.emptyMessages.${filter}`),
        }}
      />
    </Screen>
  );
}
