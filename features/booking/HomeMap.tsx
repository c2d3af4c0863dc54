import type { ReactElement } from 'react';

import { MapPlaceholder, MapView, OwnPositionMarker, PickupMarker, VehicleMarker } from '@/components/ui/map';
import type { NearbyDriver } from '@/domain/api/rideOperations';
import type { Point } from '@/domain/geo/point';

const HOME_ZOOM = 14.5;

interface HomeMapProps {
  pickup: Point | null;
  devicePoint: Point | null;
  drivers: NearbyDriver[] | undefined;
}

export function HomeMap({ pickup, devicePoint, drivers }: HomeMapProps): ReactElement {
  if (!pickup) return <MapPlaceholder />;

  return (
    <MapView camera={{ center: pickup, zoom: HOME_ZOOM }}>
      {/* The drivers are anonymous. Keys by position keep a marker from gliding to another driver. */}
      {drivers?.map((driver, index) => (
        <VehicleMarker
          key={`${driver.lat},${driver.lng},${index}`}
          point={driver}
          vehicleType={driver.vehicleType}
        />
      ))}
      {devicePoint && <OwnPositionMarker point={devicePoint} />}
      <PickupMarker point={pickup} />
    </MapView>
  );
}
