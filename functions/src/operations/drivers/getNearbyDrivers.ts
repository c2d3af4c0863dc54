import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import type { OperationResult } from '@/domain/api/operations';
import { isInIndia, roundPoint, type Point } from '@/domain/geo/point';
import type { UserContext } from '@/functions/src/context';
import { findNearestDrivers } from '@/functions/src/operations/matching/findNearestDrivers';

const MAX_COUNT_PER_VEHICLE_TYPE = 3;
/** Three decimal places are about 110 m. */
const COORDINATE_DECIMAL_COUNT = 3;

export async function getNearbyDrivers(
  context: UserContext,
  center: Point,
): Promise<OperationResult<'getNearbyDrivers'>> {
  if (!isInIndia(center)) return { drivers: [] };
  const candidateLists = await Promise.all(
    VEHICLE_TYPES.map((vehicleType) =>
      findNearestDrivers(context, {
        center,
        vehicleType,
        excludedDriverIds: [context.uid],
        maxCount: MAX_COUNT_PER_VEHICLE_TYPE,
      }),
    ),
  );
  return {
    drivers: candidateLists.flat().map(({ driver, point }) => ({
      vehicleType: driver.vehicleType,
      ...roundPoint(point, COORDINATE_DECIMAL_COUNT),
    })),
  };
}
