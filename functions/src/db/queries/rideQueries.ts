import type { VehicleType } from '@/domain/account/vehicle';
import { defineQuery, type QuerySpec } from '@/domain/data/query';
import type { GeoCellRange } from '@/domain/geo/geoCell';
import type { ServerQuerySpec } from '@/functions/src/db/buildQuery';

/** About twice the pings of a trip that runs to its timeout. */
const MAX_TRIP_PING_COUNT = 10_000;

/** One query covers all of `ranges`, so an empty area is billed as one read. */
export function queryIdleDrivers(
  vehicleType: VehicleType,
  ranges: GeoCellRange[],
): ServerQuerySpec<'driverProfiles'> {
  return {
    collection: 'driverProfiles',
    where: [
      ['online', '==', true],
      ['activeRideId', '==', null],
      ['vehicleType', '==', vehicleType],
    ],
    whereInRanges: ['geoCell', ranges],
  };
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
