import { array, number, object, type InferType } from 'yup';

import { calculateDistanceM, type Point } from '@/domain/geo/point';

const HOUR_MS = 3_600_000;
const IST_OFFSET_MS = 5.5 * HOUR_MS;

/** The defaults describe Bengaluru on a weekday; docs/places.md gives their sources. */
export const routeSettingsSchema = object({
  /** Road distance divided by straight-line distance, for points 1 km apart or closer. */
  roadFactorAt1Km: number().min(1).max(3).default(1.68),
  /** Beyond 1 km the road factor is roadFactorAt1Km × km^-roadFactorDecay. */
  roadFactorDecay: number().min(0).max(0.5).default(0.075),
  /** Speed for each hour of the day in India Standard Time, from 00:00. */
  speedKmhByHour: array(number().min(3).max(120).required())
    .length(24)
    .default([
      32, 34, 35, 36, 36, 34, 32, 25, 20, 17, 17, 18, 18, 19, 20, 19, 17, 16, 15, 16, 19, 22, 25, 29,
    ]),
}).exact();

export type RouteSettings = InferType<typeof routeSettingsSchema>;

export interface RouteEstimate {
  distanceM: number;
  durationS: number;
}

export const DEFAULT_ROUTE_SETTINGS: RouteSettings = routeSettingsSchema.getDefault();

/** Estimates road distance and travel time, as integers, for a departure at `departureAt` (epoch ms). */
export function estimateRoute(
  from: Point,
  to: Point,
  departureAt: number,
  settings: RouteSettings = DEFAULT_ROUTE_SETTINGS,
): RouteEstimate {
  const straightDistanceM = calculateDistanceM(from, to);
  const roadFactor =
    settings.roadFactorAt1Km * Math.max(1, straightDistanceM / 1000) ** -settings.roadFactorDecay;
  const distanceM = Math.round(straightDistanceM * Math.max(1, roadFactor));
  const hour = new Date(departureAt + IST_OFFSET_MS).getUTCHours();
  const speedKmh = settings.speedKmhByHour[hour];
  if (speedKmh === undefined) {
    throw new RangeError(`speedKmhByHour has no entry for hour ${hour} (departureAt ${departureAt})`);
  }
  return { distanceM, durationS: Math.round((distanceM / speedKmh) * 3.6) };
}
