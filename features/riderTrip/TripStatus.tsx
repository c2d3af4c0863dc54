import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { RideStatus } from '@/domain/ride/stateMachine';
import { useStyles } from '@/features/riderTrip/riderTrip.styles';
import { formatDuration } from '@/locales/formatters';

/** A shorter distance is within the error of GPS. */
const MIN_DISPLAYED_DISTANCE_M = 50;

interface TripStatusProps {
  status: RideStatus;
  remainingRoute: RouteEstimate | null;
  isDelayed: boolean;
}

export function TripStatus({ status, remainingRoute, isDelayed }: TripStatusProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`riderTrip.titles.${status === 'arrived' || status === 'started' ? status : 'accepted'}`);
  useAnnouncement(title);

  function getDetail(): string {
    if (isDelayed) return t('riderTrip.locationDelayed');
    if (status === 'arrived') return t('riderTrip.meetDriver');
    if (!remainingRoute) return t('riderTrip.locatingDriver');
    const { distanceM } = remainingRoute;
    if (distanceM < MIN_DISPLAYED_DISTANCE_M) return t('riderTrip.almostThere');
    return t(status === 'started' ? 'riderTrip.distanceToDrop' : 'riderTrip.distanceToPickup', { distanceM });
  }

  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant={isDelayed ? 'label' : 'small'} tone={isDelayed ? 'warning' : 'muted'}>
          {getDetail()}
        </Text>
      </View>
      {remainingRoute && status !== 'arrived' && !isDelayed && (
        <View style={styles.eta}>
          <Text variant="subheading" tone="success" isTabular testID="trip-eta">
            {formatDuration(t, remainingRoute.durationS)}
          </Text>
        </View>
      )}
    </View>
  );
}
