import type { ReactElement } from 'react';

import {
  DropMarker,
  MapPlaceholder,
  MapView,
  PickupMarker,
  RouteLine,
  VehicleMarker,
} from '@/components/ui/map';
import type { StopKind } from '@/components/ui/StopSymbol';
import type { VehicleType } from '@/domain/account/vehicle';
import type { Point } from '@/domain/geo/point';

export interface DriverMapProps {
  vehicleType: VehicleType;
  position: (Point & { heading?: number }) | null;
  leg?: StopKind;
  destination?: Point;
}

export function DriverMap({ vehicleType, position, leg, destination }: DriverMapProps): ReactElement {
  const center = position ?? destination;
  if (!center) return <MapPlaceholder />;
  const route = position && destination ? [position, destination] : null;
  const DestinationMarker = leg === 'drop' ? DropMarker : PickupMarker;

  return (
    <MapView camera={route ? { fitPoints: route } : { center }}>
      {route && <RouteLine points={route} isApproximate />}
      {destination && <DestinationMarker point={destination} />}
      {position && (
        <VehicleMarker
          vehicleType={vehicleType}
          point={position}
          heading={position.heading}
          testID="own-vehicle-marker"
        />
      )}
    </MapView>
  );
}
