import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NumberPlate } from '@/components/ui/NumberPlate';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import type { VehicleType } from '@/domain/account/vehicle';
import type { DriverSnapshot } from '@/domain/ride/ride';
import { useStyles } from '@/features/riderTrip/riderTrip.styles';

/** Below this width, at a font scale of 1, the number plate needs the artwork's space. */
const MIN_WIDTH_FOR_ARTWORK = 375;

interface DriverCardProps {
  driver: DriverSnapshot;
  vehicleType: VehicleType;
  photoUri: string | null;
}

export function DriverCard({ driver, vehicleType, photoUri }: DriverCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const rating = driver.ratingAvg?.toFixed(1);

  return (
    <View style={layoutStyles.row} testID="driver-card">
      <Avatar name={driver.name} photoUri={photoUri} size={60} />
      <View style={styles.driverTexts}>
        <NumberPlate regNumber={driver.regNumber} />
        <View style={styles.driverName}>
          <Text variant="bodyStrong" numberOfLines={1} style={layoutStyles.shrink}>
            {driver.name}
          </Text>
          {rating ? (
            <View accessible role="img" aria-label={t('common.rating', { rating })} style={styles.rating}>
              <Icon name="star" size={14} color={colors.star} />
              <Text variant="label">{rating}</Text>
            </View>
          ) : null}
        </View>
        <Text variant="small" tone="muted">
          {driver.makeModel}
        </Text>
      </View>
      {width / fontScale >= MIN_WIDTH_FOR_ARTWORK && <VehicleArtwork vehicleType={vehicleType} width={78} />}
    </View>
  );
}
