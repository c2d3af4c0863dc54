import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { DRIVER_STATUSES, type DriverStatus } from '@/domain/driver/driverProfile';
import type { DriverRecord } from '@/domain/operator/records';
import { DriverSummaryCard } from '@/features/operator/DriverSummaryCard';
import { ListFilter } from '@/features/operator/ListFilter';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { useDriverPhoto } from '@/hooks/account/useDriverPhoto';
import { useListFilter } from '@/hooks/operator/useListFilter';
import { useOperatorPages } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

function DriverItem({ driver, onPress }: { driver: DriverRecord; onPress: () => void }): ReactElement {
  return <DriverSummaryCard driver={driver} photoUri={useDriverPhoto(driver.photoId)} onPress={onPress} />;
}

export function DriversScreen({ navigation }: OperatorScreenProps<'Drivers'>): ReactElement {
  const { t } = useTranslation();
  const { search, ...listFilter } = useListFilter<DriverStatus>('pending');
  const drivers = useOperatorPages('listDrivers', { status: listFilter.filter, search });
  const options = DRIVER_STATUSES.map((value) => ({ value, label: t(`operatorDrivers.statuses.${value}`) }));

  return (
    <Screen
      title={t('operator.sections.Drivers')}
      onBack={navigation.goBack}
      actions={<RefreshButton {...drivers} />}
      isScrollable={false}
    >
      <PagedList
        {...drivers}
        separator="gap"
        header={<ListFilter {...listFilter} options={options} />}
        renderItem={({ item }) => (
          <DriverItem
            driver={item}
            onPress={() => navigation.navigate('DriverRecord', { driverId: item.id })}
          />
        )}
        emptyState={{
          illustration: search ? 'search' : 'documents',
          title: t('operatorDrivers.emptyTitle'),
          message: search
            ? t('operator.searchHint')
            : t(`operatorDrivers.emptyMessages.${listFilter.filter}`),
        }}
      />
    </Screen>
  );
}
