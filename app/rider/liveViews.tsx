import type { ReactElement } from 'react';

import { DropMarker, MapView, PickupMarker, RouteLine, VehicleMarker } from '@/components/ui/map';
import type { Ride } from '@/domain/ride/ride';
import { getNextStop } from '@/domain/ride/tripProgress';
import { TripStatus } from '@/features/riderTrip/TripStatus';
import { useDriverEta, usePingPosition, useTripCameraPoints } from '@/hooks/riderTrip/useDriverPings';

// Only these components subscribe to the driver's pings, so a ping does not render the rest of the screen.

export function LiveTripMap({ ride }: { ride: Ride }): ReactElement {
  const StopMarker = ride.status === 'started' ? DropMarker : PickupMarker;

  return (
    <MapView camera={{ fitPoints: useTripCameraPoints(ride) }}>
      <StopMarker point={getNextStop(ride)} />
      <LiveDriverMarker ride={ride} />
    </MapView>
  );
}

function LiveDriverMarker({ ride }: { ride: Ride }): ReactElement | null {
  const position = usePingPosition(ride);
  if (!position) return null;

  return (
    <>
      {ride.status !== 'arrived' && <RouteLine points={[position, getNextStop(ride)]} isApproximate />}
      <VehicleMarker
        point={position}
        heading={position.heading}
        vehicleType={ride.vehicleType}
        testID="driver-marker"
      />
    </>
  );
}

export function LiveTripStatus({ ride }: { ride: Ride }): ReactElement {
  return <TripStatus status={ride.status} {...useDriverEta(ride)} />;
}
