import type { FareRule } from '@/domain/money/types';

/** ₹30 + ₹12/km + ₹1/min with a minimum of ₹40, so that 5 km in 15 min costs ₹105. */
export const SAMPLE_AUTO_RULE: FareRule = {
  vehicleType: 'auto',
  baseFare: 3000,
  perKm: 1200,
  perMin: 100,
  minFare: 4000,
  cancelFee: 1000,
};

/** Every trip costs ₹120. */
export const FLAT_AUTO_RULE: FareRule = { ...SAMPLE_AUTO_RULE, baseFare: 12_000, perKm: 0, perMin: 0 };
