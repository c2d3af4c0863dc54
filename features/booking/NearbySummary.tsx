import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { interactionStyles } from '@/components/ui/interactionStyles';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import type { NearbyDriver } from '@/domain/api/rideOperations';
import { useStyles } from '@/features/booking/home.styles';

export function NearbySummary({ drivers }: { drivers: NearbyDriver[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = drivers?.length ?? 0;
  const emptyLabel = t(drivers ? 'booking.noNearbyDrivers' : 'booking.findingDrivers');

  return (
    <View style={styles.nearbyRow}>
      <Text
        variant={count > 0 ? 'label' : 'small'}
        tone={count > 0 ? 'success' : 'muted'}
        style={layoutStyles.fill}
      >
        {count > 0 ? t('booking.nearbyDrivers', { count }) : emptyLabel}
      </Text>
      {VEHICLE_TYPES.map((vehicleType) => (
        <View
          key={vehicleType}
          style={!drivers?.some((driver) => driver.vehicleType === vehicleType) && interactionStyles.disabled}
        >
          <VehicleArtwork vehicleType={vehicleType} width={42} />
        </View>
      ))}
    </View>
  );
}
