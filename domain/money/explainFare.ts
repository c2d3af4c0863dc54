import type { BilledRide } from '@/domain/money/ridePayment';
import type { FareLineItem } from '@/domain/money/types';

export type FareExplanation =
  'same' | 'capped' | 'minimum' | 'moreDistance' | 'moreTime' | 'lessDistance' | 'lessTime';

/** Returns the main reason why finalFare differs from estFare. */
export function explainFare(ride: BilledRide): FareExplanation {
  const hasLine = (kind: FareLineItem['kind']): boolean =>
    ride.fareLineItems.some((item) => item.kind === kind);
  if (ride.finalFare === ride.estFare) return 'same';
  if (hasLine('cap_discount')) return 'capped';
  if (hasLine('minimum')) return 'minimum';

  const distanceChange = (ride.fareRule.perKm * (ride.actualDistanceM - ride.estDistanceM)) / 1000;
  const timeChange = (ride.fareRule.perMin * (ride.actualDurationS - ride.estDurationS)) / 60;
  if (ride.finalFare > ride.estFare) return distanceChange >= timeChange ? 'moreDistance' : 'moreTime';
  return distanceChange <= timeChange ? 'lessDistance' : 'lessTime';
}
