import type { VehicleType } from '@/domain/account/vehicle';
import { defineQuery, type PageCursor, type QuerySpec } from '@/domain/data/query';
import type { GeoCellRange } from '@/domain/geo/geoCell';
import type { ServerQuerySpec } from '@/functions/src/db/buildQuery';

const SWEEP_PAGE_SIZE = 50;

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

export function queryOverdueRides(now: number, startAfter: PageCursor | null): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [['deadlineAt', '<=', now]],
    orderBy: ['deadlineAt', 'asc'],
    startAfter,
    limit: SWEEP_PAGE_SIZE,
  });
}

export function queryDriversDueForStaleCheck(
  now: number,
  startAfter: PageCursor | null,
): QuerySpec<'driverProfiles'> {
  return defineQuery('driverProfiles', {
    where: [['staleCheckAt', '<=', now]],
    orderBy: ['staleCheckAt', 'asc'],
    startAfter,
    limit: SWEEP_PAGE_SIZE,
  });
}
