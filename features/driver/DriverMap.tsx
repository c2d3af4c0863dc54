import type { ReactElement } from 'react';

import { DropMarker, MapView, PickupMarker, RouteLine, VehicleMarker } from '@/components/ui/map';
import type { StopKind } from '@/components/ui/StopSymbol';
import type { VehicleType } from '@/domain/account/vehicle';
import type { Point } from '@/domain/geo/point';

export interface DriverMapProps {
  vehicleType: VehicleType;
  position: (Point & { heading?: number }) | null;
  leg?: StopKind;
  destination?: Point;
}

/** Draws nothing while neither `position` nor `destination` is known. */
export function DriverMap({ vehicleType, position, leg, destination }: DriverMapProps): ReactElement | null {
  const center = position ?? destination;
  if (!center) return null;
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
