import type { ReactElement } from 'react';

import { MapView, PickupMarker } from '@/components/ui/map';
import { MapScreen } from '@/components/ui/MapScreen';
import { LocationBanner } from '@/features/booking/LocationBanner';
import { useRiderLocation } from '@/hooks/booking/useRiderLocation';

export function HomeScreen(): ReactElement {
  const { point, problem, requestAccess } = useRiderLocation();

  return (
    <MapScreen
      testID="rider-home"
      map={
        point && (
          <MapView camera={{ center: point }}>
            <PickupMarker point={point} />
          </MapView>
        )
      }
    >
      {problem && <LocationBanner problem={problem} onRequestAccess={requestAccess} />}
    </MapScreen>
  );
}
