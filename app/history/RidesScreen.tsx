import { useNavigation, useRoute } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { RideCard } from '@/features/history/RideCard';
import { useRideHistory } from '@/hooks/history/useRideHistory';
import { useServerTime } from '@/hooks/useServerTime';
import { formatRelativeDateTime } from '@/locales/formatDate';

/** A tab for riders, and the `DriverRides` stack route for drivers. */
export function RidesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStackRoute = useRoute().name === 'DriverRides';
  const now = useServerTime(millisecondsInMinute);
  const history = useRideHistory();
  const openRide = useCallback(
    (rideId: string) => navigation.navigate('RideDetail', { rideId }),
    [navigation],
  );

  return (
    <Screen
      testID="ride-history"
      title={t('history.title')}
      onBack={isStackRoute ? navigation.goBack : undefined}
      isScrollable={false}
    >
      <PagedList
        {...history}
        separator="gap"
        renderItem={({ item }) => (
          <RideCard
            ride={item}
            dateLabel={formatRelativeDateTime(t, item.requestedAt, now)}
            onOpen={openRide}
          />
        )}
        emptyState={{
          illustration: 'rides',
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
          action: {
            label: t('history.bookRide'),
            onPress: () => navigation.navigate('Main', { screen: 'Home' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
