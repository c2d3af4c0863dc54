import type { VehicleType } from '@/domain/account/vehicle';
import { PAISE_PER_RUPEE, sumAmounts } from '@/domain/money/rupees';
import type { CancelFeeDue, FareLineItem, FareRule } from '@/domain/money/types';

export const FARE_CAP_FACTOR = 1.5;

/** Auto and cab follow Bengaluru's tariffs. Each cancelFee is at most 10% of minFare. */
export const DEFAULT_FARE_RULES: Record<VehicleType, FareRule> = {
  bike: { vehicleType: 'bike', baseFare: 1500, perKm: 800, perMin: 50, minFare: 3000, cancelFee: 300 },
  auto: { vehicleType: 'auto', baseFare: 0, perKm: 1800, perMin: 0, minFare: 3600, cancelFee: 300 },
  cab: { vehicleType: 'cab', baseFare: 400, perKm: 2400, perMin: 0, minFare: 10_000, cancelFee: 1000 },
};

export interface TripLength {
  distanceM: number;
  durationS: number;
}

export interface Bill {
  finalFare: number;
  amountDue: number;
  /** Non-zero amounts whose sum is amountDue. */
  fareLineItems: FareLineItem[];
}

export interface BillTerms {
  fareRule: FareRule;
  estFare: number;
  carriedCancelFees: readonly CancelFeeDue[];
}

const METRES_PER_KM = 1000;
const SECONDS_PER_MINUTE = 60;

/** Returns max(minFare, baseFare + perKm × km + perMin × min), rounded to the nearest rupee. */
export function calculateFare(rule: FareRule, { distanceM, durationS }: TripLength): number {
  // Scaling keeps the sum an integer, so that a fare on exactly half a rupee always rounds up.
  const scale = METRES_PER_KM * SECONDS_PER_MINUTE;
  const scaledFare = Math.max(
    rule.minFare * scale,
    rule.baseFare * scale +
      rule.perKm * distanceM * SECONDS_PER_MINUTE +
      rule.perMin * durationS * METRES_PER_KM,
  );
  return Math.round(scaledFare / (scale * PAISE_PER_RUPEE)) * PAISE_PER_RUPEE;
}

/** Rounds down to a rupee, so that finalFare never exceeds FARE_CAP_FACTOR × estFare. */
export function calculateFareCap(estFare: number): number {
  return Math.floor((estFare * FARE_CAP_FACTOR) / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

export function calculateBill({ fareRule, estFare, carriedCancelFees }: BillTerms, trip: TripLength): Bill {
  const meteredItems: FareLineItem[] = [
    { kind: 'base', amount: fareRule.baseFare },
    { kind: 'distance', amount: Math.round((fareRule.perKm * trip.distanceM) / METRES_PER_KM) },
    { kind: 'time', amount: Math.round((fareRule.perMin * trip.durationS) / SECONDS_PER_MINUTE) },
  ];
  const meteredAmount = sumAmounts(meteredItems);
  const unroundedFare = Math.max(meteredAmount, fareRule.minFare);
  const uncappedFare = calculateFare(fareRule, trip);
  const finalFare = Math.min(uncappedFare, calculateFareCap(estFare));
  const items: FareLineItem[] = [
    ...meteredItems,
    { kind: 'minimum', amount: unroundedFare - meteredAmount },
    { kind: 'rounding', amount: uncappedFare - unroundedFare },
    { kind: 'cap_discount', amount: finalFare - uncappedFare },
    ...carriedCancelFees.map(({ amount }): FareLineItem => ({ kind: 'cancel_fee', amount })),
  ];
  return {
    finalFare,
    amountDue: finalFare + sumAmounts(carriedCancelFees),
    fareLineItems: items.filter(({ amount }) => amount !== 0),
  };
}
