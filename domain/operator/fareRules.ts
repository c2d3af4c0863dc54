import { object, type NumberSchema } from 'yup';

import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import { calculateFare, type TripLength } from '@/domain/money/fares';
import type { FareRule } from '@/domain/money/types';
import { createEnumSchema, createIntegerSchema } from '@/domain/validation';

export const FARE_FIELDS = ['baseFare', 'perKm', 'perMin', 'minFare', 'cancelFee'] as const;
export type FareField = (typeof FARE_FIELDS)[number];

/** In paise. The cancelFee limit is that of the aggregator guidelines. */
export const FARE_BOUNDS: Record<FareField, { min: number; max: number }> = {
  baseFare: { min: 0, max: 25_000 },
  perKm: { min: 200, max: 7500 },
  perMin: { min: 0, max: 800 },
  minFare: { min: 1000, max: 50_000 },
  cancelFee: { min: 0, max: 10_000 },
};

const SAMPLE_TRIPS: TripLength[] = [
  { distanceM: 1500, durationS: 360 },
  { distanceM: 5000, durationS: 900 },
  { distanceM: 12_000, durationS: 2400 },
  { distanceM: 35_000, durationS: 4500 },
];
const LARGE_CHANGE_FACTOR = 1.5;
const GUIDELINE_CANCEL_FEE_PERCENT = 10;

function createFieldSchema(field: FareField): NumberSchema<number> {
  return createIntegerSchema(FARE_BOUNDS[field].min, FARE_BOUNDS[field].max);
}

export const fareRuleSchema = object({
  vehicleType: createEnumSchema(VEHICLE_TYPES),
  baseFare: createFieldSchema('baseFare'),
  perKm: createFieldSchema('perKm'),
  perMin: createFieldSchema('perMin'),
  minFare: createFieldSchema('minFare'),
  cancelFee: createFieldSchema('cancelFee'),
}).exact();

export interface FarePreview extends TripLength {
  previousFare: number;
  fare: number;
}

export function mapFareFields<Value>(getValue: (field: FareField) => Value): Record<FareField, Value> {
  return Object.fromEntries(FARE_FIELDS.map((field) => [field, getValue(field)])) as Record<FareField, Value>;
}

export function listChangedFareFields(previousRule: FareRule, rule: FareRule): FareField[] {
  return FARE_FIELDS.filter((field) => previousRule[field] !== rule[field]);
}

export function previewFares(previousRule: FareRule, rule: FareRule): FarePreview[] {
  return SAMPLE_TRIPS.map((trip) => ({
    ...trip,
    previousFare: calculateFare(previousRule, trip),
    fare: calculateFare(rule, trip),
  }));
}

/** Detects a typing error that FARE_BOUNDS allows, such as a minFare of ₹360 for ₹36. */
export function isLargeFareChange({ previousFare, fare }: FarePreview): boolean {
  return Math.max(fare / previousFare, previousFare / fare) > LARGE_CHANGE_FACTOR;
}

export function exceedsCancelFeeGuideline({ cancelFee, minFare }: FareRule): boolean {
  return cancelFee * 100 > minFare * GUIDELINE_CANCEL_FEE_PERCENT;
}
