import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import type { VehicleType } from '@/domain/account/vehicle';

import { AutoShape } from './artwork/AutoShape';
import { BikeShape } from './artwork/BikeShape';
import { CabShape } from './artwork/CabShape';
import { useTheme } from './theme';

const VEHICLE_SHAPES = { bike: BikeShape, auto: AutoShape, cab: CabShape };

interface VehicleArtworkProps {
  vehicleType: VehicleType;
  /** The height is two thirds of the width. */
  width?: number;
}

/** A decorative side view of a vehicle. */
export const VehicleArtwork = memo(function VehicleArtwork({
  vehicleType,
  width = 72,
}: VehicleArtworkProps): ReactElement {
  const { colors } = useTheme();
  const VehicleShape = VEHICLE_SHAPES[vehicleType];

  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 2) / 3} viewBox="0 0 120 80">
        <Ellipse cx={60} cy={73} rx={54} ry={3} fill={colors.shadow} />
        <VehicleShape />
      </Svg>
    </View>
  );
});
