import type { ReactElement } from 'react';

import { DropMarker, MapView, PickupMarker, RouteLine } from '@/components/ui/map';
import type { Point } from '@/domain/geo/point';

export function RouteMap({ pickup, drop }: { pickup: Point; drop: Point }): ReactElement {
  return (
    <MapView camera={{ fitPoints: [pickup, drop] }}>
      <RouteLine points={[pickup, drop]} isApproximate />
      <PickupMarker point={pickup} />
      <DropMarker point={drop} />
    </MapView>
  );
}
