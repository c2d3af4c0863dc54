import type { VehicleType } from '@/domain/account/vehicle';
import { getBoundingBox } from '@/domain/geo/boundingBox';
import { calculateDistanceM, roundPoint, type Point } from '@/domain/geo/point';
import { canReceiveOffer, getDriverPoint, SEARCH_RADIUS_M } from '@/domain/ride/matching';
import type { ServerContext } from '@/functions/src/context';
import type { Database } from '@/functions/src/db/database';
import { queryIdleDrivers } from '@/functions/src/db/queries/rideQueries';
import type { Candidate } from '@/functions/src/transactions/offers';

/** Each radius, and then SEARCH_RADIUS_M, costs at most one round trip. */
const STEP_RADII_M = [250, 650, 1_300];
/** An area is sparse if a query of SEARCH_RADIUS_M is expected to return at most this many drivers. */
const MAX_SPARSE_DRIVER_COUNT = 20;
/** One decimal place is about 11 km. */
const AREA_DECIMAL_COUNT = 1;

type SearchContext = Pick<ServerContext, 'clock' | 'durations' | 'sparseAreaKeys'> & {
  db: Pick<Database, 'queryWithVersions'>;
};

export interface DriverSearch {
  center: Point;
  vehicleType: VehicleType;
  excludedDriverIds: string[];
  maxCount?: number;
  /** The radius of the first query. It changes the cost of a search, never its result. */
  initialRadiusM?: number;
  /** Another driver is returned only if none is preferred. It is evaluated again after each query. */
  isPreferred?: (candidate: Candidate) => boolean;
}

/** Returns the nearest drivers who can receive an offer, nearest first, as a scan of all drivers would. */
export async function findNearestDrivers(
  { clock, db, durations, sparseAreaKeys }: SearchContext,
  {
    center,
    vehicleType,
    excludedDriverIds,
    maxCount = 1,
    initialRadiusM = 0,
    isPreferred = () => true,
  }: DriverSearch,
): Promise<Candidate[]> {
  const area = roundPoint(center, AREA_DECIMAL_COUNT);
  const areaKey = [vehicleType, area.lat, area.lng].join();
  const minRadiusM = sparseAreaKeys.has(areaKey) ? SEARCH_RADIUS_M : initialRadiusM;
  let candidates: Candidate[] = [];
  let searchedRadiusM = 0;
  for (;;) {
    const nearest = candidates.filter(isPreferred).slice(0, maxCount);
    // Once maxCount drivers are known, only the cells closer than the last of them can change the result.
    const requiredRadiusM = nearest[maxCount - 1]?.distanceM ?? SEARCH_RADIUS_M;
    if (requiredRadiusM <= searchedRadiusM) {
      return nearest.length > 0 ? nearest : candidates.slice(0, maxCount);
    }
    const stepRadiusM = STEP_RADII_M.find((radiusM) => radiusM > searchedRadiusM) ?? SEARCH_RADIUS_M;
    searchedRadiusM = Math.min(Math.max(stepRadiusM, minRadiusM), requiredRadiusM);
    const matches = await db.queryWithVersions(
      queryIdleDrivers(vehicleType, getBoundingBox(center, searchedRadiusM)),
    );
    // Adding 1 keeps an empty result of a small radius from marking the area as sparse.
    const expectedDriverCount = (matches.length + 1) * (SEARCH_RADIUS_M / searchedRadiusM) ** 2;
    if (expectedDriverCount <= MAX_SPARSE_DRIVER_COUNT) sparseAreaKeys.add(areaKey);
    else sparseAreaKeys.delete(areaKey);

    candidates = [];
    for (const { document: driver, version } of matches) {
      const point = getDriverPoint(driver);
      if (!point || excludedDriverIds.includes(driver.id) || !canReceiveOffer(driver, clock.now(), durations))
        continue;
      const distanceM = calculateDistanceM(center, point);
      if (distanceM <= SEARCH_RADIUS_M) candidates.push({ driver, version, point, distanceM });
    }
    candidates.sort((first, second) => first.distanceM - second.distanceM);
  }
}
