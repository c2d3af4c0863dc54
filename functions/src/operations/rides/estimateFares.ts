import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import type { FareEstimate } from '@/domain/api/rideOperations';
import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Point } from '@/domain/geo/point';
import { calculateFare } from '@/domain/money/fares';
import { findTripError, MAX_TRIP_DISTANCE_M, MIN_TRIP_DISTANCE_M } from '@/domain/ride/tripLimits';
import type { ServerContext, UserContext } from '@/functions/src/context';
import { findNearestDrivers } from '@/functions/src/operations/matching/findNearestDrivers';
import { readFareRule } from '@/functions/src/transactions/readFareRule';

/** Refuses a trip that is outside the limits. */
export function estimateTrip({ clock, geo }: ServerContext, pickup: Point, drop: Point): RouteEstimate {
  const errorCode = findTripError(pickup, drop);
  if (errorCode) {
    throw new OperationError(
      errorCode,
      `pickup and drop must be in India and ${MIN_TRIP_DISTANCE_M} to ${MAX_TRIP_DISTANCE_M} m apart`,
    );
  }
  return geo.estimateRoute(pickup, drop, clock.now());
}

export async function estimateFares(
  context: UserContext,
  { pickup, drop }: OperationInput<'estimateFares'>,
): Promise<FareEstimate> {
  const route = estimateTrip(context, pickup, drop);
  const options = await Promise.all(
    VEHICLE_TYPES.map(async (vehicleType) => {
      const [fareRule, [nearest]] = await Promise.all([
        readFareRule(context.db, vehicleType),
        findNearestDrivers(context, { center: pickup, vehicleType, excludedDriverIds: [context.uid] }),
      ]);
      return {
        vehicleType,
        fare: calculateFare(fareRule, route),
        pickupEtaS: nearest
          ? context.geo.estimateRoute(nearest.point, pickup, context.clock.now()).durationS
          : null,
      };
    }),
  );
  return { ...route, options };
}
