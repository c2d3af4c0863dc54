import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Point } from '@/domain/geo/point';
import type { Ping } from '@/domain/ride/ping';
import { getPickup, type Ride } from '@/domain/ride/ride';
import { estimateRemainingRoute, getNextStop, isDriverLocationDelayed } from '@/domain/ride/tripProgress';
import { useServerTime } from '@/hooks/useServerTime';
import { useIsConnected } from '@/hooks/useSession';
import { bookingApi } from '@/store/api/bookingApi';

/** About 220 m. */
const CAMERA_CELL_DEGREES = 0.002;
const DELAY_CHECK_INTERVAL_MS = 1_000;

type DriverPosition = Point & { heading?: number };

interface DriverEta {
  remainingRoute: RouteEstimate | null;
  isDelayed: boolean;
}

function getPingKey(ride: Ride): string {
  return `${ride.id}/${ride.riderId}`;
}

/** `ping` is undefined while it loads, and null if the driver has sent none. */
function getDriverPosition(ride: Ride, ping: Ping | null | undefined): DriverPosition | null {
  if (ping !== null) return ping ?? null;
  return ride.status === 'accepted' ? ride.acceptPoint : getPickup(ride);
}

function useLatestPing(ride: Ride): Ping | null | undefined {
  return bookingApi.useWatchLatestPingQuery(getPingKey(ride)).currentData?.value;
}

/** Renders the caller again for each ping. */
export function usePingPosition(ride: Ride): DriverPosition | null {
  return getDriverPosition(ride, useLatestPing(ride));
}

/** Renders the caller again for each ping and each second. */
export function useDriverEta(ride: Ride): DriverEta {
  const ping = useLatestPing(ride);
  const now = useServerTime(DELAY_CHECK_INTERVAL_MS);
  const isLoading = useIsConnected() && ping === undefined;
  const position = getDriverPosition(ride, ping);
  return {
    remainingRoute: position && estimateRemainingRoute(ride, position),
    isDelayed: !isLoading && isDriverLocationDelayed(ride, ping ?? null, now),
  };
}

/**
 * Returns the next stop and the corners of the grid cell that holds the driver. The caller renders again,
 * and the camera moves, only when the driver enters another cell.
 */
export function useTripCameraPoints(ride: Ride): Point[] {
  const { row, column } = bookingApi.useWatchLatestPingQuery(getPingKey(ride), {
    selectFromResult({ currentData }) {
      const { lat, lng } = getDriverPosition(ride, currentData?.value ?? null) ?? getPickup(ride);
      return { row: Math.floor(lat / CAMERA_CELL_DEGREES), column: Math.floor(lng / CAMERA_CELL_DEGREES) };
    },
  });
  const corners = [0, 1].map((offset) => ({
    lat: (row + offset) * CAMERA_CELL_DEGREES,
    lng: (column + offset) * CAMERA_CELL_DEGREES,
  }));
  return [getNextStop(ride), ...corners];
}
