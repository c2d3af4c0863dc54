import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import type { VehicleType } from '@/domain/account/vehicle';
import type { Point } from '@/domain/geo/point';

import { useMapComponents } from './MapProvider';
import { useContinuousHeading } from './useContinuousHeading';

/** Just under the 4 s between a driver's positions on a ride, so the marker moves almost continuously. */
const VEHICLE_TRANSITION_MS = 3500;

interface PointMarkerProps {
  point: Point;
}

interface VehicleMarkerProps extends PointMarkerProps {
  vehicleType: VehicleType;
  /** Degrees clockwise from north. A missing or negative value keeps the last heading. */
  heading?: number | null;
  /** In the browser the element also carries `data-lat` and `data-lng`. */
  testID?: string;
}

export function PickupMarker({ point: { lat, lng } }: PointMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();

  return (
    <Marker
      kind="pickup"
      lat={lat}
      lng={lng}
      accessibilityLabel={t('common.map.pickupMarker')}
      testID="pickup-marker"
    />
  );
}

export function DropMarker({ point: { lat, lng } }: PointMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();

  return (
    <Marker
      kind="drop"
      lat={lat}
      lng={lng}
      accessibilityLabel={t('common.map.dropMarker')}
      testID="drop-marker"
    />
  );
}

export function OwnPositionMarker({ point: { lat, lng } }: PointMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();

  return (
    <Marker
      kind="ownPosition"
      lat={lat}
      lng={lng}
      accessibilityLabel={t('common.map.ownPosition')}
      testID="own-position-marker"
    />
  );
}

/** A top view of a vehicle that moves and turns smoothly to each new position. */
export function VehicleMarker({
  point: { lat, lng },
  vehicleType,
  heading,
  testID = 'vehicle-marker',
}: VehicleMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();
  const isMotionReduced = useReducedMotion();
  const continuousHeading = useContinuousHeading(heading);

  return (
    <Marker
      kind={vehicleType}
      lat={lat}
      lng={lng}
      heading={continuousHeading}
      transitionMs={isMotionReduced ? 0 : VEHICLE_TRANSITION_MS}
      accessibilityLabel={t('common.map.vehicleMarker', { vehicle: t(`common.vehicleTypes.${vehicleType}`) })}
      testID={testID}
    />
  );
}
