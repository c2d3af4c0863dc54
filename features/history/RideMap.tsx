import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DropMarker, MapView, PickupMarker, RouteLine } from '@/components/ui/map';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import { getRideRoute } from '@/domain/ride/rideHistory';
import { useStyles } from '@/features/history/history.styles';

export function RideMap({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickup = getPickup(ride);
  const drop = getDrop(ride);
  const route = getRideRoute(ride);

  return (
    <View style={styles.map}>
      <MapView
        camera={{ fitPoints: [pickup, ...route.points, drop] }}
        isInteractive={false}
        accessibilityLabel={t('history.mapLabel')}
      >
        <RouteLine {...route} />
        <PickupMarker point={pickup} />
        <DropMarker point={drop} />
      </MapView>
    </View>
  );
}
