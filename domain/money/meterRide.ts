import type { Point, PositionSample } from '@/domain/geo/point';
import { measureTrip } from '@/domain/meter/measureTrip';
import { calculateBill, type Bill, type BillTerms } from '@/domain/money/fares';
import { PING_DELAY_THRESHOLD_MS } from '@/domain/ride/ping';
import type { Ride } from '@/domain/ride/ride';

/** The fields that a ride gains at completion. */
export interface MeteredRide extends Bill {
  actualDistanceM: number;
  gapDistanceM: number;
  actualDurationS: number;
  path: Point[];
  completedAt: number;
}

/** Bills a started ride up to `endedAt`. Samples outside the trip's time range are ignored. */
export function meterRide(
  ride: BillTerms & Pick<Ride, 'startedAt' | 'pickupLat' | 'pickupLng'>,
  samples: readonly PositionSample[],
  endedAt: number,
): MeteredRide {
  const startedAt = ride.startedAt ?? endedAt;
  const completedAt = Math.max(startedAt, endedAt);
  const tripSamples = samples.filter(({ at }) => at >= startedAt && at <= completedAt);
  // Without a sample near startedAt, the pickup is the only known start position.
  if (!tripSamples.some(({ at }) => at - startedAt <= PING_DELAY_THRESHOLD_MS)) {
    tripSamples.unshift({ lat: ride.pickupLat, lng: ride.pickupLng, at: startedAt, accuracyM: null });
  }
  const { distanceM, estimatedDistanceM, path } = measureTrip(tripSamples);
  const durationS = Math.round((completedAt - startedAt) / 1000);
  return {
    ...calculateBill(ride, { distanceM, durationS }),
    actualDistanceM: distanceM,
    gapDistanceM: estimatedDistanceM,
    actualDurationS: durationS,
    path,
    completedAt,
  };
}
