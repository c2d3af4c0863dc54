import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { radii } from '@/constants/theme';
import { VEHICLE_TYPES, type VehicleType } from '@/domain/account/vehicle';
import { formatRupees } from '@/domain/money/rupees';
import { clampEtaS } from '@/domain/ride/tripProgress';
import { useStyles } from '@/features/booking/fareSelect.styles';
import { translateError } from '@/locales/translateError';
import type { FareEstimateState } from '@/types/booking';

const CARD_HEIGHT = 63;
const TILE_HEIGHT = 124;
/** Below this window height, stacked cards would hide the map, so they share one row. */
const MIN_HEIGHT_FOR_ROWS = 660;

interface FareOptionsProps {
  fares: FareEstimateState;
  selectedType: VehicleType | undefined;
  onChoose: (vehicleType: VehicleType) => void;
  onChangeDrop: () => void;
}

export function FareOptions({ fares, selectedType, onChoose, onChangeDrop }: FareOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_ROWS;
  const { estimate, tripError, hasFailed, rateLimitError, isFetching, refetch } = fares;

  if (tripError) {
    return (
      <Banner
        tone="warning"
        message={t(`errors.${tripError}`)}
        action={{ label: t('booking.fares.changeDrop'), onPress: onChangeDrop }}
      />
    );
  }
  if (!estimate && hasFailed) {
    return (
      <Banner
        tone="danger"
        message={rateLimitError ? translateError(t, rateLimitError) : t('booking.fares.loadError')}
        action={{ label: t('common.retry'), onPress: refetch, isLoading: isFetching }}
      />
    );
  }
  if (!estimate) {
    return (
      <View role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
        {isCompact ? (
          <Skeleton height={TILE_HEIGHT} radius={radii.lg} />
        ) : (
          VEHICLE_TYPES.map((vehicleType) => (
            <Skeleton key={vehicleType} height={CARD_HEIGHT} radius={radii.lg} />
          ))
        )}
      </View>
    );
  }

  const options = estimate.options.map(({ vehicleType, fare, pickupEtaS }) => {
    const vehicle = t(`common.vehicleTypes.${vehicleType}`);
    const availability =
      pickupEtaS === null
        ? t('booking.fares.noneNearby')
        : t('booking.fares.pickupEta', { durationS: clampEtaS(pickupEtaS) });
    return {
      value: vehicleType,
      label: vehicle,
      description: availability,
      accessibilityLabel: t('booking.fares.optionLabel', { vehicle, fare, availability }),
      leading: <VehicleArtwork vehicleType={vehicleType} width={isCompact ? 56 : 66} />,
      trailing: (
        <Text variant={isCompact ? 'subheading' : 'heading'} align="center">
          {formatRupees(fare)}
        </Text>
      ),
      testID: `fare-option-${vehicleType}`,
    };
  });
  return (
    <ChoiceGroup
      label={t('booking.fares.title')}
      layout={isCompact ? 'tiles' : 'rows'}
      isLabelHidden
      options={options}
      value={selectedType}
      onChange={onChoose}
    />
  );
}
