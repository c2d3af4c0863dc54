import type { VehicleType } from '@/domain/account/vehicle';
import { listGeoCellRanges } from '@/domain/geo/geoCell';
import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { canReceiveOffer, getDriverPoint, SEARCH_RADIUS_M } from '@/domain/ride/matching';
import type { ServerContext } from '@/functions/src/context';
import type { Database } from '@/functions/src/db/database';
import { queryIdleDrivers } from '@/functions/src/db/queries/rideQueries';
import type { Candidate } from '@/functions/src/transactions/offers';

/** A ring around a larger hole needs more than the 100 filters that Firestore allows in a query. */
const MAX_INNER_RADIUS_M = 1_500;
/** Each radius, and then SEARCH_RADIUS_M, costs at most one round trip. */
const RING_RADII_M = [150, 700, MAX_INNER_RADIUS_M];

type SearchContext = Pick<ServerContext, 'clock' | 'durations'> & { db: Pick<Database, 'queryWithVersions'> };

export interface DriverSearch {
  center: Point;
  vehicleType: VehicleType;
  excludedDriverIds: string[];
  maxCount?: number;
  /** The radius of the first query. It changes the cost of a search, never its result. */
  initialRadiusM?: number | null;
  /** Another driver is returned only if none is preferred. It is evaluated again after each query. */
  isPreferred?: (candidate: Candidate) => boolean;
}

/** Returns the nearest drivers who can receive an offer, nearest first, as a scan of all drivers would. */
export async function findNearestDrivers(
  { clock, db, durations }: SearchContext,
  {
    center,
    vehicleType,
    excludedDriverIds,
    maxCount = 1,
    initialRadiusM,
    isPreferred = () => true,
  }: DriverSearch,
): Promise<Candidate[]> {
  let candidates: Candidate[] = [];
  let searchedRadiusM: number | undefined;
  for (;;) {
    const nearest = candidates.filter(isPreferred).slice(0, maxCount);
    // Once maxCount drivers are known, only the cells closer than the last of them can change the result.
    const requiredRadiusM = nearest[maxCount - 1]?.distanceM ?? SEARCH_RADIUS_M;
    if (searchedRadiusM !== undefined && requiredRadiusM <= searchedRadiusM) {
      return nearest.length > 0 ? nearest : candidates.slice(0, maxCount);
    }
    const ringRadiusM = RING_RADII_M.find((radius) => radius > (searchedRadiusM ?? 0)) ?? SEARCH_RADIUS_M;
    const radiusM = Math.min(Math.max(ringRadiusM, initialRadiusM ?? 0), requiredRadiusM);
    const readsWholeDisc = (searchedRadiusM ?? 0) > MAX_INNER_RADIUS_M;
    if (readsWholeDisc) candidates = [];
    const ranges = listGeoCellRanges(center, radiusM, readsWholeDisc ? undefined : searchedRadiusM);
    searchedRadiusM = radiusM;
    if (ranges.length === 0) continue;

    for (const { document: driver, version } of await db.queryWithVersions(
      queryIdleDrivers(vehicleType, ranges),
    )) {
      const point = getDriverPoint(driver);
      if (!point || excludedDriverIds.includes(driver.id) || !canReceiveOffer(driver, clock.now(), durations))
        continue;
      const distanceM = calculateDistanceM(center, point);
      if (distanceM <= SEARCH_RADIUS_M) candidates.push({ driver, version, point, distanceM });
    }
    candidates.sort((first, second) => first.distanceM - second.distanceM);
  }
}
