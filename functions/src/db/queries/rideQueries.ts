import type { VehicleType } from '@/domain/account/vehicle';
import { defineQuery, type QuerySpec } from '@/domain/data/query';
import type { BoundingBox } from '@/domain/geo/boundingBox';
import { getGeoCell } from '@/domain/geo/geoCell';

/** About twice the pings of a trip that runs to its timeout. */
const MAX_TRIP_PING_COUNT = 10_000;

/**
 * Scans the index over the box's rows of cells, and filters by longitude. With two range fields, a query is
 * billed one read for each 1,000 index entries, besides its documents.
 */
export function queryIdleDrivers(
  vehicleType: VehicleType,
  { minLat, maxLat, minLng, maxLng }: BoundingBox,
): QuerySpec<'driverProfiles'> {
  return defineQuery('driverProfiles', {
    where: [
      ['online', '==', true],
      ['activeRideId', '==', null],
      ['vehicleType', '==', vehicleType],
      ['geoCell', '>=', getGeoCell({ lat: minLat, lng: minLng })],
      ['geoCell', '<=', getGeoCell({ lat: maxLat, lng: maxLng })],
      ['lastLng', '>=', minLng],
      ['lastLng', '<=', maxLng],
    ],
  });
}

/** Newest first. */
export function queryRidePings(rideId: string, fromTime: number): QuerySpec<'pings'> {
  return defineQuery('pings', {
    where: [
      ['rideId', '==', rideId],
      ['at', '>=', fromTime],
    ],
    orderBy: ['at', 'desc'],
    limit: MAX_TRIP_PING_COUNT,
  });
}

export function queryLatestRidePing(rideId: string): QuerySpec<'pings'> {
  return { ...queryRidePings(rideId, 0), limit: 1 };
}
